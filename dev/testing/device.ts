/// <reference types="jest" />
import { EventEmitter } from 'node:events';

import { getEntity } from '@/db/entities';
import type { ApiRecord, EntityName, PullResponse } from '@/domain/apiTypes';
import type { Gateways } from '@/gateways';
import type { RealtimeGateway } from '@/gateways/realtime';
import { createSession, type Session } from '@/services/session';
import { pullChanges } from '@/services/sync/pull';

import { fakeGateways } from '../gateways';
import { InMemoryApi, VALID_CODE } from './inMemoryApi';
import { buildMember, buildOrganization, MEMBER_ID } from './records';
import { createSqlJsDatabase } from './sqlJsDatabase';
import { createHttpConfig } from '../gateways/network';

export interface DeviceOptions {
  member?: Partial<ApiRecord<'member'>>;
  organization?: Partial<ApiRecord<'organization'>>;
  /** Records that the API holds, by entity name. */
  records?: PullResponse['records'];
  gateways?: Partial<Gateways>;
}

export interface TestDevice {
  api: InMemoryApi;
  gateways: Gateways;
  /** Emits the events that the server would send over the socket. */
  socket: EventEmitter;
}

const openSessions: Session[] = [];

// After a failed sync, the engine's retry timer would outlive the test.
afterEach(() => openSessions.splice(0).forEach(({ syncEngine }) => syncEngine.stop()));

/** Creates a signed-out phone with fake gateways, real SQL and an in-memory API. */
export function createDevice(options: DeviceOptions = {}): TestDevice {
  const account = {
    member: buildMember({ id: MEMBER_ID, ...options.member }),
    organization: buildOrganization(options.organization),
  };
  const api = new InMemoryApi(account, (entity) => getEntity(entity).authorColumn);
  for (const [entity, records] of Object.entries(options.records ?? {})) {
    for (const record of records) api.saveRecord(entity as EntityName, record);
  }
  const socket = new EventEmitter();
  const gateways = {
    ...fakeGateways,
    database: createSqlJsDatabase(),
    http: createHttpConfig('https://api.callstride.example', api.adapter),
    realtime: createRealtime(socket),
    ...options.gateways,
  };
  return { api, gateways, socket };
}

/** Creates a signed-in phone that has downloaded `options.records`. It syncs only when told to. */
export async function createSignedInDevice(
  options: DeviceOptions = {},
): Promise<TestDevice & { session: Session; db: Session['database']['db'] }> {
  const device = createDevice(options);
  const session = await createSession(device.gateways, {
    email: 'sam@acme.example',
    code: VALID_CODE,
  });
  openSessions.push(session);
  await pullChanges(session);
  return {
    ...device,
    session: { ...session, requestSync: () => undefined },
    db: session.database.db,
  };
}

function createRealtime(socket: EventEmitter): RealtimeGateway {
  return {
    connect: () => () => undefined,
    emitEvent: async () => undefined,
    subscribeToEvent(eventName, listener) {
      socket.on(eventName, listener);
      return () => socket.off(eventName, listener);
    },
  };
}
