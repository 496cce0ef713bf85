import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import type { ApiSchemas } from '@/domain/apiTypes';

import { AuthLayout } from './AuthLayout';
import { DeletionForm } from './DeletionForm';
import { SignInForm } from './SignInForm';
import { api } from '../api/client';
import { EmptyState } from '../components/states';

/** Confirms the member's identity with a fresh code. Its token is held in memory only. */
export default function DeleteAccountPage(): ReactNode {
  const { t } = useTranslation();
  const [account, setAccount] = useState<ApiSchemas['VerifyResponse'] | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);

  function renderStep(): ReactNode {
    if (isDeleted) {
      return (
        <EmptyState
          icon={IoCheckmarkCircleOutline}
          hue="green"
          title={t('accountDeletion.deleted')}
          message={t('accountDeletion.subscriptionWarning')}
        />
      );
    }
    if (account) return <DeletionForm account={account} onDeleted={() => setIsDeleted(true)} />;
    return (
      <SignInForm
        title={t('settings.deleteAccount')}
        verifyCode={(body) => api.request('post', '/auth/verify', { body }).then(setAccount)}
      />
    );
  }

  return (
    <AuthLayout footer={<Link to="/">{t('dashboard.backToDashboard')}</Link>}>
      {renderStep()}
    </AuthLayout>
  );
}
