import { createHash, randomUUID } from 'node:crypto';
import { nobleSigner } from '@/device/adapters/signer';
import type { Sealing } from '@/device/crypto';

export const TEST_SEED = Buffer.from('e4b729bb8077a8b6e7d72fd13e1862830f5851fe1f392736c4463eb316340c89', 'hex');

/** Real signatures from a fixed series of keys, so that every run signs alike. */
export function fakeSealing(firstSeed: Uint8Array = TEST_SEED): Sealing {
  let next = firstSeed;
  return {
    newId: randomUUID,
    newSeed() {
      const seed = next;
      next = createHash('sha256').update(seed).digest();
      return seed;
    },
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    signerFor: nobleSigner,
  };
}
