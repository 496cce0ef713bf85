import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceCall } from '@/hooks/useCalls';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ContactWithStatus } from '@/services/contactQueries';

import { Row } from '../common';
import { ContactMenu } from './ContactMenu';
import { NoteSheet } from './NoteSheet';
import { HeaderAction } from '../detail/HeaderAction';

export function ContactActions({ contact }: { contact: ContactWithStatus }): ReactNode {
  const { t } = useTranslation();
  const placeCall = usePlaceCall();
  const noteSheet = useDisclosure();
  const menu = useDisclosure();
  const contactId = contact.id;
  return (
    <Row align="flex-start" style={{ marginHorizontal: -8 }}>
      <HeaderAction
        label={t('contacts.call')}
        icon="call"
        hue="green"
        onPress={() => placeCall.run({ contactId })}
      />
      <HeaderAction
        label={t('contacts.sms')}
        icon="chatbubble"
        hue="cyan"
        onPress={() => router.push(`/contacts/${contactId}/text`)}
      />
      <HeaderAction
        label={t('channels.email')}
        icon="mail"
        hue="violet"
        onPress={() => router.push(`/contacts/${contactId}/email`)}
      />
      <HeaderAction
        label={t('contacts.note')}
        icon="document-text"
        hue="amber"
        onPress={noteSheet.open}
      />
      <HeaderAction
        label={t('tabs.more')}
        icon="ellipsis-horizontal"
        hue="blue"
        onPress={menu.open}
      />
      <NoteSheet contactId={contactId} isOpen={noteSheet.isOpen} onClose={noteSheet.close} />
      <ContactMenu contact={contact} isOpen={menu.isOpen} onClose={menu.close} />
    </Row>
  );
}
