import { screen, waitFor } from '@testing-library/react-native';

import type { SalesforceConnection, SalesforceStatus } from '@/services/salesforce';
import { fakeGateways } from '@dev/gateways';
import { createSignedInDevice } from '@dev/testing/device';
import { launchApp, pressControl } from '@dev/testing/renderApp';

function buildConnection(fields: Partial<SalesforceConnection> = {}): SalesforceConnection {
  return {
    environment: 'production',
    instanceHost: 'acme.example',
    isSyncing: false,
    lastSyncedAt: null,
    errorCode: null,
    hasDncAccess: true,
    linkedCount: 0,
    pulledCount: 0,
    pushedCount: 0,
    recordErrorCount: 0,
    recordErrors: [],
    ...fields,
  };
}

async function renderScreen(fields: Partial<SalesforceStatus>) {
  const status = { isConfigured: true, connection: null, ...fields };
  const openUrl = jest.fn();
  const device = await createSignedInDevice({
    gateways: { system: { ...fakeGateways.system, openUrl } },
  });
  device.api.setRoute('GET /salesforce/connection', () => status);
  device.api.setRoute('DELETE /salesforce/connection', () => (status.connection = null));
  device.api.setRoute('POST /salesforce/authorizations', ({ body: { environment } }) => ({
    url: `https://${environment}.example`,
  }));
  await launchApp(device, '/settings/salesforce');
  return openUrl;
}

test("reconnects through the connection's own environment", async () => {
  const connection = buildConnection({ environment: 'sandbox', errorCode: 'salesforce_reconnect' });
  const openUrl = await renderScreen({ connection });

  await pressControl('Reconnect');

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('https://sandbox.example'));
});

test('offers no connection on a server without Salesforce settings', async () => {
  await renderScreen({ isConfigured: false });

  expect(await screen.findByText(/hasn't been set up/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect Salesforce' })).toBeNull();
});

test('lists a refused contact with its reason', async () => {
  const contact = { contactId: '1', firstName: 'Maya', lastName: 'Alvarez', phones: [] };
  const recordErrors = [
    { ...contact, errorCode: 'STRING_TOO_LONG', errorMessage: 'City: too large' },
  ];

  await renderScreen({ connection: buildConnection({ recordErrorCount: 1, recordErrors }) });

  expect(await screen.findByRole('button', { name: 'City: too large' })).toBeOnTheScreen();
});

test('warns when the Do Not Call field is hidden', async () => {
  await renderScreen({ connection: buildConnection({ hasDncAccess: false }) });

  expect(await screen.findByText("Opt-outs aren't syncing")).toBeOnTheScreen();
});

test('disconnects after confirmation', async () => {
  await renderScreen({ connection: buildConnection() });

  await pressControl(/^Disconnect Salesforce/);
  await pressControl('Disconnect');

  expect(await screen.findByRole('button', { name: 'Connect Salesforce' })).toBeOnTheScreen();
});
