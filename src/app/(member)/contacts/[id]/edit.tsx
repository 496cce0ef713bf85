import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/common';
import { ContactForm } from '@/components/contacts/ContactForm';
import type { Contact } from '@/db/schema';
import { pickChangedFields } from '@/domain/collections';
import { useAction } from '@/hooks/useAction';
import { useContact } from '@/hooks/useContacts';
import { updateContact } from '@/services/contacts';

export default function EditContactScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('contacts.edit')} query={useContact(id)}>
      {(contact) => <ContactEditor contact={contact} />}
    </RecordLoader>
  );
}

function ContactEditor({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  // Comparing with the version that was opened preserves edits that sync in meanwhile.
  const [openedContact] = useState(contact);
  const saveContact = useAction(updateContact, {
    successMessage: t('contacts.saved'),
    onSuccess: router.back,
  });
  return (
    <ContactForm
      title={t('contacts.edit')}
      contact={openedContact}
      isSaving={saveContact.isPending}
      onSave={(details) =>
        saveContact.run({
          contactId: contact.id,
          fields: pickChangedFields(openedContact, details),
        })
      }
    />
  );
}
