import { base64 } from '@scure/base';
import type * as Plx from 'react-native-ble-plx';
import type { Manager } from '@/device/adapters/bluetooth';
import type { FakePeripheral } from '@/test/fakes/peripheral';
import { Emitter } from '@/utils/emitter';

type MonitorListener = Parameters<Manager['monitorCharacteristicForDevice']>[3];

interface Connection {
  peripheral: FakePeripheral;
  isDiscovered: boolean;
  packetLimit: number;
  isReading: boolean;
  monitors: Map<MonitorListener, string>;
}

const LATENCY_MS = 20;

const latency = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
const bleError = (errorCode: number): Plx.BleError =>
  Object.assign(new Error(`BLE error ${errorCode}`), { errorCode }) as Plx.BleError;
const deviceOf = (id: string): Plx.Device => ({ id }) as Plx.Device;
const holding = (bytes: Uint8Array): Plx.Characteristic => ({ value: base64.encode(bytes) }) as Plx.Characteristic;

/** react-native-ble-plx's manager, with the worse habit of the two platforms wherever they differ. */
export class FakeBleManager implements Manager {
  readonly connections = new Map<string, Connection>();
  readonly connectTimes: number[] = [];
  radioState: `${Plx.State}` = 'PoweredOn';
  refusesMtu = false;
  private readonly stateChanges = new Emitter<Plx.State>();
  private readonly disconnects = new Emitter<string>();
  private readonly attempts = new Map<string, () => void>();
  private scan: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly peripherals: FakePeripheral[]) {
    for (const peripheral of peripherals) {
      peripheral.sent.subscribe((bytes) => this.notify(peripheral, bytes));
      peripheral.dropped.subscribe(() => this.disconnect(peripheral.id));
    }
  }

  /** Listeners, connections, attempts and scans that are still held. */
  get held(): number {
    return (
      this.stateChanges.size + this.disconnects.size + this.connections.size + this.attempts.size + (this.scan ? 1 : 0)
    );
  }

  /** Switching off ends every connection without a disconnect event, as on iOS. */
  setRadio(state: `${Plx.State}`): void {
    this.radioState = state;
    if (state !== 'PoweredOn') this.connections.clear();
    this.stateChanges.emit(state as Plx.State);
  }

  onStateChange: Manager['onStateChange'] = (listener, emitsCurrent) => {
    if (emitsCurrent) void Promise.resolve().then(() => listener(this.radioState as Plx.State));
    return { remove: this.stateChanges.subscribe(listener) };
  };

  startDeviceScan: Manager['startDeviceScan'] = async (_uuids, _options, listener) => {
    if (this.scan) throw bleError(600);
    if (this.radioState !== 'PoweredOn') return listener(bleError(102), null);
    this.scan = setInterval(() => {
      const advertising = this.peripherals.filter(({ id, isInRange }) => isInRange && !this.connections.has(id));
      for (const { id, name, rssi } of advertising) listener(null, { id, name, rssi, localName: null } as Plx.Device);
    }, 200);
  };

  stopDeviceScan: Manager['stopDeviceScan'] = async () => {
    clearInterval(this.scan);
    this.scan = undefined;
  };

  connectToDevice: Manager['connectToDevice'] = async (id, options) => {
    this.connectTimes.push(performance.now());
    this.disconnect(id);
    if (this.radioState !== 'PoweredOn') throw bleError(102);
    const peripheral = this.peripherals.find((candidate) => candidate.id === id && candidate.isInRange);
    const isReached = await new Promise<boolean>((resolve) => {
      // Without a timeout it waits for ever.
      const waitMs = peripheral ? LATENCY_MS : options?.timeout;
      const timer = waitMs ? setTimeout(() => resolve(true), waitMs) : undefined;
      this.attempts.set(id, () => {
        clearTimeout(timer);
        resolve(false);
      });
    });
    this.attempts.delete(id);
    if (!isReached || !peripheral) {
      setTimeout(() => this.disconnects.emit(id), 5 * LATENCY_MS);
      throw bleError(2);
    }
    this.connections.set(id, {
      peripheral,
      isDiscovered: false,
      packetLimit: 20,
      isReading: false,
      monitors: new Map(),
    });
    return deviceOf(id);
  };

  cancelDeviceConnection: Manager['cancelDeviceConnection'] = async (id) => {
    if (!this.attempts.has(id) && !this.connections.has(id)) throw bleError(205);
    this.attempts.get(id)?.();
    this.disconnect(id);
    return deviceOf(id);
  };

  onDeviceDisconnected: Manager['onDeviceDisconnected'] = (id, listener) => ({
    remove: this.disconnects.subscribe((lost) => lost === id && listener(null, deviceOf(id))),
  });

  isDeviceConnected: Manager['isDeviceConnected'] = async (id) => this.connections.has(id);

  requestMTUForDevice: Manager['requestMTUForDevice'] = async (id, mtu) => {
    if (this.refusesMtu) throw bleError(206);
    this.connected(id).packetLimit = mtu - 3;
    return deviceOf(id);
  };

  discoverAllServicesAndCharacteristicsForDevice: Manager['discoverAllServicesAndCharacteristicsForDevice'] = async (
    id,
  ) => {
    await latency();
    this.connected(id).isDiscovered = true;
    return deviceOf(id);
  };

  servicesForDevice: Manager['servicesForDevice'] = async (id) => {
    const uuids = new Set(this.discovered(id).peripheral.characteristics.map(({ serviceUuid }) => serviceUuid));
    return [...uuids].map((uuid) => ({ uuid }) as Plx.Service);
  };

  characteristicsForDevice: Manager['characteristicsForDevice'] = async (id, serviceUUID) =>
    this.discovered(id)
      .peripheral.characteristics.filter(({ serviceUuid }) => serviceUuid === serviceUUID)
      .map(({ characteristicUuid: uuid, properties }) => {
        const described: Partial<Plx.Characteristic> = {
          uuid,
          serviceUUID,
          isReadable: properties.includes('read'),
          isWritableWithResponse: properties.includes('write'),
          isWritableWithoutResponse: properties.includes('writeWithoutResponse'),
          isNotifiable: properties.includes('notify'),
          isIndicatable: properties.includes('indicate'),
        };
        return described as Plx.Characteristic;
      });

  readCharacteristicForDevice: Manager['readCharacteristicForDevice'] = async (id) => {
    const connection = this.discovered(id);
    connection.isReading = true;
    await latency();
    connection.isReading = false;
    return holding(this.discovered(id).peripheral.value);
  };

  writeCharacteristicWithResponseForDevice: Manager['writeCharacteristicWithResponseForDevice'] = async (
    id,
    _service,
    _uuid,
    value,
  ) => {
    this.discovered(id).peripheral.written.push(base64.decode(value));
    return holding(new Uint8Array());
  };

  writeCharacteristicWithoutResponseForDevice = this.writeCharacteristicWithResponseForDevice;

  monitorCharacteristicForDevice: Manager['monitorCharacteristicForDevice'] = (id, _service, uuid, listener) => {
    const { monitors } = this.discovered(id);
    monitors.set(listener, uuid);
    // Until the removal takes effect the listener still gets packets, and then it gets error 2.
    return { remove: () => void latency().then(() => monitors.delete(listener) && listener(bleError(2), null)) };
  };

  private notify({ id, characteristics }: FakePeripheral, bytes: Uint8Array): void {
    const connection = this.connections.get(id);
    if (!connection || connection.isReading) return;
    for (const [listener, uuid] of [...connection.monitors]) {
      if (uuid === characteristics[0]?.characteristicUuid)
        listener(null, holding(bytes.subarray(0, connection.packetLimit)));
    }
  }

  private disconnect(id: string): void {
    const connection = this.connections.get(id);
    if (!connection) return;
    this.connections.delete(id);
    for (const listener of [...connection.monitors.keys()]) listener(bleError(201), null);
    this.disconnects.emit(id);
  }

  private connected(id: string): Connection {
    const connection = this.connections.get(id);
    if (!connection) throw bleError(205);
    return connection;
  }

  private discovered(id: string): Connection {
    if (!this.connected(id).isDiscovered) throw bleError(303);
    return this.connected(id);
  }
}
