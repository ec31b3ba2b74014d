import { parseUuid } from '@/ble/standard';
import type { Characteristic, Property } from '@/device/bluetooth';
import { Emitter } from '@/utils/emitter';

type Layout = [service: string, characteristic: string, ...properties: Property[]][];

/** A sensor, as the radio sees it. Its first characteristic is the one that carries its readings. */
export class FakePeripheral {
  readonly characteristics: Characteristic[];
  readonly sent = new Emitter<Uint8Array>();
  readonly dropped = new Emitter();
  readonly written: Uint8Array[] = [];
  value: Uint8Array = new Uint8Array();
  isInRange = true;
  rssi = -60;

  constructor(
    readonly id: string,
    readonly name: string | null,
    layout: Layout,
  ) {
    this.characteristics = layout.map(([service, characteristic, ...properties]) => ({
      serviceUuid: parseUuid(service) as string,
      characteristicUuid: parseUuid(characteristic) as string,
      properties,
    }));
  }

  send(bytes: Uint8Array): void {
    this.value = bytes;
    this.sent.emit(bytes);
  }
}
