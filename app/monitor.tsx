import type { ReactNode } from 'react';
import { canConnect } from '@/ble/ingestion';
import { AccessNotice } from '@/components/capture/AccessNotice';
import { Empty } from '@/components/kit/Empty';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { BackgroundNotice } from '@/components/sensors/BackgroundNotice';
import { MonitorEntry } from '@/components/sensors/MonitorEntry';
import { useDevice } from '@/contexts/device';
import { useAccess } from '@/hooks/useAccess';
import { useStored } from '@/hooks/useStored';
import { mappings } from '@/store/definitions';

export default function MonitorScreen(): ReactNode {
  const access = useAccess(useDevice().bluetooth.access);
  return (
    <Loaded title="Ingestion Monitor" query={useStored(['mappings'], mappings.list)}>
      {(all) => (
        <Page title="Ingestion Monitor">
          {!canConnect(access.state) && <AccessNotice access={access} />}
          {all.length === 0 ? (
            <Empty title="Nothing is logging" hint="Add a sensor under Devices." />
          ) : (
            <BackgroundNotice />
          )}
          {[...all].reverse().map((mapping) => (
            <MonitorEntry key={mapping.id} mapping={mapping} />
          ))}
        </Page>
      )}
    </Loaded>
  );
}
