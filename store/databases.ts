import type { Store } from '@/store/store';
import { Missing, readTable, type Table } from '@/store/table';
import { LIMITS } from '@/types/limits';
import { acceptName } from '@/utils/names';
import { nowIso } from '@/utils/time';

export interface DatabaseSummary {
  id: string;
  name: string;
  tableCount: number;
  lastInsertAt: string | null;
}

export interface Database {
  id: string;
  name: string;
  tables: Table[];
}

export function listDatabases(store: Store): Promise<DatabaseSummary[]> {
  return store.db.all(`
    SELECT d.id, CAST(d.name AS TEXT) AS name, count(t.id) AS tableCount,
      CAST(max(t.last_insert_at) AS TEXT) AS lastInsertAt
    FROM databases d LEFT JOIN tables t ON t.database_id = d.id
    GROUP BY d.id ORDER BY d.rowid`);
}

export async function readDatabase(store: Store, id: string): Promise<Database> {
  const summary = (await listDatabases(store)).find((database) => database.id === id);
  if (!summary) throw new Missing('database');
  return withTables(store, summary);
}

async function withTables(store: Store, { id, name }: DatabaseSummary): Promise<Database> {
  const rows = await store.db.all<{ id: string }>('SELECT id FROM tables WHERE database_id = ? ORDER BY rowid', [id]);
  return { id, name, tables: await Promise.all(rows.map((row) => readTable(store, row.id))) };
}

export async function readDatabases(store: Store): Promise<Database[]> {
  return Promise.all((await listDatabases(store)).map((summary) => withTables(store, summary)));
}

export async function createDatabase(store: Store, typedName: string): Promise<string> {
  const id = store.device.sealing.newId();
  const name = acceptName(typedName, LIMITS.databaseName);
  await store.db.run('INSERT INTO databases VALUES (?, ?, ?, ?)', [id, name, nowIso(), nowIso()]);
  store.changes.emit('edit');
  return id;
}

export async function renameDatabase(store: Store, id: string, typedName: string): Promise<void> {
  const name = acceptName(typedName, LIMITS.databaseName);
  await store.db.run('UPDATE databases SET name = ?, updated_at = ? WHERE id = ?', [name, nowIso(), id]);
  store.changes.emit('edit');
}

/** An export that starts past the last one leaves records out, so it doesn't count as having saved them. */
export async function noteExported(store: Store, tableId: string, firstSeq: number, lastSeq: number): Promise<void> {
  const statement = 'UPDATE tables SET exported_seq = max(exported_seq, ?) WHERE id = ? AND exported_seq + 1 >= ?';
  // On a disk that the export has just filled, the file matters more than this reminder.
  await store.db.run(statement, [lastSeq, tableId, firstSeq]).catch(() => undefined);
  store.changes.emit('edit');
}
