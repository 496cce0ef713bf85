import { screen, waitFor } from '@testing-library/react-native';

import { setOffline } from '@dev/deviceStore';
import { createSignedInDevice, type DeviceOptions } from '@dev/testing/device';
import { HttpError } from '@dev/testing/inMemoryApi';
import { buildMember } from '@dev/testing/records';
import { killApp, launchApp, pressControl } from '@dev/testing/renderApp';

const rep = buildMember({ name: 'Jordan Okafor', role: 'rep' });
const report = {
  outcomeCounts: { connected: 3, no_answer: 1 },
  activityCounts: { call: 4, sms: 2, email: 2 },
  reps: [
    { repId: 'unassigned', name: 'Elena Kim', assignedCount: 0, workedCount: 0 },
    { repId: rep.id, name: rep.name, assignedCount: 10, workedCount: 4 },
  ],
};

async function renderReports(options?: DeviceOptions, handleRequest = jest.fn(() => report)) {
  const device = await createSignedInDevice({ records: { member: [rep] }, ...options });
  device.api.setRoute('GET /reports/activity', handleRequest);
  await launchApp(device, '/reports');
  return { device, handleRequest };
}

test('reps are ranked by productivity, with a dash for no assigned contacts', async () => {
  await renderReports();

  const rows = await screen.findAllByLabelText(/^(Elena Kim|Jordan Okafor),/);

  expect(rows[0]).toHaveAccessibleName('Jordan Okafor, 40%, 4 of 10 contacts worked');
  expect(rows[1]).toHaveAccessibleName('Elena Kim, —, No contacts assigned');
});

test('the table breaks a slice down by type, and stays open for another period', async () => {
  await renderReports();

  await pressControl('Show Activity types as a table');
  await pressControl('Month', 'tab');

  expect(await screen.findByLabelText('Messages, 4, 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email, 2, 25%')).toBeOnTheScreen();
});

test('a manager filters the report by rep', async () => {
  const { handleRequest } = await renderReports();

  await pressControl('Show figures for: All reps');
  await pressControl('Jordan Okafor', 'radio');

  await waitFor(() =>
    expect(handleRequest.mock.lastCall).toMatchObject([{ query: { repId: rep.id } }]),
  );
});

test('a rep has no rep filter', async () => {
  await renderReports({ member: { role: 'rep' } });

  await screen.findByText('Call outcomes');

  expect(screen.queryByText('All reps')).not.toBeOnTheScreen();
});

test('the last report is shown with its age after an offline restart', async () => {
  const { device } = await renderReports();
  await screen.findByLabelText('Connected: 3');
  killApp();
  setOffline(true);

  await launchApp(device, '/reports');

  expect(await screen.findByText('Showing the last saved report')).toBeOnTheScreen();
  expect(screen.getByText(/^Updated: /)).toBeOnTheScreen();
  expect(screen.getByLabelText('Connected: 3')).toBeOnTheScreen();
});

test('a failed first request can be retried', async () => {
  const handleRequest = jest.fn<typeof report, []>(() => {
    throw new HttpError(429, 'rate_limited');
  });
  await renderReports({}, handleRequest);
  await screen.findByText("Couldn't load this");
  handleRequest.mockImplementation(() => report);

  await pressControl('Retry');

  expect(await screen.findByLabelText('Connected: 3')).toBeOnTheScreen();
});
