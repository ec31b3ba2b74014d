import { base64 } from '@scure/base';
import { isPublicKey } from '@/proof/keys';
import { checkerFor, ZEROS } from '@/proof/statement';
import { writeFlag } from '@/store/flags';
import { newestRecord, storedSchemas } from '@/store/rows';
import type { Keys, Store } from '@/store/store';
import { Refusal } from '@/utils/errors';
import { isId } from '@/utils/ids';
import { isObject, parseJson } from '@/utils/json';
import { nowIso } from '@/utils/time';

const PRIVATE_KEY = 'device-key';
const EARLIER_KEYS = 'earlier-keys';

export const KEYSTORE_SILENT = 'The phone’s keystore is not answering. Unlock the phone and try again.';

/** The device's keys, or null while the keystore can't be used. Each call after a null tries again. */
export function loadKeys(store: Store): Promise<Keys | null> {
  store.keys ??= readKeys(store).catch(() => {
    store.keys = undefined;
    return null;
  });
  return store.keys;
}

export async function requireKeys(store: Store): Promise<Keys> {
  const keys = await loadKeys(store);
  if (!keys) throw new Refusal(KEYSTORE_SILENT);
  return keys;
}

async function readKeys(store: Store): Promise<Keys> {
  const { keystore, sealing, checking } = store.device;
  let seed = await keystore.get(PRIVATE_KEY);
  if (seed === null) {
    await retireStoredKeys(store);
    // Last of all, so that a crash on the way here only repeats the steps above.
    seed = base64.encode(sealing.newSeed());
    await keystore.set(PRIVATE_KEY, seed);
  }
  const signer = sealing.signerFor(base64.decode(seed));
  const known = [signer.publicKey, ...(await readEarlierKeys(store))];
  await store.db.run('INSERT OR IGNORE INTO device_keys VALUES (?, ?)', [signer.publicKey, nowIso()]);
  return {
    publicKey: signer.publicKey,
    sealer: { signer, hashText: sealing.hashText },
    checkers: new Map(known.map((key) => [key, checkerFor(checking, key)])),
  };
}

async function readEarlierKeys(store: Store): Promise<string[]> {
  return JSON.parse((await store.device.keystore.get(EARLIER_KEYS)) ?? '[]') as string[];
}

/** After key loss: keeps the tables readable and checkable under the keys that they name. */
async function retireStoredKeys(store: Store): Promise<void> {
  const tables = await store.db.all<{ id: string; key: string }>('SELECT id, public_key AS key FROM tables');
  if (tables.length === 0) return;
  await writeFlag(store, 'keyLost', true);
  const earlier = new Set([...(await readEarlierKeys(store)), ...tables.map(({ key }) => key).filter(isPublicKey)]);
  await store.device.keystore.set(EARLIER_KEYS, JSON.stringify([...earlier]));
  for (const { id } of tables) {
    if (!isId(id) || (await store.anchors.read(id))) continue;
    const record = await newestRecord(store.db, id);
    const schema = parseJson((await storedSchemas(store.db, id)).at(-1));
    await store.anchors.create(id, {
      seq: Number.isSafeInteger(record?.seq) ? Number(record?.seq) : 0,
      hash: String(record?.hash ?? ZEROS),
      schemaHash: isObject(schema) ? String(schema.hash) : ZEROS,
    });
  }
}
