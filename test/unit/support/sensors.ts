import { plxBluetooth } from '@/device/adapters/bluetooth';
import { thermometer } from '@/test/fakes/peripheral';
import { FakePhone } from '@/test/fakes/phone';
import { FakeBleManager } from '@/test/fakes/plx';
import { FakeBackground, FakeSystem } from '@/test/fakes/system';

/** The real Bluetooth adapter on a fake of its library, with one thermometer in range. */
export function fakeRadio(phone = new FakePhone()) {
  const sensor = thermometer('C0:01');
  const manager = new FakeBleManager([sensor]);
  return {
    sensor,
    manager,
    bluetooth: plxBluetooth(() => manager, phone),
    background: new FakeBackground(),
    system: new FakeSystem(),
  };
}

export const int16 = (...numbers) => new Uint8Array(Int16Array.from(numbers).buffer);
