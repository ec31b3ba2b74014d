import * as Crypto from 'expo-crypto';
import * as Sqlite from 'expo-sqlite';
import { browserChecking } from '@/dev/checking';
import { browserFiles } from '@/dev/files';
import { expoSealing } from '@/device/adapters/sealing';
import { openExpoSql } from '@/device/adapters/sql';
import type { StorageDevice } from '@/device/device';
import type { Sql } from '@/device/sql';
import { FakeKeystore } from '@/test/fakes/keystore';

const KEYSTORE = 'sealbook.keystore';
const RESET = 'sealbook.reset';
const SILENT = 'sealbook.silent';

export const disk = { isFull: false };

export const keystore = new FakeKeystore(
  new Map(JSON.parse(localStorage.getItem(KEYSTORE) ?? '[]') as [string, string][]),
  (entries) => localStorage.setItem(KEYSTORE, JSON.stringify([...entries])),
);
keystore.isSilent = sessionStorage.getItem(SILENT) !== null;
sessionStorage.removeItem(SILENT);

/** Each of these takes effect at launch, so each reloads the page. */
export const RESTARTS: Record<string, () => void> = {
  'Restart with the keystore silent': () => restart(() => sessionStorage.setItem(SILENT, '')),
  'Lose the key': () => restart(() => localStorage.removeItem(KEYSTORE)),
  Reset: () =>
    restart(() => {
      localStorage.removeItem(KEYSTORE);
      sessionStorage.setItem(RESET, '');
    }),
};

function restart(prepare: () => void): void {
  prepare();
  location.assign('/');
}

async function needSpace(): Promise<void> {
  if (disk.isFull) throw new Error('database or disk is full');
}

async function openSql(): Promise<Sql> {
  if (sessionStorage.getItem(RESET) !== null) {
    const root = await navigator.storage.getDirectory();
    for (const name of await Array.fromAsync(root.keys())) await root.removeEntry(name, { recursive: true });
    sessionStorage.removeItem(RESET);
  }
  const sql = await openExpoSql(Sqlite);
  return { ...sql, run: (statement, parameters) => needSpace().then(() => sql.run(statement, parameters)) };
}

export const storage: StorageDevice = {
  openSql,
  keystore,
  files: { ...browserFiles, create: (path) => needSpace().then(() => browserFiles.create(path)) },
  sealing: expoSealing(Crypto),
  checking: browserChecking,
};
