import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import type { ContactWithStatus } from '@/services/contactQueries';
import { deleteContact, setContactDnc } from '@/services/contacts';

import { ActionSheet, Avatar, ConfirmDialog, type Tile } from '../common';

interface ContactMenuProps {
  contact: ContactWithStatus;
  isOpen: boolean;
  onClose(): void;
}

export function ContactMenu({ contact, isOpen, onClose }: ContactMenuProps): ReactNode {
  const { t } = useTranslation();
  const name = useFormat().formatContactName(contact);
  const contactId = contact.id;
  const deleteDialog = useDisclosure();
  const allowCallsDialog = useDisclosure();
  const setDnc = useAction(setContactDnc);
  const removeContact = useAction(deleteContact, {
    successMessage: t('activityEvents.contactDeleted'),
    onSuccess: router.back,
  });

  const actions: Tile[] = [
    contact.isBlocked
      ? {
          label: t('contacts.allowCalls'),
          icon: 'call-outline',
          hue: 'green',
          onPress: allowCallsDialog.open,
        }
      : {
          label: t('contacts.doNotCall'),
          icon: 'ban-outline',
          hue: 'red',
          onPress: () => setDnc.run({ contactId, isBlocked: true }),
        },
    { label: t('common.delete'), icon: 'trash-outline', hue: 'red', onPress: deleteDialog.open },
  ];
  return (
    <>
      <ActionSheet
        title={name}
        subtitle={contact.company ?? undefined}
        leading={<Avatar recordId={contactId} name={name} />}
        actions={actions}
        isOpen={isOpen}
        onClose={onClose}
      />
      <ConfirmDialog
        isOpen={allowCallsDialog.isOpen}
        title={t('contacts.allowCallsTitle', { name })}
        message={t('contacts.allowCallsMessage')}
        confirmLabel={t('contacts.allowCalls')}
        onConfirm={() => setDnc.run({ contactId, isBlocked: false })}
        onClose={allowCallsDialog.close}
      />
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        title={t('contacts.deleteTitle', { name })}
        message={t('contacts.deleteMessage')}
        confirmLabel={t('contacts.delete')}
        onConfirm={() => removeContact.run(contactId)}
        onClose={deleteDialog.close}
      />
    </>
  );
}
