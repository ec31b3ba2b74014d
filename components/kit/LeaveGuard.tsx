import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Confirm } from '@/components/kit/Confirm';

/** Asks before an editor is left with unsaved changes. */
export function LeaveGuard({ isUnsaved }: { isUnsaved(): boolean }): ReactNode {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ leave(): void }>();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!isUnsaved()) return;
        event.preventDefault();
        setHeld({ leave: () => navigation.dispatch(event.data.action) });
      }),
    [navigation, isUnsaved],
  );
  if (!held) return null;
  return (
    <Confirm
      title="Unsaved changes"
      text="Your changes are not saved. Go back to keep editing, or discard them."
      verb="Discard"
      onConfirm={held.leave}
      onClose={() => setHeld(undefined)}
    />
  );
}
