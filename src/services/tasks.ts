import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { activities, type Task, taskEntity, tasks } from '@/db/schema';
import type { ActivityType } from '@/domain/apiTypes';
import { AppError } from '@/domain/errors';

import type { ServiceContext } from './context';
import { type Action, commitAction } from './sync/action';

/** `dueAt` is `Date.toISOString()` text. A null `remindMinutesBefore` disables the reminder. */
export type TaskDetails = Pick<Task, 'title' | 'contactId' | 'dueAt' | 'remindMinutesBefore'>;

export interface TaskCompletion {
  taskId: string;
  done: boolean;
}

/** Adds a task of the signed-in member, with its activity, to `action`. Returns the task's id. */
export function addTask(action: Action, details: TaskDetails): string {
  const taskId = action.createRecord(taskEntity, details);
  logTaskActivity(action, { ...details, id: taskId }, 'create', 'taskCreated');
  return taskId;
}

export function createTask(context: ServiceContext, details: TaskDetails): Promise<string> {
  return commitAction(context, (action) => addTask(action, details));
}

export function updateTask(
  context: ServiceContext,
  { taskId, fields }: { taskId: string; fields: Partial<TaskDetails> },
): Promise<void> {
  return commitAction(context, async (action) => {
    const task = await getTask(action.db, taskId);
    if (action.updateRecord(taskEntity, task, fields).length > 0) {
      logTaskActivity(action, { ...task, ...fields }, 'edit', 'taskEdited');
    }
  });
}

export function setTaskDone(
  context: ServiceContext,
  { taskId, done }: TaskCompletion,
): Promise<void> {
  return commitAction(context, async (action) => {
    const task = await getTask(action.db, taskId);
    if (task.done === done) return;
    action.updateRecord(taskEntity, task, { done });
    // Reports count `task_done` activities, so completing a reopened task is logged as an edit.
    const isFirstCompletion = done && !(await hasLoggedCompletion(action.db, task));
    const event = done ? 'taskCompleted' : 'taskReopened';
    logTaskActivity(action, task, isFirstCompletion ? 'task_done' : 'edit', event);
  });
}

export function deleteTask(context: ServiceContext, taskId: string): Promise<void> {
  return commitAction(context, async (action) => {
    const task = await getTask(action.db, taskId);
    action.deleteRecord(taskEntity, task);
    logTaskActivity(action, task, 'delete', 'taskDeleted');
  });
}

async function getTask(db: Db, taskId: string): Promise<Task> {
  const task = await db.select().from(tasks).where(eq(tasks.id, taskId)).get();
  if (!task) throw new AppError('record_not_found', `taskId=${taskId} was not found`);
  return task;
}

async function hasLoggedCompletion(db: Db, task: Task): Promise<boolean> {
  const isCompletion = and(
    sql`${activities.contactId} IS ${task.contactId}`,
    eq(activities.type, 'task_done'),
    sql`${activities.meta} ->> 'taskId' = ${task.id}`,
  );
  return (await db.$count(activities, isCompletion)) > 0;
}

function logTaskActivity(
  action: Action,
  { id, contactId, title }: Pick<Task, 'id' | 'contactId' | 'title'>,
  type: ActivityType,
  event: string,
): void {
  action.logActivity({ type, contactId, meta: { event, label: title, taskId: id } });
}
