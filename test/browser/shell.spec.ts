import { expect } from '@playwright/test';
import { App, test } from './support/app';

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

test('a screen that throws is caught, and the app can go on', async ({ page }) => {
  const app = new App(page);
  await app.open();
  await app.loadSample();
  await app.tap('Options for North site');
  await page.evaluate('window.kept = String.prototype.toWellFormed; delete String.prototype.toWellFormed');
  await app.tap('Delete');
  await app.see('Something went wrong');
  await app.phone.screenshot({ path: test.info().outputPath('error.png') });
  await page.evaluate('void (String.prototype.toWellFormed = window.kept)');
  await app.tap('Try again');
  await app.tab('Databases');
  await app.see('North site');
});
