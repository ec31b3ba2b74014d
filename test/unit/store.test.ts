import { existsSync, readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { assert, asyncProperty, string } from 'fast-check';
import { expect, test } from 'vitest';
import { attachFile } from '@/capture/attachments';
import { ZEROS } from '@/proof/statement';
import { appendRecords, voidRecord } from '@/store/append';
import { listRecords, readRecord } from '@/store/browse';
import { listDatabases } from '@/store/databases';
import { writeDraft } from '@/store/drafts';
import { clearLeftovers } from '@/store/leftovers';
import { deleteDatabase } from '@/store/removal';
import { redesignTable } from '@/store/schemas';
import { readTable } from '@/store/table';
import { verifyAll, verifyUnchecked } from '@/store/verify';
import { Cancelled } from '@/utils/errors';
import { column, PUMPS, World } from './support/world';

const rows = (count) => Array.from({ length: count }, (_, index) => ({ tag: { value: `P-${index + 1}` } }));

test('records are chained, and a save returns only when its anchor has moved', async () => {
  const world = await World.open();
  const first = await world.save({ tag: 'P-1' });
  const second = await world.save({ tag: 'P-2' });
  expect([first, second]).toMatchObject([
    { seq: 1, prevHash: ZEROS },
    { seq: 2, prevHash: first.hash },
  ]);
  expect(await world.store.anchors.read(world.tableId)).toMatchObject({ seq: 2, hash: second.hash });
  expect(await listDatabases(world.store)).toMatchObject([{ tableCount: 1, lastInsertAt: second.createdAt }]);
  expect(await world.store.db.all('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
});

test('any text is stored as it was captured, and verifies', async () => {
  const world = await World.open();
  await assert(
    asyncProperty(string({ unit: 'binary', minLength: 1 }), async (tag) => {
      const { seq } = await world.save({ tag });
      expect((await readRecord(world.store, world.tableId, seq)).record.values).toEqual({ tag: tag.toWellFormed() });
    }),
    { examples: [['a\0b'], ['\ud83d'], ["'); DROP TABLE records; --"]] },
  );
  expect((await verifyAll(world.store, world.tableId)).failure).toBeNull();
});

test.each([
  [{ pressure: '1' }, 'tag: This field is required.'],
  [{ tag: 'x'.repeat(20_001) }, 'at most 20,000 characters'],
  [{ tag: 'a', pressure: '1e3' }, 'pressure: Enter a number.'],
  [{ tag: 'a', photo: ZEROS }, 'photo: Attach the file again.'],
  [{ tag: 'a', gone: 'b' }, 'no longer has'],
])('the append path refuses what breaks a rule (%#)', async (values, message) => {
  const world = await World.open();
  await expect(world.save(values)).rejects.toThrow(message);
  expect(await world.shown()).toEqual([]);
});

test('Verified is shown only after a check since the app started', async () => {
  const world = await World.open();
  await world.save({ tag: 'P-1' });
  await verifyAll(world.store, world.tableId);
  await world.save({ tag: 'P-2' });
  expect(await world.badges()).toEqual(['notChecked', 'verified']);
  await verifyUnchecked(world.store, world.tableId);
  expect(await world.badges()).toEqual(['verified', 'verified']);
  await world.restart();
  expect(await world.badges()).toEqual(['notChecked', 'notChecked']);
});

test('only a current record can be amended or voided, even by two taps at once', async () => {
  const world = await World.withHistory();
  expect((await world.shown()).map(({ status }) => status).reverse()).toEqual([
    'amended',
    'voided',
    'current',
    'current',
    'void marker',
    'current',
  ]);
  for (const seq of [1, 2, 5])
    await expect(voidRecord(world.store, world.tableId, seq, '')).rejects.toThrow('not current');
  const both = await Promise.allSettled([1, 2].map(() => voidRecord(world.store, world.tableId, 3, '')));
  expect(both.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect((await readRecord(world.store, world.tableId, 5)).record.values).toEqual({ $reason: 'Wrong pump' });
});

test('a design is held to its limits, and to its records', async () => {
  const world = await World.open();
  const redesign = (change) => redesignTable(world.store, world.tableId, change);
  await redesign({ columns: PUMPS.slice(0, 2) });
  await world.save({ tag: 'P-1' });
  await expect(redesign({ columns: PUMPS.slice(0, 1) })).rejects.toThrow('can’t be deleted');
  await expect(redesign({ columns: PUMPS.with(1, column('pressure', 'text')) })).rejects.toThrow('another type');
  await expect(redesign({ name: 'x'.repeat(61) })).rejects.toThrow('at most 60');
  await expect(redesign({ columns: [...PUMPS, column('x'.repeat(41), 'text')] })).rejects.toThrow('at most 40');
  await expect(world.addTable(' PUMPS ')).rejects.toThrow('already in use');
  await expect(
    world.addTable(
      'Wide',
      Array.from({ length: 201 }, (_, n) => column(`c${n}`, 'text')),
    ),
  ).rejects.toThrow('200 columns');

  await redesign({ columns: [...PUMPS, column('later', 'text', { required: true })] });
  await redesign({ columns: [...PUMPS, column('later', 'text', { required: true, sticky: true })] });
  const { table, failure } = await verifyAll(world.store, world.tableId);
  expect(failure).toBeNull();
  expect(table.schemas.map(({ afterSeq }) => afterSeq)).toEqual([0, 0, 1]);
  expect(table.columns.at(-1).sticky).toBe(true);
});

test('pages hold every record once, newest first, and a check can be cancelled', async () => {
  const { store, tableId } = await World.open();
  await appendRecords(store, { tableId, source: 'manual', rows: rows(600) });
  for (const [filter, count] of [
    ['', 600],
    ['p-1', 111],
  ]) {
    const seqs = [];
    for (let from; from !== null;) {
      const page = await listRecords(store, tableId, { filter, from });
      seqs.push(...page.records.map(({ record }) => record.seq));
      from = page.next;
    }
    expect(seqs).toEqual([...new Set(seqs)].sort((a, b) => b - a));
    expect(seqs).toHaveLength(count);
  }
  const leaving = new AbortController();
  await expect(
    verifyAll(store, tableId, { signal: leaving.signal, onProgress: () => leaving.abort() }),
  ).rejects.toThrow(Cancelled);
  expect(await readTable(store, tableId)).toMatchObject({ failure: null, checkedSeq: null });
});

test.each([
  ['ΟΔΟΣ 5', 'οδος'],
  ['Straße', 'STRASSE'],
  ['İzmir', 'izmir'],
  ['Zoe\u0308', 'ZOË'],
  ['O’Neill', "o'neill"],
  ['50%_\\', '%_\\'],
  ['4.25 bar', ' 4,25 '],
])('the filter finds %s by %s, and nothing else', async (tag, filter) => {
  const world = await World.open();
  await world.save({ tag });
  await world.save({ tag: 'other' });
  expect((await world.shown({ filter })).map(({ record }) => record.seq)).toEqual([1]);
  expect(await world.shown({ filter: 'tag' })).toEqual([]);
});

test('a file over 200 MB, or with no room, is refused and leaves nothing', async () => {
  const world = await World.open();
  const picked = world.pick('');
  truncateSync(picked.uri, 200 * 2 ** 20 + 1);
  await expect(attachFile(world.store, world.tableId, picked, 'file')).rejects.toThrow(
    'at most 200 MB. This one is 200.1 MB',
  );
  expect(existsSync(picked.uri)).toBe(false);
  world.device.files.freeBytes = async () => 2;
  await expect(world.attach('a photo')).rejects.toThrow('storage is full');
  expect(existsSync(world.path('media'))).toBe(false);
});

test('no record commits on a file that changed while it waited in a draft', async () => {
  const world = await World.open();
  const photo = await world.attach('a photo');
  await world.restart();
  writeFileSync(world.path(photo.file.localUri), 'a phony');
  await expect(world.save({ tag: 'P-1', photo })).rejects.toThrow('missing or has changed');
});

test('leftovers are cleared, but no file of a record, a draft, an open form or a failing table', async () => {
  const world = await World.withHistory();
  const [abandoned, drafted] = [await world.attach('abandoned'), await world.attach('drafted')];
  await writeDraft(world.store, world.tableId, 'new', { entries: { photo: drafted }, touched: true });
  const broken = await world.copy().restart();
  await world.restart();
  const inUse = await world.attach('in an open form');
  const present = (phone) => [abandoned, drafted, world.photo].map(({ file }) => existsSync(phone.path(file.localUri)));
  await clearLeftovers(world.store);
  expect(present(world)).toEqual([false, true, true]);
  expect(existsSync(world.path(inUse.file.localUri))).toBe(true);

  broken.edit('DELETE FROM media_files');
  await clearLeftovers(broken.store);
  expect(present(broken)).toEqual([true, true, true]);
});

test('deleting a database removes all that belongs to it', async () => {
  const world = await World.withHistory();
  await writeDraft(world.store, world.tableId, 'new', { entries: {}, touched: true });
  await deleteDatabase(world.store, world.databaseId);
  for (const name of ['databases', 'tables', 'schemas', 'records', 'media_files', 'drafts', 'removals']) {
    expect(await world.store.db.all(`SELECT * FROM ${name}`), name).toEqual([]);
  }
  expect(readdirSync(world.path('media'))).toEqual([]);
  expect([...world.device.keystore.entries.keys()]).toEqual(['device-key']);
});

test('data from a newer release is refused, not opened', async () => {
  const world = await World.open();
  world.edit('PRAGMA user_version = 99');
  await expect(world.restart()).rejects.toThrow('newer version');
});
