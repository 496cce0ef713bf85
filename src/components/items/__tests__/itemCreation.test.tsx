import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '@dev/testing/renderApp';

test('an item created from the invoice editor becomes one line', async () => {
  await renderApp('/invoices/new');
  await pressControl('Add item');
  await pressControl('New item');
  await fillField('Name', 'Smoke alarm');
  await fillField('Unit price', '49.5');

  await pressControl('Save item');

  expect(await screen.findByLabelText('Subtotal: $49.50')).toBeOnTheScreen();
});
