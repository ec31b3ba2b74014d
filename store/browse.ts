// What the Records list and Record Detail show.

import { noteFailure } from '@/store/outcomes';
import { type CheckedRecord, checkRecordAt, checkRecords } from '@/store/records';
import { findRecords } from '@/store/search';
import type { Store } from '@/store/store';
import { readTable, type Table } from '@/store/table';
import type { VerifyState } from '@/types/record';

const PAGE_ROWS = 24;

export interface ShownRecord extends CheckedRecord {
  verifyState: VerifyState;
}

export interface RecordPage {
  records: ShownRecord[];
  /** The `from` of the next page, or null after the last. */
  next: number | null;
}

export interface PageRequest {
  filter?: string;
  /** The newest seq to list. */
  from?: number;
  signal?: AbortSignal;
}

export interface RecordDetail extends ShownRecord {
  table: Table;
  /** The seq of the record that this one amends or voids. */
  corrects: number | null;
}

export async function listRecords(store: Store, tableId: string, request: PageRequest = {}): Promise<RecordPage> {
  const { filter = '', from = Number.MAX_SAFE_INTEGER, signal } = request;
  const table = await readTable(store, tableId);
  const search = { filter, from: Math.min(from, table.newestSeq), limit: PAGE_ROWS, signal };
  const rows = await findRecords(store, tableId, search);
  const records = await withBadges(store, table, await checkRecords(store, store.db, table, rows));
  const oldest = records[PAGE_ROWS - 1]?.record.seq ?? 0;
  return { records, next: oldest > 1 ? oldest - 1 : null };
}

export async function readRecord(store: Store, tableId: string, seq: number): Promise<RecordDetail> {
  const table = await readTable(store, tableId);
  const checked = await checkRecordAt(store, store.db, table, seq);
  const [shown] = (await withBadges(store, table, [checked])) as [ShownRecord];
  const corrects = await seqOf(store, tableId, shown.record.voids ?? shown.record.supersedes);
  const failure = store.failures.get(tableId) ?? table.failure;
  return { ...shown, table: { ...table, failure }, corrects };
}

// Only corrected records are ever looked up by id, so they alone pay for an index. The scan behind it runs only if that was tampered with.
async function seqOf(store: Store, tableId: string, id: string | null): Promise<number | null> {
  if (id === null) return null;
  const [row] = await store.db.all<{ seq: number }>(
    `SELECT seq FROM corrected_records JOIN records USING (table_id, seq, id) WHERE id = ? AND table_id = ?
    UNION ALL SELECT seq FROM records WHERE id = ? AND table_id = ? LIMIT 1`,
    [id, tableId, id, tableId],
  );
  return row?.seq ?? null;
}

/** Verified takes a sound row in an open table that has passed a check and shown no fault since. */
async function withBadges(store: Store, table: Table, records: CheckedRecord[]): Promise<ShownRecord[]> {
  const oldest = records.findLast(({ failure }) => failure)?.failure;
  if (oldest && !table.failure) await noteFailure(store, table.id, oldest);
  const tableFailure = store.failures.get(table.id) ?? table.failure;
  const checkedSeq = table.standing === 'open' && !tableFailure ? (store.passes.get(table.id)?.seq ?? 0) : 0;
  return records.map((checked) => {
    const { seq } = checked.record;
    if (checked.failure?.seq === seq || tableFailure?.seq === seq) return { ...checked, verifyState: 'failed' };
    return { ...checked, verifyState: !checked.failure && seq >= 1 && seq <= checkedSeq ? 'verified' : 'notChecked' };
  });
}
