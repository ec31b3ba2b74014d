import type { Checking } from '@/device/crypto';
import { toSpki } from '@/proof/keys';

interface Hash {
  update(data: Uint8Array): Hash;
  digest(encoding: 'hex'): string;
}

/** The part that react-native-quick-crypto and node:crypto have in common. */
export interface OpenSsl<Key, Bytes> {
  hash(algorithm: 'sha256', text: string, encoding: 'hex'): string;
  createHash(algorithm: 'sha256'): Hash;
  createPublicKey(input: { key: Bytes; format: 'der'; type: 'spki' }): Key;
  verify(
    algorithm: null,
    data: Uint8Array,
    key: NoInfer<Key>,
    signature: Uint8Array,
    callback: (error: Error | null, isValid?: boolean) => void,
  ): void;
}

/** `buffer` is the Buffer class that goes with the library. */
export function opensslChecking<Key, Bytes extends Uint8Array>(
  library: OpenSsl<Key, NoInfer<Bytes>>,
  buffer: { from(text: string, encoding: 'hex' | 'base64'): Bytes },
): Checking {
  const { createHash, createPublicKey, verify } = library;
  return {
    hashText: (text) => library.hash('sha256', text, 'hex'),
    newHasher() {
      const hash = createHash('sha256');
      return { update: (bytes) => void hash.update(bytes), hex: () => hash.digest('hex') };
    },
    verifierFor(publicKey) {
      const key = createPublicKey({ key: buffer.from(toSpki(publicKey), 'base64'), format: 'der', type: 'spki' });
      return {
        // Only the callback form leaves the JavaScript thread. An error is never taken for a verdict.
        verify: (hash, signature) =>
          new Promise((resolve, reject) => {
            verify(null, buffer.from(hash, 'hex'), key, buffer.from(signature, 'base64'), (error, isValid) =>
              error ? reject(error) : resolve(isValid === true),
            );
          }),
      };
    },
  };
}
