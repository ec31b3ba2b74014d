// Reads records and schema versions as they are stored. Nothing here is checked or trusted.

import type { Sql, SqlValue } from '@/device/sql';
import { ValuesText } from '@/proof/record';
import type { SealedRecord } from '@/types/record';
import type { Work } from '@/types/work';
import { parseJson } from '@/utils/json';
import { BatchSizer, pacer } from '@/utils/pace';

export type StoredRecord = Record<keyof SealedRecord, unknown>;
export type Reader = Pick<Sql, 'all'>;

const DEEPEST = 16;

const SELECT_RECORDS = `
  SELECT id, table_id AS tableId, seq, created_at AS createdAt, values_json AS "values", source,
    supersedes, voids, prev_hash AS prevHash, hash, signature
  FROM records WHERE table_id = ?`;

/** Text that is not JSON, or is nested deeper than anything Sealbook stores, stays text. */
export function parseStored(text: string): unknown {
  const value = parseJson(text) ?? text;
  return isDeeperThan(DEEPEST, value) ? text : value;
}

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner));
}

/** How `values` is given: parsed, or as text for a check that needn't look inside. */
type ValuesForm = 'parsed' | 'text';

/** `clauses` follow the condition on the table. They are SQL of our own, never a user's text. */
export async function selectRecords(
  reader: Reader,
  tableId: string,
  clauses: string,
  parameters: SqlValue[] = [],
  form: ValuesForm = 'parsed',
): Promise<StoredRecord[]> {
  const rows = await reader.all<StoredRecord>(`${SELECT_RECORDS} ${clauses}`, [tableId, ...parameters]);
  for (const row of rows) {
    if (typeof row.values !== 'string') row.values = String(row.values);
    else row.values = form === 'text' ? new ValuesText(row.values) : parseStored(row.values);
  }
  return rows;
}

export async function newestRecord(reader: Reader, tableId: string): Promise<StoredRecord | undefined> {
  return (await selectRecords(reader, tableId, 'ORDER BY seq DESC LIMIT 1', [], 'text'))[0];
}

export async function recordAt(reader: Reader, tableId: string, seq: number): Promise<StoredRecord | undefined> {
  return (await selectRecords(reader, tableId, 'AND seq = ?', [seq]))[0];
}

/** Both ends count. `Infinity` takes in whatever is stored, even under a seq that is not a number. */
export interface SeqRange {
  from: number;
  to: number;
}

/** The records of a range, oldest first. Saves and screens get their turn between batches. */
export async function* recordBatches(
  reader: Reader,
  tableId: string,
  { from, to }: SeqRange,
  { signal, giveWay }: Work,
  form?: ValuesForm,
): AsyncGenerator<StoredRecord[]> {
  const pace = pacer(signal);
  const [upTo, end] = Number.isFinite(to) ? ['AND seq <= ?', [to]] : ['', []];
  let start = Number.isFinite(from) ? [from] : [];
  // A batch starts at the seq where the last one ended, less the rows seen there, so no repeated seq is missed.
  let seen = 0;
  for (const sizer = new BatchSizer(); ; sizer.finish()) {
    await giveWay?.();
    await pace();
    const limit = sizer.begin();
    const clauses = `${start.length > 0 ? 'AND seq >= ?' : ''} ${upTo} ORDER BY seq LIMIT ? OFFSET ?`;
    const rows = await selectRecords(reader, tableId, clauses, [...start, ...end, limit, seen], form);
    const last = rows.at(-1)?.seq as number | undefined;
    if (last === undefined) return;
    seen = (last === start[0] ? seen : 0) + rows.length - rows.findIndex((row) => row.seq === last);
    start = [last];
    yield rows;
    if (rows.length < limit || !Number.isSafeInteger(last)) return;
  }
}

export async function storedSchemas(reader: Reader, tableId: string): Promise<string[]> {
  const rows = await reader.all<{ statement: unknown }>(
    'SELECT statement FROM schemas WHERE table_id = ? ORDER BY seq',
    [tableId],
  );
  return rows.map((row) => String(row.statement));
}
