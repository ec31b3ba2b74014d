import type { ReactNode } from 'react';
import { ageOf, freshFor } from '@/ble/packet';
import { Mark, type MarkProps } from '@/components/kit/Mark';
import { useServices } from '@/contexts/services';
import { useTick } from '@/hooks/useTick';
import type { IngestionState, Mapping } from '@/types/mapping';
import { formatDuration } from '@/utils/time';

const MARKS: Record<IngestionState, MarkProps> = {
  idle: { icon: 'stop', word: 'Idle', tone: 'grey' },
  connecting: { icon: 'bluetooth-searching', word: 'Connecting' },
  running: { icon: 'bluetooth-connected', word: 'Running' },
  paused: { icon: 'pause', word: 'Paused' },
  error: { icon: 'error-outline', word: 'Error, stopped', tone: 'red' },
};

export function IngestionMark({ mapping, size }: { mapping: Mapping; size?: MarkProps['size'] }): ReactNode {
  const { state, heard, retryTick } = useServices().ingestion.tally(mapping.id);
  const tick = useTick();
  if (retryTick !== null)
    return <Mark {...MARKS.error} size={size} word={`Error, next try in ${formatDuration(retryTick - tick)}`} />;
  if (state === 'running' && heard && ageOf(heard) > freshFor(mapping)) {
    return (
      <Mark
        icon="warning-amber"
        tone="red"
        size={size}
        word={`Connected, but silent for ${formatDuration(ageOf(heard))}`}
      />
    );
  }
  return <Mark {...MARKS[state]} size={size} />;
}
