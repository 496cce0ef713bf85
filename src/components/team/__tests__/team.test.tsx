import { screen } from '@testing-library/react-native';

import { fakePush } from '@dev/FakePushGateway';
import { createSignedInDevice, type DeviceOptions } from '@dev/testing/device';
import { HttpError } from '@dev/testing/inMemoryApi';
import { buildContact, buildMember } from '@dev/testing/records';
import { fillField, launchApp, pressControl, renderApp } from '@dev/testing/renderApp';

const JORDAN = buildMember({ name: 'Jordan Okafor', role: 'rep' });
const ELENA = buildMember({ name: 'Elena Kim', role: 'rep' });
const JORDAN_FIGURES = { assignedCount: 10, workedCount: 4, lastSyncedAt: '2020-03-09T12:00:00Z' };

async function renderTeam(url: string, options?: DeviceOptions) {
  const device = await createSignedInDevice({
    records: { member: [JORDAN, ELENA], contact: [buildContact(), buildContact(), buildContact()] },
    ...options,
  });
  device.api.setRoute('GET /team', () => ({ members: [{ ...JORDAN, ...JORDAN_FIGURES }] }));
  await launchApp(device, url);
  return device;
}

test("Team shows a rep's assigned and worked counts", async () => {
  await renderTeam('/team');

  expect(await screen.findByText('4 of 10 contacts worked')).toBeOnTheScreen();
});

test.each([
  ['priya@', /Enter an email like/],
  ['priya@acme.example', /belongs to another company/],
])('inviting %s shows the error beside the field', async (email, expectedError) => {
  const { api } = await renderTeam('/team');
  api.setRoute('POST /team/invitations', () => Promise.reject(new HttpError(409, 'email_in_use')));

  await pressControl('Invite rep');
  await fillField('Their work email', email);
  await pressControl('Send invitation');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('inviting without a free seat offers the plans', async () => {
  await renderTeam('/team', { organization: { seatCount: 3 } });

  await pressControl('Invite rep');

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test("the removal dialog shows when the rep's phone last synced", async () => {
  await renderTeam(`/team/${JORDAN.id}?tab=access`);

  await pressControl('Remove from team');

  expect(screen.getAllByText(/Last synced: Mar \d+, 2020/)).toHaveLength(2);
});

test('assigning to all reps previews an even split', async () => {
  await renderTeam('/team/assign');

  await pressControl('All reps');

  expect(await screen.findByRole('checkbox', { name: 'Gets 2 contacts' })).toHaveTextContent(
    /Elena/,
  );
  expect(screen.getByRole('checkbox', { name: 'Gets 1 contact' })).toHaveTextContent(/Jordan/);
});

test('push messages about new leads are merged', async () => {
  await renderApp('/settings', { member: { role: 'rep' } });
  await screen.findByText('Sign out');

  fakePush.emitMessage({ kind: 'leads_assigned', recordCount: 10 });
  fakePush.emitMessage({ kind: 'leads_assigned', recordCount: 2 });

  expect(await screen.findByText('You have 12 new leads')).toBeOnTheScreen();
});

test('the last manager deletes the company only after typing its name', async () => {
  const { api } = await renderApp('/settings/delete-account');
  api.setRoute('POST /account/deletion', () => null);
  await pressControl('Delete account and company');
  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();

  await fillField('Type the company name to confirm', 'acme sales');
  await pressControl('Delete forever');

  expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
});

test('Home shows the days left in the trial', async () => {
  const trialEndsAt = new Date(Date.now() + 60 * 60 * 60 * 1000).toISOString();

  await renderApp('/', { organization: { billingStatus: 'trial', trialEndsAt } });

  expect(await screen.findByText('3 days left in your trial')).toBeOnTheScreen();
});

test('the read-only banner tells a rep who can subscribe', async () => {
  await renderApp('/settings', {
    member: { role: 'rep' },
    organization: { billingStatus: 'past_due', seatCount: 0 },
    records: { member: [buildMember({ name: 'Dana Whitfield' })] },
  });

  await pressControl(/Read-only until your team subscribes/);

  expect(await screen.findByRole('button', { name: 'Email Dana Whitfield' })).toBeOnTheScreen();
  expect(screen.getByText('Trial ended')).toBeOnTheScreen();
});
