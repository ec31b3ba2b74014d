import type * as ExpoAudio from 'expo-audio';
import { permissionAccess, type Phone } from '@/device/adapters/permissions';
import type { Player, Recorder, Sound } from '@/device/media';

interface Recording {
  /** What the platform's recorder makes of the high-quality preset. */
  mime: string;
  /** A recording stops when the screen locks. */
  useKeepAwake(): void;
}

export function expoSound(library: typeof ExpoAudio, phone: Phone, { mime, useKeepAwake }: Recording): Sound {
  const { useAudioRecorder, useAudioPlayer, useAudioPlayerStatus, setAudioModeAsync } = library;

  function useRecorder(): Recorder {
    useKeepAwake();
    const recorder = useAudioRecorder(library.RecordingPresets.HIGH_QUALITY);
    return {
      async start() {
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        await recorder.prepareToRecordAsync();
        recorder.record();
      },
      async stop() {
        await recorder.stop();
        if (!recorder.uri) throw new Error('Nothing was recorded. Try again.');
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
