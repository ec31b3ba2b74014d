import type { Access } from '@/device/access';

export interface Peripheral {
  id: string;
  name: string | null;
  rssi: number | null;
}

/** UUIDs are lower case and full length. */
export interface Address {
  serviceUuid: string;
  characteristicUuid: string;
}

export type Property = 'read' | 'write' | 'writeWithoutResponse' | 'notify' | 'indicate';

export interface Characteristic extends Address {
  properties: Property[];
}

/** One connection to one peripheral, with its services discovered. */
export interface Link {
  characteristics: Characteristic[];
  read(address: Address): Promise<Uint8Array>;
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  /** Neither listener is called after the returned function is. */
  monitor(address: Address, onPacket: (packet: Uint8Array) => void, onError: (error: unknown) => void): () => void;
  close(): Promise<void>;
}

export interface Bluetooth {
  access: Access;
  /** Reports advertisements until the returned function is called. */
  scan(onFound: (peripheral: Peripheral) => void, onError: (error: unknown) => void): () => void;
  /** One at a time for each device. `onLost` is called at most once, and never for a failed or closed link. */
  connect(deviceId: string, signal: AbortSignal, onLost: () => void): Promise<Link>;
}
