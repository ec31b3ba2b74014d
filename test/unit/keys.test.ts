import { expect, test, vi } from 'vitest';
import { continueTable } from '@/store/continuation';
import { readFlag } from '@/store/flags';
import { issueReceipt } from '@/store/receipts';
import { readTable } from '@/store/table';
import { verifyAll } from '@/store/verify';
import { PUMPS, scratch, World } from './support/world';

test('after key loss, tables are closed and intact under the earlier key, but never Verified', async () => {
  const world = await World.withHistory();
  world.device.keystore.entries.clear();
  await world.restart();
  expect(await readFlag(world.store, 'keyLost')).toBe(true);
  const verification = await verifyAll(world.store, world.tableId);
  expect(verification).toMatchObject({ failure: null, table: { standing: 'earlierKey', recordCount: 6 } });
  expect(new Set(await world.badges())).toEqual(new Set(['notChecked']));
  await expect(world.save({ tag: 'P-7' })).rejects.toThrow('is closed');
  await expect(issueReceipt(world.store, verification)).rejects.toThrow('is closed');

  const tableId = await continueTable(world.store, verification.table, { name: 'Pumps 2', columns: PUMPS });
  expect(await world.save({ tag: 'P-7' }, { tableId })).toMatchObject({ seq: 1 });
  world.edit('DELETE FROM records WHERE seq = 6');
  expect((await verifyAll(world.store, world.tableId)).failure).toEqual({ seq: 6, reason: 'link' });
});

test.each([1, 2, 3])('recovery from key loss starts over when keystore write %i fails', async (failing) => {
  const world = await World.withHistory();
  const { keystore } = world.device;
  const set = keystore.set.bind(keystore);
  let writes = 0;
  keystore.entries.clear();
  keystore.set = (name, value) => ((writes += 1) === failing ? Promise.reject(new Error('Disk')) : set(name, value));
  await world.restart();
  expect(keystore.entries.has('device-key')).toBe(false);
  await world.restart();
  expect(await verifyAll(world.store, world.tableId)).toMatchObject({
    failure: null,
    table: { standing: 'earlierKey' },
  });
});

test('a keystore that throws is not key loss: nothing is created, and records are Not checked', async () => {
  const world = await World.withHistory();
  const { keystore } = world.device;
  const before = new Map(keystore.entries);
  keystore.isSilent = true;
  await world.restart();
  expect(new Set(await world.badges())).toEqual(new Set(['notChecked']));
  await expect(world.save({ tag: 'P-7' })).rejects.toThrow('keystore is not answering');
  await expect(verifyAll(world.store, world.tableId)).rejects.toThrow('keystore is not answering');
  keystore.isSilent = false;
  expect(await readTable(world.store, world.tableId)).toMatchObject({ standing: 'open', failure: null });
  expect(keystore.entries).toEqual(before);
});

test('a key that outlived its database, as after reinstalling on iOS, is used again', async () => {
  const old = await World.withHistory();
  const fresh = await new World(scratch(), old.device.keystore).restart();
  expect((await fresh.store.keys).publicKey).toBe((await old.store.keys).publicKey);
  expect(await readFlag(fresh.store, 'keyLost')).toBe(false);
});

test('a failed anchor write is tried again, and a sensor’s anchor trails by under a second', async () => {
  const world = await World.open();
  vi.useFakeTimers();
  world.device.keystore.isSilent = true;
  await world.save({ tag: 'P-1' });
  world.device.keystore.isSilent = false;
  await vi.advanceTimersByTimeAsync(1000);
  expect((await world.store.anchors.read(world.tableId)).seq).toBe(1);
  await world.save({ tag: 'P-2' }, { source: 'ble' });
  await vi.advanceTimersByTimeAsync(999);
  expect((await world.store.anchors.read(world.tableId)).seq).toBe(2);
  expect(vi.getTimerCount()).toBe(0);
});
