import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmDialog,
  Header,
  Notice,
  Screen,
  ScreenScroll,
  TextInput,
} from '@/components/common';
import { Field } from '@/components/form';
import { AccountDeletionEffects } from '@/components/team/AccountDeletionEffects';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAccount } from '@/hooks/useSession';
import { useCurrentMembers, useManagers } from '@/hooks/useTeam';
import { deleteAccount } from '@/stores/session';

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { organization, isManager } = useAccount();
  const isLastManager = useManagers().length === 1 && isManager;
  const hasTeammates = useCurrentMembers().length > 1;
  const dialog = useDisclosure();
  const [typedName, setTypedName] = useState('');
  const deletion = useAction(deleteAccount);
  const company = organization.name.trim();
  const isNameConfirmed = typedName.trim().toLowerCase() === company.toLowerCase();

  function openDialog(): void {
    setTypedName('');
    dialog.open();
  }

  const footer = (
    <Button
      variant="danger"
      label={t(isLastManager ? 'accountDeletion.submitCompany' : 'accountDeletion.submit')}
      isLoading={deletion.isPending}
      onPress={openDialog}
    />
  );
  return (
    <Screen header={<Header title={t('settings.deleteAccount')} />} footer={footer}>
      <ScreenScroll>
        {isLastManager && (
          <Notice tone="error" message={t('accountDeletion.lastManager', { company })}>
            {hasTeammates && (
              <Button
                variant="outline"
                label={t('accountDeletion.promoteInstead')}
                onPress={() => router.push('/team')}
              />
            )}
          </Notice>
        )}
        <AccountDeletionEffects isLastManager={isLastManager} />
        {isManager && organization.seatCount > 0 && organization.billingStatus !== 'canceled' && (
          <Notice tone="warning" message={t('accountDeletion.subscriptionWarning')}>
            <Button
              variant="outline"
              label={t('accountDeletion.openBilling')}
              onPress={() => router.push('/billing')}
            />
          </Notice>
        )}
      </ScreenScroll>
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={
          isLastManager
            ? t('accountDeletion.confirmCompanyTitle', { company })
            : t('accountDeletion.confirmTitle')
        }
        message={t('accountDeletion.confirmMessage')}
        confirmLabel={t('accountDeletion.confirm')}
        isConfirmDisabled={isLastManager && !isNameConfirmed}
        onConfirm={() => deletion.run(isLastManager ? typedName : null)}
        onClose={dialog.close}
      >
        {isLastManager && (
          <Field label={t('accountDeletion.typeName')}>
            <TextInput
              aria-label={t('accountDeletion.typeName')}
              placeholder={company}
              autoCorrect={false}
              autoComplete="off"
              value={typedName}
              onChangeText={setTypedName}
            />
          </Field>
        )}
      </ConfirmDialog>
    </Screen>
  );
}
