import { expect } from '@playwright/test';
import { test } from './support/app';

async function newWorkflow(app) {
  await app.tap('Run workflow');
  await app.fill({ 'Workflow name': 'Round' });
  await app.role('switch', 'Repeat').click();
}

test('a label still in front of the camera starts no second record', async ({ app }) => {
  await app.startWith(['code', 'Barcode']);
  await newWorkflow(app);
  await app.tap('Save', 'Run workflow');
  await app.showLabel('P-1');
  await app.see(/label that you just scanned/, '1 saved · #1');
  await app.showLabel('P-2');
  await app.see('2 saved · #2');
  await app.tap('Use it again');
  await app.see('3 saved · #3');
  await app.tap('Leave the run');
  expect((await app.exported()).map(({ values }) => values.code)).toEqual(['P-1', 'P-2', 'P-2']);
});

test('defaults fill in, Back keeps values, and a required column added later is asked for', async ({ app }) => {
  await app.setAccess('nfc', 'noHardware');
  await app.setAccess('camera', 'deniedForGood');
  await app.startWith(['code', 'Barcode'], ['badge', 'NFC tag'], ['level', 'Decimal']);
  await newWorkflow(app);
  await app.tap('badge By hand');
  await expect(app.phone.getByRole('radio')).toHaveCount(1);
  await app.tap('Remove step', /^level/);
  await app.fill({ 'Default value': '2,50' });
  await app.tap('Done', 'Save', 'Table options', 'Table Designer');
  await app.addColumn(['inspector', 'Text', 'Required']);
  await app.tap('Save', 'Run workflow');

  await app.see(/may not use the camera/);
  await app.fill({ code: 'P-1' });
  await app.tap('Next');
  await expect(app.field('level')).toHaveValue('2.50');
  await app.tap('Back');
  await expect(app.field('code')).toHaveValue('P-1');
  await app.tap('Next');
  await app.field('level').press('Enter');
  await app.fill({ 'inspector (required)': 'Shift B' });
  await app.tap('Save');
  await app.see('1 saved · #1');
  await app.tap('Leave the run');
  expect((await app.exported())[0].values).toEqual({ code: 'P-1', level: '2.50', inspector: 'Shift B' });
});

test('a sensor step takes a fresh reading, and an old one only when it is accepted', async ({ app }) => {
  await app.loadSample();
  await app.tap(/^North site/, /^Cold room/);
  await newWorkflow(app);
  await app.tap(/^temperature/);
  await app.role('radio', 'Latest sensor reading').click();
  await app.choose('Sensor', 'Thermometer');
  await app.tap('Done', 'Save', 'Run workflow');
  await app.see(/^Connected\. Waiting/);
  await app.press('Thermometer', 'Send');
  await app.see('23.56', /s old/);
  await app.tap('Save');
  await app.see('1 saved · #11');

  await expect(app.button('Use this old reading')).toBeVisible({ timeout: 30_000 });
  await app.tap('Save');
  await app.see('This field is required.');
  await app.tap('Use this old reading');
  await app.see('2 saved · #12');
  await app.tap('Leave the run');
  expect((await app.exported()).slice(10)).toMatchObject(
    Array(2).fill({
      source: 'workflow',
      values: { temperature: '23.56' },
      origins: { temperature: { via: 'ble', raw: '3409' } },
    }),
  );
});

test('a workflow can be edited and deleted', async ({ app }) => {
  await app.loadSample();
  await app.tab('Workflows');
  await app.tap('Options for Pump round', 'Edit');
  await app.fill({ 'Workflow name': 'Night round' });
  await app.tap('Add step', /^leaking/, 'Save');
  await app.see('Pumps · 5 steps · repeats');
  await app.tap('Options for Night round', 'Delete');
  await app.isOn('Delete workflow');
  await app.tap('Delete');
  await app.see('No workflows yet');
});
