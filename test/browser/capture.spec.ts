import { expect } from '@playwright/test';
import { PHOTO, test } from './support/app';

const EXPLANATIONS = {
  notAsked: null,
  granted: null,
  denied: /was not allowed to use/,
  deniedForGood: /until you allow it in the phone’s settings/,
  switchedOff: /is switched off on this phone/,
  noHardware: /^This phone has no/,
};

const typing = (text) => (app) => app.fill({ value: text });
const picking = (button, file) => async (app) => {
  await app.pick(button, file);
  await app.see('Remove');
};

const METHODS = [
  { capability: 'camera', type: 'Barcode', button: 'Scan', byHand: typing('P-1') },
  { capability: 'nfc', type: 'NFC tag', button: 'Read tag', byHand: typing('Bay 4') },
  { capability: 'location', type: 'Location', button: 'Get a fix', byHand: typing('51.5, -0.12') },
  { capability: 'camera', type: 'Photo', button: 'Take photo', byHand: picking('Gallery', PHOTO) },
  {
    capability: 'microphone',
    type: 'Audio',
    button: 'Record',
    byHand: picking('Pick a file', { name: 'hum.wav', mimeType: 'audio/wav', buffer: silence() }),
  },
];

function silence() {
  const header = '52494646 44030000 57415645 666d7420 10000000 01000100 401f0000 401f0000 01000800 64617461 20030000';
  return Buffer.concat([Buffer.from(header.replaceAll(' ', ''), 'hex'), Buffer.alloc(800, 128)]);
}

async function expectExplanation(app, state) {
  if (EXPLANATIONS[state]) await app.see(EXPLANATIONS[state]);
  await expect(app.button('Open settings')).toBeVisible({
    visible: EXPLANATIONS[state] !== null && state !== 'noHardware',
  });
  await expect(app.button('Ask again')).toBeVisible({ visible: state === 'denied' });
}

for (const { capability, type, button, byHand } of METHODS) {
  test(`${type}: each state of the ${capability} explains itself, and saving by hand works in it`, async ({ app }) => {
    await app.startWith(['value', type]);
    await app.tap('New record');
    await app.role('switch', 'Repeat').click();
    for (const [index, state] of Object.keys(EXPLANATIONS).entries()) {
      await app.setAccess(capability, state);
      await expectExplanation(app, state);
      if (state === 'noHardware') await expect(app.button(button)).toBeHidden();
      else await expect(app.button(button)).toBeEnabled({ enabled: EXPLANATIONS[state] === null });
      await byHand(app);
      await app.tap('Save');
      await app.see(`Record ${index + 1} is saved.`);
    }
    await expect(app.panel.getByTestId(capability)).toContainText('prompts: 0');
  });
}

test('each state of Bluetooth explains itself, and saving by hand works in it', async ({ app }) => {
  await app.startWith(['value', 'Decimal']);
  for (const [index, state] of Object.keys(EXPLANATIONS).entries()) {
    await app.setAccess('bluetooth', state);
    await app.tab('Devices');
    await app.tap('Scan for devices');
    await expectExplanation(app, state);
    await expect(app.button(/^Thermometer C0:00:00:00:00:01 -60 dBm/)).toBeVisible({
      visible: EXPLANATIONS[state] === null,
    });
    await app.tab('Databases');
    await app.tap(/^North site/, /^Pumps/);
    await app.saveRecord({ value: '4' });
    await expect(app.row(index + 1)).toBeVisible();
  }
});

test('a refusal at first use disables only that method, until the user allows it', async ({ app }) => {
  await app.startWith(['code', 'Barcode'], ['place', 'Location']);
  await app.panel.getByLabel('Refuse prompts').check();
  await app.tap('New record', 'Scan');
  await expect(app.button('Scan')).toBeDisabled();
  await expect(app.button('Get a fix')).toBeEnabled();
  await app.panel.getByLabel('Refuse prompts').uncheck();
  await app.tap('Ask again');
  await expect(app.button('Scan')).toBeEnabled();
});

test('the scanner reads once, says when the camera fails, and an edit drops the origin', async ({ app }) => {
  await app.startWith(['code', 'Barcode']);
  await app.panel.getByLabel('Camera fails to start').check();
  await app.tap('New record', 'Scan');
  await app.see('The camera didn’t start');
  await app.panel.getByLabel('Camera fails to start').uncheck();
  await app.tap('Try again', 'Torch on', 'Torch off');
  await app.showLabel(']C100123');
  await expect(app.field('code')).toHaveValue('00123');
  await app.see(/^Scanned \(code128\)/);
  await expect(app.panel.getByText('success haptics: 1')).toBeVisible();
  await app.fill({ code: '001234' });
  await app.tap('Save');
  expect((await app.exported())[0].origins).toEqual({});
});

test('a tag that is pulled away asks for another try', async ({ app }) => {
  await app.startWith(['badge', 'NFC tag']);
  await app.tap('New record', 'Read tag', 'Cancel', 'Read tag');
  const untilSeen = (name, locator) =>
    expect(async () => {
      await app.press('NFC', name);
      await expect(locator).toBeVisible({ timeout: 500 });
    }).toPass();
  await untilSeen('Pull it away mid-read', app.text('The tag was not read'));
  await app.tap('Try again');
  await untilSeen('Tap the tag', app.field('badge'));
  await app.tap('Save');
  expect(await app.exported()).toMatchObject([
    { values: { badge: 'Bay 4' }, origins: { badge: { via: 'nfc', uid: '04A1B2C3D4E580' } } },
  ]);
});

test('a location passes over a cached fix, keeps the best and finishes at a good one', async ({ app }) => {
  await app.startWith(['place', 'Location']);
  await app.tap('New record', 'Get a fix');
  await app.see('Looking for a fix');
  await app.press('Location', 'Cached fix');
  await app.press('Location', 'Coarse fix');
  await app.see('Best so far: within 65 m');
  await app.press('Location', 'Good fix');
  await app.tap('Save');
  expect(await app.exported()).toMatchObject([
    { values: { place: { lat: 51.5074, accuracyM: 4.5 } }, origins: { place: { via: 'gps' } } },
  ]);
});

test('a location gives up after 15 s, and says when it is approximate or mock', async ({ app }) => {
  await app.startWith(['place', 'Location', 'Required']);
  await app.panel.getByLabel('Approximate only').check();
  await app.tap('New record', 'Get a fix');
  await app.see(/only your approximate location/);
  await expect(app.text('No fix')).toBeVisible({ timeout: 30_000 });
  await app.press('Location', 'Good fix');
  await app.tap('Try again');
  await app.press('Location', 'Mock fix');
  await app.see(/^This is a mock location/);
  await app.tap('Use this fix', 'Save');
  expect((await app.exported())[0].origins.place.via).toBe('mock-gps');
});
