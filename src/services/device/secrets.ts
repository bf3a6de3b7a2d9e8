import * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from '../services';

// A refreshed token must still be saved when the screen has just locked, and stay on this phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A key may hold only letters, digits, `.`, `-` and `_`. */
export const secrets: SecretStorage = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
