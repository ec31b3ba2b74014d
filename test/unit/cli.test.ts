import { spawnSync } from 'node:child_process';
import { mkdirSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { toPem } from '@/proof/keys';
import { KEY, sample, unzip } from './support/exports';
import { cases, scratch } from './support/world';

function verify(...args) {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '--silent', 'verify', '--', ...args], {
    cwd: 'test/cases/exports',
    encoding: 'utf8',
  });
  expect(stderr).toBe('');
  return { status, stdout };
}

test.each([
  [0, 'verified', null, ['intact-with-receipt.json', '--key', KEY, '--receipt', 'intact-with-receipt.receipt.json']],
  [1, 'failed', { reason: 'media', seq: 4 }, ['photo-replaced.zip', '--key', ...KEY.split(' ')]],
  [2, 'unreadable', null, ['cut-short.json']],
  [3, 'unconfirmed', null, ['intact.json']],
])('exit code %i goes with %s', (code, verdict, failure, args) => {
  const { status, stdout } = verify(...args, '--json');
  expect([status, JSON.parse(stdout)]).toMatchObject([code, { verdict, failure }]);
});

test.each([
  [[], 'Name one export'],
  [['nothing\u001b.json'], 'There is no file or folder'],
  [['intact.json', '--key', 'D1CF'], 'neither a fingerprint'],
  [['intact.json', '--key', ''], 'neither a fingerprint'],
  [['intact.json', '--keys'], 'Usage'],
])('the arguments %j get a plain message', (args, message) => {
  const { status, stdout } = verify(...args);
  expect([status, stdout]).toEqual([2, expect.stringContaining(message)]);
  expect(stdout).not.toMatch(/[^\P{Cc}\n]|\n +at /u);
});

test('an unpacked export verifies with a key file, unless it holds an oversized file or a link', async () => {
  const [folder, key] = [scratch(), join(scratch(), 'phone.pem')];
  writeFileSync(key, toPem(cases('exports/intact.json').manifest.publicKey));
  for (const [path, content] of Object.entries(await unzip(sample('intact-with-media.zip')))) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  for (const path of [folder, join(folder, 'proofs.json')])
    expect(verify(path, '--key', key).stdout).toMatch(/^VERIFIED[^]*3 files checked/);
  writeFileSync(join(folder, 'media/large.bin'), '');
  truncateSync(join(folder, 'media/large.bin'), 200 * 2 ** 20 + 1);
  expect(verify(folder).stdout).toContain('over the limit of 200 MB');
  symlinkSync(key, join(folder, 'link'));
  expect(verify(folder).stdout).toContain('may lead out of the export');
});
