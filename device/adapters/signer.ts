import { getPublicKey, hashes, sign } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';
import type { Signer } from '@/proof/keys';

// noble's async calls need crypto.subtle, which Hermes lacks. Its synchronous ones need only this.
hashes.sha512 = sha512;

export function nobleSigner(seed: Uint8Array): Signer {
  return { publicKey: base64.encode(getPublicKey(seed)), sign: (hash) => sign(hash, seed) };
}
