import type * as ExpoAudio from 'expo-audio';
import { useState } from 'react';
import { permissionAccess, type Phone } from '@/device/adapters/permissions';
import type { Player, Recorder, Sound } from '@/device/media';
import { Emitter } from '@/utils/emitter';
import { sleep } from '@/utils/pace';

const STATUS_WAIT_MS = 1000;

/** `mime` is what the platform's recorder makes of the high-quality preset. */
export function expoSound(library: typeof ExpoAudio, phone: Phone, mime: string): Sound {
  const { useAudioRecorder, useAudioPlayer, useAudioPlayerStatus, setAudioModeAsync } = library;

  function useRecorder(): Recorder {
    const [statuses] = useState(() => new Emitter<ExpoAudio.RecordingStatus>());
    const recorder = useAudioRecorder(library.RecordingPresets.HIGH_QUALITY, (status) => statuses.emit(status));
    return {
      async start() {
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        await recorder.prepareToRecordAsync();
        recorder.record();
      },
      async stop() {
        // Android's `stop` swallows its failure, which shows only in a status event.
        const failed = new Promise<boolean>((resolve) =>
          statuses.subscribe((status) => status.isFinished && resolve(status.hasError)),
        );
        await recorder.stop();
        const hasFailed = await Promise.race([failed, sleep(STATUS_WAIT_MS)]);
        if (hasFailed || !recorder.uri) throw new Error('Nothing was recorded. Try again.');
        return { uri: recorder.uri, mime };
      },
    };
  }

  function usePlayer(uri: string): Player {
    const player = useAudioPlayer({ uri });
    const { playing } = useAudioPlayerStatus(player);
    return {
      isPlaying: playing,
      async play() {
        // While recording is allowed, iOS plays through the earpiece.
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
        await player.seekTo(0);
        player.play();
      },
      pause: () => player.pause(),
    };
  }

  const { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } = library;
  const access = permissionAccess('microphone', phone, getRecordingPermissionsAsync, requestRecordingPermissionsAsync);
  return { access, useRecorder, usePlayer };
}
