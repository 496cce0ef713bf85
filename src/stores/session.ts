import { create, type StoreApi } from 'zustand';

import type { ApiSchemas } from '@/domain/apiTypes';
import { getErrorCode } from '@/domain/errors';
import type { Gateways } from '@/gateways';
import { deleteMemberData, readUnsentRecords } from '@/services/memberData';
import { logInterruptedTexts } from '@/services/messages/composer';
import {
  closeSession,
  createSession,
  loadSession,
  requestAccountDeletion,
  type Session,
  stopSession,
} from '@/services/session';

import {
  findStoredMemberId,
  saveMemberId,
  saveUnsentRecords,
  useFormerSessionsStore,
} from './formerSessions';

export type SignOutReason = 'unauthorized' | 'access_removed' | 'account_deleted';

interface SessionState {
  session: Session | null;
  signOutReason: SignOutReason | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, signOutReason: null }));

export async function restoreSession(gateways: Gateways): Promise<void> {
  await useFormerSessionsStore.persist.rehydrate();
  if (useSessionStore.getState().session) return;
  const session = await loadSession(gateways);
  useSessionStore.setState({ session });
  // After a failure the texts remain pending, so the next start logs them.
  if (session) logInterruptedTexts(session).catch(() => undefined);
}

/** Also erases the data of a membership of this email that ended while it was signed out. */
export async function signIn(
  gateways: Gateways,
  request: ApiSchemas['VerifyRequest'],
): Promise<void> {
  const storedMemberId = findStoredMemberId(request.email);
  const session = await createSession(gateways, request).catch(async (error: unknown) => {
    if (storedMemberId && getErrorCode(error) === 'access_removed') {
      await eraseMember(gateways, storedMemberId);
    }
    throw error;
  });
  if (storedMemberId && storedMemberId !== session.memberId) {
    await eraseMember(gateways, storedMemberId);
  }
  await saveMemberId(request.email, session.memberId);
  useSessionStore.setState({ session, signOutReason: null });
}

export async function signOut(signOutReason: 'unauthorized' | null = null): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState({ session: null, signOutReason });
  await closeSession(session);
}

/** Signs out and deletes the member's data, except for unsent payments and opt-outs. */
export async function endMembership(
  signOutReason: SignOutReason = 'access_removed',
): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState({ session: null, signOutReason });
  await stopSession(session);
  await eraseMember(session.gateways, session.memberId);
  // Cleared last, so that the next launch resumes an interrupted deletion.
  await session.gateways.tokenStorage.clearCredentials();
}

/** The last manager must pass `organizationName`, and deletes the organization too. */
export async function deleteAccount(
  session: Session,
  organizationName: string | null,
): Promise<void> {
  await requestAccountDeletion(session, organizationName);
  await endMembership('account_deleted');
  // A concurrent sync can end the session first, with `access_removed`.
  useSessionStore.setState({ signOutReason: 'account_deleted' });
}

/** Keeps one member's UI state from reaching the next member who signs in. */
export function resetOnSessionChange<State>(store: StoreApi<State>): void {
  useSessionStore.subscribe((state, previousState) => {
    if (state.session !== previousState.session) store.setState(store.getInitialState(), true);
  });
}

async function eraseMember(gateways: Gateways, memberId: string): Promise<void> {
  await saveUnsentRecords(memberId, await readUnsentRecords(gateways, memberId));
  await deleteMemberData(gateways, memberId);
}
