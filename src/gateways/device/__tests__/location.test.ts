import * as Location from 'expo-location';

import { deviceLocation } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const nativeModule = jest.mocked(Location);

function mockPosition(accuracy: number | null) {
  const coords = { latitude: 30.27, longitude: -97.74, accuracy };
  nativeModule.getCurrentPositionAsync.mockResolvedValue({ coords } as Location.LocationObject);
}

test('a position carries its accuracy', async () => {
  mockPosition(8);

  expect(await deviceLocation.getPosition()).toEqual({ lat: 30.27, lng: -97.74, accuracyM: 8 });
});

test.each([null, -1])('a position with accuracy=%s is rejected', async (accuracy) => {
  mockPosition(accuracy);

  await expect(deviceLocation.getPosition()).rejects.toThrow('invalid position');
});

test.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])('granted=%s and isEnabled=%s give isReady=%s', async (granted, isEnabled, expected) => {
  nativeModule.getForegroundPermissionsAsync.mockResolvedValue({
    granted,
  } as Location.LocationPermissionResponse);
  nativeModule.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

  expect(await deviceLocation.isReady()).toBe(expected);
});
