import * as crypto from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { opensslChecking } from '@/device/adapters/checking';
import type { StorageDevice } from '@/device/device';
import type { Sql } from '@/device/sql';
import { folderFiles } from '@/test/fakes/folder';
import { FakeKeystore } from '@/test/fakes/keystore';
import { fakeSealing } from '@/test/fakes/sealing';

export interface FolderDevice extends StorageDevice {
  keystore: FakeKeystore;
  /** Every connection that was opened, newest last. */
  databases: Database.Database[];
}

/** A keystore that another process can open. */
export function fileKeystore(folder: string): FakeKeystore {
  const path = join(folder, 'keystore.json');
  const stored = existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as Record<string, string>) : {};
  return new FakeKeystore(new Map(Object.entries(stored)), (entries) =>
    writeFileSync(path, JSON.stringify(Object.fromEntries(entries), null, 2)),
  );
}

function sqlOn(database: Database.Database): Sql {
  const prepared: Record<string, Database.Statement> = {};
  const columnNames: Record<string, string[]> = {};
  const prepare = (statement: string): Database.Statement => (prepared[statement] ??= database.prepare(statement));
  return {
    // As expo-sqlite does, it takes rows as lists and names their values in JavaScript.
    async all(statement, parameters = []) {
      const names = (columnNames[statement] ??= prepare(statement)
        .columns()
        .map(({ name }) => name));
      return (
        prepare(statement)
          .raw()
          .all(...parameters) as unknown[][]
      ).map((values) => {
        const row: Record<string, unknown> = {};
        names.forEach((name, index) => (row[name] = values[index]));
        return row as never;
      });
    },
    run: async (statement, parameters = []) => void prepare(statement).run(...parameters),
    exec: async (script) => void database.exec(script),
  };
}

/** A phone's storage in a folder: real SQLite, real files and real signatures. */
export function folderDevice(folder: string, keystore = new FakeKeystore()): FolderDevice {
  const databases: Database.Database[] = [];
  return {
    databases,
    keystore,
    files: folderFiles(folder),
    sealing: fakeSealing(),
    checking: opensslChecking(crypto, Buffer),
    async openSql() {
      const database = new Database(join(folder, 'sealbook.db'));
      databases.push(database);
      return sqlOn(database);
    },
  };
}
