import { create, type StoreApi } from 'zustand';

import type { ApiSchemas } from '@/domain/apiTypes';
import type { Gateways } from '@/gateways';
import { closeSession, createSession, loadSession, type Session } from '@/services/session';

/** The server error that ended the session. */
export type SignOutReason = 'unauthorized' | 'access_removed';

interface SessionState {
  session: Session | null;
  signOutReason: SignOutReason | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, signOutReason: null }));

export async function restoreSession(gateways: Gateways): Promise<void> {
  if (useSessionStore.getState().session) return;
  useSessionStore.setState({ session: await loadSession(gateways) });
}

export async function signIn(
  gateways: Gateways,
  request: ApiSchemas['VerifyRequest'],
): Promise<void> {
  useSessionStore.setState({
    session: await createSession(gateways, request),
    signOutReason: null,
  });
}

export async function signOut(signOutReason: SignOutReason | null = null): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState({ session: null, signOutReason });
  await closeSession(session);
}

/** Keeps one member's UI state from reaching the next member who signs in. */
export function resetOnSessionChange<State>(store: StoreApi<State>): void {
  useSessionStore.subscribe((state, previousState) => {
    if (state.session !== previousState.session) store.setState(store.getInitialState(), true);
  });
}
