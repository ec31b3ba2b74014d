// A table as the keystore and its signatures show it, which may differ from what the database claims.

import type { Sql } from '@/device/sql';
import { type Failure, failureShape } from '@/proof/failure';
import { TRUST_NOTHING } from '@/proof/keys';
import { matchesItsHash } from '@/proof/record';
import { isWholeSchemaChain, schemaShape, type SchemaVersion, soundSchemas } from '@/proof/schema';
import type { Checker } from '@/proof/statement';
import type { Anchor } from '@/store/anchors';
import { catchUpHead } from '@/store/head';
import { KEYSTORE_SILENT, loadKeys } from '@/store/keys';
import { newestRecord, parseStored, type StoredRecord, storedSchemas } from '@/store/rows';
import type { Keys, Store } from '@/store/store';
import type { Column } from '@/types/column';
import { Refusal } from '@/utils/errors';
import { parseJson } from '@/utils/json';

/** Only an open table takes anything new. `unavailable` lasts while the keystore can't be read; the rest are closed. */
export type Standing = 'open' | 'damaged' | 'earlierKey' | 'unknownKey' | 'unavailable';

export interface Table {
  id: string;
  databaseId: string;
  name: string;
  columns: Column[];
  recordCount: number;
  /** How many records are newer than the last export that left none out. */
  unexported: number;
  standing: Standing;
  /** Stands until a Verify All passes. */
  failure: Failure | null;
  /** The records up to this seq have passed a check since the app started. Null before any check. */
  checkedSeq: number | null;
  publicKey: string;
  checker: Checker;
  /** The trusted head. Null without an anchor. */
  head: Anchor | null;
  newestSeq: number;
  schemas: SchemaVersion[];
  storedSchemas: unknown[];
  isSchemaSound: boolean;
}

export interface OpenTable extends Table {
  head: Anchor;
}

interface TableRow {
  database_id: string;
  name: string;
  public_key: string;
  sticky_columns: string;
  record_count: number;
  exported_seq: number;
  verify_state: string;
  failure: string | null;
}

export class Missing extends Refusal {
  constructor(what: string) {
    super(`This ${what} is not on this phone. It may have been deleted.`);
  }
}

export function isClosed({ standing }: Table): boolean {
  return standing !== 'open' && standing !== 'unavailable';
}

export function assertOpen(table: Table): asserts table is OpenTable {
  assertAvailable(table);
  if (isClosed(table)) {
    throw new Refusal(`“${table.name}” is closed and takes nothing new. Open it to continue in a new table.`);
  }
}

export function assertAvailable(table: Table): void {
  if (table.standing === 'unavailable') throw new Refusal(KEYSTORE_SILENT);
}

export async function readTable(store: Store, id: string): Promise<Table> {
  const keys = await loadKeys(store);
  return store.db.exclusive((sql) => inspectTable(store, sql, keys, id));
}

/** Call under the write lock, so that the trusted head and the newest stored seq are noted together. */
export async function inspectTable(store: Store, sql: Sql, keys: Keys | null, id: string): Promise<Table> {
  const [row] = await sql.all<TableRow>('SELECT * FROM tables WHERE id = ?', [id]);
  if (!row) throw new Missing('table');
  const knownKey = keys?.checkers.get(row.public_key);
  const checker = knownKey ?? { verifier: TRUST_NOTHING, hashText: store.device.checking.hashText };
  const { stored, sound } = await readSchemas(store, sql, id, knownKey ? row.public_key : '', checker);
  const newest = await newestRecord(sql, id);
  const newestSeq = newest === undefined ? 0 : Number.isSafeInteger(newest.seq) ? Number(newest.seq) : Infinity;

  // Undefined, unlike null, is a keystore that did not answer.
  const anchor = keys ? (store.heads.get(id) ?? (await store.anchors.read(id).catch(() => undefined))) : undefined;
  const head = anchor
    ? await catchUpHead(store, sql, anchor, { tableId: id, newestSeq, schemas: sound, checker })
    : null;

  const schema = sound.at(-1) ?? schemaShape.safeParse(stored.at(-1)).data;
  const isSchemaSound =
    head !== null &&
    isWholeSchemaChain(sound, { databaseId: row.database_id, schemaHash: head.schemaHash, count: stored.length }) &&
    row.name === schema?.name;

  let standing: Standing;
  if (anchor === undefined) standing = 'unavailable';
  else if (!knownKey) standing = 'unknownKey';
  else if (row.public_key !== keys?.publicKey) standing = 'earlierKey';
  else standing = isSchemaSound && endsAt(head, newest, checker) ? 'open' : 'damaged';

  const recordCount = head?.seq ?? (Number(row.record_count) || 0);
  const remembered = row.verify_state === 'failed' ? failureShape.safeParse(parseJson(row.failure)).data : undefined;
  return {
    id,
    databaseId: row.database_id,
    name: schema?.name ?? String(row.name),
    columns: (schema?.columns ?? []).map((column) => ({
      ...column,
      sticky: String(row.sticky_columns).includes(JSON.stringify(column.id)),
    })),
    recordCount,
    unexported: Math.max(0, recordCount - (Number(row.exported_seq) || 0)),
    standing,
    failure: store.failures.get(id) ?? remembered ?? null,
    checkedSeq: store.passes.get(id)?.seq ?? null,
    publicKey: row.public_key,
    checker,
    head,
    newestSeq,
    schemas: sound,
    storedSchemas: stored,
    isSchemaSound,
  };
}

function endsAt(head: Anchor, newest: StoredRecord | undefined, checker: Checker): boolean {
  return newest ? matchesItsHash(newest, checker) && newest.hash === head.hash : head.seq === 0;
}

/** Signatures are checked again only when the stored text or the key differs from last time. */
async function readSchemas(
  store: Store,
  sql: Sql,
  tableId: string,
  publicKey: string,
  checker: Checker,
): Promise<{ stored: unknown[]; sound: SchemaVersion[] }> {
  const texts = await storedSchemas(sql, tableId);
  const source = [publicKey, texts.length, ...texts].join('\0');
  const cached = store.schemas.get(tableId);
  if (cached?.source === source) return cached;
  const stored = texts.map(parseStored);
  const schemas = { source, stored, sound: await soundSchemas(stored, tableId, checker) };
  store.schemas.set(tableId, schemas);
  return schemas;
}
