import type * as ExpoLocation from 'expo-location';
import { openSettings, type Phone, stateOf } from '@/device/adapters/permissions';
import type { Fix, Locator } from '@/device/location';

export type LocationLibrary = Pick<
  typeof ExpoLocation,
  | 'getForegroundPermissionsAsync'
  | 'requestForegroundPermissionsAsync'
  | 'hasServicesEnabledAsync'
  | 'watchPositionAsync'
> & { Accuracy: Pick<typeof ExpoLocation.Accuracy, 'Highest'> };

export function expoLocator(library: LocationLibrary, phone: Phone): Locator {
  return {
    access: {
      capability: 'location',
      // The switch comes first, since iOS reports every app as denied while it is off.
      read: async () =>
        (await library.hasServicesEnabledAsync())
          ? stateOf(await library.getForegroundPermissionsAsync())
          : 'switchedOff',
      request: async () => stateOf(await library.requestForegroundPermissionsAsync()),
      openSettings: (state) => openSettings(phone, state === 'switchedOff' ? 'LOCATION_SOURCE_SETTINGS' : undefined),
    },
    async isApproximate() {
      const { android, ios } = await library.getForegroundPermissionsAsync();
      return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
    },
    watch(onFix, onError) {
      const subscribing = library.watchPositionAsync(
        {
          accuracy: library.Accuracy.Highest,
          distanceInterval: 0,
          timeInterval: 1000,
          mayShowUserSettingsDialog: false,
        },
        (location) => onFix(toFix(location)),
        onError,
      );
      subscribing.catch(onError);
      let isStopped = false;
      return () => {
        // The subscription can arrive after the search is over.
        if (!isStopped) subscribing.then((subscription) => subscription.remove()).catch(onError);
        isStopped = true;
      };
    },
  };
}

function toFix({ coords: { latitude, longitude, accuracy }, timestamp, mocked }: ExpoLocation.LocationObject): Fix {
  // Android gives 0, and iOS a negative number, for an accuracy that it doesn't know.
  const accuracyM = accuracy !== null && accuracy > 0 ? accuracy : null;
  return { lat: latitude, lon: longitude, accuracyM, timestamp, mocked: mocked === true };
}
