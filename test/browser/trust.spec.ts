import { expect } from '@playwright/test';
import { PHOTO, test } from './support/app';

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
