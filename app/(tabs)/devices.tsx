import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { nameOfUuid } from '@/ble/standard';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { IngestionMark } from '@/components/sensors/IngestionMark';
import { useTable } from '@/hooks/useRouted';
import { useStored } from '@/hooks/useStored';
import { mappings } from '@/store/definitions';
import type { Mapping } from '@/types/mapping';

const scan = (): void => router.navigate('/nearby');

export default function DevicesScreen(): ReactNode {
  return (
    <Loaded isTab title="Devices" query={useStored(['mappings'], mappings.list)}>
      {(all) => (
        <Page isTab title="Devices" action={{ icon: 'add', label: 'Add a sensor', onPress: scan }}>
          {all.length === 0 ? (
            <Empty
              title="No sensors yet"
              hint="Map a Bluetooth sensor to a table, and each reading becomes a sealed record."
            >
              <Button icon="bluetooth-searching" label="Scan for devices" onPress={scan} />
            </Empty>
          ) : (
            <Button icon="show-chart" label="Ingestion Monitor" onPress={() => router.navigate('/monitor')} />
          )}
          {all.map((mapping) => (
            <MappingRow key={mapping.id} mapping={mapping} />
          ))}
        </Page>
      )}
    </Loaded>
  );
}

function MappingRow({ mapping }: { mapping: Mapping }): ReactNode {
  const { data: table } = useTable(mapping.tableId);
  return (
    <Row
      title={mapping.deviceName}
      detail={`${nameOfUuid(mapping.characteristicUuid)} into ${table?.name ?? '…'}`}
      onPress={() => router.navigate(`/mapping/${mapping.id}`)}
    >
      <IngestionMark mapping={mapping} />
    </Row>
  );
}
