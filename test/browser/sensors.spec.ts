import { expect } from '@playwright/test';
import { test } from './support/app';

test('two readings of one packet and a constant make one record', async ({ app }) => {
  await app.startWith(
    ['temperature', 'Decimal'],
    ['humidity', 'Decimal'],
    ['room', 'Text', 'Required'],
    ['count', 'Integer'],
  );
  await app.openMapping('Climate tag', 'Custom 6e400003', 'Pumps', 'count');
  await app.tap(/^Decoder:/, 'More', /^int16BE/);
  await app.fill({ 'Byte offset': '1', Scale: '0,005' });
  await app.press('Climate tag', 'Send');
  await app.see('Skipped. 4.3 is not a whole number.', '03 5c');
  await app.tap('Save');
  await app.see(/^Not saved\. .*don’t fit the integer column “count”/);
  await app.choose('Column', 'temperature');

  await app.tap(
    'More settings',
    'Add a reading from the same packet',
    'Column: choose',
    /^humidity/,
    'Decoder: uint8',
    'More',
    /^uint16BE/,
  );
  await app.field('Byte offset').last().fill('3');
  await app.field('Scale').last().fill('0.0025');
  await app.tap('Start');
  await app.see(/^“room” is required/);
  await app.fill({ 'Constant for room (required to start)': 'Cold room 2' });
  await app.tap('Start');
  await app.see('Running');
  await app.press('Climate tag', 'Send');
  await app.tap('Records');
  await expect(app.row(1)).toContainText(/^4\.\d+ · 5\d\.\d+ · Cold room 2/);
});

test('the monitor shows skips and silence, and a restart leaves ingestion paused', async ({ app, page }) => {
  await app.loadSample();
  await app.tab('Devices');
  await app.tap('Ingestion Monitor', 'Start');
  await app.see('Running');
  await app.controls('Thermometer').getByLabel('Hex').fill('0080');
  await app.press('Thermometer', 'Send');
  await app.see('0 inserted · 1 skipped', /The sensor has no reading/);
  await expect(app.text(/^Connected, but silent for/)).toBeVisible({ timeout: 30_000 });
  await page.reload();
  await app.see('Paused');
  await app.tap('Resume');
  await app.see('Running');
  await app.panel.getByLabel('Disk is full').check();
  await app.press('Thermometer', 'Send');
  await app.see('Error, stopped', /storage is full/, '1 reading could not be saved.');
});

test('where logging can’t go on in the background, the app says so, pauses and resumes', async ({ app }) => {
  await app.loadSample();
  await app.panel.getByLabel('Background rules of iOS').check();
  await app.tab('Devices');
  await app.tap('Ingestion Monitor', 'Start');
  await app.see('Running', /logs only while Sealbook is in front/);
  await app.panel.getByLabel('App is hidden').check();
  await app.see('Paused');
  await app.panel.getByLabel('App is hidden').uncheck();
  await app.see('Running');
});

test('a polled mapping can be edited, pointed at another device and deleted', async ({ app }) => {
  await app.startWith(['charge', 'Integer']);
  await app.openMapping('Battery gauge', 'Battery Level', 'Pumps', 'charge');
  await app.see('87');
  await app.fill({ 'Read every (seconds)': '3601' });
  await app.tap('Save');
  await app.see('Enter a whole number from 1 to 3,600.');
  await app.fill({ 'Read every (seconds)': '1' });
  await app.tap('Start');
  await app.see(/^[2-9] inserted/);
  await app.tap('Back', /^Battery gauge/, 'Use another device', /^Thermometer/, 'Save', 'Ingestion Monitor');
  await app.see('The device has no characteristic 2A19.');
  await app.tap('Back', /^Thermometer/, 'Delete mapping', 'Delete');
  await app.see('No sensors yet');
});
