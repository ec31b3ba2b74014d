import { isDeepStrictEqual } from 'node:util';
import { assert, asyncProperty, constantFrom, integer, jsonValue, nat } from 'fast-check';
import { expect, test } from 'vitest';
import { describeReport } from '@/export/wording';
import { parseFingerprint } from '@/proof/keys';
import { check, KEY, sample, unzip, zip } from './support/exports';
import { cases } from './support/world';

const INTACT = sample('intact.json').toString();
const words = (report) =>
  describeReport(report)
    .flatMap(({ heading, lines }) => [heading, ...lines])
    .join('\n');

test.each(cases('exports/expected.json'))('$file is $verdict', async ({ file, keys, receipts, verdict, failure }) => {
  const trust = { keys: keys.map(parseFingerprint), receipts: receipts.map((name) => sample(name).toString()) };
  expect(await check(sample(file), trust)).toMatchObject({ verdict, failure });
});

function* places(parent) {
  for (const key of Object.keys(parent)) {
    yield [parent, key];
    if (typeof parent[key] === 'object' && parent[key]) yield* places(parent[key]);
  }
}

test('no change to any one part of a bundle is verified, or crashes', async () => {
  const changes = {
    replace: (parent, key, value) => (parent[key] = value),
    lengthen: (parent, key) => (parent[key] += 1),
    remove: (parent, key) => (Array.isArray(parent) ? parent.splice(key, 1) : delete parent[key]),
    repeat: (parent, key) => (Array.isArray(parent) ? parent.push(parent[key]) : (parent[`${key}2`] = parent[key])),
  };
  await assert(
    asyncProperty(
      nat(),
      constantFrom(...Object.keys(changes)),
      jsonValue({ maxDepth: 1 }),
      async (at, change, value) => {
        const bundle = JSON.parse(INTACT);
        const all = [...places(bundle)];
        changes[change](...all[at % all.length], value);
        const text = JSON.stringify(bundle);
        const report = await check(text);
        // A page that is listed but absent adds no records, so it changes no data.
        const dataOf = (json) => JSON.parse(json, (key, part) => (key === 'pages' ? undefined : part));
        if (!isDeepStrictEqual(dataOf(text), dataOf(INTACT))) expect(words(report)).toMatch(/^(Failed|Unreadable)/);
      },
    ),
    { numRuns: 1500 },
  );
});

test.each(['intact-with-media.zip', 'intact-csv-comma.zip', 'intact-paged.zip'])(
  'no changed byte of %s is verified, or crashes',
  async (name) => {
    const original = sample(name);
    const { 'README.txt': _unsigned, ...signed } = await unzip(original);
    await assert(
      asyncProperty(nat(original.length - 1), integer({ min: 1, max: 255 }), async (at, flip) => {
        const changed = Buffer.from(original);
        changed[at] ^= flip;
        const { verdict } = await check(changed);
        if (verdict === 'verified') expect(await unzip(changed)).toMatchObject(signed);
        else expect(['failed', 'unreadable']).toContain(verdict);
      }),
      { numRuns: 300 },
    );
  },
);

test.each(['intact-with-media.zip', 'intact-csv-comma.zip', 'intact-paged.zip'])(
  '%s verifies when re-indented and zipped again',
  async (name) => {
    const files = await unzip(sample(name));
    for (const path of Object.keys(files).filter((file) => file.endsWith('.json'))) {
      files[path] = `\ufeff${JSON.stringify(JSON.parse(files[path]), null, '\t').replaceAll('\n', '\r\n')}`;
    }
    const littered = { ...files, '.DS_Store': 'x', '__MACOSX/._proofs.json': 'x' };
    for (const rename of [
      (path) => `Audit 2027/${path}`,
      (path) => `Audit\\${path.replace('/', '\\')}`,
      (path) => `./${path}`,
    ]) {
      expect(await check(await zip(littered, rename))).toMatchObject({ verdict: 'verified', uncoveredFiles: [] });
    }
  },
);

test('a JSON export verifies when someone zips it', async () => {
  expect((await check(await zip({ 'Pumps 2027.json': INTACT }))).verdict).toBe('verified');
});

test.each([
  ['a key given twice', INTACT.replace('"source":"manual"', '"source":"ble","sourc\\u0065":"manual"'), 'key twice'],
  ['an unknown key in the bundle', INTACT.replace('{', '{"note":1,'), 'note'],
  ['an unknown key in a table', INTACT.replace('"pages":[]', '"pages":[],"__proto__":1'), 'not laid out'],
  ['a page outside the export', INTACT.replace('"pages":[]', '"pages":["../x.json"]'), 'leads out'],
  ['deep nesting', '['.repeat(5_000_000), 'levels deep'],
  ['millions of empty lists', `[${'[],'.repeat(3_000_000)}0]`, 'more values'],
  ['over 64 MiB', ' '.repeat(64 * 2 ** 20 + 1), '64 MiB'],
  ['UTF-16', Buffer.from(`\ufeff${INTACT}`, 'utf16le'), 'not UTF-8'],
  ['an empty file', '', 'not complete JSON'],
  ['a receipt', sample('intact-with-receipt.receipt.json'), 'not a Sealbook export'],
  ['a ZIP cut short', sample('intact-paged.zip').subarray(0, 9000), 'cut short'],
])('%s is unreadable', async (_what, content, message) => {
  expect(await check(content)).toMatchObject({
    verdict: 'unreadable',
    failure: null,
    doubts: [expect.stringContaining(message)],
  });
});

test.each([
  ['../up.txt', 'leads out'],
  ['/root.txt', 'leads out'],
  ['C:\\x.txt', 'leads out'],
  ['Proofs.JSON', 'letter case'],
  ['e\u0301.txt', 'accents'],
])('a ZIP that also holds %s is unreadable', async (path, message) => {
  const { verdict, doubts } = await check(await zip({ 'proofs.json': INTACT, 'é.txt': '', [path]: '' }));
  expect([verdict, doubts[0]]).toEqual(['unreadable', expect.stringContaining(message)]);
});

test('missing pages, files and CSVs fail, and a file that no proof covers is a notice', async () => {
  const without = async (name, pattern) =>
    zip(Object.fromEntries(Object.entries(await unzip(sample(name))).filter(([path]) => !pattern.test(path))));
  expect((await check(await without('intact-paged.zip', /0-4/))).failure).toMatchObject({ reason: 'link', seq: 5 });
  expect((await check(await without('intact-with-media.zip', /^media/))).failure).toMatchObject({
    reason: 'media',
    seq: 4,
  });
  expect((await check(await without('intact-csv-comma.zip', /Valves/))).failure).toMatchObject({ reason: 'csv' });

  const photo = 'media/eaa4a94ea300e0d2c775968cbe42f0b5b51ceafdeb73d64e9efddf6d4e880865.gif';
  for (const files of [{ 'proofs.json': INTACT }, await unzip(sample('intact-with-media.zip'))]) {
    expect((await check(await zip({ ...files, [photo]: 'a phony' }))).failure).toMatchObject({
      reason: 'media',
      seq: 4,
    });
  }
  const report = await check(await zip({ 'proofs.json': INTACT, 'Pumps\u001b[2J\u202e.csv': '' }));
  expect(words(report)).toContain('No proof covers the file “Pumps\ufffd[2J\ufffd.csv”.');
});

test('a CSV that a spreadsheet saved again fails with that likely cause', async () => {
  const files = await unzip(sample('intact-csv-comma.zip'));
  const report = await check(await zip({ ...files, 'Valves.csv': files['Valves.csv'].toString().replaceAll('"', '') }));
  expect(report.failure).toMatchObject({
    reason: 'csv',
    message: expect.stringContaining('a spreadsheet saved it again'),
  });
});

test('the report tells an auditor the range, later voids, renames and unchecked media', async () => {
  const report = words(await check(sample('intact-csv-semicolon-range.zip')));
  for (const line of [
    KEY,
    'Records 2 to 5 of 10',
    'Record 9, made after the exported range, voids record 3.',
    '“note” was renamed “+remarks” after record 5',
    '2 files not included',
  ]) {
    expect(report).toContain(line);
  }
  expect(words(await check(INTACT))).toContain('Record 7 is dated earlier than the one before it');
});

test('a receipt never makes a key known, and a forged one fails', async () => {
  const receipt = sample('intact-with-receipt.receipt.json').toString();
  expect((await check(INTACT, { keys: [], receipts: [receipt] })).verdict).toBe('unconfirmed');
  for (const forged of [receipt.replace('"headSeq":4', '"headSeq":3'), 'not JSON']) {
    expect((await check(INTACT, { receipts: [forged] })).failure).toMatchObject({ reason: 'receipt', seq: null });
  }
});

test('the checking phone’s own key is known, and a stranger’s is unconfirmed rather than failed', async () => {
  expect((await check(INTACT, { keys: [], ownKey: KEY })).verdict).toBe('verified');
  expect((await check(sample('signed-by-another-key.json'), { keys: [], ownKey: KEY })).verdict).toBe('unconfirmed');
});
