import type * as Haptics from 'expo-haptics';
import type * as KeepAwake from 'expo-keep-awake';
import type * as Sharing from 'expo-sharing';
import type { AppStateStatic, BackHandlerStatic } from 'react-native';
import type { Phone } from '@/device/adapters/permissions';
import type { System } from '@/device/system';
import { localDecimalMark } from '@/utils/text';

interface Libraries {
  haptics: typeof Haptics;
  screen: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
  appState: Pick<AppStateStatic, 'addEventListener'>;
  backHandler: Pick<BackHandlerStatic, 'addEventListener'>;
  version: string | null;
}

export function phoneSystem(
  { haptics, screen, sharing, appState, backHandler, version }: Libraries,
  phone: Phone,
): System {
  let isSharing = false;
  let holds = 0;
  return {
    version: version ?? 'unknown',
    decimalMark: localDecimalMark(),
    haptic(kind) {
      const { Success, Error } = haptics.NotificationFeedbackType;
      const felt =
        kind === 'press' ? haptics.selectionAsync() : haptics.notificationAsync(kind === 'success' ? Success : Error);
      // Some phones have no motor, and nothing depends on one.
      felt.catch(() => undefined);
    },
    async share({ uri, name, mime }) {
      // A second sheet over the first throws on Android.
      if (isSharing) return;
      isSharing = true;
      try {
        await sharing.shareAsync(uri, { mimeType: mime, dialogTitle: name });
      } finally {
        isSharing = false;
      }
    },
    keepAwake() {
      const tag = `hold ${(holds += 1)}`;
      // Both reject on Android when there is no screen to keep on.
      const held = Promise.allSettled([screen.activateKeepAwakeAsync(tag)]);
      return () => void Promise.allSettled([held.then(() => screen.deactivateKeepAwake(tag))]);
    },
    onBackButton(listener) {
      const subscription = backHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    onVisibilityChange(listener) {
      const subscriptions = [
        // iOS is "inactive" behind its own prompts and sheets, where the app still runs.
        appState.addEventListener('change', (state) => state !== 'inactive' && listener(state === 'active')),
        // Android's quick settings can switch a radio without the app ever leaving the front.
        phone.androidApi ? appState.addEventListener('focus', () => listener(true)) : undefined,
      ];
      return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
  };
}
