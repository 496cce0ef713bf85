import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';

import type { NetworkGateway } from '../network';

export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');
  return apiUrl;
}

export const deviceNetwork: NetworkGateway = {
  // isConnected is null while the state is unknown, which counts as online.
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
