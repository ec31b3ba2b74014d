import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode, useEffect, useState } from 'react';
import { modesOf } from '@/ble/feed';
import { nameOfUuid, shortUuid } from '@/ble/standard';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Fact, Hint } from '@/components/kit/Labelled';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { useServices } from '@/contexts/services';
import type { Characteristic } from '@/device/bluetooth';
import { messageOf } from '@/utils/errors';

export default function PeripheralScreen(): ReactNode {
  const { deviceId = '', deviceName = 'Device' } = useLocalSearchParams<{ deviceId?: string; deviceName?: string }>();
  const { pool } = useServices().ingestion;
  const [{ characteristics, problem }, setOutcome] = useState<{ characteristics?: Characteristic[]; problem?: string }>(
    {},
  );

  useEffect(() => {
    if (problem) return;
    const lease = pool.lease(deviceId, () => setOutcome({ problem: 'The device disconnected.' }));
    lease.link.then(
      ({ link }) => setOutcome({ characteristics: link.characteristics }),
      (error: unknown) => setOutcome({ problem: messageOf(error) }),
    );
    return lease.release;
  }, [pool, deviceId, problem]);

  function row(characteristic: Characteristic): ReactNode {
    const { serviceUuid, characteristicUuid, properties } = characteristic;
    const [mode] = modesOf(characteristic);
    const abilities = properties.join(', ').replace('WithoutResponse', ' without response');
    const detail = `${shortUuid(characteristicUuid)}\n${abilities}`;
    if (!mode) return <Hint key={characteristicUuid}>{detail} (nothing to read)</Hint>;
    return (
      <Row
        key={characteristicUuid}
        title={nameOfUuid(characteristicUuid)}
        detail={detail}
        onPress={() =>
          router.navigate({
            pathname: '/mapping/new',
            params: { deviceId, deviceName, serviceUuid, characteristicUuid, mode },
          })
        }
      />
    );
  }

  return (
    <Page title={deviceName}>
      {problem && (
        <Empty title="Not connected" hint={problem}>
          <Button icon="refresh" label="Try again" onPress={() => setOutcome({})} />
        </Empty>
      )}
      {!problem && !characteristics && <Empty title="Connecting…" hint={deviceId} />}
      {characteristics?.length === 0 && <Empty title="Nothing to read" hint="This device has no characteristics." />}
      {[...new Set(characteristics?.map(({ serviceUuid }) => serviceUuid))].map((service) => (
        <Fragment key={service}>
          <Fact label={`Service ${shortUuid(service)}`} text={nameOfUuid(service)} />
          {characteristics?.filter(({ serviceUuid }) => serviceUuid === service).map(row)}
        </Fragment>
      ))}
    </Page>
  );
}
