// A record is a statement of {tableId, seq, createdAt, values, source, supersedes, voids, prevHash}
// plus `id`: the first 16 bytes of its hash as a UUID of version 8.

import { canonicalJson } from '@/proof/canonical';
import { type Checker, hashesTo, isSigned, seal, type Sealer } from '@/proof/statement';
import { type RecordPayload, type SealedRecord, SOURCES, type Source, type Values } from '@/types/record';
import { isObject } from '@/utils/json';

const RECORD_KEY_COUNT = 11;

/**
 * A record's `values` as the text that the phone stores, which is their canonical JSON unless it was changed.
 * It is hashed as it stands, since parsing it and writing it again is most of what a check costs beside the signature.
 */
export class ValuesText {
  constructor(readonly text: string) {}
}

/** Call this only for a record that matches its hash. */
export function valuesOf({ values }: SealedRecord): Values {
  return values instanceof ValuesText ? (JSON.parse(values.text) as Values) : values;
}

function idOf(hash: string): string {
  const variant = '89ab'[parseInt(hash.charAt(16), 16) & 3];
  return `${hash.slice(0, 8)}-${hash.slice(8, 12)}-8${hash.slice(13, 16)}-${variant}${hash.slice(17, 20)}-${hash.slice(20, 32)}`;
}

function payloadOf(record: RecordPayload): RecordPayload {
  const { createdAt, prevHash, seq, source, supersedes, tableId, values, voids } = record;
  return { createdAt, prevHash, seq, source, supersedes, tableId, values, voids };
}

function payloadText(record: RecordPayload): string {
  const payload = payloadOf(record);
  const { values } = payload;
  if (!(values instanceof ValuesText)) return canonicalJson(payload);
  payload.values = {};
  const text = canonicalJson(payload);
  // Quotes inside strings are escaped, so only the key itself can match.
  const at = text.lastIndexOf('"values":{}') + '"values":'.length;
  return text.slice(0, at) + values.text + text.slice(at + '{}'.length);
}

export async function sealRecord(payload: RecordPayload, sealer: Sealer): Promise<SealedRecord> {
  const statement = await seal(payloadOf(payload), sealer);
  return { id: idOf(statement.hash), ...statement };
}

function hasRecordShape(candidate: unknown): candidate is SealedRecord {
  return (
    isObject(candidate) &&
    Object.keys(candidate).length === RECORD_KEY_COUNT &&
    typeof candidate.id === 'string' &&
    typeof candidate.tableId === 'string' &&
    typeof candidate.seq === 'number' &&
    typeof candidate.createdAt === 'string' &&
    isObject(candidate.values) &&
    SOURCES.includes(candidate.source as Source) &&
    (candidate.supersedes === null || typeof candidate.supersedes === 'string') &&
    (candidate.voids === null || typeof candidate.voids === 'string') &&
    typeof candidate.prevHash === 'string' &&
    typeof candidate.hash === 'string' &&
    candidate.signature !== undefined
  );
}

/** Whether this is a record with the hash and id of its own contents. The signature is not looked at. */
export function matchesItsHash(candidate: unknown, checker: Checker): candidate is SealedRecord {
  return (
    hasRecordShape(candidate) &&
    hashesTo(() => payloadText(candidate), candidate.hash, checker) &&
    candidate.id === idOf(candidate.hash)
  );
}

export const RECORD_REASONS = ['link', 'value', 'media', 'signature'] as const;
export type RecordReason = (typeof RECORD_REASONS)[number];

/** Where a record must stand. `prevHash` is null when the record before it is not at hand. */
export interface Place {
  tableId: string;
  seq: number;
  prevHash: string | null;
}

/** The faults that take no waiting to find, in the format's order. */
export function linkOrValueFault(candidate: unknown, place: Place, checker: Checker): RecordReason | null {
  const linked =
    isObject(candidate) &&
    candidate.tableId === place.tableId &&
    candidate.seq === place.seq &&
    (place.prevHash === null || candidate.prevHash === place.prevHash);
  if (!linked) return 'link';
  return matchesItsHash(candidate, checker) ? null : 'value';
}

/** The first fault of one record, its files aside. */
export async function recordFault(candidate: unknown, place: Place, checker: Checker): Promise<RecordReason | null> {
  const fault = linkOrValueFault(candidate, place, checker);
  if (fault) return fault;
  return (await isSigned(candidate as SealedRecord, checker)) ? null : 'signature';
}
