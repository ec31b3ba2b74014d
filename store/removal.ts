// Rows go first, in one transaction that also notes what is left to do. Files and anchors follow,
// now or at the next launch.

import { inTransaction } from '@/store/connection';
import { mediaFolder } from '@/store/media';
import type { Store } from '@/store/store';
import { isId } from '@/utils/ids';

export function deleteTable(store: Store, tableId: string): Promise<void> {
  return remove(store, tableId, 'SELECT id FROM tables WHERE id = ?', 'DELETE FROM tables WHERE id = ?');
}

export function deleteDatabase(store: Store, databaseId: string): Promise<void> {
  return remove(store, databaseId, 'SELECT id FROM tables WHERE database_id = ?', 'DELETE FROM databases WHERE id = ?');
}

async function remove(store: Store, id: string, selectTables: string, deleteRows: string): Promise<void> {
  const tables = await store.db.exclusive(async (sql) => {
    const doomed = await sql.all<{ id: string }>(selectTables, [id]);
    await inTransaction(sql, async () => {
      await sql.run(`INSERT OR IGNORE INTO removals ${selectTables}`, [id]);
      await sql.run(deleteRows, [id]);
    });
    return doomed;
  });
  for (const table of tables) store.retired.emit(table.id);
  await finishRemovals(store, tables);
  store.changes.emit('edit');
}

/** Removes the files and anchors of tables that have no rows. */
export async function finishRemovals(store: Store, tables: { id: string }[]): Promise<void> {
  for (const { id } of tables.filter((table) => isId(table.id))) {
    for (const memory of [store.heads, store.schemas, store.passes, store.failures, store.drafts]) memory.delete(id);
    try {
      await store.device.files.remove(mediaFolder(id));
      await store.anchors.remove(id);
      await store.db.run('DELETE FROM removals WHERE table_id = ?', [id]);
    } catch {
      // The table is gone for the user. Its note in `removals` stays, so the next launch tries again.
    }
  }
}
