import { replaceRows } from '@/db/bulk';
import type { Db } from '@/db/database';
import type { Entity, SyncedRow, SyncedTable } from '@/db/entity';
import { activityEntity, type NewSyncOp, syncOps } from '@/db/schema';
import type { ActivityType, EntityName, OpPayload } from '@/domain/apiTypes';
import { pickChangedFields } from '@/domain/collections';
import { AppError } from '@/domain/errors';

import { type Account, getAccount } from '../account';
import type { ServiceContext } from '../context';
import { applyChanges, type RowChange } from './localRows';
import { getCorrectedTimeMs } from './state';

/** The fields that the API accepts. Those whose column has no default are required. */
export type CreateFields<Name extends EntityName, Table extends SyncedTable> = Pick<
  Table['$inferInsert'],
  keyof Table['$inferInsert'] & keyof OpPayload<Name>
>;

/** Collects the writes of one user action. They are not visible through `db` until it commits. */
export class Action {
  /** The server-corrected time of the action. */
  readonly now: string;
  private readonly actionId: string;
  private readonly changes: RowChange[] = [];
  private readonly ops: NewSyncOp[] = [];

  constructor(
    private readonly context: ServiceContext,
    /** Reads, and writes to local-only tables, inside the action's transaction. */
    readonly db: Db,
    readonly account: Account,
    private readonly nowMs: number,
  ) {
    this.now = new Date(nowMs).toISOString();
    this.actionId = context.createId();
  }

  createRecord<Name extends EntityName, Table extends SyncedTable>(
    entity: Entity<Name, Table>,
    fields: CreateFields<Name, Table>,
    recordId: string = this.context.createId(),
  ): string {
    const author = entity.authorColumn ? { [entity.authorColumn]: this.context.memberId } : {};
    this.enqueueChange({
      entity: entity.entityName,
      recordId,
      op: 'upsert',
      isCreate: true,
      payload: { ...fields, ...author },
      updatedAt: this.now,
    });
    return recordId;
  }

  /** Queues the fields that differ from `row`, and returns their names. */
  updateRecord<Name extends EntityName, Table extends SyncedTable>(
    entity: Entity<Name, Table>,
    row: SyncedRow,
    fields: OpPayload<Name>,
  ): string[] {
    const payload = pickChangedFields(row, fields);
    const fieldNames = Object.keys(payload);
    if (fieldNames.length > 0)
      this.enqueueChange(this.buildChange(entity.entityName, row, payload));
    return fieldNames;
  }

  deleteRecord(entity: Pick<Entity, 'entityName'>, row: SyncedRow): void {
    this.enqueueChange({ ...this.buildChange(entity.entityName, row, {}), op: 'delete' });
  }

  /** Sets columns that the server derives, without an op. The next pull overwrites them. */
  setDerivedFields<Name extends EntityName, Table extends SyncedTable>(
    entity: Entity<Name, Table>,
    row: SyncedRow,
    fields: Partial<Table['$inferSelect']>,
  ): void {
    this.changes.push(this.buildChange(entity.entityName, row, fields));
  }

  logActivity(fields: OpPayload<'activity'> & { type: ActivityType }, activityId?: string): string {
    return this.createRecord(activityEntity, { at: this.now, ...fields }, activityId);
  }

  async writeChanges(): Promise<void> {
    await applyChanges(this.db, this.changes);
    await replaceRows(this.db, syncOps, this.ops);
  }

  private buildChange(entity: EntityName, row: SyncedRow, payload: object): RowChange {
    // An edit must win over the version it was made on, even if this device's clock is behind.
    const updatedAt = new Date(Math.max(this.nowMs, Date.parse(row.updatedAt) + 1)).toISOString();
    return {
      entity,
      recordId: row.id,
      op: 'upsert',
      isCreate: false,
      payload: { ...payload },
      updatedAt,
    };
  }

  private enqueueChange(change: RowChange): void {
    this.changes.push(change);
    this.ops.push({ ...change, id: this.context.createId(), actionId: this.actionId });
  }
}

/** The only way to edit synced data: rows, activities and ops commit in one transaction. */
export async function commitAction<Result>(
  context: ServiceContext,
  callback: (action: Action) => Result | Promise<Result>,
  { isAllowedWhenReadOnly = false }: { isAllowedWhenReadOnly?: boolean } = {},
): Promise<Result> {
  const result = await context.database.runTransaction(async (db) => {
    const account = await getAccount(db, context.memberId);
    if (account.isReadOnly && !isAllowedWhenReadOnly) {
      throw new AppError('read_only', `organizationId=${account.organization.id} is read-only`);
    }
    const action = new Action(context, db, account, await getCorrectedTimeMs(db));
    const callbackResult = await callback(action);
    await action.writeChanges();
    return callbackResult;
  });
  context.requestSync();
  return result;
}
