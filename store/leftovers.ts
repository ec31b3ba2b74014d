import { mediaFolder } from '@/store/media';
import type { Store } from '@/store/store';
import { readTable } from '@/store/table';
import { verifyAll } from '@/store/verify';

/** Removes the files of forms that were abandoned before this launch. A table in doubt keeps everything. */
export async function clearLeftovers(store: Store): Promise<void> {
  for (const { id } of await store.db.all<{ id: string }>('SELECT id FROM tables')) {
    const paths = await unnamedFiles(store, id);
    if (paths.length === 0) continue;
    const table = await readTable(store, id);
    // A pass shows that every signed file has its row, so that what has none belongs to no record.
    if (table.standing !== 'open' || table.failure || (await verifyAll(store, id)).failure) continue;
    for (const path of await unnamedFiles(store, id)) {
      if (paths.includes(path) && !store.freshFiles.has(path)) await store.device.files.remove(path);
    }
  }
}

async function unnamedFiles(store: Store, tableId: string): Promise<string[]> {
  const folder = mediaFolder(tableId);
  const names = await store.device.files.list(folder);
  // One query, so that a draft that becomes a record meanwhile is seen as one or the other.
  const rows = await store.db.all<{ name: string }>(
    `SELECT value AS name FROM json_each(?)
    WHERE NOT EXISTS (SELECT 1 FROM media_files WHERE table_id = ? AND sha256 = substr(value, 1, 64))
      AND NOT EXISTS (SELECT 1 FROM drafts WHERE table_id = ? AND instr(statement, substr(value, 1, 64)))`,
    [JSON.stringify(names), tableId, tableId],
  );
  return rows.map(({ name }) => `${folder}/${name}`).filter((path) => !store.freshFiles.has(path));
}
