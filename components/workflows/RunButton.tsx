import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/kit/Buttons';
import { ChoiceSheet } from '@/components/kit/Choice';
import { useStored } from '@/hooks/useStored';
import { workflows } from '@/store/definitions';

/** Runs a table's only workflow, offers a choice among several, or leads to making the first. */
export function RunButton({ tableId }: { tableId: string }): ReactNode {
  const { data } = useStored(['workflows'], workflows.list);
  const [isChoosing, setChoosing] = useState(false);
  const own = data?.filter((workflow) => workflow.tableId === tableId) ?? [];
  const start = (id: string): void => router.navigate(`/workflow/${id}/run`);

  function onPress(): void {
    if (own.length > 1) setChoosing(true);
    else if (own[0]) start(own[0].id);
    else router.navigate(`/workflow/new?tableId=${tableId}`);
  }

  return (
    <>
      <Button icon="play-arrow" label="Run workflow" disabled={!data} onPress={onPress} />
      {isChoosing && (
        <ChoiceSheet
          label="Run workflow"
          options={own.map(({ id, name }) => ({ value: id, title: name }))}
          onChange={start}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
