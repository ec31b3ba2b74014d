import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Fact, Group } from '@/components/kit/Labelled';
import { Changes } from '@/components/records/Changes';
import type { RecordDetail } from '@/store/browse';
import { reasonOf } from '@/utils/values';

/** Links to the record that this one corrects, and to the one that corrects it. */
export function RecordHistory({ detail }: { detail: RecordDetail }): ReactNode {
  const { table, record, status, corrects, correctedBy } = detail;
  const open = (seq: number): void => router.push(`/table/${table.id}/record/${seq}`);
  const reason = reasonOf(record.values);
  return (
    <>
      {correctedBy !== null && (
        <Group>
          <Button
            icon={status === 'voided' ? 'block' : 'edit'}
            label={`${status === 'voided' ? 'Voided' : 'Amended'} by record ${correctedBy}`}
            onPress={() => open(correctedBy)}
          />
          {status === 'amended' && <Changes table={table} from={record.seq} to={correctedBy} />}
        </Group>
      )}
      {corrects !== null && (
        <Group>
          <Button
            icon="history"
            label={`${record.voids ? 'Voids' : 'Amends'} record ${corrects}`}
            onPress={() => open(corrects)}
          />
          {!record.voids && <Changes table={table} from={corrects} to={record.seq} />}
        </Group>
      )}
      {reason ? <Fact label="Reason" text={reason} /> : null}
    </>
  );
}
