import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  return { ...mock, makeMutable: mock.useSharedValue, useReducedMotion: () => false };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', decimalSeparator: '.' },
  ]),
  getCalendars: jest.fn(() => [{ timeZone: 'America/Chicago' }]),
}));

// Records every zustand store, so that each test starts from the initial state.
const mockStores = new Set();
jest.mock('zustand/vanilla', () => ({
  createStore(initializer) {
    const store = jest.requireActual('zustand/vanilla').createStore(initializer);
    mockStores.add(store);
    return store;
  },
}));

// Emitted by gluestack on import, and by sheets and swipe rows without their native parts.
const IGNORED_WARNINGS =
  /SafeAreaView has been deprecated|scrollable node handle|gesture are worklets/;
for (const level of ['warn', 'error']) {
  const logMessage = console[level];
  console[level] = (...args) => IGNORED_WARNINGS.test(args[0]) || logMessage(...args);
}

// Measured on the fake clock that renderRouter installs.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  jest.clearAllTimers();
  jest.useRealTimers();
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.clear();
});
