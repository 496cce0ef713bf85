import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactForm } from '@/components/contacts/ContactForm';
import { useAction } from '@/hooks/useAction';
import { createContact } from '@/services/contacts';
import { setContactFilter } from '@/stores/contactFilter';

export default function NewContactScreen(): ReactNode {
  const { t } = useTranslation();
  const saveContact = useAction(createContact, {
    successMessage: t('contacts.saved'),
    onSuccess(contactId, { stage }) {
      setContactFilter({ stage, query: '', listId: null });
      router.replace(`/contacts/${contactId}`);
    },
  });
  return (
    <ContactForm
      title={t('contacts.new')}
      contact={{}}
      isSaving={saveContact.isPending}
      onSave={saveContact.run}
    />
  );
}
