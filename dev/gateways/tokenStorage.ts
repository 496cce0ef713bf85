import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/gateways/tokenStorage';

const CREDENTIALS_KEY = 'callstride.dev.credentials';

export const fakeTokenStorage: TokenStorage = {
  loadCredentials: async () => JSON.parse((await AsyncStorage.getItem(CREDENTIALS_KEY)) ?? 'null'),
  saveCredentials: (credentials) =>
    AsyncStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clearCredentials: () => AsyncStorage.removeItem(CREDENTIALS_KEY),
};
