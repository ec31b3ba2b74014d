import { newReading } from '@/ble/mappingForm';
import { parseUuid } from '@/ble/standard';
import type { Characteristic, Property } from '@/device/bluetooth';
import type { Mapping } from '@/types/mapping';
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

export function thermometer(id: string): FakePeripheral {
  return new FakePeripheral(id, 'Thermometer', [
    ['181A', '2A6E', 'read', 'notify'],
    ['181A', 'FFF1', 'write'],
  ]);
}

const TEMPERATURE = parseUuid('2A6E') as string;

/** A thermometer's readings into the column whose id is `value`. */
export function mappingFor(tableId: string, settings?: Partial<Mapping>): Mapping {
  return {
    id: 'm',
    tableId,
    deviceId: 'C0:01',
    deviceName: 'Thermometer',
    serviceUuid: parseUuid('181A') as string,
    characteristicUuid: TEMPERATURE,
    mode: 'notify',
    pollSec: 10,
    readings: [{ ...newReading(TEMPERATURE), columnId: 'value' }],
    constants: {},
    minIntervalMs: 0,
    wake: null,
    ...settings,
  };
}
