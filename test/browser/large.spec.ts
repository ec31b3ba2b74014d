import { expect } from '@playwright/test';
import { test } from './support/app';

test('a long list pages and holds still under a sensor, and long work shows progress and can be cancelled', async ({
  app,
  page,
}) => {
  test.slow();
  await app.press('Data', 'Load 10,000 records');
  await expect(app.panel.getByText('Done: Load 10,000 records')).toBeVisible({ timeout: 300_000 });
  await app.tab('Devices');
  await app.tap('Ingestion Monitor', 'Start');
  await app.see('Running');
  await app.tap('Records');
  await app.row(10_000).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(app.row(9920)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await page.waitForTimeout(1000);
  const before = await app.row(9920).boundingBox();
  await app.press('Thermometer', 'Burst of 10');
  await expect(app.row(9920)).toContainText('Verified', { timeout: 120_000 });
  await app.see('10,010 records');
  expect(await app.row(9920).boundingBox()).toEqual(before);

  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  for (const taps of [['Verify All'], ['Table options', 'Export', 'Export']]) {
    await app.tap(...taps);
    await expect(app.phone.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
    await app.phone.screenshot({ path: test.info().outputPath(`${taps.at(-1)}.png`) });
    await app.tap('Cancel');
  }
  await app.see(/^10,010 records are newer than the last export/);
});
