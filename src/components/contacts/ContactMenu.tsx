import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';
import type { ContactWithStatus } from '@/services/contactQueries';
import { deleteContact, setContactDnc } from '@/services/contacts';

import { useSaveToPhoneActions } from '../addressBook/useAddressBookActions';
import { ActionSheet, Avatar, ConfirmDialog, type Tile } from '../common';
import { AttachMediaSheet } from '../media/AttachMediaSheet';
import { SendTemplateSheet } from '../messages/SendTemplateSheet';
import { AssignSheet } from '../team/AssignSheet';

interface ContactMenuProps {
  contact: ContactWithStatus;
  isOpen: boolean;
  onClose(): void;
}

export function ContactMenu({ contact, isOpen, onClose }: ContactMenuProps): ReactNode {
  const { t } = useTranslation();
  const name = useFormat().formatContactName(contact);
  const contactId = contact.id;
  const { isManager } = useAccount();
  const saveToPhoneActions = useSaveToPhoneActions(contactId);
  const templateSheet = useDisclosure();
  const mediaSheet = useDisclosure();
  const assignSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const allowCallsDialog = useDisclosure();
  const setDnc = useAction(setContactDnc);
  const removeContact = useAction(deleteContact, {
    successMessage: t('activityEvents.contactDeleted'),
    onSuccess: router.back,
  });

  const assignAction: Tile = {
    label: t('contacts.assign'),
    icon: 'swap-horizontal-outline',
    hue: 'blue',
    onPress: assignSheet.open,
  };
  const actions: Tile[] = [
    {
      label: t('contacts.sendTemplate'),
      icon: 'chatbox-ellipses-outline',
      hue: 'pink',
      onPress: templateSheet.open,
    },
    {
      label: t('contacts.attachMedia'),
      icon: 'attach-outline',
      hue: 'violet',
      onPress: mediaSheet.open,
    },
    {
      label: t('contacts.newTask'),
      icon: 'checkbox-outline',
      hue: 'amber',
      onPress: () => router.push(`/tasks/new?contactId=${contactId}`),
    },
    {
      label: t('contacts.newInvoice'),
      icon: 'receipt-outline',
      hue: 'green',
      onPress: () => router.push(`/invoices/new?contactId=${contactId}`),
    },
    {
      label: t('contacts.locate'),
      icon: 'map-outline',
      hue: 'cyan',
      onPress: () => router.push(`/contacts/${contactId}/map`),
    },
    {
      label: t('modules.checkIn'),
      icon: 'location-outline',
      hue: 'red',
      onPress: () => router.push(`/check-in?contactId=${contactId}`),
    },
    ...saveToPhoneActions,
    ...(isManager ? [assignAction] : []),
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
      <SendTemplateSheet
        contactId={contactId}
        isOpen={templateSheet.isOpen}
        onClose={templateSheet.close}
      />
      <AttachMediaSheet
        contactId={contactId}
        isOpen={mediaSheet.isOpen}
        onClose={mediaSheet.close}
      />
      <AssignSheet
        contactIds={[contactId]}
        isOpen={assignSheet.isOpen}
        onClose={assignSheet.close}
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
