import { expect, test } from '../support/fixtures';
import { getText, pressButton } from '../support/phone';
import { pullRecords, pushContact, pushRecord } from '../support/records';

test('a reminder set on another device opens its task', async ({ manager, openPhone }) => {
  const contactId = await pushContact(manager);
  const dueAt = new Date(Date.now() + 600_000);
  const phone = await openPhone(manager);
  await expect(getText(phone, "You're all caught up")).toBeVisible();

  await pushRecord(manager, 'task', {
    title: 'Confirm site visit',
    contactId,
    dueAt: dueAt.toISOString(),
    remindMinutesBefore: 0,
  });
  await expect
    .poll(() => phone.evaluate(() => localStorage.getItem('callstride.dev.notifications') ?? ''))
    .toContain('Confirm site visit');
  await phone.clock.setSystemTime(dueAt);
  await pressButton(phone, 'Open notification');
  await pressButton(phone, 'Mark as done');

  await expect.poll(() => pullRecords(manager, 'task')).toMatchObject([{ done: true }]);
});
