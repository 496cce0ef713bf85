import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Credentials, TokenStorage } from '../tokenStorage';

const STORAGE_KEY = 'callstride.credentials';

export const secureTokenStorage: TokenStorage = {
  async loadCredentials() {
    const json = await getItemAsync(STORAGE_KEY);
    return json ? (JSON.parse(json) as Credentials) : null;
  },
  saveCredentials: (credentials) => setItemAsync(STORAGE_KEY, JSON.stringify(credentials)),
  clearCredentials: () => deleteItemAsync(STORAGE_KEY),
};
