import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { Checking } from '@/device/crypto';
import { toSpki } from '@/proof/keys';
import { encodeUtf8 } from '@/utils/text';

/** WebCrypto checks signatures off the main thread, but hashes neither in chunks nor synchronously. */
export const browserChecking: Checking = {
  hashText: (text) => bytesToHex(sha256(encodeUtf8(text))),
  newHasher() {
    const hash = sha256.create();
    return { update: (bytes) => void hash.update(bytes), hex: () => bytesToHex(hash.digest()) };
  },
  verifierFor(publicKey) {
    const key = crypto.subtle.importKey('spki', base64.decode(toSpki(publicKey)) as BufferSource, 'Ed25519', false, [
      'verify',
    ]);
    return {
      verify: async (hash, signature) =>
        crypto.subtle.verify(
          'Ed25519',
          await key,
          base64.decode(signature) as BufferSource,
          hexToBytes(hash) as BufferSource,
        ),
    };
  },
};
