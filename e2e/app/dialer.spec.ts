import type { Page } from '@playwright/test';

import type { ApiAccount } from '../../dev/accounts';
import { expect, test } from '../support/fixtures';
import { getButton, getText, pressButton, setDeviceSwitch } from '../support/phone';
import { pullRecords, pushContact, pushRecord, pushStaticList } from '../support/records';

/** Creates a list of "Lead 1" with +15125550101, and so on. */
async function pushLeadList(manager: ApiAccount, leadCount: number) {
  const contactIds = [];
  for (let position = 1; position <= leadCount; position += 1) {
    contactIds.push(
      await pushContact(manager, {
        firstName: 'Lead',
        lastName: String(position),
        phones: [`+1512555010${position}`],
      }),
    );
  }
  return pushStaticList(manager, 'Renewals', contactIds);
}

async function logCall(phone: Page, outcome: string) {
  for (const name of ['Call', 'End call', outcome]) await pressButton(phone, name);
}

test.beforeEach(async ({ manager }) => {
  await pushRecord(
    manager,
    'organization',
    { callingStartMinute: 0, callingEndMinute: 24 * 60 },
    manager.organization.id,
  );
});

test(
  'Sweep leaves out a Do-Not-Call contact and completes after four outcomes',
  { tag: '@acceptance-03' },
  async ({ manager, openPhone }) => {
    const listId = await pushLeadList(manager, 5);
    await pushRecord(manager, 'dncEntry', {
      phone: '+15125550103',
      addedAt: new Date().toISOString(),
    });
    const phone = await openPhone(manager, `/campaigns/new?listId=${listId}`);
    await expect(getText(phone, '4 contacts in the queue')).toBeVisible();
    await expect(phone.getByLabel('On Do-Not-Call list: 1')).toBeVisible();

    await pressButton(phone, 'Start calling');
    await expect(getText(phone, '1/4')).toBeVisible();
    for (const outcome of ['Connected', 'No answer', 'Voicemail', 'Busy'])
      await logCall(phone, outcome);

    await expect(getText(phone, 'Campaign completed')).toBeVisible();
    await expect(phone.getByLabel('Connect rate: 25%')).toBeVisible();
    await expect
      .poll(() => pullRecords(manager, 'campaign'))
      .toMatchObject([{ status: 'completed', cursor: 4 }]);
  },
);

test(
  'FastDial offers the no-answer template and dials on unless cancelled',
  { tag: '@acceptance-04' },
  async ({ manager, openPhone }) => {
    const listId = await pushLeadList(manager, 3);
    await pushRecord(manager, 'template', {
      name: 'Tried you',
      channel: 'sms',
      body: 'Hi {{fullName}}, I just called.',
    });
    const phone = await openPhone(manager, `/campaigns/new?listId=${listId}`);
    await expect(getText(phone, '3 contacts in the queue')).toBeVisible();
    await phone.getByRole('radio', { name: 'FastDial' }).click();
    await pressButton(phone, /^Template when there's no answer/);
    await phone.getByRole('radio', { name: 'Tried you' }).click();
    await pressButton(phone, 'Start calling');

    await logCall(phone, 'No answer');
    await expect(getButton(phone, 'Send text')).toContainText('Tried you');
    await expect(getText(phone, '+15125550102')).toBeVisible();

    await pressButton(phone, 'End call');
    await pressButton(phone, 'No answer');
    // A click would wait for the sheet's closing animation, which could outlast the countdown.
    await getButton(phone, 'Cancel').dispatchEvent('click');
    await pressButton(phone, 'Send text');
    await expect(getText(phone, 'Hi Lead 2, I just called.')).toBeVisible();
    await pressButton(phone, 'Send as iOS');

    await expect(getButton(phone, 'Send text')).toBeHidden();
    await expect(getButton(phone, 'Call')).toBeVisible();
    await expect(getText(phone, '+15125550103')).toBeHidden();
  },
);

test('offline outcomes survive a restart during a call and reach a second device', async ({
  manager,
  openPhone,
}) => {
  const listId = await pushLeadList(manager, 3);
  const phone = await openPhone(manager, `/campaigns/new?listId=${listId}`);
  await expect(getText(phone, '3 contacts in the queue')).toBeVisible();
  await setDeviceSwitch(phone, 'Airplane mode', true);
  await pressButton(phone, 'Start calling');
  await logCall(phone, 'Connected');
  await pressButton(phone, 'Call');
  await expect(getText(phone, '+15125550102')).toBeVisible();

  await phone.reload();
  await pressButton(phone, 'Voicemail');
  await expect(getText(phone, '3 pending')).toBeVisible();
  await setDeviceSwitch(phone, 'Airplane mode', false);

  const secondPhone = await openPhone(manager, '/campaigns');
  await pressButton(secondPhone, /Renewals.*2 of 3 done/);
  await expect(secondPhone.getByLabel('Connected: 1')).toBeVisible();
  await expect(secondPhone.getByLabel('Voicemail: 1')).toBeVisible();
});
