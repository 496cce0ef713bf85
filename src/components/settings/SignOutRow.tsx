import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useUploadCounts } from '@/hooks/useMedia';
import { useQueueCounts } from '@/hooks/useSync';
import { signOut } from '@/stores/session';

import { ConfirmDialog, ListRow } from '../common';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const { pending, failed } = useQueueCounts();
  const uploads = useUploadCounts();
  const unsyncedCount = pending + failed + uploads.pending + uploads.failed;
  return (
    <>
      <ListRow
        icon="log-out-outline"
        hue="slate"
        title={t('settings.signOut')}
        onPress={unsyncedCount > 0 ? dialog.open : signOut}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('sync.unsynced', { count: unsyncedCount })}
        message={t('settings.signOutWarning')}
        confirmLabel={t('settings.signOutAnyway')}
        onConfirm={signOut}
        onClose={dialog.close}
      />
    </>
  );
}
