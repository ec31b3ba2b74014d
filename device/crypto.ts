import type { Signer, Verifier } from '@/proof/keys';

export interface Hasher {
  update(bytes: Uint8Array): void;
  hex(): string;
}

/** What saving needs. */
export interface Sealing {
  newId(): string;
  newSeed(): Uint8Array;
  hashText(text: string): Promise<string>;
  signerFor(seed: Uint8Array): Signer;
}

/** What checking many records and large files needs: SHA-256 and Ed25519 at native speed. */
export interface Checking {
  hashText(text: string): string;
  newHasher(): Hasher;
  /** Takes a well-formed public key. */
  verifierFor(publicKey: string): Verifier;
}
