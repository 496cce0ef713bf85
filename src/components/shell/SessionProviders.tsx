import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { refetchLocalQueries, useLocalQuery } from '@/hooks/useLocalQuery';
import { AccountContext, SessionContext, useSession } from '@/hooks/useSession';
import { getAccount } from '@/services/account';
import { useSessionStore } from '@/stores/session';

interface ProviderProps {
  children: ReactNode;
}

export function SessionProviders({ children }: ProviderProps): ReactNode {
  const session = useSessionStore((state) => state.session);
  if (!session) return null;
  return (
    <SessionContext key={session.token} value={session}>
      <QueryProvider>
        <AccountProvider>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </AccountProvider>
      </QueryProvider>
    </SessionContext>
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    // The default network mode would pause SQLite reads while offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
    },
  });
}

function QueryProvider({ children }: ProviderProps): ReactNode {
  const { database } = useSession();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.subscribeToCommits(
        (tableNames) => void refetchLocalQueries(queryClient, tableNames),
      ),
    [database, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function AccountProvider({ children }: ProviderProps): ReactNode {
  const { memberId } = useSession();
  const { data: account, error } = useLocalQuery(['account'], (db) => getAccount(db, memberId));
  if (error && !account) throw error;
  return account && <AccountContext value={account}>{children}</AccountContext>;
}
