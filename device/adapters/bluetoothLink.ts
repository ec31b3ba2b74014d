import { base64 } from '@scure/base';
import type * as Plx from 'react-native-ble-plx';
import type { Characteristic, Link, Property } from '@/device/bluetooth';
import { Refusal, stopIfCancelled } from '@/utils/errors';

export type LinkManager = Pick<
  Plx.BleManager,
  | 'onStateChange'
  | 'connectToDevice'
  | 'cancelDeviceConnection'
  | 'onDeviceDisconnected'
  | 'isDeviceConnected'
  | 'requestMTUForDevice'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'servicesForDevice'
  | 'characteristicsForDevice'
  | 'readCharacteristicForDevice'
  | 'writeCharacteristicWithResponseForDevice'
  | 'writeCharacteristicWithoutResponseForDevice'
  | 'monitorCharacteristicForDevice'
>;

const CONNECT_TIMEOUT_MS = 15_000;
const SETUP_TIMEOUT_MS = 45_000;
const LARGEST_MTU = 517;

const NO_ANSWER = 'The device did not answer. Is it switched on and in range?';

// Error 2 is called "cancelled", but a timeout and other real failures end in it too.
const MESSAGES: Record<number, string | undefined> = {
  2: NO_ANSWER,
  3: NO_ANSWER,
  101: 'Sealbook is not allowed to use Bluetooth.',
  102: 'Bluetooth is switched off on this phone.',
  200: NO_ANSWER,
  201: 'The device disconnected.',
  204: 'This phone doesn’t know the device. Edit the mapping and pick the device again.',
  205: 'The device disconnected.',
  601: 'Switch location on to find Bluetooth devices.',
};

export function inPlainWords(error: unknown): unknown {
  const message = MESSAGES[(error as Partial<Plx.BleError> | null)?.errorCode ?? -1];
  return message ? new Refusal(message) : error;
}

function rethrow(error: unknown): never {
  throw inPlainWords(error);
}

export async function connect(
  manager: LinkManager,
  id: string,
  signal: AbortSignal,
  onLost: () => void,
): Promise<Link> {
  stopIfCancelled(signal);
  // Cancelling rejects when there is nothing to cancel.
  const disconnect = async (): Promise<void> => void (await manager.cancelDeviceConnection(id).catch(() => undefined));
  const giveUp = (): void => void disconnect();
  let isOpen = false;

  function lose(): void {
    if (!isOpen) return;
    isOpen = false;
    onLost();
  }

  const subscriptions = [
    // The event may be a late one from an earlier attempt, and carries nothing to tell by.
    manager.onDeviceDisconnected(id, () => void manager.isDeviceConnected(id).then((is) => is || lose(), lose)),
    manager.onStateChange((state) => `${state}` === 'PoweredOn' || lose(), false),
  ];

  async function close(): Promise<void> {
    isOpen = false;
    for (const subscription of subscriptions) subscription.remove();
    await disconnect();
  }

  const deadline = setTimeout(giveUp, SETUP_TIMEOUT_MS);
  signal.addEventListener('abort', giveUp);
  try {
    await manager.connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
    stopIfCancelled(signal);
    // Older Android cuts notifications to 20 bytes unless asked. A sensor may refuse.
    await manager.requestMTUForDevice(id, LARGEST_MTU).catch(() => undefined);
    const characteristics = await discover(manager, id);
    stopIfCancelled(signal);
    isOpen = true;
    return { characteristics, close, ...operations(manager, id) };
  } catch (error) {
    await close();
    return rethrow(error);
  } finally {
    clearTimeout(deadline);
    signal.removeEventListener('abort', giveUp);
  }
}

async function discover(manager: LinkManager, id: string): Promise<Characteristic[]> {
  await manager.discoverAllServicesAndCharacteristicsForDevice(id);
  // The library finds a characteristic by its UUIDs, so of several alike only the first can be reached.
  const found = new Map<string, Characteristic>();
  for (const service of await manager.servicesForDevice(id)) {
    for (const characteristic of await manager.characteristicsForDevice(id, service.uuid)) {
      const key = service.uuid + characteristic.uuid;
      if (!found.has(key)) found.set(key, describe(characteristic));
    }
  }
  return [...found.values()];
}

function describe(characteristic: Plx.Characteristic): Characteristic {
  const has: Record<Property, boolean> = {
    read: characteristic.isReadable,
    write: characteristic.isWritableWithResponse,
    writeWithoutResponse: characteristic.isWritableWithoutResponse,
    notify: characteristic.isNotifiable,
    indicate: characteristic.isIndicatable,
  };
  return {
    serviceUuid: characteristic.serviceUUID.toLowerCase(),
    characteristicUuid: characteristic.uuid.toLowerCase(),
    properties: (Object.keys(has) as Property[]).filter((property) => has[property]),
  };
}

// No call names a transaction, so the library gives each a new id.
function operations(manager: LinkManager, id: string): Pick<Link, 'read' | 'write' | 'monitor'> {
  return {
    async read({ serviceUuid, characteristicUuid }) {
      const { value } = await manager.readCharacteristicForDevice(id, serviceUuid, characteristicUuid).catch(rethrow);
      return base64.decode(value ?? '');
    },
    async write({ serviceUuid, characteristicUuid, properties }, bytes) {
      const method = properties.includes('write')
        ? 'writeCharacteristicWithResponseForDevice'
        : 'writeCharacteristicWithoutResponseForDevice';
      await manager[method](id, serviceUuid, characteristicUuid, base64.encode(bytes)).catch(rethrow);
    },
    monitor({ serviceUuid, characteristicUuid }, onPacket, onError) {
      // A removed monitor's listener is still called, with error 2 and sometimes with packets.
      let isWanted = true;
      const subscription = manager.monitorCharacteristicForDevice(
        id,
        serviceUuid,
        characteristicUuid,
        (error, changed) => {
          if (!isWanted) return;
          if (error) onError(inPlainWords(error));
          else onPacket(base64.decode(changed?.value ?? ''));
        },
      );
      return () => {
        isWanted = false;
        subscription.remove();
      };
    },
  };
}
