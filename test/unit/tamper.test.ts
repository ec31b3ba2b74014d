import { createHash } from 'node:crypto';
import { copyFileSync, rmSync, writeFileSync } from 'node:fs';
import { assert, asyncProperty, constantFrom, integer, nat } from 'fast-check';
import { expect, test } from 'vitest';
import { openAmendment, openNewRecord } from '@/capture/openForm';
import { sealRecord } from '@/proof/record';
import { seal } from '@/proof/statement';
import { voidRecord } from '@/store/append';
import { readRecord } from '@/store/browse';
import { createDatabase } from '@/store/databases';
import { writeDraft } from '@/store/drafts';
import { recordAt } from '@/store/rows';
import { redesignTable } from '@/store/schemas';
import { readTable } from '@/store/table';
import { verifyAgain, verifyAll, verifyRecord, verifyUnchecked } from '@/store/verify';
import { fakeSealing } from '@/test/fakes/sealing';
import { World } from './support/world';

const { hashText, signerFor } = fakeSealing();
const forger = { hashText, signer: signerFor(new Uint8Array(32).fill(7)) };

const set = (seq, assignment) => `UPDATE records SET ${assignment} WHERE seq = ${seq};`;
const editSchemas = (...pairs) =>
  `UPDATE schemas SET statement = json_set(statement, ${pairs.map((text) => `'${text}'`)})`;
const WITHOUT_CONSTRAINTS =
  'CREATE TABLE loose AS SELECT * FROM records; DROP TABLE records; ALTER TABLE loose RENAME TO records;';

function insert({ tableId, seq, id, createdAt, prevHash, hash, signature, values }) {
  return `INSERT INTO records VALUES ('${tableId}', ${seq}, '', '${id}', '${createdAt}', 'manual', NULL, NULL,
    '${prevHash}', '${hash}', '${signature}', '${JSON.stringify(values)}');`;
}

const ATTACKS = [
  ...['id', 'created_at', 'source', 'supersedes', 'voids', 'hash', 'values_json'].map((field) => [
    `${field} changed`,
    3,
    'value',
    set(3, `${field} = 'x'`),
  ]),
  ['table_id changed', 3, 'link', set(3, "table_id = 'x'")],
  ['prev_hash changed', 3, 'link', set(3, 'prev_hash = hash')],
  ['seq changed', 3, 'link', set(3, 'seq = 99')],
  ['seq made text', 6, 'link', set(6, "seq = 'x'")],
  ['seq made negative', 1, 'link', set(3, 'seq = -9007199254740999')],
  ['signature changed', 3, 'signature', set(3, 'signature = (SELECT signature FROM records WHERE seq = 1)')],
  ['a value changed', 1, 'value', set(1, "values_json = replace(values_json, '1.50', '1.5')")],
  [
    'an origin added',
    1,
    'value',
    set(1, `values_json = json_set(values_json, '$."$origin"', json('{"tag":{"via":"scan"}}'))`),
  ],
  ['values that are JSON but no object', 2, 'value', set(2, "values_json = 'null'")],
  ['values that reach into the next key', 2, 'value', set(2, `values_json = values_json || ',"voids":null'`)],
  ['values that are bytes', 2, 'value', set(2, 'values_json = CAST(values_json AS BLOB)')],
  ['a void undone', 5, 'value', set(5, 'voids = NULL')],
  ['the first record removed', 1, 'link', 'DELETE FROM records WHERE seq = 1'],
  ['a middle record removed', 3, 'link', 'DELETE FROM records WHERE seq = 3'],
  [
    'the newest removed, with the cached head',
    5,
    'link',
    'DELETE FROM records WHERE seq > 4; UPDATE tables SET record_count = 4, head_hash = (SELECT hash FROM records WHERE seq = 4)',
  ],
  ['every record removed', 1, 'link', 'DELETE FROM records'],
  ['two records swapped', 2, 'link', set(2, 'seq = 0') + set(3, 'seq = 2') + set(0, 'seq = 3')],
  ['a record repeated', 4, 'link', `${WITHOUT_CONSTRAINTS} INSERT INTO records SELECT * FROM records WHERE seq = 3`],
  ['the newest repeated', 7, 'link', `${WITHOUT_CONSTRAINTS} INSERT INTO records SELECT * FROM records WHERE seq = 6`],
  [
    'ids swapped',
    2,
    'value',
    'CREATE TEMP TABLE was AS SELECT seq, id FROM records; UPDATE records SET id = (SELECT id FROM was WHERE was.seq = 5 - records.seq) WHERE seq IN (2, 3)',
  ],
  ['column names swapped', null, 'schema', editSchemas('$.columns[0].name', 'bar', '$.columns[1].name', 'tag')],
  ['column types swapped', null, 'schema', editSchemas('$.columns[0].type', 'photo', '$.columns[2].type', 'text')],
  ['the newest schema version removed', null, 'schema', 'DELETE FROM schemas WHERE seq = 2'],
  ['every schema version removed', null, 'schema', 'DELETE FROM schemas'],
  ['a schema version that is not JSON', null, 'schema', "UPDATE schemas SET statement = '{' WHERE seq = 1"],
  ['the stored name changed', null, 'schema', "UPDATE tables SET name = 'Valves'"],
  ['a file’s path pointed elsewhere', 3, 'media', "UPDATE media_files SET local_uri = '../sealbook.db'"],
  ['a file removed', 3, 'media', (world) => rmSync(world.path(world.photo.file.localUri))],
  [
    'a file replaced along with its stored hash',
    3,
    'media',
    (world) => {
      writeFileSync(world.path(world.photo.file.localUri), 'a phony');
      world.edit(`UPDATE media_files SET sha256 = '${createHash('sha256').update('a phony').digest('hex')}'`);
    },
  ],
  ['a file replaced', 3, 'media', (world) => writeFileSync(world.path(world.photo.file.localUri), 'a phony')],
  [
    'the table moved to another database',
    null,
    'schema',
    async (world) => {
      world.edit(`UPDATE tables SET database_id = '${await createDatabase(world.store, 'Other')}'`);
    },
  ],
  [
    'a record forged at the end',
    7,
    'link',
    async (world) => {
      const newest = await recordAt(world.store.db, world.tableId, 6);
      world.edit(insert(await sealRecord({ ...newest, seq: 7, prevHash: newest.hash }, forger)));
    },
  ],
  [
    'a record moved in from another table',
    1,
    'value',
    async (world) => {
      const record = await world.save({ tag: 'V-1' }, { tableId: await world.addTable('Valves') });
      world.edit(`DELETE FROM records WHERE seq = 1; ${insert({ ...record, tableId: world.tableId })}`);
    },
  ],
  [
    'everything signed again, with the key rows replaced',
    1,
    'signature',
    async (world) => {
      for (const { record } of await world.shown())
        world.edit(set(record.seq, `signature = '${(await sealRecord(record, forger)).signature}'`));
      for (const { hash, signature, ...payload } of (await readTable(world.store, world.tableId)).schemas) {
        world.edit(
          `UPDATE schemas SET statement = replace(statement, '${signature}', '${(await seal(payload, forger)).signature}') WHERE instr(statement, '${hash}')`,
        );
      }
      world.edit(
        ['device_keys', 'tables']
          .map((name) => `UPDATE ${name} SET public_key = '${forger.signer.publicKey}';`)
          .join(''),
      );
    },
  ],
];

async function expectCaught(world, failure) {
  await verifyUnchecked(world.store, world.tableId);
  await verifyAgain(world.store, world.tableId);
  expect(await world.badges()).not.toContain('verified');
  expect((await verifyAll(world.store, world.tableId)).failure).toEqual(failure);
}

test.each(ATTACKS)(
  '%s is caught at %s as %s, while the app runs and after a restart',
  async (_name, seq, reason, attack) => {
    const world = await World.withHistory();
    await verifyAll(world.store, world.tableId);
    await (typeof attack === 'string' ? world.edit(attack) : attack(world));
    await expectCaught(world, { seq, reason });

    world.edit("UPDATE tables SET verify_state = 'verified', failure = NULL");
    expect(await world.badges()).not.toContain('verified');
    await world.restart();
    expect(await world.badges()).not.toContain('verified');
    await expectCaught(world, { seq, reason });
  },
);

test('any one change at random is caught at its record', async () => {
  const original = await World.withHistory();
  const fields = constantFrom(
    'table_id',
    'id',
    'created_at',
    'source',
    'prev_hash',
    'hash',
    'signature',
    'values_json',
    'statement',
  );
  await assert(
    asyncProperty(
      fields,
      integer({ min: 1, max: 6 }),
      nat(),
      constantFrom('0', 'a', 'Z', '"', '}', ''),
      async (field, seq, at, letter) => {
        const world = original.copy();
        const [table, row] = field === 'statement' ? ['schemas', 1 + (seq % 2)] : ['records', seq];
        const place = `(${at} % length(${field}))`;
        const other = `iif(substr(${field}, ${place} + 1, 1) = '${letter}', '1', '${letter}')`;
        world.edit(
          `UPDATE ${table} SET ${field} = substr(${field}, 1, ${place}) || ${other} || substr(${field}, ${place} + 2) WHERE seq = ${row}`,
        );
        await world.restart();
        await expectCaught(world, { seq: table === 'records' ? seq : null, reason: expect.any(String) });
        world.stop();
      },
    ),
    { numRuns: 200 },
  );
});

test('an older copy of the database is caught, and no save covers it up', async () => {
  const world = await World.withHistory();
  world.stop();
  copyFileSync(world.path('sealbook.db'), world.path('yesterday.db'));
  await (await world.restart()).save({ tag: 'P-7' });
  world.stop();
  copyFileSync(world.path('yesterday.db'), world.path('sealbook.db'));
  await world.restart();
  await expect(world.save({ tag: 'P-7 again' })).rejects.toThrow('is closed');
  await expectCaught(world, { seq: 7, reason: 'link' });
});

test('removing the newest record while the app runs closes the table', async () => {
  const world = await World.withHistory();
  world.edit('DELETE FROM records WHERE seq = 6');
  await expect(world.save({ tag: 'P-6 again' })).rejects.toThrow('is closed');
  await expectCaught(world, { seq: 6, reason: 'link' });
});

test('a deleted table that is put back has no anchor, and fails after its last record', async () => {
  const world = await World.withHistory();
  await world.store.anchors.remove(world.tableId);
  await expectCaught(await world.restart(), { seq: 7, reason: 'link' });
});

test('an edited record is never amended or voided, and an edited column is never renamed', async () => {
  const world = await World.withHistory();
  const form = await openAmendment(world.store, world.tableId, 3, '.');
  world.edit(set(3, "values_json = replace(values_json, 'P-3', 'P-9')"));
  await expect(form.save(false)).rejects.toThrow('was changed');
  await expect(openAmendment(world.store, world.tableId, 3, '.')).rejects.toThrow('was changed');
  await expect(voidRecord(world.store, world.tableId, 3, '')).rejects.toThrow('was changed');

  world.edit(`${editSchemas('$.columns[0].name', 'forged')} WHERE seq = 2`);
  await expect(redesignTable(world.store, world.tableId, { name: 'Valves' })).rejects.toThrow('is closed');
  expect((await readTable(world.store, world.tableId)).columns[0].name).toBe('tag');
});

test.each([
  ['edited', "UPDATE drafts SET statement = replace(statement, 'P-1', 'P-9')", 'P-9'],
  ['moved in from another form', "UPDATE drafts SET slot = 'new'", 'P-1'],
])('a draft that was %s loses its origins', async (_how, attack, tag) => {
  const world = await World.open();
  const entries = { tag: { value: 'P-1', origin: { via: 'scan', at: '2027-01-07T00:00:00.000Z', symbology: 'qr' } } };
  await writeDraft(world.store, world.tableId, tag === 'P-9' ? 'new' : 'amend:1', { entries, touched: true });
  world.edit(attack);
  await world.restart();
  const form = await openNewRecord(world.store, world.tableId, '.');
  expect((await form.save(false)).values).toEqual({ tag });
});

test('a row changed after a pass fails as it is drawn, and Failed stands until Verify All passes', async () => {
  const world = await World.withHistory();
  await verifyAll(world.store, world.tableId);
  world.edit(set(3, "source = 'ble'"));
  expect(await world.badges()).toEqual([
    'notChecked',
    'notChecked',
    'notChecked',
    'failed',
    'notChecked',
    'notChecked',
  ]);
  world.edit(set(3, "source = 'manual'"));
  await world.restart();
  await verifyRecord(world.store, world.tableId, 3);
  expect(await world.badges()).toContain('failed');
  await verifyAll(world.store, world.tableId);
  expect(new Set(await world.badges())).toEqual(new Set(['verified']));
});

test('the filter’s copy can’t put unsigned text on a screen, nor can a hidden void marker revive a record', async () => {
  const world = await World.withHistory();
  await verifyAll(world.store, world.tableId);
  world.edit(set(2, "search_text = 'FORGED'") + set(5, 'voids = NULL'));
  expect(await world.shown({ filter: 'forged' })).toMatchObject([
    { record: { values: { tag: 'P-2' } }, status: 'voided' },
  ]);
});

test('a planted trigger swallows no record, and a planted removal deletes nothing', async () => {
  const world = await World.withHistory();
  world.edit(`CREATE TRIGGER "a""b" BEFORE INSERT ON records BEGIN SELECT RAISE(IGNORE); END;
    INSERT INTO removals VALUES ('..'), ('${world.tableId}'), ('${world.tableId.toUpperCase()}')`);
  await (await world.restart()).save({ tag: 'P-7' });
  expect(await verifyAll(world.store, world.tableId)).toMatchObject({ failure: null, pass: { seq: 7 } });
});

test('breaking a void marker does not let its record be amended, and a correction always finds its target', async () => {
  const world = await World.withHistory();
  world.edit(`${set(5, 'voids = NULL')} DELETE FROM corrected_records`);
  await expect(world.save({ tag: 'P-2' }, { correction: { kind: 'amend', seq: 2, reason: '' } })).rejects.toThrow(
    'Record 5 was changed',
  );
  expect((await readRecord(world.store, world.tableId, 4)).corrects).toBe(1);
});

test('a sound row is not blamed for the broken one before it', async () => {
  const world = await World.withHistory();
  world.edit(set(2, "hash = 'x'"));
  expect(await world.shown({ filter: 'P-3' })).toMatchObject([
    { verifyState: 'notChecked', failure: { seq: 2, reason: 'value' } },
  ]);
});
