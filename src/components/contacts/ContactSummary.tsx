import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFullName, STAGES } from '@/domain/contacts';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import type { ContactWithStatus } from '@/services/contactQueries';
import { updateContact } from '@/services/contacts';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { Avatar, Column, HeaderPill, OptionSheet, Row, Text, Touchable } from '../common';

export function ContactSummary({ contact }: { contact: ContactWithStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatContactName, formatPhone } = useFormat();
  const stageSheet = useDisclosure();
  const saveContact = useAction(updateContact);
  const name = formatContactName(contact);
  const stageLabel = t(`stages.${contact.stage}`);
  // A contact without a name is already titled with its number.
  const phone = getFullName(contact) && contact.phones[0];
  const details = [contact.company, phone && formatPhone(phone)].filter(Boolean);
  return (
    <Row gap={16} align="flex-start">
      <Avatar recordId={contact.id} name={name} size={64} isSolid />
      <Column fill>
        <Text role="heading" variant="title" color="onHeader" numberOfLines={3}>
          {name}
        </Text>
        <Row wrap style={{ columnGap: 10 }}>
          {details.map((detail) => (
            <Text key={detail} variant="secondary" color="onHeaderSecondary" numberOfLines={2}>
              {detail}
            </Text>
          ))}
        </Row>
        <Row wrap style={{ columnGap: 8 }}>
          <Touchable
            aria-label={`${t('contactFields.stage')}: ${stageLabel}`}
            onPress={stageSheet.open}
            style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
          >
            <HeaderPill label={stageLabel} trailingIcon="chevron-down" />
          </Touchable>
          {contact.isBlocked && <HeaderPill icon="ban" label={t('contacts.doNotCall')} />}
        </Row>
      </Column>
      <OptionSheet
        title={t('contactFields.stage')}
        icon="flag-outline"
        isOpen={stageSheet.isOpen}
        onClose={stageSheet.close}
        options={STAGES.map((value) => ({
          value,
          label: t(`stages.${value}`),
          detail: t(`stageDescriptions.${value}`),
        }))}
        value={contact.stage}
        onChange={(stage) => saveContact.run({ contactId: contact.id, fields: { stage } })}
      />
    </Row>
  );
}
