import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ageOf } from '@/ble/packet';
import { nameOfUuid } from '@/ble/standard';
import { Button, ButtonRow } from '@/components/kit/Buttons';
import { Fact, Group, Hint } from '@/components/kit/Labelled';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import { Sheet } from '@/components/kit/Sheet';
import { Words } from '@/components/kit/Words';
import { Chart } from '@/components/sensors/Chart';
import { IngestionMark } from '@/components/sensors/IngestionMark';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { useTable } from '@/hooks/useRouted';
import { useTick } from '@/hooks/useTick';
import type { Mapping } from '@/types/mapping';
import { formatCount, plural } from '@/utils/text';
import { formatDuration, localTime } from '@/utils/time';

export function MonitorEntry({ mapping }: { mapping: Mapping }): ReactNode {
  const { ingestion } = useServices();
  const { data: table } = useTable(mapping.tableId);
  const [showsLog, setShowsLog] = useState(false);
  const { run, problem } = useAction();
  const { state, isActive, insertCount, skipped, thinned, dropped, last, lastError, recent, log } = ingestion.tally(
    mapping.id,
  );
  useTick();

  return (
    <Group>
      <Words size="row">{mapping.deviceName}</Words>
      <Hint>
        {nameOfUuid(mapping.characteristicUuid)} into {table?.name}
      </Hint>
      <IngestionMark mapping={mapping} size="body" />
      {last && (
        <Words size="huge" numberOfLines={2}>
          {last.values.map(({ text }) => text || '–').join(' · ')}
        </Words>
      )}
      {last && (
        <Hint>
          {last.values.map(({ name }) => name).join(' · ')}, {formatDuration(ageOf(last))} ago
        </Hint>
      )}
      <Chart points={recent} />
      <Words>
        {formatCount(insertCount)} inserted · {formatCount(skipped)} skipped
        {thinned > 0 && ` · ${formatCount(thinned)} too soon`}
      </Words>
      {dropped > 0 && <Notice isProblem text={`${plural(dropped, 'reading')} could not be saved.`} />}
      {state === 'error' ? (
        <Notice isProblem text={lastError} />
      ) : lastError ? (
        <Hint>Last error: {lastError}</Hint>
      ) : null}
      {state === 'paused' && !isActive && (
        <Notice text="This was logging when Sealbook last closed. Nothing has been read since." />
      )}
      <Notice isProblem text={problem} />
      <ButtonRow>
        {!isActive && (
          <Button
            icon="play-arrow"
            label={state === 'paused' ? 'Resume' : 'Start'}
            onPress={() => run(() => ingestion.start(mapping.id))}
          />
        )}
        {state !== 'idle' && <Button icon="stop" label="Stop" onPress={() => run(() => ingestion.stop(mapping.id))} />}
        <Button icon="list" label="Records" onPress={() => router.navigate(`/table/${mapping.tableId}`)} />
        {log.length > 0 && <Button icon="history" label="Log" onPress={() => setShowsLog(true)} />}
      </ButtonRow>
      {showsLog && (
        <Sheet onClose={() => setShowsLog(false)}>
          <Page title="Log">
            {log.map(({ at, message, times }) => (
              <Fact
                key={message}
                label={times > 1 ? `${formatCount(times)} times, last ${localTime(at)}` : localTime(at)}
                text={message}
              />
            ))}
          </Page>
        </Sheet>
      )}
    </Group>
  );
}
