import * as crypto from 'node:crypto';
import canonicalize from 'canonicalize';
import { assert, jsonValue, property } from 'fast-check';
import { expect, test } from 'vitest';
import { opensslChecking } from '@/device/adapters/checking';
import { canonicalJson } from '@/proof/canonical';
import { verifyChain } from '@/proof/chain';
import { fingerprintOf, parseFingerprint, parsePem, toPem } from '@/proof/keys';
import { sealReceipt } from '@/proof/receipt';
import { sealRecord } from '@/proof/record';
import { checkerFor, seal, ZEROS } from '@/proof/statement';
import { fakeSealing, TEST_SEED } from '@/test/fakes/sealing';
import { cases } from './support/world';

const { hashText, signerFor } = fakeSealing();
const sealer = { hashText, signer: signerFor(TEST_SEED) };
const { manifest, tables } = cases('exports/intact.json');
const [{ records, schemas }] = tables;
const checker = checkerFor(opensslChecking(crypto, Buffer), manifest.publicKey);
const FINGERPRINT = 'D1CF 8911 B344 F62E 6826 EEF9 FC4D 19AB';

function walk({ all = records, size = 3, claim, ...evidence } = {}, using = checker) {
  const first = { tableId: tables[0].id, seq: 1, prevHash: ZEROS };
  const batches = Array.from({ length: Math.ceil(all.length / size) }, (_, at) =>
    all.slice(at * size, (at + 1) * size),
  );
  return verifyChain(
    { ...manifest.tables[0], databaseId: manifest.database.id, first, ...claim },
    { schemas, batches, isMediaIntact: async () => true, onSound() {}, ...evidence },
    using,
  );
}

test('sealing the payloads of another implementation gives its hashes, ids and signatures', async () => {
  for (const { id, hash, signature, ...payload } of records) {
    expect(await sealRecord(payload, sealer)).toEqual({ id, hash, signature, ...payload });
  }
  for (const { hash, signature, ...payload } of [...schemas, manifest]) {
    expect(await seal(payload, sealer)).toMatchObject({ hash, signature });
  }
  const receipt = cases('exports/intact-with-receipt.receipt.json');
  const { createdAt, tableId, headSeq, headHash, schemaHash } = receipt;
  expect(await sealReceipt({ createdAt, tableId, headSeq, headHash, schemaHash }, sealer)).toEqual(receipt);
});

test('canonical JSON is the library’s, whether or not the keys come sorted', () => {
  assert(
    property(jsonValue({ stringUnit: 'binary' }), (value) => {
      const expected = canonicalize({ value, 10: 1, 9: 2 });
      expect(canonicalJson(JSON.parse(expected))).toBe(expected);
      expect(canonicalJson(JSON.parse(canonicalize([value])))).toBe(canonicalize([value]));
    }),
    { numRuns: 1000 },
  );
  for (const value of [{ a: '\ud800' }, { '\ud800': 1 }, { a: Infinity }]) expect(() => canonicalJson(value)).toThrow();
});

test.each([1, 3, 10, 512])('a sound chain passes in batches of %i', async (size) => {
  const sound = [];
  expect(await walk({ size, onSound: (batch) => sound.push(...batch) })).toBeNull();
  expect(sound).toEqual(records);
});

test('each key of each record fails with its reason when changed or removed, as does an extra key', async () => {
  const reasons = { tableId: 'link', seq: 'link', prevHash: 'link' };
  for (const [index, record] of records.entries()) {
    const failureWith = (changed) => walk({ all: records.with(index, changed) });
    for (const key of [...Object.keys(record), 'extra']) {
      const expected = { seq: record.seq, reason: reasons[key] ?? (key === 'signature' ? key : 'value') };
      expect(await failureWith({ ...record, [key]: 'x' }), key).toEqual(expected);
      const { [key]: removed, ...rest } = record;
      if (removed !== undefined) expect(await failureWith(rest), key).toMatchObject({ seq: record.seq });
    }
  }
});

test('each key of each schema version fails as schema', async () => {
  for (const [index, schema] of schemas.entries()) {
    for (const key of [...Object.keys(schema), 'extra']) {
      expect(await walk({ schemas: schemas.with(index, { ...schema, [key]: 'x' }) })).toEqual({
        seq: null,
        reason: 'schema',
      });
    }
  }
});

test('the earliest failure is reported, though signatures are checked behind the walk', async () => {
  const all = records
    .with(1, { ...records[1], signature: records[0].signature })
    .with(4, { ...records[4], source: 'ble' });
  expect(await walk({ all })).toEqual({ seq: 2, reason: 'signature' });
  const unsigned = records.with(3, { ...records[3], signature: '' });
  expect(await walk({ all: unsigned, isMediaIntact: async () => false })).toEqual({ seq: 4, reason: 'media' });
});

test('the end of the chain must be the trusted one', async () => {
  expect(await walk({ claim: { lastHash: ZEROS } })).toEqual({ seq: 10, reason: 'link' });
  expect(await walk({ claim: { lastSeq: 9, lastHash: records[8].hash } })).toEqual({ seq: 10, reason: 'link' });
  expect(await walk({ claim: { lastSeq: 9, lastHash: ZEROS } })).toEqual({ seq: 9, reason: 'link' });
});

test('a signature has one spelling, and none that is malformed passes', async () => {
  const bytes = Buffer.from(records[0].signature, 'base64');
  const order = 2n ** 252n + 27742317777372353535851937790883648493n;
  const scalar = BigInt(`0x${Buffer.from(bytes.subarray(32)).reverse().toString('hex')}`) + order;
  const unreduced = Buffer.concat([bytes.subarray(0, 32), Buffer.from(scalar.toString(16), 'hex').reverse()]);
  for (const signature of [
    unreduced.toString('base64'),
    records[0].signature.replace('w==', 'x=='),
    bytes.toString('base64url'),
    null,
    5,
  ]) {
    expect(await walk({ all: records.with(0, { ...records[0], signature }) })).toEqual({ seq: 1, reason: 'signature' });
  }
});

test('a check that could not run is neither a pass nor a failure', async () => {
  for (const verify of [
    (...given) => given.at(-1)(new Error('No memory')),
    () => {
      throw new Error('No memory');
    },
  ]) {
    await expect(
      walk({}, checkerFor(opensslChecking({ ...crypto, verify }, Buffer), manifest.publicKey)),
    ).rejects.toThrow('No memory');
  }
});

test('keys are shown as fingerprints, and exported as OpenSSL reads them', () => {
  expect(fingerprintOf(manifest.publicKey)).toBe(FINGERPRINT);
  expect(parseFingerprint(' d1cf:8911-b344f62e\n6826 EEF9 fc4d 19ab ')).toBe(FINGERPRINT);
  expect(parseFingerprint('D1CF 8911')).toBeNull();
  const pem = crypto.createPublicKey(toPem(manifest.publicKey)).export({ type: 'spki', format: 'pem' });
  expect(parsePem(pem.replaceAll('\n', '\r\n'))).toBe(manifest.publicKey);
  expect(parsePem(crypto.generateKeyPairSync('x25519').publicKey.export({ type: 'spki', format: 'pem' }))).toBeNull();
});

test('a key of small order, for which anyone can sign, verifies nothing', async () => {
  const identity = Buffer.alloc(64).fill(1, 0, 1);
  const { verifier } = checkerFor(opensslChecking(crypto, Buffer), identity.toString('base64', 0, 32));
  expect(await verifier.verify(ZEROS, identity.toString('base64'))).toBe(false);
});
