import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isCallable } from '@/domain/phoneNumbers';
import { useContact } from '@/hooks/useContacts';
import { useSession } from '@/hooks/useSession';
import type { ContactWithStatus } from '@/services/contactQueries';
import { logBlockedText } from '@/services/messages/texts';

import { EmptyState, Header, RecordLoader, Screen, ScreenScroll } from '../common';
import { ComposeForm } from './ComposeForm';

/** Composes a message to the contact in the route, or explains why none can be sent. */
export function ComposeScreen({ isEmail }: { isEmail: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t(isEmail ? 'messages.newEmail' : 'messages.newText');

  function renderContact(contact: ContactWithStatus): ReactNode {
    const canSend = isEmail ? contact.email : !contact.isBlocked && contact.phones.some(isCallable);
    if (canSend) return <ComposeForm title={title} contact={contact} isEmail={isEmail} />;
    return (
      <Screen header={<Header title={title} />}>
        <ScreenScroll>
          <UnreachableState contact={contact} isEmail={isEmail} />
        </ScreenScroll>
      </Screen>
    );
  }

  return (
    <RecordLoader title={title} query={useContact(id)}>
      {renderContact}
    </RecordLoader>
  );
}

function UnreachableState({
  contact,
  isEmail,
}: {
  contact: ContactWithStatus;
  isEmail: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (contact.isBlocked && !isEmail) return <BlockedState contactId={contact.id} />;
  const reason = isEmail ? 'no_email' : 'no_number';
  return (
    <EmptyState
      icon={isEmail ? 'mail-outline' : 'chatbubble-outline'}
      hue="slate"
      title={t(`recipientReasons.${reason}`)}
      message={t(`errors.${reason}`)}
      actions={[
        { label: t('contacts.edit'), onPress: () => router.push(`/contacts/${contact.id}/edit`) },
      ]}
    />
  );
}

function BlockedState({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  useEffect(() => void logBlockedText(session, contactId), [session, contactId]);
  return (
    <EmptyState
      icon="ban-outline"
      hue="red"
      title={t('errors.do_not_call')}
      message={t('messages.blockedMessage')}
      actions={[{ label: t('common.goBack'), onPress: router.back }]}
    />
  );
}
