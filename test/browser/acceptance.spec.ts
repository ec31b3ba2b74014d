import { readFileSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { PHOTO, test } from './support/app';
import { fingerprint, verify } from './support/verify';

test('acceptance 1: a fresh install shows the empty Databases state and nothing else exists', async ({ app }) => {
  await app.see('No databases yet');
  await expect(app.button('Create')).toBeVisible();
  await app.tab('Workflows');
  await app.see('No workflows yet');
  await app.tab('Devices');
  await app.see('No sensors yet');
  await expect(app.panel.getByText('prompts: 0,')).toHaveCount(5);
});

test('acceptance 2: a new table shows 0 records', async ({ app }) => {
  await app.startWith();
  await app.see('No records', '0 records', 'New record', 'Run workflow');
  await app.tap('Back');
  await expect(app.button('Pumps 0 records')).toBeVisible();
});

test('acceptance 3: an empty required field gives an inline error and writes nothing', async ({ app }) => {
  await app.startWith();
  await app.tap('New record');
  await app.fill({ pressure: '2' });
  await app.tap('Save');
  await app.see('This field is required.');
  await app.tap('Back');
  await app.see('No records', '0 records');
});

test('acceptance 4: two records form a chain that verifies, and survives a reload', async ({ app, page }) => {
  await app.startWith();
  await app.saveRecord({ 'tag (required)': 'P-1', pressure: '1,50' });
  await app.saveRecord({ 'tag (required)': 'P-2' });
  await expect(app.row(2)).toContainText('Verified');
  await page.reload();
  await expect(app.row(1)).toContainText(/P-1 · 1\.50.*Verified/);

  const hashes = app.text(/^([0-9a-f]{8} ?){8}$/);
  await app.row(1).click();
  await expect(hashes.nth(1)).toHaveText(/^[0 ]+$/);
  const first = await hashes.first().innerText();
  await app.tap('Back');
  await app.row(2).click();
  await expect(hashes.nth(1)).toHaveText(first);
  await app.tap('Verify');
  await app.see('Verified');
});

test('acceptance 5: Verify All names the first changed record, with reason "value"', async ({ app, page }) => {
  await app.startWith();
  for (const tag of ['P-1', 'P-2', 'P-3']) await app.saveRecord({ 'tag (required)': tag });
  await expect(app.text('Verified')).toHaveCount(3);
  await app.tamper('Change a value', 2);
  await expect(app.row(2)).toContainText('Failed');
  await expect(app.text('Verified')).toHaveCount(0);
  await app.tap('Verify All');
  await app.see('Failed', 'Record 2 was changed after it was sealed.', 'Reason: value');
  await app.tap('Open record 2');
  await app.isOn('Record 2');
  await page.reload();
  await app.see('Failed', 'Reason: value');
  await expect(app.button('Amend')).toBeHidden();
});

test('acceptance 6: a replaced photo fails with reason "media"', async ({ app }) => {
  await app.startWith(['photo', 'Photo']);
  await app.tap('New record');
  await app.pick('Take photo', PHOTO);
  await app.see(/^Camera, /);
  await app.tap('Save');
  await app.row(1).click();
  await app.see('Verified');
  await app.tamper('Replace its file', 1);
  await app.tap('Verify');
  await app.see('Failed', 'Reason: media');
});

test('acceptance 8: with the camera denied, scanning is off, settings are linked and typing works', async ({ app }) => {
  await app.setAccess('camera', 'deniedForGood');
  await app.startWith(['code', 'Barcode']);
  await app.tap('New record');
  await expect(app.button('Scan')).toBeDisabled();
  await app.tap('Open settings');
  await expect(app.panel.getByTestId('camera')).toContainText('settings opened: 1');
  await app.fill({ code: '0012345' });
  await app.tap('Save');
  await expect(app.row(1)).toContainText('0012345');
});

test('acceptance 9: a notification of 0x3409 becomes a record of 23.56 with source ble', async ({ app }) => {
  await app.startWith(['temperature', 'Decimal']);
  await app.openMapping('Thermometer', 'Temperature', 'Pumps', 'temperature');
  await expect(app.button('Decoder: int16LE')).toBeVisible();
  await expect(app.field('Scale')).toHaveValue('0.01');
  await app.tap('Start');
  await app.see('Running');
  await app.controls('Thermometer').getByLabel('Hex').fill('3409');
  await app.press('Thermometer', 'Send');
  await app.see('23.56', '1 inserted · 0 skipped');
  await app.tap('Records');
  await app.row(1).click();
  await app.see('23.56', 'ble', /bytes 3409 as int16LE × 0.01 \+ 0/, 'Verified');
});

test('acceptance 10: ten notifications in a second make one record at a minimum interval of 5000', async ({ app }) => {
  await app.startWith(['temperature', 'Decimal']);
  await app.openMapping('Thermometer', 'Temperature', 'Pumps', 'temperature');
  await app.fill({ 'Minimum interval (ms)': '5000' });
  await app.tap('Start');
  await app.see('Running');
  await app.press('Thermometer', 'Burst of 10');
  await app.see('1 inserted · 0 skipped · 9 too soon');
  await app.tap('Records');
  await app.see('1 record');
});

test('acceptance 11: a repeat workflow saves two records and keeps the sticky site', async ({ app }) => {
  await app.startWith(['site', 'Text', 'Sticky'], ['tag', 'Text']);
  await app.tap('Run workflow');
  await app.fill({ 'Workflow name': 'Round' });
  await app.role('switch', 'Repeat').click();
  await app.tap('Save', 'Run workflow');
  await app.fill({ site: 'North' });
  await app.tap('Next');
  await app.fill({ tag: 'P-1' });
  await app.tap('Save');
  await app.see('1 saved · #1');
  await expect(app.field('site')).toHaveValue('North');
  await expect(app.field('tag')).toHaveValue('');
  await app.fill({ tag: 'P-2' });
  await app.tap('Save');
  await app.see('2 saved · #2');
  await app.tap('Leave the run');
  expect(await app.exported()).toMatchObject([
    { source: 'workflow', values: { site: 'North', tag: 'P-1' } },
    { source: 'workflow', values: { site: 'North', tag: 'P-2' } },
  ]);
});

test('acceptance 12: a JSON export holds every proof, reaches the share sheet and verifies', async ({ app }) => {
  await app.startWith();
  await app.saveRecord({ 'tag (required)': 'P-1', pressure: '4.25' });
  await app.saveRecord({ 'tag (required)': 'P-2', pressure: '7.75' });
  await app.tap('Table options', 'Export');
  await app.see(/^2 records are newer than the last export/);
  const file = await app.share('Export');
  const text = readFileSync(file, 'utf8');
  const { manifest, tables } = JSON.parse(text);
  const hex = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect(manifest.publicKey).toHaveLength(44);
  expect(tables[0].records).toMatchObject(
    [1, 2].map((seq) => ({ seq, hash: hex, prevHash: hex, signature: expect.stringMatching(/==$/) })),
  );

  const key = await fingerprint(app);
  expect(verify(file, '--key', key)).toMatchObject({
    status: 0,
    output: expect.stringContaining('Records 1 to 2 of 2'),
  });
  writeFileSync(file, text.replace('"7.75"', '"7.76"'));
  expect(verify(file, '--key', key)).toMatchObject({
    status: 1,
    output: expect.stringContaining('Record 2 was changed'),
  });
});
