import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessNotice } from '@/components/capture/AccessNotice';
import { Empty } from '@/components/kit/Empty';
import { Hint } from '@/components/kit/Labelled';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { useDevice } from '@/contexts/device';
import type { Peripheral } from '@/device/bluetooth';
import { useAccess } from '@/hooks/useAccess';
import { useOnAppear } from '@/hooks/useOnAppear';
import { useSnapshot } from '@/hooks/useStored';
import { useTick } from '@/hooks/useTick';
import { mappings } from '@/store/definitions';
import { messageOf } from '@/utils/errors';

export interface PickedDevice {
  deviceId: string;
  deviceName: string;
}

/** Scans while it is in front. Devices keep the order in which they were first heard, so no row moves under a finger. */
export function Nearby({ onPick }: { onPick(device: PickedDevice): void }): ReactNode {
  const { bluetooth } = useDevice();
  const access = useAccess(bluetooth.access);
  const { data: mapped = [] } = useSnapshot([], mappings.list);
  const [heard] = useState(() => new Map<string, Peripheral>());
  const [problem, setProblem] = useState<string>();
  const isScanning = useIsFocused() && access.state === 'granted' && !problem;
  useOnAppear(() => access.ask());
  useTick();
  useEffect(() => {
    if (!isScanning) return;
    return bluetooth.scan(
      // Not every advertisement carries the name.
      (found) => heard.set(found.id, { ...found, name: found.name ?? heard.get(found.id)?.name ?? null }),
      (error) => setProblem(messageOf(error)),
    );
  }, [bluetooth, heard, isScanning]);

  // A connected sensor stops advertising, so those with a mapping are listed whether or not they are heard.
  const known = mapped.map(({ deviceId: id, deviceName: name }): [string, Peripheral] => [
    id,
    { id, name, rssi: null },
  ]);
  const devices = access.state === 'granted' ? [...new Map([...known, ...heard]).values()] : [];
  const scanAgain = { label: 'Scan again', onPress: () => access.ask().then(() => setProblem(undefined)) };

  return (
    <Page title="Nearby devices" problem={problem} foot={problem ? scanAgain : undefined}>
      <AccessNotice access={access} instead="Readings can still be typed into a record." />
      {isScanning && devices.length === 0 && (
        <Empty
          title="Scanning…"
          hint="Switch the sensor on and hold it near. It must not be connected to another phone."
        />
      )}
      {isScanning && devices.length > 0 && <Hint>Scanning…</Hint>}
      {devices.map(({ id, name, rssi }) => {
        const deviceName = name?.trim() || 'Unnamed device';
        const signal = rssi === null ? 'not heard' : `${rssi} dBm`;
        return (
          <Row
            key={id}
            title={deviceName}
            detail={`${id}\n${signal}`}
            onPress={() => onPick({ deviceId: id, deviceName })}
          />
        );
      })}
    </Page>
  );
}
