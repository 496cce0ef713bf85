import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Shell } from './Shell';
import { AuthLayout } from '../account/AuthLayout';
import { SignInForm } from '../account/SignInForm';
import { api, isSignedOutError, SESSION_QUERY_KEY } from '../api/client';
import { QueryView } from '../components/states';
import { type Session, SessionContext } from '../hooks/useSession';

async function fetchSession(): Promise<Session | null> {
  try {
    return await api.request('get', '/auth/session');
  } catch (error) {
    if (isSignedOutError(error)) return null;
    throw error;
  }
}

/** Shows sign-in in place of the requested page, so the URL survives an expired session. */
export function SessionGate(): ReactNode {
  const { t } = useTranslation();
  const sessionQuery = useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSession });
  if (sessionQuery.isPending) return null;
  if (sessionQuery.data) {
    return (
      <SessionContext value={sessionQuery.data}>
        <Shell />
      </SessionContext>
    );
  }
  return (
    <AuthLayout footer={<Link to="/delete-account">{t('settings.deleteAccount')}</Link>}>
      <QueryView query={sessionQuery}>
        {() => (
          <SignInForm
            title={t('dashboard.signInTitle')}
            verifyCode={(body) => api.request('post', '/auth/session', { body })}
          />
        )}
      </QueryView>
    </AuthLayout>
  );
}
