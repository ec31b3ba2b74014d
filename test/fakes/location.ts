import type {
  LocationCallback,
  LocationOptions,
  LocationPermissionResponse,
  LocationSubscription,
} from 'expo-location';
import type { LocationLibrary } from '@/device/adapters/location';
import type { Fix } from '@/device/location';
import { permission } from '@/test/fakes/phone';

/** expo-location: a watch passes on old fixes, never times out, and may hand over its subscription late. */
export class FakeLocation implements LocationLibrary {
  readonly Accuracy: LocationLibrary['Accuracy'] = { Highest: 5 };
  readonly watchers = new Set<LocationCallback>();
  permission: LocationPermissionResponse = permission('granted');
  isOn = true;
  subscribingTakesMs = 0;
  lastOptions: LocationOptions | undefined;

  getForegroundPermissionsAsync = async (): Promise<LocationPermissionResponse> => this.permission;
  requestForegroundPermissionsAsync = this.getForegroundPermissionsAsync;
  hasServicesEnabledAsync = async (): Promise<boolean> => this.isOn;

  async watchPositionAsync(options: LocationOptions, callback: LocationCallback): Promise<LocationSubscription> {
    this.lastOptions = options;
    this.watchers.add(callback);
    await new Promise((resolve) => setTimeout(resolve, this.subscribingTakesMs));
    return { remove: () => void this.watchers.delete(callback) };
  }

  give({ lat = 51.5074, lon = -0.1278, accuracyM = 5, timestamp = Date.now(), mocked }: Partial<Fix> = {}): void {
    const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
    const coords = { ...unknown, latitude: lat, longitude: lon, accuracy: accuracyM };
    for (const watcher of [...this.watchers]) watcher({ coords, timestamp, mocked });
  }
}
