// What version 1.0.0 stored and exported. Every later release must open it whole, so these files never change.

import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openNewRecord } from '@/capture/openForm';
import { trustedFingerprint } from '@/export/trust';
import { readDatabases } from '@/store/databases';
import { mappings, workflows } from '@/store/definitions';
import { verifyAll } from '@/store/verify';
import { fileKeystore } from '@/test/fakes/storage';
import { check, exportOf } from './support/exports';
import { scratch, World } from './support/world';

const FOLDER = 'test/fixtures/format-1';
const read = (...path) => readFileSync(join(FOLDER, ...path));
const keys = [trustedFingerprint(read('key.pem').toString())];
const receipts = [read('receipt.json').toString()];

test('a phone’s database, keystore and media open, verify and take new records', async () => {
  const folder = scratch();
  cpSync(FOLDER, folder, { recursive: true });
  const world = await new World(folder, fileKeystore(folder)).restart();
  const [{ id: databaseId, tables }] = await readDatabases(world.store);
  expect(tables).toMatchObject([
    { name: 'Pumps', recordCount: 5 },
    { name: 'Cold room', recordCount: 1 },
  ]);
  for (const { id } of tables)
    expect(await verifyAll(world.store, id)).toMatchObject({ failure: null, table: { standing: 'open' } });
  expect(await workflows.list(world.store)).toMatchObject([
    { name: 'Pump round', steps: [{ method: 'scan' }, { default: '2.50' }] },
  ]);
  expect(await mappings.list(world.store)).toMatchObject([{ readings: [{ decoder: 'int16LE', scale: '0.01' }] }]);

  Object.assign(world, { databaseId, tableId: tables[0].id });
  expect(await world.shown({ filter: 'zoë' })).toMatchObject([{ status: 'voided', verifyState: 'verified' }]);
  const drafted = await (await openNewRecord(world.store, world.tableId, '.')).save(false);
  expect(Object.values(drafted.values.$origin)).toMatchObject([{ via: 'scan' }]);
  expect((await check((await exportOf(world)).bytes, { keys, receipts })).verdict).toBe('verified');
});

test.each(readdirSync(join(FOLDER, 'exports')))('the export %s verifies', async (name) => {
  const report = await check(read('exports', name), { keys, receipts: name === 'date-range.json' ? [] : receipts });
  expect(report).toMatchObject({ verdict: 'verified', uncoveredFiles: [] });
});
