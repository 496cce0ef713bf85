import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { deviceSystem } from '../system';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

beforeEach(() => reloadAppAsync.mockClear());

test('a change of layout direction is stored before the restart', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await deviceSystem.setLayoutDirection(true);

  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('an unchanged layout direction causes no restart', async () => {
  await deviceSystem.setLayoutDirection(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
