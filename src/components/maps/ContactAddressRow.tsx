import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/db/schema';
import { getAddressText } from '@/domain/geo';

import { ListRow } from '../common';

/** The address among a contact's fields. It opens the contact's map. */
export function ContactAddressRow({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const isNotFound = contact.geocodePrecision === 'not_found';
  return (
    <ListRow
      icon={isNotFound ? 'help-circle-outline' : 'location-outline'}
      hue={isNotFound ? 'amber' : 'red'}
      title={getAddressText(contact) || t('maps.exact')}
      detail={t(isNotFound ? 'errors.address_not_found' : 'contactFields.address')}
      onPress={() => router.push(`/contacts/${contact.id}/map`)}
    />
  );
}
