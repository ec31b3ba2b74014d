// The walk that the phone and the export verifier share. Records are checked in order for link,
// value, media and signature; then the end of the chain; then the schema chain. The first failure counts.

import { type Failure, SCHEMA_FAILURE } from '@/proof/failure';
import { linkOrValueFault, type Place, valuesOf } from '@/proof/record';
import { isWholeSchemaChain, schemaAt, soundSchemas } from '@/proof/schema';
import { type Checker, isSigned } from '@/proof/statement';
import { isMediaType } from '@/types/column';
import type { SealedRecord } from '@/types/record';

/** What a trusted source, an anchor or a manifest, says that a table holds. */
export interface Claim {
  databaseId: string;
  first: Place;
  lastSeq: number;
  lastHash: string;
  schemaHash: string;
}

/** What is found there. None of it is trusted. */
export interface Evidence {
  schemas: readonly unknown[];
  /** The records in order, a few hundred at a time. A batch's signatures are checked side by side. */
  batches: AsyncIterable<readonly unknown[]> | Iterable<readonly unknown[]>;
  isMediaIntact(sha256: string): Promise<boolean>;
  /** Receives every record that has passed, in order. */
  onSound(records: SealedRecord[]): void;
}

/** A batch that is checked but for its signatures. `records` ends before `failure`. */
interface Batch {
  records: SealedRecord[];
  signatures: Promise<boolean[]>;
  failure: Failure | null;
}

const BATCHES_AHEAD = 3;

export async function verifyChain(claim: Claim, evidence: Evidence, checker: Checker): Promise<Failure | null> {
  // Read first, since only signed versions may say which columns hold files.
  const schemas = await soundSchemas(evidence.schemas, claim.first.tableId, checker);
  const mediaSchemas = schemas.map((version) => ({
    ...version,
    columns: version.columns.filter((column) => isMediaType(column.type)),
  }));
  const next = { ...claim.first };
  const pending: Batch[] = [];

  async function hasIntactMedia(record: SealedRecord, mediaColumns: readonly { id: string }[]): Promise<boolean> {
    const values = valuesOf(record);
    for (const { id } of mediaColumns) {
      const sha256 = values[id];
      if (sha256 === undefined) continue;
      if (typeof sha256 !== 'string' || !(await evidence.isMediaIntact(sha256))) return false;
    }
    return true;
  }

  async function begin(candidates: readonly unknown[]): Promise<Batch> {
    const records: SealedRecord[] = [];
    let failure: Failure | null = null;
    for (const candidate of candidates) {
      const record = candidate as SealedRecord;
      let reason = next.seq > claim.lastSeq ? 'link' : linkOrValueFault(candidate, next, checker);
      const mediaColumns = schemaAt(mediaSchemas, next.seq)?.columns ?? [];
      if (!reason && mediaColumns.length > 0 && !(await hasIntactMedia(record, mediaColumns))) reason = 'media';
      if (reason) {
        failure = wrongEnd() ?? { seq: next.seq, reason };
        break;
      }
      records.push(record);
      next.seq += 1;
      next.prevHash = record.hash;
    }
    const signatures = Promise.all(records.map((record) => isSigned(record, checker)));
    // `finishAllBut` meets any rejection, unless an earlier failure has ended the walk.
    signatures.catch(() => undefined);
    return { records, signatures, failure };
  }

  async function finishAllBut(newest: number): Promise<Failure | null> {
    for (const { records, signatures, failure } of pending.splice(0, pending.length - newest)) {
      const forged = records[(await signatures).indexOf(false)];
      if (forged) return { seq: forged.seq, reason: 'signature' };
      evidence.onSound(records);
      if (failure) return failure;
    }
    return null;
  }

  function wrongEnd(): Failure | null {
    const isAtEnd = next.seq > claim.lastSeq;
    return isAtEnd && next.prevHash !== claim.lastHash ? { seq: claim.lastSeq, reason: 'link' } : null;
  }

  // A batch is read and hashed while the signatures of those before it are on other threads.
  for await (const candidates of evidence.batches) {
    const batch = await begin(candidates);
    pending.push(batch);
    const failure = await finishAllBut(batch.failure ? 0 : BATCHES_AHEAD);
    if (failure) return failure;
  }
  const failure = (await finishAllBut(0)) ?? wrongEnd();
  if (failure) return failure;
  if (next.seq <= claim.lastSeq) return { seq: next.seq, reason: 'link' };
  return isWholeSchemaChain(schemas, { ...claim, count: evidence.schemas.length }) ? null : SCHEMA_FAILURE;
}
