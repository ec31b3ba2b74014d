import type { Store } from '@/store/store';

/** `keyLost` stands until the user has read the explanation. */
export type Flag = 'inverted' | 'keyLost';

export async function readFlag(store: Store, flag: Flag): Promise<boolean> {
  return (await store.db.all('SELECT 1 FROM flags WHERE name = ?', [flag])).length > 0;
}

export async function writeFlag(store: Store, flag: Flag, isSet: boolean): Promise<void> {
  await store.db.run(isSet ? 'INSERT OR IGNORE INTO flags VALUES (?)' : 'DELETE FROM flags WHERE name = ?', [flag]);
  store.changes.emit('edit');
}
