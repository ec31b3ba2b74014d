import { type Receipt, sealReceipt } from '@/proof/receipt';
import { requireKeys } from '@/store/keys';
import type { Store } from '@/store/store';
import { assertOpen } from '@/store/table';
import type { Verification } from '@/store/verify';
import { Refusal } from '@/utils/errors';
import { nowIso } from '@/utils/time';

export function earnsReceipt({ table, failure }: Verification): boolean {
  return !failure && table.standing === 'open' && table.recordCount > 0;
}

/** A receipt for the head that a Verify All has just passed. */
export async function issueReceipt(store: Store, verification: Verification): Promise<Receipt> {
  const { table } = verification;
  assertOpen(table);
  if (!earnsReceipt(verification)) throw new Refusal('A receipt takes a table with records that has just verified.');
  const { sealer } = await requireKeys(store);
  await store.anchors.flush();
  const { seq: headSeq, hash: headHash, schemaHash } = table.head;
  return sealReceipt({ createdAt: nowIso(), tableId: table.id, headSeq, headHash, schemaHash }, sealer);
}
