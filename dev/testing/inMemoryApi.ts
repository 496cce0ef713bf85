import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ApiSchemas, EntityName, OpBody, OpResult, PullResponse } from '@/domain/apiTypes';

export const VALID_CODE = '123456';

type StoredRecord = Record<string, unknown> & { id: string };

interface Change {
  entity: EntityName;
  id: string;
  record: StoredRecord | null;
}

type RouteHandler = (request: { body: never; query: never }) => unknown;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`status=${status} code=${code}`);
  }
}

/** Stores and returns records for app tests. It applies none of the server's rules. */
export class InMemoryApi {
  delayMs = 0;
  /** Answers every request with this error, such as 403 access_removed. */
  requestError: HttpError | null = null;
  /** Returns a result to use instead of applying the op. */
  interceptOp: (op: OpBody) => OpResult | undefined = () => undefined;
  readonly receivedOps: OpBody[] = [];
  private readonly changes: Change[] = [];
  private readonly routes = new Map<string, RouteHandler>();

  constructor(
    private readonly account: ApiSchemas['Account'],
    private readonly getAuthorColumn: (entity: EntityName) => string | undefined,
  ) {
    this.saveRecord('organization', account.organization);
    this.saveRecord('member', account.member);
    this.setRoute('POST /auth/request-code', () => null);
    this.setRoute('POST /auth/verify', ({ body }) => this.verifyCode(body));
    this.setRoute('POST /auth/sign-out', () => null);
    this.setRoute('GET /sync', ({ query }) => this.getChanges(query));
    this.setRoute('POST /sync/ops', ({ body }) => this.applyOps(body));
  }

  /** Adds or replaces a route, such as `GET /team`. A handler can throw HttpError. */
  setRoute(route: string, handler: RouteHandler): void {
    this.routes.set(route, handler);
  }

  saveRecord(entity: EntityName, record: StoredRecord): void {
    this.changes.push({ entity, id: record.id, record });
  }

  removeRecord(entity: EntityName, id: string): void {
    this.changes.push({ entity, id, record: null });
  }

  getRecords(entity: EntityName): StoredRecord[] {
    const changes = this.changes.filter((change) => change.entity === entity);
    return selectLatestChanges(changes).flatMap((change) => change.record ?? []);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: JSON.stringify(await this.handleRequest(config)) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, code, message } = error;
      throw new AxiosError(message, undefined, config, null, {
        ...response,
        status,
        data: { code, message },
      });
    }
  };

  private handleRequest({ method, url, data, params }: InternalAxiosRequestConfig): unknown {
    const handler = this.routes.get(`${method?.toUpperCase()} ${url}`);
    if (this.requestError) throw this.requestError;
    if (!handler) throw new HttpError(404, 'not_found');
    const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
    return handler({ body: body as never, query: params as never });
  }

  private verifyCode({ code }: ApiSchemas['VerifyRequest']): ApiSchemas['VerifyResponse'] {
    if (code !== VALID_CODE) throw new HttpError(401, 'invalid_code');
    return { ...this.account, token: 'test-token' };
  }

  private getChanges({ since, limit = Infinity }: { since: string; limit?: number }): PullResponse {
    const endIndex = Math.min(Number(since) + limit, this.changes.length);
    const records: Record<string, StoredRecord[]> = {};
    const removedIds: Record<string, string[]> = {};
    for (const { entity, id, record } of selectLatestChanges(
      this.changes.slice(Number(since), endIndex),
    )) {
      if (record) (records[entity] ??= []).push(record);
      else (removedIds[entity] ??= []).push(id);
    }
    return {
      records,
      removedIds,
      cursor: String(endIndex),
      epoch: 'test-epoch',
      hasMore: endIndex < this.changes.length,
      isReset: since === '',
      totalCount: since === '' ? this.changes.length : null,
      serverTime: new Date().toISOString(),
    };
  }

  private applyOps({ ops }: ApiSchemas['PushRequest']): ApiSchemas['PushResponse'] {
    this.receivedOps.push(...ops);
    return { results: ops.map((op) => this.interceptOp(op) ?? this.applyOp(op)) };
  }

  private applyOp({ entity, recordId: id, op, payload, updatedAt }: OpBody): OpResult {
    const authorColumn = this.getAuthorColumn(entity);
    const author = authorColumn && { [authorColumn]: this.account.member.id };
    const existingRecord = this.changes.findLast((change) => change.id === id)?.record;
    if (op === 'delete') this.removeRecord(entity, id);
    else this.saveRecord(entity, { ...author, ...existingRecord, ...payload, id, updatedAt });
    return { status: 200, code: 'applied' };
  }
}

function selectLatestChanges(changes: Change[]): Change[] {
  return [...new Map(changes.map((change) => [change.id, change])).values()];
}
