import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isCallable } from '@/domain/phoneNumbers';
import { useFormat } from '@/hooks/useFormat';
import type { ContactWithStatus } from '@/services/contactQueries';
import { OUTCOME_HUES } from '@/theme/hues';

import { Avatar, Card, Column, Pill, Row, Text, Touchable } from '../common';
import { CallButton } from './CallButton';

export const ContactRow = memo(function ContactRow({
  contact,
}: {
  contact: ContactWithStatus;
}): ReactNode {
  const { formatContactName } = useFormat();
  const name = formatContactName(contact);
  const detail = [contact.company, contact.city].filter(Boolean).join(' · ') || contact.email;
  return (
    <Card padding={0} gap={0} style={styles.card}>
      <Touchable style={styles.content} onPress={() => router.push(`/contacts/${contact.id}`)}>
        <Avatar recordId={contact.id} name={name} />
        <Column fill>
          <Text weight="semibold" numberOfLines={1}>
            {name}
          </Text>
          {detail ? (
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
          <Row gap={8} style={styles.status}>
            <CallStatus contact={contact} />
          </Row>
        </Column>
      </Touchable>
      <CallButton contact={contact} />
    </Card>
  );
});

function CallStatus({ contact }: { contact: ContactWithStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const { isBlocked, phones, lastOutcome, lastCalledAt } = contact;
  if (isBlocked) return <Pill hue="red" label={t('contacts.doNotCall')} />;
  if (phones.length === 0) return <Pill hue="slate" label={t('contacts.noNumber')} />;
  if (!phones.some(isCallable)) return <Pill hue="amber" label={t('contacts.notCallable')} />;
  if (!lastOutcome || !lastCalledAt) return <Pill hue="slate" label={t('contacts.notCalledYet')} />;
  return (
    <>
      <Pill hue={OUTCOME_HUES[lastOutcome]} label={t(`outcomes.${lastOutcome}`)} />
      <Text variant="caption" color="textMuted" numberOfLines={1} fill>
        {formatRelativeDay(lastCalledAt)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: 12 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  status: { marginTop: 4 },
});
