// A public key is its 32 raw Ed25519 bytes in base64. Its fingerprint is the first 16 bytes of
// their SHA-256, shown as eight groups of four upper-case hex digits.

import { Point } from '@noble/ed25519';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { inGroups } from '@/utils/text';

export interface Signer {
  publicKey: string;
  sign(hash: Uint8Array): Uint8Array;
}

/** Checks well-formed RFC 8032 signatures by one key. It rejects only when the check itself could not run. */
export interface Verifier {
  verify(hexHash: string, base64Signature: string): Promise<boolean>;
}

/** Stands for a key that nobody vouches for. */
export const TRUST_NOTHING: Verifier = { verify: async () => false };

// The 12 bytes of DER that come before an Ed25519 key fill whole base64 groups, so they join as text.
const SPKI_PREFIX = 'MCowBQYDK2VwAyEA';

export function isPublicKey(value: unknown): value is string {
  return typeof value === 'string' && /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/.test(value);
}

/** Anyone can sign for a key of small order, and OpenSSL would accept it. */
export function isUsableKey(publicKey: string): boolean {
  try {
    return !Point.fromBytes(base64.decode(publicKey)).isSmallOrder();
  } catch {
    return false;
  }
}

export function fingerprintOf(publicKey: string): string {
  return inGroups(bytesToHex(sha256(base64.decode(publicKey)).subarray(0, 16)).toUpperCase(), 4);
}

export function parseFingerprint(typed: string): string | null {
  const digits = typed
    .normalize('NFKC')
    .replace(/[\s:\u2010-\u2015-]/g, '')
    .toUpperCase();
  return /^[0-9A-F]{32}$/.test(digits) ? inGroups(digits, 4) : null;
}

/** The key as a SubjectPublicKeyInfo, in base64. */
export function toSpki(publicKey: string): string {
  return SPKI_PREFIX + publicKey;
}

export function toPem(publicKey: string): string {
  return `-----BEGIN PUBLIC KEY-----\n${toSpki(publicKey)}\n-----END PUBLIC KEY-----\n`;
}

export function parsePem(text: string): string | null {
  const body = /-----BEGIN PUBLIC KEY-----([^-]*)-----END PUBLIC KEY-----/.exec(text)?.[1]?.replace(/\s/g, '');
  const publicKey = body?.startsWith(SPKI_PREFIX) ? body.slice(SPKI_PREFIX.length) : null;
  return isPublicKey(publicKey) ? publicKey : null;
}
