import type * as SecureStore from 'expo-secure-store';
import type { Keystore } from '@/device/keystore';

type Library = Pick<
  typeof SecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
>;

export function secureKeystore(library: Library): Keystore {
  // Readable while the phone is locked in a pocket, and never moved to another phone.
  const options = { keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    get: (name) => library.getItemAsync(name, options),
    set: (name, value) => library.setItemAsync(name, value, options),
    remove: (name) => library.deleteItemAsync(name, options),
  };
}
