import type { Sql } from '@/device/sql';
import { recordFault } from '@/proof/record';
import type { SchemaVersion } from '@/proof/schema';
import { type Checker, ZEROS } from '@/proof/statement';
import type { Anchor } from '@/store/anchors';
import { recordAt } from '@/store/rows';
import type { Store } from '@/store/store';

interface Stored {
  tableId: string;
  newestSeq: number;
  schemas: SchemaVersion[];
  checker: Checker;
}

/** Call under the write lock, after a durable commit. */
export function moveHead(store: Store, tableId: string, head: Anchor): void {
  store.heads.set(tableId, head);
  store.anchors.advance(tableId, head);
}

/** Moves a head forward over the linked and signed statements that a crash left beyond it. */
export async function catchUpHead(store: Store, sql: Sql, known: Anchor, stored: Stored): Promise<Anchor> {
  const { tableId, newestSeq, schemas, checker } = stored;
  let head = known;
  while (head.seq < newestSeq) {
    const place = { tableId, seq: head.seq + 1, prevHash: head.hash };
    const record = await recordAt(sql, tableId, place.seq);
    if (await recordFault(record, place, checker)) break;
    head = { ...head, seq: place.seq, hash: record?.hash as string };
  }
  const schemaHash = schemas.at(-1)?.hash ?? ZEROS;
  if (schemas.some((version) => version.prevHash === known.schemaHash)) head = { ...head, schemaHash };
  if (head === known) store.heads.set(tableId, head);
  else moveHead(store, tableId, head);
  return head;
}
