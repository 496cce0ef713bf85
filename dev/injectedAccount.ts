import type { Gateways } from '@/gateways';
import { saveSession } from '@/services/session';
import { useSessionStore } from '@/stores/session';

const STORAGE_KEY = 'callstride.dev.injectedAccount';

/** Completes a sign-in that an end-to-end test made through the API and left in localStorage. */
export async function adoptInjectedAccount(gateways: Gateways): Promise<void> {
  const accountJson = localStorage.getItem(STORAGE_KEY);
  if (!accountJson) return;
  useSessionStore.setState({ session: await saveSession(gateways, JSON.parse(accountJson)) });
  localStorage.removeItem(STORAGE_KEY);
}
