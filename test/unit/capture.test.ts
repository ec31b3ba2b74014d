import { array, assert, constantFrom, integer, oneof, property, record } from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { scannedCell, scannedText } from '@/capture/barcode';
import { fixCell, searchForFix } from '@/capture/location';
import { readTag, waitForTag } from '@/capture/nfc';
import { expoLocator } from '@/device/adapters/location';
import { nfcReader } from '@/device/adapters/nfc';
import { cameraScanner } from '@/device/adapters/scanner';
import { fakeCamera } from '@/test/fakes/camera';
import { FakeLocation } from '@/test/fakes/location';
import { FakeNfc, textTag } from '@/test/fakes/nfc';
import { FakePhone, permission } from '@/test/fakes/phone';
import { cases } from './support/world';

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

describe('the scanner', () => {
  test.each(cases('scan.json'))('$what', ({ event, expected }) => expect(scannedText(event)).toBe(expected));

  test('one label gives the same text and symbology on Android and iOS', () => {
    for (const event of [
      { type: 'upc_a', data: '036000291452', raw: '036000291452' },
      { type: 'ean13', data: '036000291452' },
    ]) {
      expect(scannedCell(event)).toMatchObject({ value: '0036000291452', origin: { symbology: 'ean13' } });
    }
    for (const data of ['036000291452', ']C1 is text here'])
      expect(scannedText({ type: 'qr', data, raw: null })).toBe(data);
  });

  test('the camera is asked for the four symbologies and UPC-A', () => {
    const { props } = cameraScanner(fakeCamera(), new FakePhone()).Viewfinder({ torch: true });
    expect(props).toMatchObject({
      enableTorch: true,
      barcodeScannerSettings: { barcodeTypes: ['qr', 'ean13', 'upc_a', 'code128', 'datamatrix'] },
    });
  });

  test.each([
    [permission('undetermined'), 'notAsked'],
    [permission('granted'), 'granted'],
    [permission('denied'), 'denied'],
    [permission('denied', false), 'deniedForGood'],
  ])('a permission of %o is %s', async (response, state) => {
    const camera = fakeCamera();
    camera.Camera.getCameraPermissionsAsync = async () => response;
    expect(await cameraScanner(camera, new FakePhone()).access.read()).toBe(state);
  });
});

describe('a tag’s value', () => {
  test.each(cases('nfc.json'))('$what', ({ tag, expected }) => expect(readTag(tag)).toEqual(expected));

  test.each([
    [
      'the first that isn’t empty',
      [
        [2, 'a/b', [65]],
        [1, 'T', [2, 101, 110]],
        [1, 'U', [4]],
        [1, 'U', [0x23, 120]],
      ],
      'urn:nfc:x',
    ],
    ['UTF-16 without a mark, which is big-endian', [[1, 'T', [0x80, 0xd8, 0x3d, 0xde, 0]]], '😀'],
    ['hex for half a UTF-16 character', [[1, 'T', [0x80, 0, 72, 0]]], '004800'],
    ['hex for control bytes', [[1, 'T', [0, 1, 2, 3]]], '010203'],
    ['an absolute URI', [[3, 'urn:x', []]], 'urn:x'],
    ['the id of a blank tag', [[0, '', []]], '04AB'],
  ])('is %s', (_what, records, text) => {
    const ndefMessage = records.map(([tnf, type, payload]) => ({ tnf, type: [...Buffer.from(type)], payload }));
    expect(readTag({ id: '04ab', ndefMessage }).text).toBe(text);
  });

  test('is well-formed text for any bytes', () => {
    const bytes = array(integer({ min: -128, max: 255 }), { maxLength: 40 });
    const anyRecord = record({
      tnf: constantFrom(0, 1, 1, 1, 3, 7),
      type: oneof(constantFrom([84], [85], 'T'), bytes),
      payload: bytes,
    });
    assert(
      property(array(anyRecord), (ndefMessage) => {
        const { text } = readTag({ id: '04AB', ndefMessage });
        expect(text !== '' && text.isWellFormed()).toBe(true);
      }),
      { numRuns: 3000 },
    );
  });
});

describe.each(['android', 'ios'])('the NFC reader on %s', (platform) => {
  function setUp() {
    vi.useFakeTimers();
    const library = new FakeNfc(platform);
    const phone = new FakePhone(platform === 'ios' ? null : 35);
    const reader = nfcReader(async () => library, phone);
    async function read(act) {
      const leaving = new AbortController();
      const outcome = waitForTag(reader, leaving.signal);
      await act(leaving);
      await pass(3000);
      expect([library.isListening, vi.getTimerCount()]).toEqual([false, 0]);
      return outcome;
    }
    const tapping = (...given) => read(() => pass(50).then(() => library.tap(...given)));
    return { library, phone, reader, read, tapping };
  }

  test('reads text, or the id of a blank tag or one without NDEF, and is released each time', async () => {
    const { tapping } = setUp();
    expect((await tapping(textTag('Bay 4'))).cell).toMatchObject({
      value: 'Bay 4',
      origin: { via: 'nfc', uid: '04A1B2C3D4E580' },
    });
    expect((await tapping(textTag(''))).cell.value).toBe('04A1B2C3D4E580');
    const vicinity =
      platform === 'ios'
        ? { id: 'E00401007E113CAD' }
        : { id: 'AD3C117E000104E0', techTypes: ['android.nfc.tech.NfcV'] };
    expect((await tapping(vicinity)).cell.value).toBe('E00401007E113CAD');
  });

  test('never calls a tag that was pulled away blank', async () => {
    expect(await setUp().tapping(textTag('Bay 4'), true)).toEqual({ ended: 'lost' });
  });

  test('ends on its deadline, on the system’s own errors, and on a cancel at any moment', async () => {
    const { read, library } = setUp();
    expect(await read(() => pass(30_000))).toEqual({ ended: 'timeout' });
    for (const [name, ended] of [
      ['Timeout', 'timeout'],
      ['UserCancel', 'cancelled'],
    ]) {
      expect(await read(() => pass(50).then(() => library.request.reject(new library.NfcError[name]())))).toEqual({
        ended,
      });
    }
    for (const after of [0, 5, 50])
      expect(await read((leaving) => pass(after).then(() => leaving.abort()))).toEqual({ ended: 'cancelled' });
  });

  test('still listens when started right after a cancel', async () => {
    const { reader, read, library } = setUp();
    const first = new AbortController();
    void waitForTag(reader, first.signal);
    await pass(50);
    first.abort();
    expect((await read(() => pass(2500).then(() => library.tap(textTag('Bay 4'))))).cell.value).toBe('Bay 4');
  });

  test('tells missing hardware and a missing module from NFC that is switched off', async () => {
    const { reader, library, phone } = setUp();
    library.hasHardware = false;
    expect(await reader.access.read()).toBe('noHardware');
    Object.assign(library, { hasHardware: true, isOn: false });
    expect(await reader.access.read()).toBe('switchedOff');
    await reader.access.openSettings('switchedOff');
    expect(phone.opened).toEqual([platform === 'ios' ? 'app' : 'android.settings.NFC_SETTINGS']);
    expect(await nfcReader(() => Promise.reject(new Error('No native module')), phone).access.read()).toBe(
      'noHardware',
    );
  });
});

describe('a location search', () => {
  function search(settings) {
    vi.useFakeTimers();
    const gps = Object.assign(new FakeLocation(), settings);
    const seen = [];
    const cancel = searchForFix(expoLocator(gps, new FakePhone()), (state) => seen.push(state));
    return { gps, seen, cancel, summary: () => seen.map(({ phase, best }) => `${phase} ${best?.accuracyM}`) };
  }

  test('passes over cached and worse fixes, and finishes at 10 m', async () => {
    const { gps, summary } = search();
    gps.give({ accuracyM: 1, timestamp: Date.now() - 1 });
    for (const accuracyM of [null, 80, 200, 10, 3]) gps.give({ accuracyM });
    await pass(20_000);
    expect(summary()).toEqual(['searching null', 'searching 80', 'found 10']);
    expect(gps.watchers.size).toBe(0);
    expect(gps.lastOptions).toMatchObject({
      accuracy: gps.Accuracy.Highest,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  test('offers the best so far at 15 s, and ignores a late fix', async () => {
    const { gps, summary } = search({ subscribingTakesMs: 20_000 });
    await pass(14_999);
    gps.give({ accuracyM: 40 });
    await pass(1);
    gps.give({ accuracyM: 2 });
    await pass(5000);
    expect(summary()).toEqual(['searching 40', 'timeout 40']);
    expect(gps.watchers.size).toBe(0);
  });

  test('stops on cancel, even when the subscription arrives late', async () => {
    const { gps, seen, cancel } = search({ subscribingTakesMs: 500 });
    cancel();
    gps.give();
    await pass(20_000);
    expect([seen, gps.watchers.size]).toEqual([[], 0]);
  });

  test('never takes an unknown accuracy for a good one, or a mock fix for a real one', () => {
    const { gps, seen, summary } = search();
    gps.give({ accuracyM: 0 });
    gps.give({ accuracyM: 1, mocked: true });
    expect(summary()).toEqual(['searching null', 'searching 1']);
    expect(fixCell(seen[1].best).origin.via).toBe('mock-gps');
  });

  test('knows approximate permission and location that is switched off', async () => {
    const gps = new FakeLocation();
    const locator = expoLocator(gps, new FakePhone());
    expect(await locator.isApproximate()).toBe(false);
    for (const details of [{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }]) {
      gps.permission = { ...permission('granted'), ...details };
      expect(await locator.isApproximate()).toBe(true);
    }
    gps.isOn = false;
    expect(await locator.access.read()).toBe('switchedOff');
  });
});
