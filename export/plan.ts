import type { Manifest, ManifestTable } from '@/export/format';
import { isPublicKey } from '@/proof/keys';
import { ZEROS } from '@/proof/statement';
import type { SeqRange } from '@/store/rows';
import type { Store } from '@/store/store';
import type { Table } from '@/store/table';
import { verifyAll } from '@/store/verify';
import type { Correction } from '@/types/record';
import type { Work } from '@/types/work';

// Stands in the manifest for a stored key that is no key at all. Its table has failed already.
const NO_KEY = `${'A'.repeat(43)}=`;

export interface TablePlan {
  table: Table;
  /** What the manifest will say, all of it from the anchor or from verified records. */
  claim: Omit<ManifestTable, 'later' | 'csv'>;
  /** The stored rows to write. */
  rows: SeqRange;
  corrections: Map<string, Correction>;
}

/** Verifies a table, and finds the records that a date range takes in. A broken table gives all that it holds. */
export async function planTable(
  store: Store,
  tableId: string,
  range: Manifest['range'],
  work: Work,
): Promise<TablePlan> {
  let span = { firstSeq: 1, lastSeq: 0, lastHash: ZEROS };
  const { table, failure, pass } = await verifyAll(store, tableId, {
    ...work,
    onSound(records) {
      for (const { seq, hash, createdAt } of records) {
        if ((range.from && createdAt < range.from) || (range.to && createdAt > range.to)) continue;
        span = { firstSeq: span.lastSeq === 0 ? seq : span.firstSeq, lastSeq: seq, lastHash: hash };
      }
    },
  });
  const head = table.head ?? { ...pass, schemaHash: ZEROS };
  if (failure) span = { firstSeq: 1, lastSeq: head.seq, lastHash: head.hash };
  const publicKey = isPublicKey(table.publicKey) ? table.publicKey : NO_KEY;
  return {
    table,
    claim: { id: tableId, publicKey, headSeq: head.seq, schemaHash: head.schemaHash, ...span, failure },
    rows: failure ? { from: -Infinity, to: table.newestSeq } : { from: span.firstSeq, to: span.lastSeq },
    corrections: new Map([...pass.corrections].filter(([, { seq }]) => seq <= head.seq)),
  };
}
