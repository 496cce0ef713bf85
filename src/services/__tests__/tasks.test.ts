import { createSignedInDevice } from '@dev/testing/device';
import { buildContact, buildMember, MEMBER_ID } from '@dev/testing/records';
import { buildTask } from '@dev/testing/taskRecords';

import { listContactActivities } from '../activities';
import { deleteContact } from '../contacts';
import { countOpenTasks, listTasks } from '../taskQueries';
import { setTaskDone } from '../tasks';

const contact = buildContact();
const task = buildTask({ contactId: contact.id });
const records = { contact: [contact], task: [task] };

test("counts group the member's own open tasks by the local day", async () => {
  const dueTimes = ['2027-01-08T09:00', '2027-01-08T10:00', '2027-01-08T23:59', '2027-01-09T00:00'];
  const tasks = [
    ...dueTimes.map((time) => buildTask({ dueAt: new Date(time).toISOString() })),
    buildTask({ done: true }),
    buildTask({ ownerId: buildMember().id }),
  ];
  const { db } = await createSignedInDevice({ records: { task: tasks } });

  const counts = await countOpenTasks(db, MEMBER_ID, new Date('2027-01-08T10:00'));

  expect(counts).toEqual({ overdue: 1, today: 2, upcoming: 1 });
});

test('a task that is completed, reopened and completed again counts once', async () => {
  const { session, db } = await createSignedInDevice({ records });

  for (const done of [true, false, true]) await setTaskDone(session, { taskId: task.id, done });

  const activities = await listContactActivities(db, contact.id, 10);
  expect(activities.map(({ type }) => type).sort()).toEqual(['edit', 'edit', 'task_done']);
});

test('a task remains listed after its contact is deleted', async () => {
  const { session, db } = await createSignedInDevice({ records });

  await deleteContact(session, contact.id);

  expect(await listTasks(db, { ownerId: MEMBER_ID, done: false }, 10)).toMatchObject([
    { id: task.id, contact: null },
  ]);
});
