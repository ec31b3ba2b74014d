import { readdirSync, rmSync } from 'node:fs';
import { array, assert, property, string } from 'fast-check';
import { expect, test, vi } from 'vitest';
import { fingerprintOf } from '@/proof/keys';
import { appendRecords, voidRecord } from '@/store/append';
import { issueReceipt } from '@/store/receipts';
import { deleteTable } from '@/store/removal';
import { readTable } from '@/store/table';
import { verifyAll } from '@/store/verify';
import { Cancelled } from '@/utils/errors';
import { uniqueStems } from '@/utils/fileNames';
import { check, exportOf, KEY, unzip, zip } from './support/exports';
import { column, World } from './support/world';

test.each([
  [{ media: false }, 'json'],
  [{}, 'zip'],
  [{ csvSeparator: ',' }, 'zip'],
  [{ csvSeparator: ';', media: false }, 'zip'],
])('an export with %o is a %s file that verifies with its receipt', async (request, ending) => {
  const world = await World.withHistory();
  await world.addTable('Empty');
  const receipt = JSON.stringify(await issueReceipt(world.store, await verifyAll(world.store, world.tableId)));
  await world.save({ tag: '=1+1 "é";\r\n😀', pressure: '-0.50', photo: world.photo });
  const { file, bytes } = await exportOf(world, request);
  expect(file.name).toMatch(new RegExp(`^North site [\\d -]+\\.${ending}$`));
  expect(await check(bytes, { receipts: [receipt] })).toMatchObject({
    verdict: 'verified',
    receiptsMatched: 1,
    uncoveredFiles: [],
    tables: [{ lastSeq: 7, filesChecked: request.media === false ? 0 : 1 }, { lastSeq: 0 }],
  });
  expect((await readTable(world.store, world.tableId)).unexported).toBe(request.media === false ? 7 : 0);
});

test('a date range leaves no hole when the clock went back, and can’t hide a later void', async () => {
  const world = await World.open();
  vi.useFakeTimers({ toFake: ['Date'] });
  for (const day of [1, 2, 1, 3, 4]) {
    vi.setSystemTime(`2027-02-0${day}T00:00:00Z`);
    await world.save({ tag: `day ${day}` });
  }
  for (const seq of [1, 2]) await voidRecord(world.store, world.tableId, seq, '');
  const receipt = JSON.stringify(await issueReceipt(world.store, await verifyAll(world.store, world.tableId)));
  const range = { from: '2027-02-02T00:00:00.000Z', to: '2027-02-03T00:00:00.000Z' };
  const { bytes } = await exportOf(world, { range, csvSeparator: ',' });
  expect(await check(bytes)).toMatchObject({
    verdict: 'verified',
    tables: [
      { firstSeq: 2, lastSeq: 4, headSeq: 7, clockWentBackAt: 3, corrections: [{ seq: 7, target: 2, isLater: true }] },
    ],
  });
  expect((await unzip(bytes))['Pumps.csv'].toString()).toContain('"voided","day 2"');
  expect((await check(bytes, { receipts: [receipt] })).verdict).toBe('unconfirmed');
  expect((await readTable(world.store, world.tableId)).unexported).toBe(7);

  // Changing a row between the check and the writing must not drop its void from the signed list.
  const { flush } = world.store.anchors;
  world.store.anchors.flush = async () => world.edit('UPDATE records SET id = upper(id) WHERE seq = 2');
  await expect(exportOf(world, { range })).rejects.toThrow('changed during the export');
  world.store.anchors.flush = flush;
  world.edit('UPDATE records SET id = lower(id)');

  const none = await exportOf(world, { range: { from: '2028-01-01T00:00:00.000Z', to: null } });
  expect(await check(none.bytes)).toMatchObject({ verdict: 'verified', tables: [{ firstSeq: 1, lastSeq: 0 }] });
});

test('a large table is written in pages while saves go on', async () => {
  const columns = Array.from({ length: 10 }, (_, n) => column(`c${n}`, 'text'));
  const world = await World.open(columns);
  const row = Object.fromEntries(columns.map(({ id }) => [id, { value: '水'.repeat(20_000) }]));
  await appendRecords(world.store, { tableId: world.tableId, source: 'manual', rows: Array(60).fill(row) });
  const saves = [];
  const { bytes } = await exportOf(
    world,
    {},
    { onProgress: () => saves.push(world.save({ c0: 'meanwhile' }, { source: 'ble' })) },
  );
  expect((await Promise.all(saves)).length).toBeGreaterThan(2);
  expect(Object.keys(await unzip(bytes))).toEqual(['README.txt', 'pages/1-1.json', 'pages/1-2.json', 'proofs.json']);
  expect(await check(bytes)).toMatchObject({ verdict: 'verified', tables: [{ lastSeq: 60 }] });
});

test.each([
  ["UPDATE records SET values_json = 'not JSON', source = '=cmd' WHERE seq = 2", { seq: 2, reason: 'value' }, 6],
  ['DELETE FROM records WHERE seq = 6', { seq: 6, reason: 'link' }, 5],
  [
    "UPDATE records SET values_json = printf('%.50000c%.50000c', '[', ']') WHERE seq = 2",
    { seq: 2, reason: 'value' },
    6,
  ],
  ['DELETE FROM schemas', { seq: null, reason: 'schema' }, 6],
  ["UPDATE tables SET public_key = 'x'", { seq: 1, reason: 'signature' }, 6],
  [null, { seq: 3, reason: 'media' }, 6],
])('a broken table exports all that it holds, and says so (%s)', async (attack, failure, count) => {
  const world = await World.withHistory();
  if (attack) world.edit(attack);
  else rmSync(world.path(world.photo.file.localUri));
  const { broken, bytes } = await exportOf(world, { csvSeparator: ',' });
  const files = await unzip(bytes);
  expect(broken).toEqual([{ name: 'Pumps', failure }]);
  expect(JSON.parse(files['proofs.json']).tables[0].records).toHaveLength(count);
  expect(files['Pumps.csv'].toString()).not.toContain('"=');
  expect(await check(bytes, { keys: [] })).toMatchObject({ verdict: 'failed', failure });
});

test('a table under an earlier key is unconfirmed, even when both keys are known', async () => {
  const world = await World.withHistory();
  world.device.keystore.entries.clear();
  await world.restart();
  const current = fingerprintOf((await world.store.keys).publicKey);
  const { bytes } = await exportOf(world);
  expect(await check(bytes, { keys: [KEY, current] })).toMatchObject({
    verdict: 'unconfirmed',
    doubts: [expect.stringContaining(KEY)],
  });
  expect((await check(bytes, { keys: [current] })).failure.reason).toBe('key');
});

test.each([{ media: false }, { csvSeparator: ',' }])(
  'a full disk or a cancel leaves no partial file (%o)',
  async (request) => {
    const world = await World.withHistory();
    const { files } = world.device;
    const { create } = files;
    const leaving = new AbortController();
    const afterFirstWrite = (act) => async (path) => {
      const sink = await create(path);
      return { ...sink, write: (bytes) => sink.write(bytes).then(act) };
    };
    files.create = afterFirstWrite(() => Promise.reject(new Error('ENOSPC')));
    await expect(exportOf(world, request)).rejects.toThrow('ENOSPC');
    files.create = afterFirstWrite(() => leaving.abort());
    await expect(exportOf(world, request, { signal: leaving.signal })).rejects.toThrow(Cancelled);
    expect(readdirSync(world.path('outbox'))).toEqual([]);
    expect((await readTable(world.store, world.tableId)).unexported).toBe(6);
  },
);

test('table names become safe CSV names, which survive macOS zipping them again', async () => {
  const world = await World.open();
  for (const name of ['../pumps', 'CON', 'Zoë: 水泵?', '...', '-rf']) await world.addTable(name);
  const files = await unzip((await exportOf(world, { csvSeparator: ',' })).bytes);
  expect(Object.keys(files).slice(1, -1)).toEqual([
    'Pumps.csv',
    'pumps 2.csv',
    '_CON.csv',
    'Zoë_ 水泵.csv',
    'table.csv',
    'rf.csv',
  ]);
  expect((await check(await zip(files, (path) => path.normalize('NFD')))).verdict).toBe('verified');
});

test('any names give file names that are safe and distinct', () => {
  assert(
    property(array(string({ unit: 'binary', maxLength: 60 })), array(string({ maxLength: 3 })), (wild, short) => {
      const stems = uniqueStems([...wild, ...short, ...short.map((name) => name.toUpperCase())]);
      expect(new Set(stems.map((stem) => stem.normalize('NFC').toLowerCase())).size).toBe(stems.length);
      for (const stem of stems) expect(stem).toMatch(/^(?![ .-])[^\p{Cc}/\\:*?"<>|]{1,60}(?<![ .])$/u);
    }),
  );
});

test('an export that was just shared outlives the deletion of its table', async () => {
  const world = await World.withHistory();
  const { file } = await exportOf(world);
  await deleteTable(world.store, world.tableId);
  expect(readdirSync(world.path('outbox'))).toEqual([file.name]);
});
