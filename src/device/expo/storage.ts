import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';

import type { KeyValueStorage } from '../devices';

export const preferences: KeyValueStorage = {
  get: (key) => Storage.getItemAsync(key),
  set: (key, value) => Storage.setItemAsync(key, value),
  remove: async (key) => void (await Storage.removeItemAsync(key)),
};

/** A sync can finish after the screen locks, and no backup carries a token to another phone. */
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: KeyValueStorage = {
  // Android throws when it has lost the key that encrypts a value, so the value is gone.
  get: (key) => SecureStore.getItemAsync(key, keychain).catch(() => null),
  set: (key, value) => SecureStore.setItemAsync(key, value, keychain),
  remove: (key) => SecureStore.deleteItemAsync(key, keychain),
};
