import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Buttons';
import { useStored } from '@/hooks/useStored';
import { unsavedSlots } from '@/store/drafts';
import type { DraftSlot } from '@/types/draft';

function linkTo(tableId: string, slot: DraftSlot): { label: string; route: string } {
  const [kind, target] = slot.split(':');
  if (kind === 'amend')
    return { label: `Finish amending record ${target}`, route: `/table/${tableId}/record/${target}/amend` };
  if (kind === 'workflow') return { label: 'Finish the unsaved workflow run', route: `/workflow/${target}/run` };
  return { label: 'Finish the unsaved record', route: `/table/${tableId}/add` };
}

/** The way back to each form that was left with something in it. */
export function DraftLinks({ tableId }: { tableId: string }): ReactNode {
  const { data: slots = [] } = useStored(['drafts', tableId], (store) => unsavedSlots(store, tableId));
  return slots
    .map((slot) => linkTo(tableId, slot))
    .map(({ label, route }) => (
      <Button key={route} icon="edit-note" label={label} onPress={() => router.navigate(route)} />
    ));
}
