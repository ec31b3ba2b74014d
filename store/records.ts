// Single records, each checked as it is read: its hash, its signature and its links to both neighbours.

import { noteCorrection, statusOf } from '@/proof/corrections';
import { explainFailure, type Failure } from '@/proof/failure';
import { recordFault } from '@/proof/record';
import { ZEROS } from '@/proof/statement';
import { type Reader, recordAt, selectRecords, type StoredRecord } from '@/store/rows';
import type { Store } from '@/store/store';
import { Missing, type Table } from '@/store/table';
import type { Correction, RecordStatus, SealedRecord, Source } from '@/types/record';
import { Refusal } from '@/utils/errors';
import { isObject } from '@/utils/json';

export interface CheckedRecord {
  /** Safe to draw, whatever is stored. It is signed data only while `failure` is null. */
  record: SealedRecord;
  /** What is wrong at this record or beside it. */
  failure: Failure | null;
  status: RecordStatus;
  /** The seq of the amendment or void marker that corrects this record. */
  correctedBy: number | null;
}

type Links = Map<number, { hash: unknown; prevHash: unknown }>;

export async function checkRecords(
  store: Store,
  reader: Reader,
  table: Table,
  rows: StoredRecord[],
): Promise<CheckedRecord[]> {
  if (rows.length === 0) return [];
  const records = rows.map(drawable);
  const links = await readLinks(reader, table, records);
  const stored = await readCorrections(reader, table, records);
  const verified = store.passes.get(table.id)?.corrections;
  return Promise.all(
    records.map(async (record, index) => {
      const correction = verified?.get(record.id) ?? stored.get(record.id);
      return {
        record,
        failure: table.standing === 'unavailable' ? null : await failureAt(reader, table, rows[index], record, links),
        status: statusOf(record, correction),
        correctedBy: correction?.seq ?? null,
      };
    }),
  );
}

export async function checkRecordAt(store: Store, reader: Reader, table: Table, seq: number): Promise<CheckedRecord> {
  const row = seq <= table.newestSeq ? await recordAt(reader, table.id, seq) : undefined;
  const [checked] = await checkRecords(store, reader, table, row ? [row] : []);
  if (!checked) throw new Missing('record');
  return checked;
}

/** The record that an amendment or a void may build on. */
export async function requireCurrent(store: Store, reader: Reader, table: Table, seq: number): Promise<SealedRecord> {
  const { record, status, failure: own } = await checkRecordAt(store, reader, table, seq);
  // A broken record elsewhere may be the very one that voided this.
  const failure = own ?? (table.failure?.reason === 'media' ? null : table.failure);
  if (failure) throw new Refusal(`${explainFailure(failure)} Record ${seq} can’t be amended or voided.`);
  if (status !== 'current') throw new Refusal(`Record ${seq} is not current, so it can’t be amended or voided.`);
  return record;
}

async function failureAt(
  reader: Reader,
  table: Table,
  row: unknown,
  record: SealedRecord,
  links: Links,
): Promise<Failure | null> {
  const { seq } = record;
  const { head } = table;
  const reason = await recordFault(row, { tableId: table.id, seq, prevHash: null }, table.checker);
  const isLinked = record.prevHash === (seq === 1 ? ZEROS : links.get(seq - 1)?.hash);
  if (reason) return { seq, reason: isLinked ? reason : 'link' };
  if (!isLinked) {
    const before = { tableId: table.id, seq: seq - 1, prevHash: null };
    const itsFault =
      seq > 1 && (await recordFault(await recordAt(reader, table.id, before.seq), before, table.checker));
    return itsFault ? { seq: before.seq, reason: itsFault } : { seq, reason: 'link' };
  }
  if (!head) return null;
  if (seq >= head.seq) return record.hash === head.hash ? null : { seq, reason: 'link' };
  return links.get(seq + 1)?.prevHash === record.hash ? null : { seq: seq + 1, reason: 'link' };
}

async function readLinks(reader: Reader, table: Table, records: SealedRecord[]): Promise<Links> {
  const rows = await reader.all<{ seq: number; hash: unknown; prevHash: unknown }>(
    'SELECT seq, hash, prev_hash AS prevHash FROM records WHERE table_id = ? AND seq IN (SELECT value FROM json_each(?))',
    [table.id, JSON.stringify(records.flatMap(({ seq }) => [seq - 1, seq + 1]))],
  );
  return new Map(rows.map((row) => [row.seq, row]));
}

/** Only a signed record can mark another as amended or voided. */
async function readCorrections(
  reader: Reader,
  table: Table,
  records: SealedRecord[],
): Promise<Map<string, Correction>> {
  const corrections = new Map<string, Correction>();
  const clauses = `AND coalesce(voids, supersedes) IS NOT NULL
    AND coalesce(voids, supersedes) IN (SELECT value FROM json_each(?))`;
  for (const row of await selectRecords(reader, table.id, clauses, [JSON.stringify(records.map(({ id }) => id))])) {
    const place = { tableId: table.id, seq: Number(row.seq), prevHash: null };
    const counts = table.standing === 'unavailable' || !(await recordFault(row, place, table.checker));
    if (counts) noteCorrection(corrections, drawable(row));
  }
  return corrections;
}

/** A row in a record's shape, whatever was stored in it. */
export function drawable(row: StoredRecord): SealedRecord {
  return {
    id: String(row.id),
    tableId: String(row.tableId),
    seq: Math.trunc(Number(row.seq)) || 0,
    createdAt: String(row.createdAt),
    values: isObject(row.values) ? row.values : {},
    source: String(row.source) as Source,
    supersedes: row.supersedes === null ? null : String(row.supersedes),
    voids: row.voids === null ? null : String(row.voids),
    prevHash: String(row.prevHash),
    hash: String(row.hash),
    signature: String(row.signature),
  };
}
