import { expect, test, vi } from 'vitest';
import { plxBluetooth } from '@/device/adapters/bluetooth';
import { FakePhone } from '@/test/fakes/phone';
import { fakeRadio } from './support/sensors';

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

async function connect(bluetooth, onLost) {
  const linking = bluetooth.connect('C0:01', new AbortController().signal, onLost);
  await pass(50);
  return linking;
}

test('on iOS the manager, and with it the prompt, waits for first use, and Unknown is waited out', async () => {
  const { manager } = fakeRadio();
  const create = vi.fn(() => manager);
  const { access } = plxBluetooth(create, new FakePhone(null));
  expect([await access.read(), create.mock.calls.length]).toEqual(['notAsked', 0]);
  manager.setRadio('Unknown');
  const asking = access.request();
  await new Promise(setImmediate);
  manager.setRadio('Unauthorized');
  expect(await asking).toBe('deniedForGood');
  for (const [radio, state] of Object.entries({
    PoweredOff: 'switchedOff',
    Unsupported: 'noHardware',
    PoweredOn: 'granted',
  })) {
    manager.setRadio(radio);
    expect(await access.read()).toBe(state);
  }
  expect([create.mock.calls.length, manager.held]).toEqual([1, 0]);
});

test.each([
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], 'granted'],
  [30, ['ACCESS_FINE_LOCATION'], 'locationOff'],
])(
  'Android API %i asks for %s, whatever the radio says, and with location off is %s',
  async (api, names, withLocationOff) => {
    const phone = Object.assign(new FakePhone(api), { locationIsOn: false });
    const { access } = fakeRadio(phone).bluetooth;
    expect(await access.read()).toBe('notAsked');
    for (const [answer, state] of Object.entries({
      denied: 'denied',
      never_ask_again: 'deniedForGood',
      granted: withLocationOff,
    })) {
      phone.answer = answer;
      expect(await access.request()).toBe(state);
    }
    expect([...new Set(phone.asked)]).toEqual(names.map((name) => `android.permission.${name}`));
  },
);

test('a scan is stopped before the next begins, and an old stop leaves a new scan running', async () => {
  vi.useFakeTimers();
  const { bluetooth, manager } = fakeRadio();
  const [first, second, onError] = [vi.fn(), vi.fn(), vi.fn()];
  const stopFirst = bluetooth.scan(first, onError);
  const stopSecond = bluetooth.scan(second, onError);
  stopFirst();
  await pass(200);
  stopSecond();
  await pass(1000);
  expect([first.mock.calls, second.mock.calls, onError.mock.calls]).toEqual([
    [],
    [[{ id: 'C0:01', name: 'Thermometer', rssi: -60 }]],
    [],
  ]);
  manager.setRadio('PoweredOff');
  bluetooth.scan(first, onError);
  await pass(0);
  expect([onError.mock.calls[0][0].message, manager.held]).toEqual(['Bluetooth is switched off on this phone.', 0]);
});

test.each([
  [false, 100],
  [true, 20],
])('a larger packet size is asked for, and a refusal (%s) is borne', async (refusesMtu, length) => {
  vi.useFakeTimers();
  const { bluetooth, manager, sensor } = fakeRadio();
  manager.refusesMtu = refusesMtu;
  const link = await connect(bluetooth);
  const heard = [];
  const stop = link.monitor(
    link.characteristics[0],
    (packet) => heard.push(packet.length),
    (error) => heard.push(error),
  );
  sensor.send(new Uint8Array(100));
  stop();
  sensor.send(new Uint8Array(1));
  await pass(100);
  expect(heard).toEqual([length]);
  expect(link.characteristics).toEqual(sensor.characteristics);
});

test('the disconnect event of a cancelled attempt doesn’t end the next connection', async () => {
  vi.useFakeTimers();
  const { bluetooth, sensor } = fakeRadio();
  const onLost = vi.fn();
  const first = new AbortController();
  const cancelled = bluetooth.connect('C0:01', first.signal, onLost);
  first.abort();
  await expect(cancelled).rejects.toThrow();
  await connect(bluetooth, onLost);
  await pass(1000);
  expect(onLost).not.toHaveBeenCalled();
  sensor.dropped.emit();
  await pass(0);
  expect(onLost).toHaveBeenCalledOnce();
});
