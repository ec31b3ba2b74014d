import type * as ExpoCrypto from 'expo-crypto';
import { nobleSigner } from '@/device/adapters/signer';
import type { Sealing } from '@/device/crypto';

type Library = Pick<
  typeof ExpoCrypto,
  'randomUUID' | 'getRandomValues' | 'digestStringAsync' | 'CryptoDigestAlgorithm'
>;

export function expoSealing(library: Library): Sealing {
  return {
    newId: () => library.randomUUID().toLowerCase(),
    // Not getRandomBytes, which falls back to Math.random in development builds.
    newSeed: () => library.getRandomValues(new Uint8Array(32)),
    hashText: (text) => library.digestStringAsync(library.CryptoDigestAlgorithm.SHA256, text),
    signerFor: nobleSigner,
  };
}
