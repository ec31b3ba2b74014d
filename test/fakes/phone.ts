import type { PermissionResponse, PermissionStatus } from 'expo';
import type { Permission, PermissionStatus as AndroidAnswer } from 'react-native';
import type { RadioPhone } from '@/device/adapters/bluetoothAccess';

/** The operating system's side of permissions and settings. */
export class FakePhone implements RadioPhone {
  readonly opened: string[] = [];
  readonly asked: Permission[] = [];
  answer: AndroidAnswer = 'granted';
  locationIsOn = true;

  readonly linking: RadioPhone['linking'] = {
    openSettings: async () => void this.opened.push('app'),
    sendIntent: async (action) => void this.opened.push(action),
  };

  readonly permissions: RadioPhone['permissions'] = {
    check: async (permission) => this.asked.includes(permission) && this.answer === 'granted',
    requestMultiple: async (permissions) => {
      this.asked.push(...permissions);
      return Object.fromEntries(permissions.map((name) => [name, this.answer])) as Record<Permission, AndroidAnswer>;
    },
  };

  constructor(readonly androidApi: number | null = 35) {}

  async isLocationOn(): Promise<boolean> {
    return this.locationIsOn;
  }
}

export function permission(status: `${PermissionStatus}`, canAskAgain = true): PermissionResponse {
  return { status: status as PermissionStatus, granted: status === 'granted', canAskAgain, expires: 'never' };
}
