import type { ReactNode } from 'react';
import { describeValue } from '@/capture/origins';
import { ValueView } from '@/components/fields/ValueView';
import { Hint, Labelled } from '@/components/kit/Labelled';
import { schemaAt } from '@/proof/schema';
import type { Table } from '@/store/table';
import type { SealedRecord } from '@/types/record';
import { originOf } from '@/utils/values';

export function RecordValues({ table, record }: { table: Table; record: SealedRecord }): ReactNode {
  const atCapture = schemaAt(table.schemas, record.seq)?.columns ?? table.columns;
  return table.columns.map((column) => {
    const { id, name } = column;
    const nameThen = atCapture.find((earlier) => earlier.id === id)?.name;
    const value = record.values[id];
    return (
      <Labelled key={id} label={nameThen && nameThen !== name ? `${name} (captured as “${nameThen}”)` : name}>
        <ValueView record={record} column={column} />
        {value !== undefined && <Hint>{describeValue(value, originOf(record.values, id))}</Hint>}
        {!nameThen && <Hint>This column was added later.</Hint>}
      </Labelled>
    );
  });
}
