import { secureTokenStorage } from '../tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

const credentials = { token: 'token', memberId: 'member-id' };

test('loads saved credentials', async () => {
  await secureTokenStorage.saveCredentials(credentials);

  expect(await secureTokenStorage.loadCredentials()).toEqual(credentials);
});

test('loads null after clearing', async () => {
  await secureTokenStorage.saveCredentials(credentials);

  await secureTokenStorage.clearCredentials();

  expect(await secureTokenStorage.loadCredentials()).toBeNull();
});
