import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/toast';
import { useAction } from '@/hooks/useAction';
import { useGatewayPermission } from '@/hooks/useGatewayPermission';
import { saveContactToPhone } from '@/services/addressBook';

import type { Tile } from '../common';

export function useSaveToPhoneActions(contactId: string): Tile[] {
  const { t } = useTranslation();
  const saveContact = useAction(saveContactToPhone, {
    onSuccess: ({ isCreated }) =>
      showToast('success', t(isCreated ? 'addressBook.saved' : 'addressBook.alreadySaved')),
  });
  return usePermittedActions({
    label: t('addressBook.saveToPhone'),
    icon: 'phone-portrait-outline',
    hue: 'cyan',
    onPress: () => saveContact.run(contactId),
  });
}

export function useAddressBookMenuActions(): Tile[] {
  const { t } = useTranslation();
  return usePermittedActions({
    label: t('addressBook.sync'),
    icon: 'book-outline',
    hue: 'cyan',
    onPress: () => router.push('/address-book'),
  });
}

function usePermittedActions(action: Tile): Tile[] {
  return useGatewayPermission('addressBook').status === 'denied' ? [] : [action];
}
