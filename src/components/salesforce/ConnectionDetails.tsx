import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { disconnectSalesforce, type SalesforceConnection } from '@/services/salesforce';

import { ConfirmDialog, ListRow, Notice, RowGroup } from '../common';
import { ConnectionCard } from './ConnectionCard';
import { RecordErrors } from './RecordErrors';
import { SyncRules } from './SyncRules';

export function ConnectionDetails({ connection }: { connection: SalesforceConnection }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const disconnect = useAction(disconnectSalesforce, {
    successMessage: t('salesforce.disconnected'),
    refetchesServerQueries: true,
  });
  return (
    <>
      <ConnectionCard connection={connection} />
      {!connection.hasDncAccess && (
        <Notice
          tone="warning"
          title={t('salesforce.dncHiddenTitle')}
          message={t('salesforce.dncHiddenMessage')}
        />
      )}
      {connection.recordErrorCount > 0 && <RecordErrors connection={connection} />}
      <SyncRules />
      <RowGroup>
        <ListRow
          icon="unlink-outline"
          title={t('salesforce.disconnect')}
          detail={connection.instanceHost}
          isDestructive
          onPress={dialog.open}
        />
      </RowGroup>
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('salesforce.disconnectTitle')}
        message={t('salesforce.disconnectMessage')}
        confirmLabel={t('salesforce.confirmDisconnect')}
        onConfirm={() => disconnect.run()}
        onClose={dialog.close}
      />
    </>
  );
}
