// The stand-ins that the control panel works.

import { version } from '@/package.json';
import { sensors } from '@/dev/sensors';
import { FakeAccess } from '@/test/fakes/access';
import { fakeCamera } from '@/test/fakes/camera';
import { FakeLocation } from '@/test/fakes/location';
import { FakeNfc } from '@/test/fakes/nfc';
import { FakeBleManager } from '@/test/fakes/plx';
import { FakeBackground, FakeSystem } from '@/test/fakes/system';

export const access = {
  camera: new FakeAccess('camera'),
  microphone: new FakeAccess('microphone'),
  location: new FakeAccess('location'),
  nfc: new FakeAccess('nfc'),
  bluetooth: new FakeAccess('bluetooth'),
};

export const camera = Object.assign(fakeCamera(), { isReal: false });
export const nfc = new FakeNfc();
export const gps = new FakeLocation();
export const radio = new FakeBleManager(sensors.map(({ peripheral }) => peripheral));
export const background = new FakeBackground();

export const system = new FakeSystem(version, async ({ uri, name }) => {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
});

access.bluetooth.subscribe(() =>
  radio.setRadio(access.bluetooth.state.state === 'granted' ? 'PoweredOn' : 'PoweredOff'),
);
