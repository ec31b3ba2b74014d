import type * as KeepAwake from 'expo-keep-awake';
import type { PermissionsAndroidStatic } from 'react-native';
import type BackgroundActions from 'react-native-background-actions';
import type { Background } from '@/device/background';

const TAG = 'ingestion';
const ANDROID_13 = 33;

export function foregroundService(
  service: Pick<typeof BackgroundActions, 'start' | 'stop'>,
  permissions: Pick<PermissionsAndroidStatic, 'request'>,
  androidApi: number,
): Background {
  return {
    continuesWhenHidden: true,
    async hold() {
      // A refusal only hides the notification. The service runs all the same.
      if (androidApi >= ANDROID_13) await permissions.request('android.permission.POST_NOTIFICATIONS');
      // Timers run for as long as the task is pending, and `stop` ends it from outside.
      await service.start(() => new Promise(() => undefined), {
        taskName: TAG,
        taskTitle: 'Sealbook is logging',
        taskDesc: 'Sensor readings are being sealed on this phone.',
        taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
        linkingURI: 'sealbook://monitor',
        foregroundServiceType: ['connectedDevice'],
      });
    },
    release: () => service.stop(),
  };
}

export function awakeScreen(
  library: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>,
): Background {
  return {
    continuesWhenHidden: false,
    hold: () => library.activateKeepAwakeAsync(TAG),
    release: () => library.deactivateKeepAwake(TAG),
  };
}
