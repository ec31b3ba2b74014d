import type { Sql } from '@/device/sql';
import type { Sealer } from '@/proof/statement';
import type { Anchor } from '@/store/anchors';
import { endFailedTransaction, inTransaction } from '@/store/connection';
import { moveHead } from '@/store/head';
import { requireKeys } from '@/store/keys';
import type { Store } from '@/store/store';
import { assertOpen, inspectTable, type OpenTable } from '@/store/table';

/** Stores signed statements on top of the table's head, and gives the head that they lead to, if there were any. */
type Extension = (table: OpenTable, sql: Sql, sealer: Sealer) => Promise<Anchor | undefined>;

/** The only way in which an existing table's chains grow: one durable transaction, then the head. */
export async function extendTable(store: Store, tableId: string, extend: Extension): Promise<void> {
  const keys = await requireKeys(store);
  await store.db.exclusive(async (sql) => {
    let head: Anchor | undefined;
    try {
      await inTransaction(sql, async () => {
        const table = await inspectTable(store, sql, keys, tableId);
        // Screens that took the table for open learn here that it isn't.
        if (table.standing !== 'open') store.changes.emit('edit');
        assertOpen(table);
        head = await extend(table, sql, keys.sealer);
      });
    } catch (error) {
      // A COMMIT can report an error and still have happened. Calling that a failure invites a duplicate.
      if (!head) throw error;
      const found = await endFailedTransaction(sql)
        .then(() => inspectTable(store, sql, keys, tableId))
        .catch(() => null);
      if (found?.head?.hash !== head.hash || found.head.schemaHash !== head.schemaHash) throw error;
    }
    if (head) moveHead(store, tableId, head);
  });
}
