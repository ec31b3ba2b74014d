import type { PermissionResponse } from 'expo';
import type * as Linking from 'expo-linking';
import type { Access, AccessState, Capability } from '@/device/access';

/** What the adapters know of the phone that they run on. */
export interface Phone {
  /** Null on iOS. */
  androidApi: number | null;
  linking: Pick<typeof Linking, 'openSettings' | 'sendIntent'>;
}

/** Opens one of Android's settings pages, or the app's own, which is the only one that iOS offers. */
export function openSettings({ androidApi, linking }: Phone, androidPage?: string): Promise<void> {
  return androidApi && androidPage ? linking.sendIntent(`android.settings.${androidPage}`) : linking.openSettings();
}

export function stateOf({ granted, status, canAskAgain }: PermissionResponse): AccessState {
  if (granted) return 'granted';
  if (`${status}` === 'undetermined') return 'notAsked';
  return canAskAgain ? 'denied' : 'deniedForGood';
}

export function permissionAccess(
  capability: Capability,
  phone: Phone,
  get: () => Promise<PermissionResponse>,
  ask: () => Promise<PermissionResponse>,
): Access {
  return {
    capability,
    read: async () => stateOf(await get()),
    request: async () => stateOf(await ask()),
    openSettings: () => openSettings(phone),
  };
}
