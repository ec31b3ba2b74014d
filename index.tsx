import { registerRootComponent, requireNativeModule } from 'expo';
import { nativeApplicationVersion } from 'expo-application';
import * as Audio from 'expo-audio';
import * as Camera from 'expo-camera';
import * as Crypto from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as ImagePicker from 'expo-image-picker';
import * as KeepAwake from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { preventAutoHideAsync } from 'expo-splash-screen';
import * as Sqlite from 'expo-sqlite';
import type { ReactNode } from 'react';
import { AppState, BackHandler, PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { BleManager } from 'react-native-ble-plx';
import QuickCrypto, { Buffer as QuickBuffer } from 'react-native-quick-crypto';
import { Root } from '@/components/Root';
import { awakeScreen, foregroundService } from '@/device/adapters/background';
import { plxBluetooth } from '@/device/adapters/bluetooth';
import type { RadioPhone } from '@/device/adapters/bluetoothAccess';
import { opensslChecking } from '@/device/adapters/checking';
import { documentFiles, type StorageModule } from '@/device/adapters/files';
import { secureKeystore } from '@/device/adapters/keystore';
import { expoLocator } from '@/device/adapters/location';
import { nfcReader } from '@/device/adapters/nfc';
import { expoPickers } from '@/device/adapters/pickers';
import { cameraScanner } from '@/device/adapters/scanner';
import { expoSealing } from '@/device/adapters/sealing';
import { expoSound } from '@/device/adapters/sound';
import { openExpoSql } from '@/device/adapters/sql';
import { phoneSystem } from '@/device/adapters/system';
import type { Device } from '@/device/device';
import { MEDIA_ROOT } from '@/store/media';
import { OUTBOX } from '@/store/outbox';

const androidApi = Platform.OS === 'android' ? Platform.Version : null;

const storage = requireNativeModule<StorageModule>('SealbookStorage');

const phone: RadioPhone = {
  androidApi,
  linking: Linking,
  permissions: PermissionsAndroid,
  isLocationOn: Location.hasServicesEnabledAsync,
};

const system = phoneSystem(
  {
    haptics: Haptics,
    screen: KeepAwake,
    sharing: Sharing,
    appState: AppState,
    backHandler: BackHandler,
    version: nativeApplicationVersion,
  },
  phone,
);

const device: Device = {
  async openSql() {
    await storage.excludeFromBackups?.(['SQLite', MEDIA_ROOT, OUTBOX]);
    return openExpoSql(Sqlite);
  },
  keystore: secureKeystore(SecureStore),
  files: documentFiles(FileSystem, storage),
  sealing: expoSealing(Crypto),
  checking: opensslChecking(QuickCrypto, QuickBuffer),
  system,
  scanner: cameraScanner(Camera, phone),
  nfc: nfcReader(() => import('react-native-nfc-manager'), phone),
  locator: expoLocator(Location, phone),
  pickers: expoPickers(ImagePicker, DocumentPicker),
  sound: expoSound(Audio, phone, 'audio/mp4'),
  bluetooth: plxBluetooth(() => new BleManager({}), phone),
  background: androidApi ? foregroundService(BackgroundActions, PermissionsAndroid, androidApi) : awakeScreen(system),
};

function Sealbook(): ReactNode {
  return <Root device={device} />;
}

void preventAutoHideAsync();
registerRootComponent(Sealbook);
