import { expect } from '@playwright/test';
import { App, PHOTO, test } from './support/app';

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

test('the designer reorders by drag and by button, and fixes types once records exist', async ({ app, page }) => {
  await app.startWith(['a', 'Text'], ['b', 'Text'], ['c', 'Text']);
  await app.saveRecord({ a: '1', b: '2', c: '3' });
  await app.tap('Table options', 'Table Designer');
  const { x, y } = await app.phone.getByTestId('Drag c').boundingBox();
  // The list takes a moment to measure itself.
  await expect(async () => {
    await app.phone.getByTestId('Drag a').hover();
    await page.mouse.down();
    await page.mouse.move(x + 24, y + 40, { steps: 30 });
    await page.mouse.up();
    await expect(app.button('Move a down')).toBeDisabled({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
  await app.tap('Move c up', 'a Text');
  await expect(app.button('Delete column')).toBeHidden();
  await expect(app.button(/^Type:/)).toBeHidden();
  await app.fill({ 'Column name': 'B' });
  await app.tap('Done');
  await app.see('The name “B” is already in use.');
  await app.fill({ 'Column name': 'first' });
  await app.tap('Done');
  await app.addColumn(['later', 'Text', 'Required']);
  await app.tap('Back');
  await app.isOn('Unsaved changes');
  await app.tap('Back', 'Save');
  await expect(app.row(1)).toContainText('3 · 2 · 1');
  await app.row(1).click();
  await app.see('Verified', 'first (captured as “a”)', 'This column was added later.');
});

test('unsaved changes to a design can be discarded', async ({ app }) => {
  await app.createDatabase();
  await app.tap('New table');
  await app.fill({ 'Table name': 'Pumps' });
  await app.tap('Back', 'Discard');
  await app.see('No tables yet');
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

test('a table whose newest record was removed is closed, and continues with its draft and workflow', async ({
  app,
}) => {
  await app.loadSample();
  await app.tap(/^North site/, /^Pumps/, 'New record');
  await app.fill({ 'tag (required)': 'P-200' });
  await app.pick('Gallery', PHOTO);
  await app.tamper('Remove the record', 8);
  await app.tap('Save');
  await app.see(/^“Pumps” is closed/);
  await app.tap('Continue in a new table');
  await app.isOn('Continue table');
  await app.tap('Save', 'Finish the unsaved record');
  await app.see(/^Picked from the gallery/);
  await app.tap('Save');
  await expect(app.row(1)).toContainText(/P-200.*Verified/);
  await app.tab('Workflows');
  await app.see(/^Pumps \(continued\) · 4 steps/);
});

test('after key loss the app says so, and old tables are intact but not Verified', async ({ app }) => {
  await app.loadSample();
  await app.press('Data', 'Lose the key');
  await app.see(/^This phone lost its signing key/);
  await app.tap('Understood', /^North site/, /^Pumps/);
  await app.see(/intact under an earlier key, ([0-9A-F]{4} ?){8}/);
  await expect(app.row(8)).toContainText('Not checked');
  await app.tap('Verify All');
  await app.see('Not checked');
  await expect(app.button('Show a receipt')).toBeHidden();
});

test('a keystore that does not answer is not key loss', async ({ app }) => {
  await app.loadSample();
  await app.press('Data', 'Restart with the keystore silent');
  await expect(app.panel.getByText('Let the keystore answer')).toBeVisible();
  await app.tap(/^North site/, /^Pumps/);
  await app.see(/keystore is not answering/);
  await expect(app.row(8)).toContainText('Not checked');
  await app.press('Data', 'Let the keystore answer');
  await expect(app.row(8)).toContainText('Verified');
});

test('renaming works, and deleting takes the typed name', async ({ app }) => {
  await app.loadSample();
  await app.tap('Options for North site', 'Rename');
  await app.fill({ Name: 'South site' });
  await app.tap('Save', /^South site/, 'Options for Pumps', 'Rename');
  await app.fill({ Name: 'cold ROOM' });
  await app.tap('Save');
  await app.see(/already in use/);
  await app.fill({ Name: 'Valves' });
  await app.tap('Save', 'Options for Valves', 'Delete');
  await app.see(/^8 records are newer than the last export/);
  await expect(app.button('Delete')).toBeDisabled();
  await app.fill({ 'Type the table’s name to confirm': 'Valves' });
  await app.tap('Delete');
  await app.isOn('South site');
  await expect(app.button(/^Valves/)).toBeHidden();
  await app.tab('Workflows');
  await app.see('No workflows yet');
  await app.tab('Databases');
  await app.tap('Options for South site', 'Delete');
  await app.fill({ 'Type the database’s name to confirm': 'South site' });
  await app.tap('Delete');
  await app.see('No databases yet');
});

test('a swipe from the left edge goes back', async ({ app, page }) => {
  await app.tap('New database');
  await app.isOn('New database');
  const { x } = await app.phone.boundingBox();
  await page.mouse.move(x + 6, 400);
  await page.mouse.down();
  await page.mouse.move(x + 200, 400, { steps: 20 });
  await page.mouse.up();
  await app.isOn('Databases');
});

test('a second tab says that the database will not open', async ({ app, context }) => {
  await app.createDatabase();
  const second = new App(await context.newPage());
  await second.open();
  await second.see('The database won’t open');
});

test('the dev panel’s reset leaves a fresh install', async ({ app }) => {
  await app.loadSample();
  await app.press('Data', 'Reset');
  await app.see('No databases yet');
  await expect(app.text(/lost its signing key/)).toBeHidden();
});
