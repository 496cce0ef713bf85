import type { ApiSchemas } from '@/domain/apiTypes';
import { AppError, getErrorCode } from '@/domain/errors';
import type { Gateways } from '@/gateways';
import type { Credentials } from '@/gateways/tokenStorage';

import { findAccount, saveAccount } from './account';
import { createApiClient } from './api/client';
import type { ServiceContext } from './context';
import { openMemberDatabase } from './memberData';
import { SyncEngine } from './sync/engine';

export interface Session extends ServiceContext {
  token: string;
  gateways: Gateways;
  syncEngine: SyncEngine;
}

export async function requestSignInCode(
  gateways: Gateways,
  body: ApiSchemas['CodeRequest'],
): Promise<void> {
  await createApiClient(gateways.http).request('post', '/auth/request-code', { body });
}

export async function createSession(
  gateways: Gateways,
  body: ApiSchemas['VerifyRequest'],
): Promise<Session> {
  const api = createApiClient(gateways.http);
  return saveSession(gateways, await api.request('post', '/auth/verify', { body }));
}

export async function saveSession(
  gateways: Gateways,
  { token, ...account }: ApiSchemas['VerifyResponse'],
): Promise<Session> {
  const credentials = { token, memberId: account.member.id };
  const session = await openSession(gateways, credentials);
  await saveAccount(session.database, account);
  await gateways.tokenStorage.saveCredentials(credentials);
  return session;
}

/** Opens the stored session without a network request. */
export async function loadSession(gateways: Gateways): Promise<Session | null> {
  const credentials = await gateways.tokenStorage.loadCredentials();
  if (!credentials) return null;
  const session = await openSession(gateways, credentials);
  if (await findAccount(session.database.db, session.memberId)) return session;
  // The iOS keychain outlives an uninstall, while the database does not.
  await closeSession(session);
  return null;
}

/** Revokes the token. The member's database, including its queued ops, stays on the phone. */
export async function closeSession(session: Session): Promise<void> {
  session.syncEngine.stop();
  await session.gateways.tokenStorage.clearCredentials();
  // Sign-out must work offline. The only copy of the token has already been deleted.
  session.api.request('post', '/auth/sign-out').catch(() => undefined);
  await session.database.close();
}

/** Releases the session's resources, and leaves its credentials stored. */
export async function stopSession({ syncEngine, database }: Session): Promise<void> {
  syncEngine.stop();
  await database.close();
}

/** Runs a sync cycle, and throws its error. */
export async function requireSuccessfulSync({ syncEngine }: Session): Promise<void> {
  await syncEngine.syncNow();
  const { errorCode } = syncEngine.statusStore.getState();
  if (errorCode) throw new AppError(errorCode, `Sync failed with errorCode=${errorCode}`);
}

/** Calls `listener` after each successful sync cycle. Returns the unsubscriber. */
export function subscribeToCompletedSyncs(
  { syncEngine }: Session,
  listener: () => void,
): () => void {
  return syncEngine.statusStore.subscribe((status, previousStatus) => {
    if (status.completedCycleCount > previousStatus.completedCycleCount) listener();
  });
}

export async function requestAccountDeletion(
  session: Session,
  organizationName: string | null,
): Promise<void> {
  await requireSuccessfulSync(session);
  try {
    await session.api.request('post', '/account/deletion', { body: { organizationName } });
  } catch (error) {
    // The retry of a request that succeeded is refused with this code.
    if (getErrorCode(error) !== 'access_removed') throw error;
  }
}

async function openSession(gateways: Gateways, { token, memberId }: Credentials): Promise<Session> {
  const database = await openMemberDatabase(gateways, memberId);
  const api = createApiClient(gateways.http, token);
  const syncEngine = new SyncEngine({ database, api });
  return {
    memberId,
    token,
    database,
    api,
    gateways,
    syncEngine,
    createId: gateways.system.createId,
    requestSync: () => syncEngine.requestSync(),
  };
}
