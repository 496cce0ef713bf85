import { screen } from '@testing-library/react-native';

import { createDevice } from '@dev/testing/device';
import { VALID_CODE } from '@dev/testing/inMemoryApi';
import { fillField, launchApp, pressControl, renderApp } from '@dev/testing/renderApp';

async function requestCode(email) {
  await launchApp(createDevice());
  await fillField('Work email', email);
  await pressControl('Email me a code');
}

test('the right code opens Home', async () => {
  await requestCode('sam@acme.example');

  await fillField('6-digit code', VALID_CODE);

  expect(await screen.findByRole('heading', { name: /Good \w+, Sam/ })).toBeOnTheScreen();
});

test('a wrong code is reported beside the field', async () => {
  await requestCode('sam@acme.example');

  await fillField('6-digit code', '000000');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('an invalid email is reported beside the field', async () => {
  await requestCode('sam');

  expect(await screen.findByText('Enter an email like name@company.com.')).toBeOnTheScreen();
});

test('a new organization opens onboarding', async () => {
  await renderApp('/', { organization: { isOnboarded: false } });

  expect(await screen.findByText('Set up your company')).toBeOnTheScreen();
});

test('an invited member gives their name before Home', async () => {
  await renderApp('/', { member: { name: '', role: 'rep' } });

  await fillField('Your name', 'Jordan Okafor');
  await pressControl('Get started');

  expect(await screen.findByRole('heading', { name: /Good \w+, Jordan/ })).toBeOnTheScreen();
});
