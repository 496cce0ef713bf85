import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '@dev/testing/renderApp';

test('saves a contact and opens it', async () => {
  await renderApp('/contacts/new');

  await fillField('First name', 'Maya');
  await pressControl('Save contact');

  expect(await screen.findByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
});

test('requires a name or a phone number', async () => {
  await renderApp('/contacts/new');

  await pressControl('Save contact');

  expect(
    await screen.findByText('Enter a first name, last name or phone number.'),
  ).toBeOnTheScreen();
});

test('keeps the input when the email is invalid', async () => {
  await renderApp('/contacts/new');
  await fillField('First name', 'Maya');
  await fillField('Email', 'maya@');

  await pressControl('Save contact');

  expect(await screen.findByText('Enter an email like name@company.com.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Maya')).toBeOnTheScreen();
});

test('saves an incomplete number as not callable', async () => {
  await renderApp('/contacts/new');
  await fillField('Phone', '555');

  await pressControl('Save contact');
  await pressControl('Details', 'tab');

  expect(await screen.findByText('Not callable')).toBeOnTheScreen();
});

test('asks before discarding edits', async () => {
  await renderApp('/contacts/new');
  await fillField('First name', 'Maya');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
