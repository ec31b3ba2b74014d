import { type ReactNode, useState } from 'react';
import { Loaded } from '@/components/kit/Loaded';
import { goBack, Page } from '@/components/kit/Page';
import { TextField } from '@/components/kit/TextField';
import { Words } from '@/components/kit/Words';
import { summaryOf } from '@/components/records/summary';
import { useDevice } from '@/contexts/device';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { useRoutedRecord } from '@/hooks/useRouted';
import { useSnapshot } from '@/hooks/useStored';
import { voidRecord } from '@/store/append';
import { readRecord } from '@/store/browse';

export default function VoidScreen(): ReactNode {
  const { tableId, seq } = useRoutedRecord();
  const { store } = useServices();
  const { system } = useDevice();
  const [reason, setReason] = useState('');
  const { run, problem } = useAction();

  async function confirm(): Promise<void> {
    await voidRecord(store, tableId, seq, reason);
    system.haptic('success');
    goBack();
  }

  return (
    <Loaded title="Void" query={useSnapshot([tableId, seq], () => readRecord(store, tableId, seq))}>
      {({ record, table }) => (
        <Page title={`Void record ${seq}`} problem={problem} foot={{ label: 'Void', onPress: () => run(confirm) }}>
          <Words size="large">{summaryOf(record, table.columns)}</Words>
          <Words tone="grey">
            The record stays in the table, marked as voided by a new sealed record. This can’t be undone.
          </Words>
          <TextField label="Reason (optional)" value={reason} onChange={setReason} />
        </Page>
      )}
    </Loaded>
  );
}
