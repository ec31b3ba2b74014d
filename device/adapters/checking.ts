import type { Checking } from '@/device/crypto';
import { toSpki } from '@/proof/keys';

interface Hash {
  update(data: string | Uint8Array): Hash;
  digest(encoding: 'hex'): string;
}

/** The part that react-native-quick-crypto and node:crypto have in common. */
export interface OpenSsl<Key> {
  createHash(algorithm: 'sha256'): Hash;
  createPublicKey(input: { key: never; format: 'der'; type: 'spki' }): Key;
  verify(
    algorithm: null,
    data: Uint8Array,
    key: NoInfer<Key>,
    signature: Uint8Array,
    callback: (error: Error | null, isValid?: boolean) => void,
  ): void;
}

export function opensslChecking<Key>(library: OpenSsl<Key>): Checking {
  const { createHash, createPublicKey, verify } = library;
  return {
    hashText: (text) => createHash('sha256').update(text).digest('hex'),
    newHasher() {
      const hash = createHash('sha256');
      return { update: (bytes) => void hash.update(bytes), hex: () => hash.digest('hex') };
    },
    verifierFor(publicKey) {
      // Both libraries take any bytes here, though each declares its own kind of Buffer.
      const key = createPublicKey({ key: toSpki(publicKey) as never, format: 'der', type: 'spki' });
      return {
        // Only the callback form leaves the JavaScript thread. An error is never taken for a verdict.
        verify: (hash, signature) =>
          new Promise((resolve, reject) => {
            verify(null, hash, key, signature, (error, isValid) => (error ? reject(error) : resolve(isValid === true)));
          }),
      };
    },
  };
}
