import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useSession';
import { signOut } from '@/stores/session';

import { Button } from '../common';
import { AuthHeading, AuthLayout } from './AuthLayout';
import { MemberNameForm } from '../settings/MemberNameForm';

/** Asks an invited member for their name after their first sign-in. */
export function JoinForm(): ReactNode {
  const { t } = useTranslation();
  const { organization } = useAccount();
  return (
    <AuthLayout>
      <AuthHeading
        title={t('onboarding.joinTitle', { company: organization.name })}
        message={t('onboarding.joinMessage')}
      />
      <MemberNameForm submitLabel={t('onboarding.submit')} />
      <Button variant="link" label={t('settings.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
