import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { openNewRecord } from '@/capture/openForm';
import { continueTable } from '@/store/continuation';
import { readDatabase } from '@/store/databases';
import { readDraft } from '@/store/drafts';
import { clearLeftovers } from '@/store/leftovers';
import { deleteTable } from '@/store/removal';
import { redesignTable } from '@/store/schemas';
import { readTable } from '@/store/table';
import { verifyAll, verifyUnchecked } from '@/store/verify';
import { messageOf } from '@/utils/errors';
import { faulty } from './support/faults';
import { PUMPS, World } from './support/world';

// Each says whether it has happened, from the tables as they are found afterwards.
const OPERATIONS = {
  'a save': {
    act: async (world) => world.save({ tag: 'P-7', photo: await world.attach('another photo') }),
    happened: ([table]) => table.recordCount === 7,
  },
  'a schema change': {
    act: (world) => redesignTable(world.store, world.tableId, { name: 'Valves' }),
    happened: ([table]) => table.name === 'Valves',
  },
  'a new table': {
    act: async (world) =>
      continueTable(world.store, await readTable(world.store, world.tableId), { name: 'Next', columns: PUMPS }),
    happened: (tables) => tables.length === 2,
  },
  'a delete': {
    act: (world) => deleteTable(world.store, world.tableId),
    happened: (tables) => tables.length === 0,
  },
};

async function soundTables(world) {
  const { tables } = await readDatabase(world.store, world.databaseId);
  for (const { id } of tables) {
    expect(await readTable(world.store, id)).toMatchObject({ standing: 'open', failure: null });
    expect((await verifyAll(world.store, id)).failure).toBeNull();
  }
  return tables;
}

describe.each(Object.entries(OPERATIONS))('%s', (name, { act, happened }) => {
  test.each(['refused', 'twice', 'unsure', 'killed'])(
    'loses nothing and fails nothing when each step in turn is %s',
    async (mode) => {
      const original = await World.withHistory();
      let at = 0;
      for (let wasHit = true; wasHit;) {
        const world = original.copy();
        const device = faulty(world.device);
        await world.restart(device);
        Object.assign(device.fault, { mode, at: (at += 1), steps: 0 });
        const isAcknowledged = await act(world).then(
          () => true,
          () => false,
        );
        wasHit = device.fault.steps >= at;
        if (mode !== 'killed') {
          device.fault.at = Infinity;
          await soundTables(world);
        }

        Object.assign(device.fault, { mode: 'killed', at: 0 });
        await world.restart();
        await clearLeftovers(world.store);
        const tables = await soundTables(world);
        if (isAcknowledged || (name === 'a save' && mode !== 'killed'))
          expect(happened(tables), `step ${at}`).toBe(isAcknowledged);
        expect(tables[0]?.recordCount ?? 6).toBeGreaterThanOrEqual(6);
        expect(world.device.keystore.entries.size).toBe(1 + tables.length);
        expect(existsSync(world.path(world.photo.file.localUri))).toBe(tables.length > 0);
        world.stop();
      }
      expect(at).toBeGreaterThan(6);
    },
  );
});

test('a disk that is really full refuses a save in plain words, keeps the form, and takes it later', async () => {
  const world = await World.open();
  const database = world.device.databases.at(-1);
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
  const form = await openNewRecord(world.store, world.tableId, '.');
  form.set('tag', { typed: 'x'.repeat(20_000) });
  await form.flush();
  expect(form.state.draftProblem).toMatch('storage is full');
  expect(await form.save(false).catch(messageOf)).toMatch('storage is full');

  database.pragma('max_page_count = 100000');
  const reopened = await openNewRecord(world.store, world.tableId, '.');
  expect((await reopened.save(false)).values.tag).toHaveLength(20_000);
  expect(await soundTables(await world.restart())).toMatchObject([{ recordCount: 1 }]);
  expect(await readDraft(world.store, world.tableId, 'new')).toBeNull();
});

test('1,000 saves at once across tables leave no gap or fork', async () => {
  const world = await World.open();
  const tableIds = [world.tableId, ...(await Promise.all(['A', 'B', 'C'].map((name) => world.addTable(name))))];
  const saved = await Promise.all(
    Array.from({ length: 1000 }, (_, n) => world.save({ tag: `${n}` }, { tableId: tableIds[n % 4] })),
  );
  expect(new Set(saved.map(({ tableId, seq }) => `${tableId} ${seq}`)).size).toBe(1000);
  expect((await soundTables(await world.restart())).map(({ recordCount }) => recordCount)).toEqual([
    250, 250, 250, 250,
  ]);
});

test('checking and listing during saves raise no false alarm', async () => {
  const world = await World.open();
  const heads = new Set();
  let isSaving = true;
  async function keepSaving() {
    for (let n = 0; n < 300; n += 1) {
      await world.save({ tag: `${n}` }, { source: n % 2 ? 'ble' : 'manual' });
      await new Promise(setImmediate);
    }
    isSaving = false;
  }
  async function keep(task) {
    while (isSaving) await task().then(() => new Promise(setImmediate));
  }
  await Promise.all([
    keepSaving(),
    keep(async () => {
      const { failure, pass } = await verifyAll(world.store, world.tableId);
      expect(failure).toBeNull();
      heads.add(pass.seq);
    }),
    keep(() => verifyUnchecked(world.store, world.tableId)),
    keep(async () => expect(await world.badges()).not.toContain('failed')),
  ]);
  expect(heads.size).toBeGreaterThan(3);
  expect(world.store.failures.size).toBe(0);
});
