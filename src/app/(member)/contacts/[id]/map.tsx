import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/common';
import { ContactMap } from '@/components/maps/ContactMap';
import { useContact } from '@/hooks/useContacts';

export default function ContactMapScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('modules.map')} query={useContact(id)}>
      {(contact) => <ContactMap contact={contact} />}
    </RecordLoader>
  );
}
