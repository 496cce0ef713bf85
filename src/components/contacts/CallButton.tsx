import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactIdentity } from '@/domain/contacts';
import { isCallable } from '@/domain/phoneNumbers';
import { usePlaceCall } from '@/hooks/useCalls';
import { useFormat } from '@/hooks/useFormat';

import { IconButton } from '../common';

interface CallButtonProps {
  contact: ContactIdentity & { id: string; isBlocked: boolean };
  /** Defaults to the contact's first callable number. */
  phone?: string;
}

/** Renders nothing for a contact without a callable number. */
export function CallButton({ contact, phone }: CallButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatContactName, formatPhone } = useFormat();
  const placeCall = usePlaceCall();
  if (!(phone ? [phone] : contact.phones).some(isCallable)) return null;
  return (
    <IconButton
      icon={contact.isBlocked ? 'ban' : 'call'}
      hue={contact.isBlocked ? 'slate' : 'green'}
      label={t('contacts.callName', {
        name: phone ? formatPhone(phone) : formatContactName(contact),
      })}
      onPress={() => placeCall.run({ contactId: contact.id, phone })}
    />
  );
}
