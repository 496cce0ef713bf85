import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberName } from '@/domain/names';
import { isCallable } from '@/domain/phoneNumbers';
import { useFormat } from '@/hooks/useFormat';
import { useMembers } from '@/hooks/useMembers';
import { formatEmail } from '@/i18n/emailText';
import type { ContactWithStatus } from '@/services/contactQueries';

import { ListRow, RowGroup } from '../common';
import { CallButton } from './CallButton';
import { ContactAddressRow } from '../maps/ContactAddressRow';

export function ContactFields({ contact }: { contact: ContactWithStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPhone } = useFormat();
  const owner = useMembers().find((member) => member.id === contact.ownerId);
  const { phones, email, address, city, company, tags } = contact;
  return (
    <RowGroup>
      {phones.map((phone) => (
        <ListRow
          key={phone}
          icon="call-outline"
          hue={isCallable(phone) ? 'green' : 'amber'}
          title={formatPhone(phone)}
          detail={t(isCallable(phone) ? 'contactFields.phone' : 'contacts.notCallable')}
          trailing={<CallButton contact={contact} phone={phone} />}
        />
      ))}
      {email && (
        <ListRow
          icon="mail-outline"
          hue="violet"
          title={formatEmail(email)}
          detail={t('contactFields.email')}
        />
      )}
      {(address || city || contact.lat !== null) && <ContactAddressRow contact={contact} />}
      {company && (
        <ListRow icon="business-outline" title={company} detail={t('contactFields.company')} />
      )}
      {tags.length > 0 && (
        <ListRow
          icon="pricetags-outline"
          hue="pink"
          title={tags.join(', ')}
          detail={t('contactFields.tags')}
        />
      )}
      {owner && (
        <ListRow
          icon="person-outline"
          hue="slate"
          title={getMemberName(owner)}
          detail={t('contactFields.owner')}
        />
      )}
      <ListRow
        icon="calendar-outline"
        hue="slate"
        title={formatDate(contact.createdAt)}
        detail={t('contactFields.createdAt')}
      />
    </RowGroup>
  );
}
