import pLimit from 'p-limit';
import type { StorageDevice } from '@/device/device';
import { Anchors } from '@/store/anchors';
import { Connection } from '@/store/connection';
import { loadKeys } from '@/store/keys';
import { dropTriggers, migrate } from '@/store/migrations';
import { finishRemovals } from '@/store/removal';
import type { Store } from '@/store/store';
import { Emitter } from '@/utils/emitter';

export async function openStore(device: StorageDevice): Promise<Store> {
  const sql = await device.openSql();
  await sql.exec(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA fullfsync = ON;
    PRAGMA foreign_keys = ON;
    PRAGMA trusted_schema = OFF;
  `);
  await migrate(sql);
  await dropTriggers(sql);
  const store: Store = {
    device,
    db: new Connection(sql),
    anchors: new Anchors(device.keystore),
    changes: new Emitter(),
    retired: new Emitter(),
    heads: new Map(),
    schemas: new Map(),
    passes: new Map(),
    failures: new Map(),
    drafts: new Map(),
    formQueue: pLimit(1),
    freshFiles: new Set(),
  };
  await loadKeys(store);
  const removals = await sql.all<{ id: string }>(
    'SELECT table_id AS id FROM removals WHERE table_id NOT IN (SELECT id FROM tables)',
  );
  await finishRemovals(store, removals);
  return store;
}
