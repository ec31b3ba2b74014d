import { type ReactNode, useState, useSyncExternalStore } from 'react';
import type { Form } from '@/capture/form';
import { describeValue } from '@/capture/origins';
import { AccessNotice } from '@/components/capture/AccessNotice';
import { RecorderSheet } from '@/components/capture/RecorderSheet';
import { MediaPreview } from '@/components/fields/MediaPreview';
import { Button, ButtonRow } from '@/components/kit/Buttons';
import { Hint, Labelled } from '@/components/kit/Labelled';
import { Notice } from '@/components/kit/Notice';
import { useDevice } from '@/contexts/device';
import type { PickedFile } from '@/device/media';
import { useAccess } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import type { MediaType } from '@/types/column';
import type { Cell, MediaOrigin } from '@/types/value';
import { fileNameOf } from '@/utils/values';

interface MediaInputProps {
  form: Form;
  columnId: string;
  type: MediaType;
  label: string;
  cell: Cell | undefined;
  error?: string;
  onCaptured?(): void;
}

export function MediaInput({ form, columnId, type, label, cell, error, onCaptured }: MediaInputProps): ReactNode {
  const { pickers, scanner, sound } = useDevice();
  const access = useAccess(type === 'audio' ? sound.access : scanner.access);
  const [isRecording, setRecording] = useState(false);
  const { run } = useAction();
  const isAttaching = useSyncExternalStore(form.subscribe, () => form.state.attaching === columnId);
  const unstored = useSyncExternalStore(form.subscribe, () => form.state.unstored[columnId]);
  const kept = unstored?.kept;
  const hasHardware = access.state !== 'noHardware';
  const isBlocked = access.obstacle !== null;

  function attach(via: MediaOrigin['via'], pick: () => Promise<PickedFile | null>): Promise<void> {
    return run(async () => (await form.attach(columnId, via, pick)) && onCaptured?.());
  }

  async function takePhoto(): Promise<void> {
    if (await access.ask()) await attach('camera', pickers.takePhoto);
  }

  return (
    <Labelled label={label} error={error}>
      {cell?.file && (
        <MediaPreview type={type} path={cell.file.localUri} label={label} fileName={fileNameOf(cell.origin)} />
      )}
      {cell?.origin && <Hint>{describeValue(cell.value, cell.origin)}</Hint>}
      {isAttaching && <Notice icon="hourglass-empty" text="Copying and hashing the file…" />}
      <ButtonRow>
        {type === 'photo' && hasHardware && (
          <Button icon="photo-camera" label="Take photo" disabled={isBlocked} onPress={takePhoto} />
        )}
        {type === 'audio' && hasHardware && (
          <Button icon="mic" label="Record" disabled={isBlocked} onPress={() => access.ask().then(setRecording)} />
        )}
        {type === 'photo' ? (
          <Button icon="photo-library" label="Gallery" onPress={() => attach('gallery', pickers.pickPhoto)} />
        ) : (
          <Button
            icon="attach-file"
            label="Pick a file"
            onPress={() => attach('file', () => pickers.pickFile(type === 'audio' ? 'audio/*' : '*/*'))}
          />
        )}
        {kept && <Button icon="refresh" label="Try again" onPress={() => attach(kept.via, async () => kept.picked)} />}
        {unstored && <Button icon="close" label="Do without it" onPress={() => form.set(columnId, cell)} />}
        {cell && !unstored && <Button icon="close" label="Remove" onPress={() => form.set(columnId, undefined)} />}
      </ButtonRow>
      {type !== 'file' && (
        <AccessNotice
          access={access}
          instead={type === 'photo' ? 'You can pick a photo from the gallery.' : 'You can pick a recording.'}
        />
      )}
      {isRecording && (
        <RecorderSheet
          onRecorded={(file) => attach('microphone', async () => file)}
          onClose={() => setRecording(false)}
        />
      )}
    </Labelled>
  );
}
