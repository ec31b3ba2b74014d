import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { TAG_DEADLINE_MS, type TagOutcome, waitForTag } from '@/capture/nfc';
import type { PanelProps } from '@/components/capture/panel';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { useDevice } from '@/contexts/device';
import { useElapsed } from '@/hooks/useTick';
import type { Cell } from '@/types/value';
import { messageOf } from '@/utils/errors';
import { formatDuration } from '@/utils/time';

interface Setback {
  title: string;
  hint: string;
  /** What the tag gave, if the user may still want it. */
  cell?: Cell;
}

const SETBACKS: Record<'lost' | 'timeout' | 'repeat', Setback> = {
  repeat: { title: 'The same tag again', hint: 'This is the tag that you just read.' },
  lost: { title: 'The tag was not read', hint: 'It may have moved away too soon. Hold the phone still against it.' },
  timeout: { title: 'No tag was found', hint: 'Move the phone slowly over the tag, or type the value.' },
};

export function TagPanel(panel: PanelProps): ReactNode {
  const [setback, setSetback] = useState<Setback>();
  if (!setback) return <Listening {...panel} onSetback={setSetback} />;
  const { cell, ...words } = setback;
  return (
    <Empty {...words}>
      <Button icon="refresh" label="Try again" onPress={() => setSetback(undefined)} />
      {cell && <Button icon="repeat" label="Use it again" onPress={() => panel.onCaptured(cell)} />}
      <Button icon="close" label="Cancel" onPress={panel.onCancel} />
    </Empty>
  );
}

function Listening({
  onCaptured,
  onCancel,
  isRepeat,
  onSetback,
}: PanelProps & { onSetback(setback: Setback): void }): ReactNode {
  const { nfc } = useDevice();
  const left = formatDuration(TAG_DEADLINE_MS - useElapsed());
  const onOutcome = useEffectEvent((outcome: TagOutcome) => {
    if ('cell' in outcome && isRepeat?.(outcome.cell)) onSetback({ ...SETBACKS.repeat, ...outcome });
    else if ('cell' in outcome) onCaptured(outcome.cell);
    else if (outcome.ended === 'cancelled') onCancel();
    else onSetback(SETBACKS[outcome.ended]);
  });
  useEffect(() => {
    const leaving = new AbortController();
    waitForTag(nfc, leaving.signal).then(
      (outcome) => leaving.signal.aborted || onOutcome(outcome),
      (error: unknown) => onSetback({ title: 'The reader didn’t start', hint: messageOf(error) }),
    );
    return () => leaving.abort();
  }, [nfc, onSetback]);

  return (
    <Empty title="Hold the phone against the tag" hint={`${left} left`}>
      <Button icon="close" label="Cancel" onPress={onCancel} />
    </Empty>
  );
}
