import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { Credentials, TokenStorage } from '../tokenStorage';

const STORAGE_KEY = 'callstride.credentials';
// Keeps the token out of the backups that iOS restores onto another phone.
const SAVE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async loadCredentials() {
    const json = await getItemAsync(STORAGE_KEY);
    return json ? (JSON.parse(json) as Credentials) : null;
  },
  saveCredentials: (credentials) =>
    setItemAsync(STORAGE_KEY, JSON.stringify(credentials), SAVE_OPTIONS),
  clearCredentials: () => deleteItemAsync(STORAGE_KEY),
};
