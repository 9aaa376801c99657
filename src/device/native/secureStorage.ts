import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../deviceAdapters';

/** Keeps a session out of iOS backups: restored on a second device, it would duplicate receipt numbers. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
};
