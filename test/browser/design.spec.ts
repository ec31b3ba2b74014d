import { expect } from '@playwright/test';
import { test } from './support/app';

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
