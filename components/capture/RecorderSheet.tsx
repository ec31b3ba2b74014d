import { type ReactNode, useEffect, useRef } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Page } from '@/components/kit/Page';
import { Sheet } from '@/components/kit/Sheet';
import { useDevice } from '@/contexts/device';
import type { PickedFile } from '@/device/media';
import { useAction } from '@/hooks/useAction';
import { useOnAppear } from '@/hooks/useOnAppear';
import { useElapsed } from '@/hooks/useTick';

interface RecorderSheetProps {
  onRecorded(file: PickedFile): unknown;
  onClose(): void;
}

/** Records from the moment it appears. Going back keeps the recording, as Stop does. */
export function RecorderSheet({ onRecorded, onClose }: RecorderSheetProps): ReactNode {
  const { sound, files, system } = useDevice();
  const recorder = sound.useRecorder();
  const { run, problem } = useAction();
  const isRecording = useRef(false);
  const elapsed = new Date(useElapsed()).toISOString().slice(11, 19).replace(/^00:/, '');

  useOnAppear(() =>
    run(async () => {
      await recorder.start();
      isRecording.current = true;
    }),
  );
  // A recording stops when the screen locks.
  useEffect(() => system.keepAwake(), [system]);

  function end(deliver: (file: PickedFile) => unknown): Promise<void> {
    return run(async () => {
      const wasRecording = isRecording.current;
      isRecording.current = false;
      if (wasRecording) await deliver(await recorder.stop());
      onClose();
    });
  }

  return (
    <Sheet onClose={() => end(onRecorded)}>
      <Page title="Recording" foot={{ label: problem ? 'Close' : 'Stop', onPress: () => end(onRecorded) }}>
        {problem ? (
          <Empty title="Nothing was recorded" hint={problem} />
        ) : (
          <Empty title={elapsed} hint="Keep Sealbook in front while it records.">
            <Button icon="delete-outline" label="Discard" onPress={() => end(({ uri }) => files.discardPicked(uri))} />
          </Empty>
        )}
      </Page>
    </Sheet>
  );
}
