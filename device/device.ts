import type { Background } from '@/device/background';
import type { Bluetooth } from '@/device/bluetooth';
import type { Checking, Sealing } from '@/device/crypto';
import type { Files } from '@/device/files';
import type { Keystore } from '@/device/keystore';
import type { Locator } from '@/device/location';
import type { Pickers, Sound } from '@/device/media';
import type { TagReader } from '@/device/nfc';
import type { Scanner } from '@/device/scanner';
import type { Sql } from '@/device/sql';
import type { System } from '@/device/system';

/** The part of the device that the store stands on. */
export interface StorageDevice {
  openSql(): Promise<Sql>;
  keystore: Keystore;
  files: Files;
  sealing: Sealing;
  checking: Checking;
}

/** All that the app uses of a phone. An entry point builds one and hands it to the root component. */
export interface Device extends StorageDevice {
  system: System;
  scanner: Scanner;
  nfc: TagReader;
  locator: Locator;
  pickers: Pickers;
  sound: Sound;
  bluetooth: Bluetooth;
  background: Background;
}
