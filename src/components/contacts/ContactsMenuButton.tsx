import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';

import { useAddressBookMenuActions } from '../addressBook/useAddressBookActions';
import { ActionSheet, HeaderButton, type Tile } from '../common';
import { ExportSheet } from '../csv/ExportSheet';

export function ContactsMenuButton({ onSelectContacts }: { onSelectContacts(): void }): ReactNode {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const exportSheet = useDisclosure();
  const actions: Tile[] = [
    {
      label: t('selection.start'),
      icon: 'checkmark-circle-outline',
      hue: 'violet',
      onPress: onSelectContacts,
    },
    {
      label: t('modules.import'),
      icon: 'download-outline',
      hue: 'blue',
      onPress: () => router.push('/contacts/import'),
    },
    { label: t('csvExport.title'), icon: 'share-outline', hue: 'green', onPress: exportSheet.open },
    ...useAddressBookMenuActions(),
  ];
  return (
    <>
      <HeaderButton icon="ellipsis-horizontal" label={t('contacts.menu')} onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        icon="people-outline"
        title={t('contacts.menu')}
        actions={actions}
        onClose={menu.close}
      />
      <ExportSheet isOpen={exportSheet.isOpen} onClose={exportSheet.close} />
    </>
  );
}
