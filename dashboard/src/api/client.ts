import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/domain/errors';
import { createApiClient } from '@/services/api/client';

export const SESSION_QUERY_KEY = ['session'];
const SIGNED_OUT_CODES = ['unauthorized', 'access_removed'];

/** Authenticates with the session cookie. axios adds the CSRF header from its own cookie. */
export const api = createApiClient({ baseURL: '/' });

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({ onError: clearEndedSession }),
  mutationCache: new MutationCache({ onError: clearEndedSession, onSuccess: refetchQueries }),
});

export function isSignedOutError(error: unknown): boolean {
  return SIGNED_OUT_CODES.includes(getErrorCode(error));
}

function refetchQueries(): void {
  void queryClient.invalidateQueries();
}

/** Shows the sign-in page at the current URL, and drops the previous member's data. */
export function clearSession(): void {
  queryClient.setQueryData(SESSION_QUERY_KEY, null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_QUERY_KEY[0] });
}

function clearEndedSession(error: unknown): void {
  if (isSignedOutError(error)) clearSession();
}
