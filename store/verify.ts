import { verifyChain } from '@/proof/chain';
import { noteCorrection } from '@/proof/corrections';
import { type Failure, SCHEMA_FAILURE } from '@/proof/failure';
import { ZEROS } from '@/proof/statement';
import { readRecord } from '@/store/browse';
import { isMediaIntact } from '@/store/media';
import { noteFailure, notePass } from '@/store/outcomes';
import { recordBatches } from '@/store/rows';
import type { Pass, Store } from '@/store/store';
import { assertAvailable, readTable, type Table } from '@/store/table';
import { isMediaType } from '@/types/column';
import type { SealedRecord } from '@/types/record';
import type { Work } from '@/types/work';

export interface Verification {
  /** The table as it stood when the walk began. */
  table: Table;
  failure: Failure | null;
  /** How far the records are sound. */
  pass: Pass;
  /** The first record whose time is earlier than that of the one before it. */
  clockWentBackAt: number | null;
}

export interface Walk extends Work {
  /** Receives every record that has passed, in order. */
  onSound?(records: Omit<SealedRecord, 'values'>[]): void;
}

/** Checks every record, file and schema version of a table against its trusted head. */
export async function verifyAll(store: Store, tableId: string, work: Walk = {}): Promise<Verification> {
  const standing = store.failures.get(tableId);
  const result = await walk(store, await readTable(store, tableId), undefined, work);
  // A screen may have found a fault behind the walk while it ran.
  const meanwhile = store.failures.get(tableId);
  const failure = result.failure ?? (meanwhile === standing ? null : (meanwhile ?? null));
  await (failure ? noteFailure(store, tableId, failure) : notePass(store, tableId, result.pass));
  return { ...result, failure };
}

export function needsCheck(table: Table): boolean {
  if (table.failure || table.standing === 'unavailable') return false;
  return table.standing === 'damaged' || table.standing === 'unknownKey' || table.checkedSeq !== table.recordCount;
}

/** Checks whatever has not been checked since the app started. It never lifts a failure. */
export async function verifyUnchecked(store: Store, tableId: string, work: Work = {}): Promise<void> {
  const table = await readTable(store, tableId);
  if (!needsCheck(table)) return;
  const earlier = store.passes.get(tableId);
  if (earlier && table.standing === 'open') {
    if (earlier.seq >= table.recordCount) return;
    const { failure, pass } = await walk(store, table, earlier, work);
    if (failure) return noteFailure(store, tableId, failure);
    if (store.passes.get(tableId) === earlier) store.passes.set(tableId, pass);
    store.changes.emit('stream');
  } else {
    await verifyAll(store, tableId, work);
  }
}

/** Checks a table once more, unless it has failed: only the user's own Verify All may lift that. */
export async function verifyAgain(store: Store, tableId: string, work: Work = {}): Promise<void> {
  if (store.passes.has(tableId)) await verifyAll(store, tableId, work);
}

/** Recomputes one record's proof, files included, and makes sure of the chain that it stands in. */
export async function verifyRecord(store: Store, tableId: string, seq: number, work: Work = {}): Promise<void> {
  const { table, record, failure } = await readRecord(store, tableId, seq);
  assertAvailable(table);
  if (failure?.seq === seq) return;
  for (const { id, type } of table.isSchemaSound ? table.columns : []) {
    const sha256 = record.values[id];
    if (isMediaType(type) && sha256 && !(await isMediaIntact(store, tableId, String(sha256), work.signal))) {
      return noteFailure(store, tableId, { seq, reason: 'media' });
    }
  }
  await verifyUnchecked(store, tableId, work);
}

async function walk(store: Store, table: Table, after: Pass | undefined, work: Walk): Promise<Verification> {
  assertAvailable(table);
  const pass: Pass = { seq: 0, hash: ZEROS, corrections: new Map(), ...after };
  const intactFiles = new Set<string>();
  let clockWentBackAt: number | null = null;
  let lastTime = '';

  // Without an anchor nothing says where the chain ends, so it breaks after its last record.
  const head = table.head ?? { seq: Infinity, hash: ZEROS, schemaHash: ZEROS };
  const first = { tableId: table.id, seq: pass.seq + 1, prevHash: pass.hash };
  const range = { from: after ? first.seq : -Infinity, to: table.newestSeq };
  let failure = await verifyChain(
    { databaseId: table.databaseId, first, lastSeq: head.seq, lastHash: head.hash, schemaHash: head.schemaHash },
    {
      schemas: table.storedSchemas,
      batches: recordBatches(store.db, table.id, range, work, 'text'),
      async isMediaIntact(sha256) {
        if (!intactFiles.has(sha256) && (await isMediaIntact(store, table.id, sha256, work.signal))) {
          intactFiles.add(sha256);
        }
        return intactFiles.has(sha256);
      },
      onSound(records) {
        for (const record of records) {
          noteCorrection(pass.corrections, record);
          if (record.createdAt < lastTime) clockWentBackAt ??= record.seq;
          lastTime = record.createdAt;
          pass.seq = record.seq;
          pass.hash = record.hash;
        }
        work.onSound?.(records);
        work.onProgress?.(pass.seq, table.recordCount);
      },
    },
    table.checker,
  );
  if (table.standing === 'unknownKey') failure = { seq: 1, reason: 'signature' };
  return { table, failure: failure ?? (table.isSchemaSound ? null : SCHEMA_FAILURE), pass, clockWentBackAt };
}
