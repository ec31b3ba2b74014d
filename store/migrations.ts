import type { Sql } from '@/device/sql';
import { inTransaction } from '@/store/connection';
import { Refusal } from '@/utils/errors';

/** Migration n takes `user_version` from n − 1 to n. A released migration is never edited. */
const MIGRATIONS = [
  `
  CREATE TABLE databases (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE tables (
    id TEXT PRIMARY KEY,
    database_id TEXT NOT NULL REFERENCES databases (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    public_key TEXT NOT NULL,
    sticky_columns TEXT NOT NULL DEFAULT '[]',
    head_hash TEXT,
    record_count INTEGER NOT NULL DEFAULT 0,
    last_insert_at TEXT,
    exported_seq INTEGER NOT NULL DEFAULT 0,
    verify_state TEXT NOT NULL DEFAULT 'notChecked',
    failure TEXT,
    created_at TEXT NOT NULL
  );
  CREATE TABLE schemas (
    table_id TEXT NOT NULL REFERENCES tables (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    statement TEXT NOT NULL,
    PRIMARY KEY (table_id, seq)
  );
  CREATE TABLE records (
    table_id TEXT NOT NULL REFERENCES tables (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    source TEXT NOT NULL,
    supersedes TEXT,
    voids TEXT,
    prev_hash TEXT NOT NULL,
    hash TEXT NOT NULL,
    signature TEXT NOT NULL,
    values_json TEXT NOT NULL,
    PRIMARY KEY (table_id, seq)
  );
  CREATE INDEX records_by_text ON records (table_id, seq, search_text);
  CREATE INDEX corrections ON records (table_id, coalesce(voids, supersedes))
    WHERE coalesce(voids, supersedes) IS NOT NULL;
  CREATE TABLE corrected_records (
    id TEXT PRIMARY KEY,
    table_id TEXT NOT NULL REFERENCES tables (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL
  );
  CREATE TABLE media_files (
    id TEXT PRIMARY KEY,
    table_id TEXT NOT NULL REFERENCES tables (id) ON DELETE CASCADE,
    record_id TEXT NOT NULL,
    column_id TEXT NOT NULL,
    local_uri TEXT NOT NULL,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL
  );
  CREATE INDEX media_by_hash ON media_files (table_id, sha256, local_uri);
  CREATE TABLE drafts (
    table_id TEXT NOT NULL REFERENCES tables (id) ON DELETE CASCADE,
    slot TEXT NOT NULL,
    statement TEXT NOT NULL,
    PRIMARY KEY (table_id, slot)
  );
  CREATE TABLE workflows (
    id TEXT PRIMARY KEY,
    table_id TEXT NOT NULL REFERENCES tables (id) ON DELETE CASCADE,
    definition TEXT NOT NULL
  );
  CREATE TABLE mappings (
    id TEXT PRIMARY KEY,
    table_id TEXT NOT NULL REFERENCES tables (id) ON DELETE CASCADE,
    definition TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'idle',
    insert_count INTEGER NOT NULL DEFAULT 0,
    last_error TEXT
  );
  CREATE TABLE device_keys (public_key TEXT PRIMARY KEY, created_at TEXT NOT NULL);
  CREATE TABLE removals (table_id TEXT PRIMARY KEY);
  CREATE TABLE flags (name TEXT PRIMARY KEY);
  `,
];

export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Refusal('This data was saved by a newer version of Sealbook. Update the app to open it.');
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= version) await inTransaction(sql, () => sql.exec(`${script} PRAGMA user_version = ${index + 1};`));
  }
}

/** Sealbook has no triggers. One that was planted could swallow a record while its save reports success. */
export async function dropTriggers(sql: Sql): Promise<void> {
  for (const { name } of await sql.all<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'trigger'")) {
    await sql.exec(`DROP TRIGGER "${name.replaceAll('"', '""')}"`);
  }
}
