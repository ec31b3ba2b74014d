import type { Permission, PermissionsAndroidStatic } from 'react-native';
import type { BleManager } from 'react-native-ble-plx';
import type { Access, AccessState } from '@/device/access';
import { openSettings, type Phone } from '@/device/adapters/permissions';

export interface RadioPhone extends Phone {
  permissions: Pick<PermissionsAndroidStatic, 'check' | 'requestMultiple'>;
  isLocationOn(): Promise<boolean>;
}

type Radio = Pick<BleManager, 'onStateChange'>;

const ANDROID_12 = 31;

const RADIO_STATES: Record<string, AccessState | undefined> = {
  PoweredOn: 'granted',
  PoweredOff: 'switchedOff',
  Unauthorized: 'deniedForGood',
  Unsupported: 'noHardware',
};

const SETTINGS_PAGES: Partial<Record<AccessState, string>> = {
  switchedOff: 'BLUETOOTH_SETTINGS',
  locationOff: 'LOCATION_SOURCE_SETTINGS',
};

/** The radio is Unknown at first, and on iOS for as long as the permission prompt is up. */
function settledState(radio: Radio): Promise<AccessState> {
  return new Promise((resolve) => {
    const subscription = radio.onStateChange((radioState) => {
      const state = RADIO_STATES[radioState];
      if (!state) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

export function bluetoothAccess(radio: () => Radio, phone: RadioPhone): Access {
  const { androidApi, permissions } = phone;
  const scansByLocation = androidApi !== null && androidApi < ANDROID_12;
  const needed: Permission[] = scansByLocation
    ? ['android.permission.ACCESS_FINE_LOCATION']
    : ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  // Neither system tells whether it has asked before, so this holds the answer since launch.
  let answer: AccessState = 'notAsked';

  async function read(): Promise<AccessState> {
    // On iOS, making the manager is what asks the user.
    if (!androidApi) return answer === 'notAsked' ? answer : settledState(radio());
    const state = await settledState(radio());
    const isAllowed = (await Promise.all(needed.map((permission) => permissions.check(permission)))).every(Boolean);
    if (state !== 'noHardware' && !isAllowed) return answer;
    return state === 'granted' && scansByLocation && !(await phone.isLocationOn()) ? 'locationOff' : state;
  }

  return {
    capability: 'bluetooth',
    read,
    async request() {
      const results = androidApi ? Object.values(await permissions.requestMultiple(needed)) : [];
      answer = results.includes('never_ask_again') ? 'deniedForGood' : 'denied';
      return read();
    },
    openSettings: (state) => openSettings(phone, SETTINGS_PAGES[state]),
  };
}
