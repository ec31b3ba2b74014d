export interface LocationValue {
  lat: number;
  lon: number;
  accuracyM: number | null;
  takenAt: string;
}

export type Value = string | number | boolean | LocationValue;

export interface MediaOrigin {
  via: 'camera' | 'gallery' | 'microphone' | 'file';
  at: string;
  mime: string;
  bytes: number;
  name?: string;
}

export interface BleOrigin {
  via: 'ble';
  at: string;
  device: string;
  characteristic: string;
  raw: string;
  byteOffset: number;
  decoder: string;
  jsonPath?: string;
  scale: string;
  offset: string;
}

/** How hardware or a picker supplied a value. A value without one was typed or is a default. */
export type Origin =
  | { via: 'scan'; at: string; symbology: string }
  | { via: 'nfc'; at: string; uid: string }
  | { via: 'gps' | 'mock-gps'; at: string }
  | MediaOrigin
  | BleOrigin;

export interface MediaFile {
  /** Relative to the document directory, whose absolute path changes between installs on iOS. */
  localUri: string;
  mime: string;
  bytes: number;
  sha256: string;
}

/** One finished value on its way into a record. */
export interface Cell {
  value: Value;
  origin?: Origin;
  file?: MediaFile;
}

/** What a form holds for one column: text that is not parsed yet, or a finished value. */
export type Entry = { typed: string } | Cell;

export type Cells = Record<string, Cell | undefined>;
export type Entries = Record<string, Entry | undefined>;
