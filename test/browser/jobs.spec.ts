// Three whole jobs, done as a new user would do them.

import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { PHOTO, test } from './support/app';
import { readCode, verify } from './support/verify';

test('inspecting 20 pumps with a repeat workflow, amending one and voiding one', async ({ app }) => {
  await app.startWith(
    ['tag', 'Barcode', 'Required'],
    ['pressure', 'Decimal'],
    ['photo', 'Photo'],
    ['place', 'Location'],
  );
  await app.tap('Run workflow');
  await app.fill({ 'Workflow name': 'Pump round' });
  await app.role('switch', 'Repeat').click();
  await app.tap('Save', 'Run workflow');

  for (let pump = 1; pump <= 20; pump += 1) {
    await app.showLabel(`P-${pump}`);
    await app.fill({ pressure: `${pump},5` });
    await app.field('pressure').press('Enter');
    await app.pick('Take photo', PHOTO);
    await app.see('Looking for a fix');
    await app.press('Location', 'Good fix');
    await app.see(`${pump} saved · #${pump}`, `P-${pump} · ${pump}.5 · Photo`);
  }
  await app.tap('Void');
  await app.fill({ 'Reason (optional)': 'Not ours' });
  await app.tap('Void');
  await app.see('20 saved · #20 is voided');
  await app.tap('Leave the run');
  await app.fill({ Filter: 'p-7' });
  await app.row(7).click();
  await app.tap('Amend');
  await app.fill({ pressure: '5.7' });
  await app.tap('Save');
  await app.see('pressure: 7.5 → 5.7');
  await app.tap('Back', 'Verify All');
  await app.see('Verified', /has 22 records/);
  await app.tap('Back');

  const origins = { tag: { via: 'scan' }, photo: { via: 'camera' }, place: { via: 'gps' } };
  const pumps = Array.from({ length: 20 }, (_, index) => ({ values: { tag: `P-${index + 1}` }, origins }));
  expect(await app.exported()).toMatchObject([
    ...pumps,
    { voids: expect.any(String) },
    { values: { pressure: '5.7' }, origins },
  ]);
});

test('logging a sensor through a disconnect', async ({ app }) => {
  await app.startWith(['temperature', 'Decimal']);
  await app.openMapping('Thermometer', 'Temperature', 'Pumps', 'temperature');
  await app.tap('Start');
  await app.see('Running');
  await app.press('Thermometer', 'Burst of 10');
  await app.see('10 inserted · 0 skipped');
  await app.press('Thermometer', 'Disconnect');
  await app.see(/^Error, next try in/, 'Running', 'Last error: The device disconnected.');
  await app.tap('Records');
  await app.press('Thermometer', 'Burst of 10');
  await expect(app.row(20)).toContainText('Verified');
  await app.tap('Back');
  await app.see('20 inserted · 0 skipped', /^Min 23\.56 · max 24\.\d+ · .* 1 gap$/);
  await app.tap('Stop');
  await app.see('Idle');
});

test('exporting both, taking a receipt, and checking the files as the auditor', async ({ app }) => {
  await app.loadSample();
  await app.tap(/^North site/, /^Pumps/, 'Verify All', 'Show a receipt');
  const receipt = await app.share('Share as a file');
  expect(await readCode(app.role('img', 'The receipt as a QR code'))).toBe(readFileSync(receipt, 'utf8'));
  await app.tab('Settings');
  await app.tap('QR code');
  const shownKey = await readCode(app.role('img', 'The fingerprint as a QR code'));
  await app.tap('Back');
  const key = await app.share('Export public key');
  await app.tap(/^Export Records/);
  await app.choose('Format', 'CSV with semicolons');
  const zip = await app.share('Export');

  expect(verify(zip).status).toBe(3);
  const { status, output } = verify(zip, '--key', key, '--receipt', receipt);
  expect(status).toBe(0);
  for (const line of [
    'VERIFIED',
    'Records 1 to 8 of 8',
    'Records 1 to 10 of 10',
    'Record 6 voids record 2: “Wrong pump”',
    '1 file checked',
  ]) {
    expect(output).toContain(line);
  }

  await app.tap('Done', /^Check an export/);
  await app.pick('Pick a file', zip);
  await app.see('Verified');

  // On the auditor's own phone the key is a stranger's.
  await app.press('Data', 'Reset');
  await app.see('No databases yet');
  await app.tab('Settings');
  await app.tap(/^Check an export/);
  await app.pick('Pick a file', zip);
  await app.see('Unconfirmed');
  await app.tap('Add a fingerprint or receipt', 'Scan a fingerprint or receipt');
  await app.showLabel(shownKey);
  await app.see('Verified');
  await app.tap('Add a fingerprint or receipt');
  await app.pick('Pick a key or receipt file', receipt);
  await app.see('It continues the history of 1 receipt.');
  await app.pick('Pick another file', 'test/cases/exports/intact.json');
  await app.see('Unconfirmed');
  await app.tap('Add a fingerprint or receipt');
  await app.pick('Pick a key or receipt file', key);
  await app.see('Failed', 'Reason: key');
});
