// Creating and redesigning tables: each adds a signed schema version.

import type { Sql } from '@/device/sql';
import { type SchemaVersion, sealSchema, signedColumns } from '@/proof/schema';
import { ZEROS } from '@/proof/statement';
import { extendTable } from '@/store/commit';
import { inTransaction } from '@/store/connection';
import { acceptDesign, type Design } from '@/store/design';
import { moveHead } from '@/store/head';
import { requireKeys } from '@/store/keys';
import type { Reader } from '@/store/rows';
import type { Store } from '@/store/store';
import { nowIso } from '@/utils/time';

/** Gets the new table's id before the table exists, and gives what must commit with it. */
export type Preparation = (tableId: string) => Promise<(sql: Sql) => Promise<void>>;

export async function createTable(
  store: Store,
  databaseId: string,
  wanted: Design,
  prepare?: Preparation,
): Promise<string> {
  const { sealer, publicKey } = await requireKeys(store);
  const tableId = store.device.sealing.newId();
  const accept = async (reader: Reader): Promise<Design> =>
    acceptDesign(wanted, await otherNames(reader, databaseId, tableId));
  const design = await accept(store.db);
  const createdAt = nowIso();
  const schema = await sealSchema({ databaseId, tableId, createdAt, afterSeq: 0, ...design }, undefined, sealer);

  // Until the table commits, this note has the next launch remove its anchor and files.
  await store.db.run('INSERT INTO removals VALUES (?)', [tableId]);
  await store.anchors.create(tableId, { seq: 0, hash: ZEROS, schemaHash: ZEROS });
  const alongside = await prepare?.(tableId);
  await store.db.exclusive(async (sql) => {
    await inTransaction(sql, async () => {
      await accept(sql);
      await sql.run('INSERT INTO tables (id, database_id, name, public_key, created_at) VALUES (?, ?, ?, ?, ?)', [
        tableId,
        databaseId,
        design.name,
        publicKey,
        createdAt,
      ]);
      await insertSchema(sql, schema);
      await writeCopy(sql, tableId, design);
      await alongside?.(sql);
      await sql.run('DELETE FROM removals WHERE table_id = ?', [tableId]);
    });
    moveHead(store, tableId, { seq: 0, hash: ZEROS, schemaHash: schema.hash });
  });
  await store.anchors.flush();
  store.changes.emit('edit');
  return tableId;
}

/** What `change` leaves out stays as the newest verified schema version has it. */
export async function redesignTable(store: Store, tableId: string, change: Partial<Design>): Promise<void> {
  await extendTable(store, tableId, async (table, sql, sealer) => {
    const { databaseId, name, columns, head } = table;
    const design = acceptDesign({ name, columns, ...change }, await otherNames(sql, databaseId, tableId), table);
    await writeCopy(sql, tableId, design);
    if (signedPart(design) === signedPart(table)) return undefined;
    const next = { databaseId, tableId, createdAt: nowIso(), afterSeq: head.seq, ...design };
    const schema = await sealSchema(next, table.schemas.at(-1), sealer);
    await insertSchema(sql, schema);
    return { ...head, schemaHash: schema.hash };
  });
  await store.anchors.flush();
  store.changes.emit('edit');
}

function signedPart({ name, columns }: Design): string {
  return JSON.stringify([name, signedColumns(columns)]);
}

async function otherNames(reader: Reader, databaseId: string, tableId: string): Promise<string[]> {
  const statement = 'SELECT name FROM tables WHERE database_id = ? AND id != ?';
  return (await reader.all<{ name: unknown }>(statement, [databaseId, tableId])).map(({ name }) => String(name));
}

function insertSchema(sql: Sql, schema: SchemaVersion): Promise<void> {
  return sql.run('INSERT INTO schemas VALUES (?, ?, ?)', [schema.tableId, schema.seq, JSON.stringify(schema)]);
}

function writeCopy(sql: Sql, tableId: string, { name, columns }: Design): Promise<void> {
  const sticky = columns.filter((column) => column.sticky).map((column) => column.id);
  return sql.run('UPDATE tables SET name = ?, sticky_columns = ? WHERE id = ?', [
    name,
    JSON.stringify(sticky),
    tableId,
  ]);
}
