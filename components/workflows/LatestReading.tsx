import { type ReactNode, useEffect } from 'react';
import { canConnect } from '@/ble/ingestion';
import { latestReading } from '@/ble/latest';
import { ageOf } from '@/ble/packet';
import type { Run } from '@/capture/run';
import { AccessNotice } from '@/components/capture/AccessNotice';
import { Button } from '@/components/kit/Buttons';
import { Hint, Labelled } from '@/components/kit/Labelled';
import { Notice } from '@/components/kit/Notice';
import { Words } from '@/components/kit/Words';
import { FeedState } from '@/components/sensors/FeedState';
import { useDevice } from '@/contexts/device';
import { useServices } from '@/contexts/services';
import { useAccess } from '@/hooks/useAccess';
import { useFeed } from '@/hooks/useFeed';
import { useObserved } from '@/hooks/useObserved';
import { useOnAppear } from '@/hooks/useOnAppear';
import { useSnapshot } from '@/hooks/useStored';
import { mappings } from '@/store/definitions';
import type { Column } from '@/types/column';
import type { Mapping } from '@/types/mapping';
import type { Cell } from '@/types/value';
import { formatDuration } from '@/utils/time';
import { valueText } from '@/utils/values';

interface LatestReadingProps {
  run: Run;
  column: Column;
  mappingId: string | null;
  onTaken(): void;
}

/** The sensor's part of a `ble-latest` step. Next takes a fresh reading; an old one takes a tap of its own. */
export function LatestReading({ mappingId, ...step }: LatestReadingProps): ReactNode {
  const { data: mapping, isError } = useSnapshot([mappingId], (store) => mappings.read(store, mappingId ?? ''));
  if (isError) return <Notice text="This step’s sensor mapping is gone. You can type the value." />;
  return mapping && <Live {...step} mapping={mapping} />;
}

function Live({
  run,
  column,
  mapping,
  onTaken,
}: Omit<LatestReadingProps, 'mappingId'> & { mapping: Mapping }): ReactNode {
  const { pool } = useServices().ingestion;
  const access = useAccess(useDevice().bluetooth.access);
  const { packet, status } = useFeed(mapping, canConnect(access.state));
  const hasEntry = useObserved(run.form).draft.entries[column.id] !== undefined;
  const { cell, isFresh, problem } = latestReading(pool, mapping, column);
  useOnAppear(() => access.ask());
  useEffect(() => run.offer(() => latestReading(pool, mapping, column)), [run, pool, mapping, column]);

  function take(reading: Cell): void {
    run.form.set(column.id, reading);
    onTaken();
  }

  if (!canConnect(access.state)) return <AccessNotice access={access} instead="You can type the value." />;
  return (
    <Labelled label={mapping.deviceName} error={problem}>
      {cell && packet && (
        <>
          <Words size="huge" tone={isFresh ? 'ink' : 'grey'}>
            {valueText(column.type, cell.value)}
          </Words>
          <Hint>
            {formatDuration(ageOf(packet))} old.{' '}
            {isFresh ? 'It is used unless there is a value below.' : 'It is used only if you accept it.'}
          </Hint>
          {(!isFresh || hasEntry) && (
            <Button
              icon="check"
              label={isFresh ? 'Use this reading' : 'Use this old reading'}
              onPress={() => take(cell)}
            />
          )}
        </>
      )}
      <FeedState status={status} hasPacket={packet !== undefined} />
    </Labelled>
  );
}
