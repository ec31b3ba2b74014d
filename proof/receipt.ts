// A receipt is a statement of where a table's two chains ended at one moment. It holds no field data.

import { z } from 'zod';
import { isPublicKey } from '@/proof/keys';
import { seal, type Sealer } from '@/proof/statement';

export const receiptShape = z.strictObject({
  kind: z.literal('receipt'),
  version: z.literal(1),
  createdAt: z.string(),
  publicKey: z.string().refine(isPublicKey),
  tableId: z.string(),
  headSeq: z.int().min(1),
  headHash: z.string(),
  schemaHash: z.string(),
  hash: z.string(),
  signature: z.string(),
});

export type Receipt = z.infer<typeof receiptShape>;

type ReceiptFacts = Pick<Receipt, 'createdAt' | 'tableId' | 'headSeq' | 'headHash' | 'schemaHash'>;

export function sealReceipt(facts: ReceiptFacts, sealer: Sealer): Promise<Receipt> {
  return seal({ kind: 'receipt', version: 1, publicKey: sealer.signer.publicKey, ...facts } as const, sealer);
}
