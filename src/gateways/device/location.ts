import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationGateway } from '../location';

export const deviceLocation: LocationGateway = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  isReady: async () => (await getForegroundPermissionsAsync()).granted && hasServicesEnabledAsync(),
  async getPosition() {
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      // By default Android also prompts when only GPS is enabled, and fails if the user declines.
      mayShowUserSettingsDialog: !(await hasServicesEnabledAsync()),
    });
    if (coords.accuracy === null || coords.accuracy < 0) {
      throw new Error(`accuracy=${coords.accuracy} indicates an invalid position`);
    }
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
