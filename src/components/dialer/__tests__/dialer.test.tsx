import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { activities, tasks } from '@/db/schema';
import type { ApiRecord } from '@/domain/apiTypes';
import { getContact } from '@/services/contactQueries';
import { buildCampaign, buildLead } from '@dev/testing/campaigns';
import type { DeviceOptions } from '@dev/testing/device';
import { buildSyncedFields, MEMBER_ID } from '@dev/testing/records';
import { advanceTime, killApp, launchApp, pressControl, renderApp } from '@dev/testing/renderApp';

const SECOND_CONTACT_PHONE = '+15125550102';
const OTHER_PHONE = '+15125550199';
const TEMPLATE: ApiRecord<'template'> = {
  ...buildSyncedFields(),
  name: 'Missed you',
  channel: 'sms',
  body: 'Hi {{fullName}}',
  createdBy: MEMBER_ID,
};

function renderDialer(
  fields: Partial<ApiRecord<'campaign'>> = {},
  organization?: DeviceOptions['organization'],
) {
  const contact = [buildLead(1, { phones: ['+15125550101', OTHER_PHONE] }), buildLead(2)];
  const campaign = buildCampaign(contact, fields);
  return renderApp(`/campaigns/${campaign.id}/dial`, {
    organization,
    records: { contact, campaign: [campaign], template: [TEMPLATE] },
  });
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(name);
    await advanceTime(400);
  }
}

function setAppState(state: AppStateStatus) {
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
  );
}

beforeEach(() => void jest.mocked(AppState.addEventListener).mockClear());

test.each([
  ['fastdial', ['No answer']],
  ['sweep', ['No answer', 'Call']],
  ['prospecting', ['No answer', 'Lead', 'Call']],
] as const)('%s reaches the next hand-off with only the taps %j', async (mode, taps) => {
  await renderDialer({ mode });
  await pressButtons('Call', 'End call');

  await pressButtons(...taps);

  expect(await screen.findByText(SECOND_CONTACT_PHONE)).toBeOnTheScreen();
});

test.each([
  ['Cancel', () => pressButtons('Cancel')],
  ['moving to the background', () => setAppState('background')],
  ['leaving the dialer', () => pressButtons('Leave the dialer')],
])('%s stops the countdown', async (_, interruptCountdown) => {
  await renderDialer({ mode: 'fastdial' });
  await pressButtons('Call', 'End call', 'Busy');
  await screen.findByText('Calling in 3…');

  await interruptCountdown();
  await advanceTime(4000);

  expect(screen.queryByText(SECOND_CONTACT_PHONE)).toBeNull();
});

test('sending the offered template pauses the countdown, which then restarts', async () => {
  await renderDialer({ mode: 'fastdial', noAnswerTemplateId: TEMPLATE.id });
  await pressButtons('Call', 'End call', 'No answer');

  await pressButtons('Send text');
  await advanceTime(4000);
  await pressButtons('Send as iOS');

  expect(await screen.findByText('Calling in 3…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send text' })).toBeNull();
});

test("an unanswered call offers the contact's next number", async () => {
  await renderDialer();
  await pressButtons('Call', 'End call', 'No answer');

  await pressButtons('Try next number');

  expect(await screen.findByText(OTHER_PHONE)).toBeOnTheScreen();
});

test('Prospecting saves the stage and the follow-up task', async () => {
  const { db } = await renderDialer({ mode: 'prospecting' });
  await pressButtons('Call', 'End call', 'Connected');

  await pressControl('Next Monday', 'radio');
  await pressButtons('Prospect');

  await screen.findByText('2/2');
  expect((await getContact(db, 'lead-1')).stage).toBe('prospect');
  expect(await db.select().from(tasks)).toMatchObject([{ title: 'Follow up with Lead 1' }]);
});

test('the second tap of a double tap does not choose a stage', async () => {
  const { db } = await renderDialer({ mode: 'prospecting' });
  await pressButtons('Call', 'End call');

  await pressControl('Wrong number');
  fireEvent.press(await screen.findByRole('button', { name: 'Client' }));
  await advanceTime(400);

  expect((await getContact(db, 'lead-1')).stage).toBe('lead');
});

test('"Call anyway" is logged once and holds for the next call', async () => {
  const { db } = await renderDialer(
    { mode: 'fastdial' },
    { callingStartMinute: 0, callingEndMinute: 0 },
  );

  await pressButtons('Call', 'Call anyway', 'End call', 'Busy');

  expect(await screen.findByText(SECOND_CONTACT_PHONE)).toBeOnTheScreen();
  const events = (await db.select().from(activities)).flatMap(({ meta }) => meta.event ?? []);
  expect(events).toEqual(['callingHoursOverridden']);
});

test('the outcome sheet returns after the app is killed during a call', async () => {
  const dialer = { placeCall: jest.fn(() => new Promise<never>(() => undefined)) };
  const device = await renderApp('/contacts/lead-1', {
    gateways: { dialer },
    records: { contact: [buildLead(1)] },
  });
  await pressButtons('Call');
  await waitFor(() => expect(dialer.placeCall).toHaveBeenCalled());

  killApp();
  await launchApp(device);

  expect(await screen.findByText('How did it go?')).toBeOnTheScreen();
});

test('outside a campaign, a dismissed sheet reopens and schedules a callback', async () => {
  const { db } = await renderApp('/contacts/lead-1', { records: { contact: [buildLead(1)] } });
  await pressButtons('Call', 'End call', 'Close');

  await pressButtons('Log your call with Lead 1', 'Callback', 'Next Monday');

  await screen.findByText('Call logged');
  expect(await db.select().from(tasks)).toMatchObject([{ title: 'Call Lead 1 back' }]);
});
