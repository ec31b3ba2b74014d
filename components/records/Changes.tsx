import type { ReactNode } from 'react';
import { Labelled } from '@/components/kit/Labelled';
import { Words } from '@/components/kit/Words';
import { useStored } from '@/hooks/useStored';
import { readRecord } from '@/store/browse';
import type { Table } from '@/store/table';
import { type Column, isMediaType } from '@/types/column';
import type { Values } from '@/types/record';
import { valueText } from '@/utils/values';

function describeChange({ id, name, type }: Column, before: Values, after: Values): string[] {
  if (JSON.stringify(before[id]) === JSON.stringify(after[id])) return [];
  const [old, next] = [before, after].map((values) => valueText(type, values[id]));
  if (!isMediaType(type)) return [`${name}: ${old || 'empty'} → ${next || 'empty'}`];
  return [`${name}: ${old && next ? 'replaced' : old ? 'removed' : 'added'}`];
}

/** What an amendment changed. Both records are checked as they are read. */
export function Changes({ table, from, to }: { table: Table; from: number; to: number }): ReactNode {
  const { data } = useStored(['changes', table.id, from, to], (store) =>
    Promise.all([readRecord(store, table.id, from), readRecord(store, table.id, to)]),
  );
  if (!data || data.some(({ failure }) => failure)) return null;
  const lines = table.columns.flatMap((column) => describeChange(column, data[0].record.values, data[1].record.values));
  return (
    <Labelled label="What changed">
      <Words>{lines.join('\n') || 'No value changed.'}</Words>
    </Labelled>
  );
}
