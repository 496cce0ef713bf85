import { screen } from '@testing-library/react-native';

import * as accountService from '@/services/account';
import { createSignedInDevice } from '@dev/testing/device';
import { launchApp, pressControl } from '@dev/testing/renderApp';

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

test.each([
  ['opening the database', ({ gateways }) => jest.spyOn(gateways.database, 'openDatabase')],
  ['reading the token', ({ gateways }) => jest.spyOn(gateways.tokenStorage, 'loadCredentials')],
  ['loading the first screen', () => jest.spyOn(accountService, 'getAccount')],
])('after a failure in %s, Retry opens Home', async (_, spyOnStep) => {
  const device = await createSignedInDevice();
  spyOnStep(device).mockRejectedValueOnce(new Error('I/O error'));
  await launchApp(device);

  await pressControl('Retry');

  expect(await screen.findByRole('heading', { name: /Good \w+, Sam/ })).toBeOnTheScreen();
});
