import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { PHOTO, test } from './support/app';

test('every type can be typed, and 0 and false are values', async ({ app }) => {
  await app.startWith(
    ['count', 'Integer'],
    ['level', 'Decimal'],
    ['ok', 'Boolean'],
    ['when', 'Date and time'],
    ['where', 'Location'],
  );
  await app.tap('New record');
  await app.fill({ count: '1.5', level: '1,234', when: '01/02/2027', where: '91, 0' });
  await app.tap('Save');
  await app.see(
    /whole number/,
    '1,234 is ambiguous. Type 1234 or 1.234.',
    /Day and month are ambiguous/,
    /Latitude must be between/,
  );
  await app.fill({ count: '0', level: '-1,50', when: '2027-07-01 14:30', where: '33.5 S, 151.25 E' });
  await app.role('radio', 'No').click();
  await app.tap('Save');
  expect((await app.exported())[0].values).toMatchObject({
    count: 0,
    level: '-1.50',
    ok: false,
    when: '2027-07-01T12:30:00.000Z',
    where: { lat: -33.5, lon: 151.25, accuracyM: null },
  });
});

test('repeat keeps sticky fields, and a double tap makes one record', async ({ app }) => {
  await app.startWith(['site', 'Text', 'Sticky'], ['tag', 'Text']);
  await app.tap('New record');
  await app.role('switch', 'Repeat').click();
  await app.fill({ site: 'North', tag: 'P-1' });
  await app.button('Save').dblclick({ delay: 60 });
  await app.see('Record 1 is saved.');
  await expect(app.field('site')).toHaveValue('North');
  await expect(app.field('tag')).toHaveValue('');
  await expect(app.panel.getByText('success haptics: 1')).toBeVisible();
  await app.tap('Back');
  await app.see('1 record');
});

test('a draft outlives leaving the form, a restart and a full disk', async ({ app, page }) => {
  await app.startWith(['tag', 'Text'], ['photo', 'Photo']);
  await app.tap('New record');
  await app.fill({ tag: 'P-1' });
  await app.pick('Gallery', PHOTO);
  await app.see(/^Picked from the gallery/);
  await app.tap('Back');
  await app.see('Finish the unsaved record');
  await page.reload();
  await app.tap('Finish the unsaved record');
  await expect(app.field('tag')).toHaveValue('P-1');

  await app.panel.getByLabel('Disk is full').check();
  await app.fill({ tag: 'P-12' });
  await app.tap('Save');
  await app.see('The phone’s storage is full. Free some space and try again.');
  await app.tap('Back', 'Finish the unsaved record');
  await app.panel.getByLabel('Disk is full').uncheck();
  await app.tap('Save');
  expect(await app.exported()).toMatchObject([{ values: { tag: 'P-12' }, origins: { photo: { via: 'gallery' } } }]);
  await expect(app.button('Finish the unsaved record')).toBeHidden();
});

test('a recording and a file are attached, played and verified', async ({ app }) => {
  await app.startWith(['sound', 'Audio'], ['report', 'File']);
  await app.tap('New record', 'Record');
  await app.see('00:02');
  await app.tap('Stop');
  await app.see(/^Recorded, /);
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.role('button', 'Pick a file').last().click(),
  ]);
  await chooser.setFiles({ name: 'report 1.txt', mimeType: 'text/plain', buffer: Buffer.from('All well.') });
  await app.see('report 1.txt');
  await app.tap('Save');
  await app.row(1).click();
  await app.see('Verified', 'report 1.txt');
  await app.tap('Play', 'Stop playing');
});

test('amend keeps untouched media, fixes and origins, and void marks the row', async ({ app }) => {
  await app.loadSample();
  await app.tap(/^North site/, /^Pumps/);
  await app.row(1).click();
  await app.tap('Amend');
  await expect(app.field('pressure')).toHaveValue('4.10');
  await app.fill({ pressure: '4.01', 'Reason (optional)': 'Digits swapped' });
  await app.tap('Save');
  await app.see('pressure: 4.10 → 4.01');
  await expect(app.button('Amend')).toBeHidden();
  await app.tap('Amended by record 9');
  await app.see('Amends record 1', 'Digits swapped', 'Verified');
  await app.tap('Void');
  await app.isOn('Void record 9');
  await app.tap('Void');
  await app.see('Voided by record 10');
  await app.tap('Back');
  await app.isOn('Record 1');
  await app.tap('Back');
  await expect(app.row(1)).toContainText('Amended by #9');
  const records = await app.exported();
  expect(records[8]).toMatchObject({
    supersedes: records[0].id,
    values: { ...records[0].values, pressure: '4.01' },
    origins: records[0].origins,
  });
  await expect(app.row(9)).toContainText('Voided by #10');
});

test('the filter ignores case and takes % as text', async ({ app }) => {
  await app.startWith(['note', 'Text']);
  for (const note of ['Насос 50%', 'Straße']) await app.saveRecord({ note });
  for (const [Filter, kept, left] of [
    ['НАСОС', 1, 2],
    ['STRASSE', 2, 1],
    ['%', 1, 2],
  ]) {
    await app.fill({ Filter });
    await expect(app.row(left)).toBeHidden();
    await expect(app.row(kept)).toBeVisible();
  }
  await app.fill({ Filter: '_' });
  await app.see('No record matches');
});

test('a photo that finds the disk full is kept for another try', async ({ app }) => {
  await app.startWith(['photo', 'Photo']);
  await app.tap('New record');
  await app.panel.getByLabel('Disk is full').check();
  await app.pick('Take photo', PHOTO);
  await app.see('Do without it');
  await app.panel.getByLabel('Disk is full').uncheck();
  await app.tap('Try again');
  await app.see(/^Camera, /);
  await app.tap('Save');
  await app.row(1).click();
  expect(readFileSync(await app.share('Open or share')).equals(readFileSync(PHOTO))).toBe(true);
});
