import pLimit from 'p-limit';
import type { BleManager, ScanOptions } from 'react-native-ble-plx';
import { bluetoothAccess, type RadioPhone } from '@/device/adapters/bluetoothAccess';
import { connect, inPlainWords, type LinkManager } from '@/device/adapters/bluetoothLink';
import type { Bluetooth } from '@/device/bluetooth';

export type Manager = LinkManager & Pick<BleManager, 'startDeviceScan' | 'stopDeviceScan'>;

// Mode 2 is low latency. Android's default listens a tenth of the time, and misses slow advertisers.
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: 2 };

/** The manager is made at first use, since making it brings up the permission prompt on iOS. */
export function plxBluetooth(createManager: () => Manager, phone: RadioPhone): Bluetooth {
  let made: Manager | undefined;
  const manager = (): Manager => (made ??= createManager());
  // The library has one scan, so a stop must never overtake a later start.
  const scans = pLimit(1);
  let currentScan: object | undefined;

  return {
    access: bluetoothAccess(manager, phone),
    connect: (deviceId, signal, onLost) => connect(manager(), deviceId, signal, onLost),
    scan(onFound, onError) {
      const scan = (currentScan = {});
      const fail = (error: unknown): void => void (currentScan === scan && onError(inPlainWords(error)));
      scans(async () => {
        await manager().stopDeviceScan();
        await manager().startDeviceScan([], SCAN_OPTIONS, (error, device) => {
          if (error) fail(error);
          else if (device && currentScan === scan) {
            onFound({ id: device.id, name: device.localName ?? device.name, rssi: device.rssi });
          }
        });
      }).catch(fail);
      return () => {
        if (currentScan !== scan) return;
        currentScan = undefined;
        scans(() => manager().stopDeviceScan()).catch(fail);
      };
    },
  };
}
