// The export verifier behind both `npm run verify` and the app's Check an export screen.

import type { Checking } from '@/device/crypto';
import { Archive } from '@/export/archive';
import { ReceiptCheck } from '@/export/checkReceipt';
import { checkTable } from '@/export/checkTable';
import {
  type Bundle,
  bundleShape,
  type BundleTable,
  FORMAT,
  type Manifest,
  manifestShape,
  Unreadable,
  VERSION,
} from '@/export/format';
import { readJson } from '@/export/json';
import type { Member } from '@/export/member';
import { type ExportFailure, newReport, type Report } from '@/export/report';
import type { Trust } from '@/export/trust';
import { fingerprintOf } from '@/proof/keys';
import { openSelfSigned } from '@/proof/statement';
import type { SealedRecord } from '@/types/record';
import type { Work } from '@/types/work';
import { isObject } from '@/utils/json';

export interface CheckRequest extends Work, Trust {
  checking: Checking;
  /** The fingerprint of the phone that is checking. It is known, but makes no other key a failure. */
  ownKey?: string;
  /** That phone's lost keys. They are no strangers, but it can't vouch for them. */
  earlierKeys?: string[];
}

export async function checkExport(open: () => Promise<Member[]>, request: CheckRequest): Promise<Report> {
  try {
    return await examine(new Archive(await open()), request);
  } catch (error) {
    if (error instanceof Unreadable) return newReport('unreadable', [error.message]);
    throw error;
  }
}

async function examine(archive: Archive, request: CheckRequest): Promise<Report> {
  const { checking, keys, ownKey, signal } = request;
  const report = newReport('failed');
  const fail = (reason: ExportFailure['reason'], message: string): Report => ({
    ...report,
    failure: { reason, seq: null, table: null, message },
  });

  const bundle = acceptBundle(await readJson(archive.bundle, 'The file', signal));
  const manifest = await openManifest(bundle, checking);
  if (!manifest)
    return fail('manifest', 'The export’s signed list of contents was changed, or doesn’t match its tables.');
  const fingerprint = fingerprintOf(manifest.publicKey);
  report.origin = { database: manifest.database.name, createdAt: manifest.createdAt, fingerprint, ...manifest.range };

  const isKnown = (key: string): boolean => key === ownKey || keys.includes(key);
  const stranger = [manifest, ...manifest.tables]
    .map(({ publicKey }) => fingerprintOf(publicKey))
    .find((key) => !isKnown(key) && !request.earlierKeys?.includes(key));
  if (keys.length > 0 && stranger)
    return fail('key', `It is signed by the key ${stranger}, which is not one that you gave.`);

  const receipts = await Promise.all(request.receipts.map((text) => ReceiptCheck.open(text, checking)));
  const total = manifest.tables.reduce((sum, table) => sum + table.lastSeq - table.firstSeq + 1, 0);
  let done = 0;
  function onSound(records: SealedRecord[]): void {
    for (const receipt of receipts) receipt.seeRecords(records);
    done += records.length;
    request.onProgress?.(done, total);
  }
  for (const [index, claim] of manifest.tables.entries()) {
    const table = bundle.tables[index] as BundleTable;
    const outcome = await checkTable({ archive, manifest, checking, signal, onSound }, claim, table);
    if ('failure' in outcome) return { ...report, failure: outcome.failure };
    report.tables.push(outcome.report);
    for (const receipt of receipts) receipt.seeSchemas(outcome.schemas);
  }
  const contradiction = receipts.map((receipt) => receipt.contradiction(manifest)).find(Boolean);
  if (contradiction) return fail('receipt', contradiction);

  const doubts = doubtsAbout(report, fingerprint, isKnown(fingerprint), receipts);
  return {
    ...report,
    verdict: doubts.length > 0 ? 'unconfirmed' : 'verified',
    doubts,
    receiptsMatched: receipts.filter((receipt) => !receipt.isOutOfRange).length,
    uncoveredFiles: archive.uncovered(),
  };
}

function acceptBundle(candidate: unknown): Bundle {
  if (!isObject(candidate) || candidate.format !== FORMAT) throw new Unreadable('This is not a Sealbook export.');
  if (typeof candidate.version === 'number' && candidate.version > VERSION) {
    throw new Unreadable(`This export is in format version ${candidate.version}. A newer Sealbook can check it.`);
  }
  const { data, error } = bundleShape.safeParse(candidate);
  if (data) return data;
  const [issue] = error.issues;
  throw new Unreadable(
    `This is not laid out as a Sealbook export (${issue?.path.join('.') || 'top level'}: ${issue?.message}).`,
  );
}

async function openManifest(bundle: Bundle, checking: Checking): Promise<Manifest | null> {
  const manifest = await openSelfSigned(bundle.manifest, manifestShape, checking);
  const ids = manifest?.tables.map(({ id }) => id) ?? [];
  // A table listed twice could show a receipt one history and the reader another.
  const isOneForOne = ids.length === bundle.tables.length && new Set(ids).size === ids.length;
  return isOneForOne && bundle.tables.every(({ id }, index) => id === ids[index]) ? manifest : null;
}

function doubtsAbout({ tables }: Report, fingerprint: string, isKnown: boolean, receipts: ReceiptCheck[]): string[] {
  const unknownKey =
    'Anyone can sign an export, and no key was given to compare with. Get the fingerprint from Settings on the phone that made it, and check again with that.';
  return [
    ...(isKnown ? [] : [unknownKey]),
    ...tables
      .filter((table) => table.fingerprint !== fingerprint)
      .map(
        (table) =>
          `“${table.name}” is signed by an earlier key, ${table.fingerprint}, which the phone can’t vouch for. Compare it with an export or a receipt made while that key was in use.`,
      ),
    ...receipts
      .filter((check) => check.isOutOfRange)
      .map(
        ({ receipt }) =>
          `A receipt is for record ${receipt?.headSeq}, which is outside the exported range. Ask for an export that includes it.`,
      ),
  ];
}
