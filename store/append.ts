import type { Sql } from '@/device/sql';
import { canonicalJson, signable } from '@/proof/canonical';
import { sealRecord } from '@/proof/record';
import { extendTable } from '@/store/commit';
import { holdDraft, sealDraft } from '@/store/drafts';
import { assertInPlace } from '@/store/media';
import { requireCurrent } from '@/store/records';
import { searchTextOf } from '@/store/search';
import type { Store } from '@/store/store';
import { reasonValues, recordValues } from '@/store/values';
import { verifyUnchecked } from '@/store/verify';
import type { Column } from '@/types/column';
import type { SealedRecord, Source } from '@/types/record';
import type { Cells } from '@/types/value';
import { nowIso } from '@/utils/time';

export interface Addition {
  tableId: string;
  source: Source;
  /** One record is made of each. */
  rows: Cells[];
  correction?: { kind: 'amend' | 'void'; seq: number; reason: string };
  /** Bookkeeping that must commit with the records or not at all. */
  alongside?: (sql: Sql) => Promise<void>;
}

/** The one path by which forms, workflows and sensors save. When it resolves, the records are on the disk. */
export async function appendRecords(store: Store, addition: Addition): Promise<SealedRecord[]> {
  const { tableId, source, rows, correction, alongside } = addition;
  for (const cell of rows.flatMap((cells) => Object.values(cells))) {
    if (cell?.file) await assertInPlace(store, tableId, cell.file);
  }
  if (correction) await verifyUnchecked(store, tableId);
  const reason = reasonValues(correction?.reason);
  const records: SealedRecord[] = [];
  await extendTable(store, tableId, async (table, sql, sealer) => {
    const target = correction ? (await requireCurrent(store, sql, table, correction.seq)).id : null;
    const voids = correction?.kind === 'void' ? target : null;
    const supersedes = correction?.kind === 'amend' ? target : null;
    if (correction) await sql.run('REPLACE INTO corrected_records VALUES (?, ?, ?)', [target, tableId, correction.seq]);
    const createdAt = nowIso();
    let { head } = table;
    for (const cells of rows) {
      const values = signable({ ...(voids ? {} : recordValues(table.columns, cells)), ...reason });
      const payload = { tableId, seq: head.seq + 1, createdAt, values, source, supersedes, voids, prevHash: head.hash };
      const record = await sealRecord(payload, sealer);
      await insertRecord(sql, record, table.columns);
      await insertMediaFiles(store, sql, record, cells);
      records.push(record);
      head = { ...head, seq: record.seq, hash: record.hash };
    }
    await sql.run('UPDATE tables SET head_hash = ?, record_count = ?, last_insert_at = ? WHERE id = ?', [
      head.hash,
      head.seq,
      createdAt,
      tableId,
    ]);
    await alongside?.(sql);
    return head;
  });
  if (source !== 'ble') await store.anchors.flush();
  store.changes.emit(source === 'ble' ? 'stream' : 'edit');
  return records;
}

export async function voidRecord(store: Store, tableId: string, seq: number, reason: string): Promise<void> {
  // An unfinished amendment of the record could never be saved now.
  const alongside = await sealDraft(store, tableId, `amend:${seq}`, null);
  await appendRecords(store, {
    tableId,
    source: 'manual',
    rows: [{}],
    correction: { kind: 'void', seq, reason },
    alongside,
  });
  holdDraft(store, tableId, `amend:${seq}`, null);
}

function insertRecord(sql: Sql, record: SealedRecord, columns: Column[]): Promise<void> {
  const { tableId, seq, id, createdAt, source, supersedes, voids, prevHash, hash, signature, values } = record;
  const copies = [canonicalJson(values), searchTextOf(columns, values)];
  return sql.run(
    `INSERT INTO records
      (table_id, seq, id, created_at, source, supersedes, voids, prev_hash, hash, signature, values_json, search_text)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [tableId, seq, id, createdAt, source, supersedes, voids, prevHash, hash, signature, ...copies],
  );
}

async function insertMediaFiles(store: Store, sql: Sql, record: SealedRecord, cells: Cells): Promise<void> {
  for (const columnId of Object.keys(record.values)) {
    const file = cells[columnId]?.file;
    if (!file) continue;
    const { localUri, mime, bytes, sha256 } = file;
    await sql.run(
      `INSERT INTO media_files (id, table_id, record_id, column_id, local_uri, mime, bytes, sha256)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [store.device.sealing.newId(), record.tableId, record.id, columnId, localUri, mime, bytes, sha256],
    );
  }
}
