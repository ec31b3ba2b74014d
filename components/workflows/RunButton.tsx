import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/kit/Buttons';
import { ChoiceSheet, type Option } from '@/components/kit/Choice';
import { Notice } from '@/components/kit/Notice';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { workflows } from '@/store/definitions';

const start = (id: string): void => router.navigate(`/workflow/${id}/run`);

/** Runs a table's only workflow, offers a choice among several, or leads to making the first. */
export function RunButton({ tableId }: { tableId: string }): ReactNode {
  const { store } = useServices();
  const [options, setOptions] = useState<Option<string>[]>();
  const { run, problem } = useAction();

  async function choose(): Promise<void> {
    const own = (await workflows.list(store)).filter((workflow) => workflow.tableId === tableId);
    if (own.length > 1) setOptions(own.map(({ id, name }) => ({ value: id, title: name })));
    else if (own[0]) start(own[0].id);
    else router.navigate(`/workflow/new?tableId=${tableId}`);
  }

  return (
    <>
      <Button icon="play-arrow" label="Run workflow" onPress={() => run(choose)} />
      <Notice isProblem text={problem} />
      {options && (
        <ChoiceSheet label="Run workflow" options={options} onChange={start} onClose={() => setOptions(undefined)} />
      )}
    </>
  );
}
