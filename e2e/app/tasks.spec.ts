import { expect, test } from '../support/fixtures';
import { getText, pressButton } from '../support/phone';
import { pullRecords, pushContact, pushRecord } from '../support/records';

test('a reminder set on another device opens its task', async ({ manager, openPhone }) => {
  const contactId = await pushContact(manager);
  const phone = await openPhone(manager);
  await expect(getText(phone, "You're all caught up")).toBeVisible();

  await pushRecord(manager, 'task', {
    title: 'Confirm site visit',
    contactId,
    dueAt: new Date(Date.now() + 8000).toISOString(),
    remindMinutesBefore: 0,
  });
  await pressButton(phone, 'Open notification');
  await pressButton(phone, 'Mark as done');

  await expect.poll(() => pullRecords(manager, 'task')).toMatchObject([{ done: true }]);
});
