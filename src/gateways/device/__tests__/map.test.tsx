import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { fitRegion } from '@/domain/geo';

import { deviceMap } from '../map';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View, Circle: View, PROVIDER_GOOGLE: 'google' };
});

test('the map is unavailable in a build without an API key', () => {
  expect(deviceMap.isAvailable).toBe(false);
});

test('pressing a marker selects its pin', () => {
  const pin = { id: 'pin1', label: 'Maya Alvarez', lat: 30.27, lng: -97.74, hue: 'red' } as const;
  const onSelectPin = jest.fn();
  render(
    <deviceMap.MapView
      region={fitRegion(pin)}
      pins={[pin]}
      onSelectPin={onSelectPin}
      onLoad={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByLabelText('Maya Alvarez'));

  expect(onSelectPin).toHaveBeenCalledWith('pin1');
});

test("directions pass the encoded address to the platform's maps app", async () => {
  const expectedPrefix = Platform.select({
    ios: 'https://maps.apple.com/?daddr=',
    android: 'https://www.google.com/maps/dir/?api=1&destination=',
  });

  await deviceMap.openDirections('5th & Main #2');

  expect(openURL).toHaveBeenCalledWith(`${expectedPrefix}5th%20%26%20Main%20%232`);
});
