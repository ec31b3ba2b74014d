// What an auditor brings beside the export: keys and receipts.

import type { ByteSource } from '@/device/files';
import { fingerprintOf, parseFingerprint, parsePem } from '@/proof/keys';
import { Refusal } from '@/utils/errors';
import { isObject, parseJson } from '@/utils/json';
import { decodeUtf8 } from '@/utils/text';

export interface Trust {
  /** The fingerprints that the auditor trusts. Once any is given, every other key is a failure. */
  keys: string[];
  /** The text of each receipt. */
  receipts: string[];
}

export const NO_TRUST: Trust = { keys: [], receipts: [] };

const LARGEST_BYTES = 64 * 1024;

/** The text of a key file or a receipt. A file that is too large for one, or is not text, gives ''. */
export async function readSmallText(source: ByteSource): Promise<string> {
  return source.size > LARGEST_BYTES ? '' : (decodeUtf8(await source.read(0, source.size)) ?? '');
}

/** The fingerprint that some text gives, as itself or as a PEM public key. */
export function trustedFingerprint(text: string): string | null {
  const publicKey = parsePem(text);
  return publicKey ? fingerprintOf(publicKey) : parseFingerprint(text);
}

/** Adds text that was typed, scanned or picked, as the key or the receipt that it is. Throws a Refusal. */
export function addTrust({ keys, receipts }: Trust, text: string): Trust {
  const fingerprint = trustedFingerprint(text);
  if (fingerprint) return { keys: [...new Set([...keys, fingerprint])], receipts };
  const statement = parseJson(text);
  if (isObject(statement) && statement.kind === 'receipt') return { keys, receipts: [...new Set([...receipts, text])] };
  throw new Refusal('That is not a fingerprint of 32 hex digits, a public key or a receipt.');
}
