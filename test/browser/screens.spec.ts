// Every screen, empty, full and failing, at two sizes and in both themes. Each must pass axe and
// keep its text inside the screen. The pictures land in test-results/.

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { PHOTO, test } from './support/app';

const LONG_NAME = 'Wastewater treatment works, north embankment pumping station';
const LONG_WORD = 'W'.repeat(40);

function overflowing(phone) {
  const edge = phone.getBoundingClientRect();
  return [...phone.querySelectorAll('[dir], input')]
    .filter((element) => element.checkVisibility() && element.getBoundingClientRect().right > edge.right + 1)
    .map((element) => element.textContent);
}

const TOURS = {
  async 'first use'(app, look) {
    await look('databases-empty');
    for (const tab of ['Workflows', 'Devices', 'Settings']) {
      await app.tab(tab);
      await look(`${tab.toLowerCase()}-empty`);
    }
    await look('fingerprint', 'QR code');
    await look('export-empty', 'Back', /^Export Records/);
    await look('check-empty', 'Back', /^Check an export/);
    await app.tab('Databases');
    await look('name-failing', 'Create', 'Save');
    await app.fill({ Name: LONG_NAME });
    await look('tables-empty', 'Save');
    await look('designer-failing', 'Create', 'Save');
    await app.fill({ 'Table name': LONG_NAME });
    await look('column-failing', 'Add column', 'Done');
    await look('types', /^Type:/);
    await app.tap('Back', 'Back');
    await app.addColumn([LONG_WORD, 'Text', 'Required', 'Sticky']);
    for (const type of ['Date and time', 'NFC tag', 'Audio']) await app.addColumn([type.toLowerCase(), type]);
    await look('designer-long');
    await look('records-empty', 'Save');
    await look('form-failing', 'New record', 'Now', 'Save');
    await look('tag-waiting', 'Read tag');
    await look('recorder', 'Cancel', 'Record');
    await app.tap('Stop');
    await app.fill({ [`${LONG_WORD} (required)`]: `${LONG_WORD} ${LONG_NAME}` });
    await look('records-long', 'Save');
    await look('detail-long', /#1 · /);
    await look('tables-long', 'Back', 'Back');
    await look('databases-long', 'Back');
    await look('database-options', /^Options for/);
    await look('delete-long', 'Delete');
    await app.open('/nowhere');
    await look('not-found');
    await app.open('/table/gone');
    await look('table-not-found');
  },

  async records(app, look) {
    await app.loadSample();
    await look('databases');
    await look('tables', /^North site/);
    await look('records', /^Pumps/);
    await look('detail', /#1 · /);
    await app.text('Record id').scrollIntoViewIfNeeded();
    await look('detail-proof');
    await look('amend', 'Amend');
    await look('void', 'Back', 'Void');
    await look('detail-amendment', 'Back', 'Back', /#5 · /);
    await look('scanner', 'Back', 'New record', 'Scan');
    await app.showLabel('P-107');
    await app.tap('Get a fix');
    await app.press('Location', 'Coarse fix');
    await look('location');
    await app.tap('Use this fix');
    await app.fill({ pressure: '3.95', site: 'Boiler house' });
    await look('form');
    await app.pick('Gallery', PHOTO);
    await app.setAccess('camera', 'denied');
    await look('form-denied', 'Back', 'Finish the unsaved record');
    await look('verify-all', 'Back', 'Verify All');
    await look('receipt', 'Show a receipt');
    await look('table-options', 'Back', 'Back', 'Table options');
    await look('designer', 'Table Designer');
    await app.tap('Back');
    await app.tamper('Change a value', 8);
    await look('records-failing');
    await look('verify-all-failing', 'Verify All');
    await look('detail-failing', 'Open record 8');
    await look('continue', 'Continue in a new table');
  },

  async exports(app, look) {
    await app.loadSample();
    await app.tamper('Change a value', 4);
    await look('export', 'Options for North site', 'Export');
    await app.panel.getByLabel('Disk is full').check();
    await look('export-failing', 'Export');
    await app.panel.getByLabel('Disk is full').uncheck();
    await look('export-written', 'Try again');
    await app.tab('Settings');
    await app.tap(/^Check an export/);
    await app.pick('Pick a file', 'test/cases/exports/intact-with-media.zip');
    await look('check-unconfirmed');
    await look('check-key-failing', 'Add a fingerprint or receipt', 'Done');
    await app.fill({ Fingerprint: 'd1cf 8911 b344 f62e 6826 eef9 fc4d 19ab' });
    await look('check-verified', 'Done');
    await app.pick('Pick another file', 'test/cases/exports/csv-cell-changed.zip');
    await look('check-failed');
  },

  async 'sensors and workflows'(app, look) {
    await app.loadSample();
    await app.tab('Devices');
    await look('nearby', 'Add a sensor');
    await look('peripheral', /^Climate tag/);
    await look('mapping-failing', /^Custom 6e400003/, 'Save');
    await app.tab('Devices');
    await app.tap(/^Thermometer/);
    await app.see(/^Connected\. Waiting/);
    await app.press('Thermometer', 'Send');
    await look('mapping');
    await look('mapping-more', 'More settings');
    await app.tap('Start');
    for (const count of [10, 20]) {
      await app.see('Running');
      await app.press('Thermometer', 'Burst of 10');
      await app.see(`${count} inserted · 0 skipped`);
      if (count === 20) await look('monitor');
      await app.press('Thermometer', 'Disconnect');
      await app.see(/^Error, next try/);
    }
    await app.setAccess('bluetooth', 'switchedOff');
    await look('monitor-failing');
    await look('log', 'Log');
    await look('devices', 'Back', 'Back');
    await app.tab('Workflows');
    await look('workflows');
    await look('workflow-editor', 'Options for Pump round', 'Edit');
    await look('step-editor', /^pressure/);
    await look('unsaved', 'Done', 'Back');
    await look('run', 'Discard', /^Pump round/);
    await app.fill({ site: 'Boiler house' });
    await app.tap('Next');
    await app.showLabel('P-107');
    await app.fill({ pressure: '3.95' });
    await look('run-location', 'Next');
    await app.press('Location', 'Good fix');
    await look('run-repeat');
  },
};

for (const [width, height, isInverted] of [
  [360, 640, false],
  [360, 640, true],
  [412, 915, false],
  [412, 915, true],
]) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${width} ${isInverted ? 'light' : 'dark'}: ${name}`, async ({ app, page }) => {
      test.slow();
      async function look(picture, ...taps) {
        await app.tap(...taps);
        await page.addStyleTag({ content: `.phone { width: ${width}px; height: ${height}px }` });
        await page.waitForTimeout(600);
        await app.phone.screenshot({ path: test.info().outputPath(`${picture}.png`) });
        const { violations } = await new AxeBuilder({ page }).include('main').setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            picture,
          )
          .toEqual([]);
        expect.soft(await app.phone.evaluate(overflowing), picture).toEqual([]);
      }

      if (isInverted) {
        await app.tab('Settings');
        await app.role('switch', 'Inverted colours').click();
        await app.tab('Databases');
      }
      await tour(app, look);
    });
  }
}
