import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchemas } from '@/domain/apiTypes';
import { getErrorCode } from '@/domain/errors';
import { createApiClient } from '@/services/api/client';

import { Button } from '../components/Button';
import { TextField } from '../components/fields';
import { ErrorNotice } from '../components/states';

interface DeletionFormProps {
  account: ApiSchemas['VerifyResponse'];
  onDeleted(): void;
}

function isConfirmationRequest(error: unknown): boolean {
  return getErrorCode(error) === 'confirmation_required';
}

export function DeletionForm({ account, onDeleted }: DeletionFormProps): ReactNode {
  const { t } = useTranslation();
  const company = account.organization.name;
  // Null until the server reports that this is the last manager, who must type the company name.
  const [organizationName, setOrganizationName] = useState<string | null>(null);
  const deletion = useMutation({
    mutationFn: () =>
      createApiClient({ baseURL: '/' }, account.token).request('post', '/account/deletion', {
        body: { organizationName },
      }),
    onSuccess: onDeleted,
    onError: (error) => isConfirmationRequest(error) && setOrganizationName(''),
  });
  return (
    <>
      <div>
        <h1>{t('settings.deleteAccount')}</h1>
        <p>{t('dashboard.deletionMessage', { email: account.member.email })}</p>
      </div>
      {organizationName !== null && (
        <>
          <p role="alert" className="notice error">
            {t('accountDeletion.lastManager', { company })}
          </p>
          <p className="notice">{t('accountDeletion.subscriptionWarning')}</p>
          <TextField
            label={t('accountDeletion.typeName')}
            autoFocus
            value={organizationName}
            onChange={(event) => setOrganizationName(event.target.value)}
          />
        </>
      )}
      {!isConfirmationRequest(deletion.error) && <ErrorNotice error={deletion.error} />}
      <Button
        variant="danger"
        disabled={
          deletion.isPending || (organizationName !== null && organizationName.trim() !== company)
        }
        onClick={() => deletion.mutate()}
      >
        {t('settings.deleteAccount')}
      </Button>
    </>
  );
}
