import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import * as Audio from 'expo-audio';
import { CameraView, type CameraViewProps } from 'expo-camera';
import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import type { ReactNode } from 'react';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';
import { access, background, camera, gps, nfc, radio, system } from '@/dev/hardware';
import { storage } from '@/dev/storage';
import { plxBluetooth } from '@/device/adapters/bluetooth';
import { expoLocator } from '@/device/adapters/location';
import { nfcReader } from '@/device/adapters/nfc';
import { expoPickers } from '@/device/adapters/pickers';
import { cameraScanner } from '@/device/adapters/scanner';
import { expoSound } from '@/device/adapters/sound';
import type { Device } from '@/device/device';
import { FakePhone } from '@/test/fakes/phone';

// expo-camera would load its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });

function EitherCamera(props: CameraViewProps): ReactNode {
  if (camera.isReal) return <CameraView {...props} />;
  return (
    <div className="lens">
      <camera.CameraView {...props} />
      Stand-in camera: show it a label from the dev panel
    </div>
  );
}

const phone = new FakePhone();

/** The phone's own adapters, on whichever libraries work in a browser and on fakes of the rest. */
export const device: Device = {
  ...storage,
  system,
  background,
  pickers: expoPickers(ImagePicker, DocumentPicker),
  scanner: { ...cameraScanner({ ...camera, CameraView: EitherCamera }, phone), access: access.camera },
  nfc: { ...nfcReader(async () => nfc, phone), access: access.nfc },
  locator: { ...expoLocator(gps, phone), access: access.location },
  sound: {
    ...expoSound(Audio, phone, 'audio/webm'),
    access: access.microphone,
  },
  bluetooth: { ...plxBluetooth(() => radio, phone), access: access.bluetooth },
};
