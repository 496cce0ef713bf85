import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isCallable } from '@/domain/phoneNumbers';
import type { ContactSelection } from '@/hooks/useContactSelection';
import { useFormat } from '@/hooks/useFormat';
import type { ContactWithStatus } from '@/services/contactQueries';
import { OUTCOME_HUES } from '@/theme/hues';
import { createStyles } from '@/theme/useTheme';

import { Avatar, Card, CheckMark, Column, Pill, Row, Text, Touchable } from '../common';
import { CallButton } from './CallButton';
import {
  ContactSwipeActions,
  isRowSwiped,
  MESSAGE_ACTIONS,
  openMessageScreen,
} from './ContactSwipeActions';

interface ContactRowProps {
  contact: ContactWithStatus;
  /** Defined only in selection mode, where the row is a checkbox. */
  isSelected?: boolean;
  /** Called on a long press, and on a press in selection mode. */
  onToggle?(contactId: string): void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  isSelected,
  onToggle,
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;

  function handlePress(): void {
    if (isSelecting) onToggle?.(contact.id);
    else if (!isRowSwiped(contact.id)) router.push(`/contacts/${contact.id}`);
  }

  return (
    <ContactSwipeActions contactId={contact.id} isEnabled={!isSelecting}>
      <Card padding={0} gap={0} style={[styles.card, isSelected && styles.selected]}>
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          // A screen reader cannot swipe the row.
          accessibilityActions={MESSAGE_ACTIONS.map(({ name, labelKey }) => ({
            name,
            label: t(labelKey),
          }))}
          onAccessibilityAction={(event) =>
            openMessageScreen(contact.id, event.nativeEvent.actionName)
          }
          style={styles.content}
          onPress={handlePress}
          onLongPress={onToggle && (() => onToggle(contact.id))}
        >
          <RowSummary contact={contact} />
          {isSelecting && <CheckMark isChecked={isSelected} />}
        </Touchable>
        {!isSelecting && <CallButton contact={contact} />}
      </Card>
    </ContactSwipeActions>
  );
});

export function renderSelectableRow(
  contact: ContactWithStatus,
  { selectedIds, toggleContact }: ContactSelection,
): ReactElement {
  return (
    <ContactRow
      contact={contact}
      isSelected={selectedIds?.has(contact.id)}
      onToggle={toggleContact}
    />
  );
}

function RowSummary({ contact }: { contact: ContactWithStatus }): ReactNode {
  const styles = useStyles();
  const name = useFormat().formatContactName(contact);
  const detail = [contact.company, contact.city].filter(Boolean).join(' · ') || contact.email;
  return (
    <>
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
        <Row wrap style={styles.status}>
          <CallStatus contact={contact} />
        </Row>
      </Column>
    </>
  );
}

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
      <Text variant="caption" color="textMuted">
        {formatRelativeDay(lastCalledAt)}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors, hues }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: 12 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  selected: { borderColor: colors.primaryText, backgroundColor: hues.blue.tint },
  status: { marginTop: 4, columnGap: 8, rowGap: 2 },
}));
