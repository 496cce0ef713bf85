import NetInfo from '@react-native-community/netinfo';

import { deviceNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s is reported as isOnline=%s', (isConnected, expectedIsOnline) => {
  NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected }));
  const listener = jest.fn();

  deviceNetwork.subscribeToConnectivity(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
