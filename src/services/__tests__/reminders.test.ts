import type { ApiRecord } from '@/domain/apiTypes';
import { fakeNotifications } from '@dev/gateways/notifications';
import { createSignedInDevice } from '@dev/testing/device';
import { buildMember, MEMBER_ID } from '@dev/testing/records';
import { buildTask } from '@dev/testing/taskRecords';

import { claimElapsedReminders, listReminders, reconcileNotifications } from '../reminders';

const NOW_MS = Date.parse('2100-01-04T12:00:00Z');
const notification = { taskId: 'a', title: 'Call back', body: 'Due at 3', triggerTimeMs: NOW_MS };

function getTimestamp(minutesFromNow: number) {
  return new Date(NOW_MS + minutesFromNow * 60_000).toISOString();
}

async function loadReminders(taskFields: Partial<ApiRecord<'task'>>[]) {
  const task = taskFields.map((fields) => buildTask({ remindMinutesBefore: 15, ...fields }));
  const { session, db } = await createSignedInDevice({ records: { task } });
  return { database: session.database, reminders: await listReminders(db, MEMBER_ID, NOW_MS) };
}

test.each([
  ['its offset before the due time', { dueAt: getTimestamp(60) }, 45],
  ['the due time if saved later', { dueAt: getTimestamp(10), updatedAt: getTimestamp(0) }, 10],
])('a reminder triggers at %s', async (_, fields, expectedMinutes) => {
  const { reminders } = await loadReminders([fields]);

  expect(reminders).toMatchObject([{ triggerTimeMs: NOW_MS + expectedMinutes * 60_000 }]);
});

test.each([
  ['is done', { done: true }],
  ['has no offset', { remindMinutesBefore: null }],
  ['belongs to a teammate', { ownerId: buildMember().id }],
  ['was saved after its due time', { dueAt: getTimestamp(-5), updatedAt: getTimestamp(0) }],
])('a task that %s has no reminder', async (_, fields) => {
  expect((await loadReminders([fields])).reminders).toEqual([]);
});

test('only the 60 soonest triggers are listed, regardless of due order', async () => {
  const { reminders } = await loadReminders([
    ...Array.from({ length: 70 }, (_, index) => ({ dueAt: getTimestamp(30 + index) })),
    { title: 'Due last', dueAt: getTimestamp(1445), remindMinutesBefore: 1440 },
  ]);

  expect(reminders).toHaveLength(60);
  expect(reminders[0]?.title).toBe('Due last');
});

test('an elapsed reminder is claimed once', async () => {
  const { database, reminders } = await loadReminders([
    { title: 'Elapsed', dueAt: getTimestamp(10) },
    { title: 'Future', dueAt: getTimestamp(20) },
  ]);

  const firstClaim = await claimElapsedReminders(database, reminders, NOW_MS);
  const secondClaim = await claimElapsedReminders(database, reminders, NOW_MS);

  expect(firstClaim).toMatchObject([{ title: 'Elapsed' }]);
  expect(secondClaim).toEqual([]);
});

test.each([
  ['a new time', [{ ...notification, triggerTimeMs: NOW_MS + 60_000 }]],
  ['a new title', [{ ...notification, title: 'Visit' }]],
  ['another task', [notification, { ...notification, taskId: 'b' }]],
  ['no tasks', []],
])('pending notifications are reconciled with %s', async (_, expected) => {
  await fakeNotifications.scheduleNotification(notification);

  await reconcileNotifications(fakeNotifications, expected);

  expect(await fakeNotifications.listPendingNotifications()).toEqual(expected);
});

test('an elapsed notification is neither cancelled nor scheduled again', async () => {
  const delayed = { ...notification, triggerTimeMs: Date.now() - 60_000 };
  const delivered = { ...delayed, taskId: 'b' };
  await fakeNotifications.scheduleNotification(delayed);

  await reconcileNotifications(fakeNotifications, [delayed, delivered]);

  expect(await fakeNotifications.listPendingNotifications()).toEqual([delayed]);
});
