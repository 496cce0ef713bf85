import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton, RecordLoader } from '@/components/common';
import { ContactActions } from '@/components/contacts/ContactActions';
import { ContactFields } from '@/components/contacts/ContactFields';
import { ContactSummary } from '@/components/contacts/ContactSummary';
import { ContactTimeline } from '@/components/contacts/ContactTimeline';
import { DetailScreen } from '@/components/detail/DetailScreen';
import { ContactInvoices } from '@/components/invoices/ContactInvoices';
import { ContactMedia } from '@/components/media/ContactMedia';
import { ContactTasks } from '@/components/tasks/ContactTasks';
import { useContact } from '@/hooks/useContacts';
import { useFormat } from '@/hooks/useFormat';

export default function ContactScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatContactName } = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('stages.contact')} query={useContact(id)}>
      {(contact) => (
        <DetailScreen
          title={formatContactName(contact)}
          headerActions={
            <HeaderButton
              icon="create-outline"
              label={t('contacts.edit')}
              onPress={() => router.push(`/contacts/${id}/edit`)}
            />
          }
          summary={
            <>
              <ContactSummary contact={contact} />
              <ContactActions contact={contact} />
            </>
          }
          tabs={[
            {
              value: 'timeline',
              label: t('timeline.title'),
              content: <ContactTimeline contact={contact} />,
            },
            {
              value: 'details',
              label: t('contacts.details'),
              content: <ContactFields contact={contact} />,
            },
            { value: 'tasks', label: t('tabs.tasks'), content: <ContactTasks contactId={id} /> },
            {
              value: 'media',
              label: t('contacts.media'),
              content: <ContactMedia contactId={id} />,
            },
            {
              value: 'invoices',
              label: t('modules.invoices'),
              content: <ContactInvoices contactId={id} />,
            },
          ]}
        />
      )}
    </RecordLoader>
  );
}
