import type { PermissionsAndroidStatic } from 'react-native';
import type { BackgroundTaskOptions, default as BackgroundActions } from 'react-native-background-actions';
import type { Background } from '@/device/background';
import type { System } from '@/device/system';

const TAG = 'ingestion';
const ANDROID_13 = 33;
const START_WAIT_MS = 10_000;

const NOTIFICATION: BackgroundTaskOptions = {
  taskName: TAG,
  taskTitle: 'Sealbook is logging',
  taskDesc: 'Sensor readings are being sealed on this phone.',
  taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
  linkingURI: 'sealbook://monitor',
  foregroundServiceType: ['connectedDevice'],
};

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
      // `start` resolves before the service is up, and may fail silently, so the task's own start is what counts.
      await new Promise<void>((resolve, reject) => {
        const task = (): Promise<void> => {
          resolve();
          // Timers run for as long as the task is pending, and `stop` ends it from outside.
          return new Promise(() => undefined);
        };
        service.start(task, NOTIFICATION).catch(reject);
        setTimeout(() => reject(new Error('Android did not start the logging service. Try again.')), START_WAIT_MS);
      });
    },
    release: () => service.stop(),
  };
}

export function awakeScreen(system: Pick<System, 'keepAwake'>): Background {
  let letSleep: (() => void) | undefined;
  return {
    continuesWhenHidden: false,
    hold: async () => void (letSleep = system.keepAwake()),
    release: async () => letSleep?.(),
  };
}
