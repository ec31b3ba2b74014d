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
  return {
    all: async (statement, parameters = []) => database.prepare(statement).all(...parameters) as never,
    run: async (statement, parameters = []) => void database.prepare(statement).run(...parameters),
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
    checking: opensslChecking(crypto),
    async openSql() {
      const database = new Database(join(folder, 'sealbook.db'));
      databases.push(database);
      return sqlOn(database);
    },
  };
}
