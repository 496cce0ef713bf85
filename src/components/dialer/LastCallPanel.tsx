import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/db/schema';
import { useFormat } from '@/hooks/useFormat';
import type { LastCall } from '@/services/dialer';
import { cancelCountdown, setCorrectedCall } from '@/stores/call';
import { OUTCOME_HUES } from '@/theme/hues';

import { Button, Column, Dot, Row, Text } from '../common';
import { type Choice, ChoiceGrid } from './ChoiceGrid';

interface LastCallPanelProps {
  lastCall: LastCall;
  onSend(template: Template): void;
  onRetry(phone: string): void;
}

/** The previous outcome, with its template offer and the contact's next number. */
export function LastCallPanel({ lastCall, onSend, onRetry }: LastCallPanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatContactName, formatPhone } = useFormat();
  const { outcome, contact, offeredTemplate, retryPhone } = lastCall;
  const choices: Choice[] = [];
  if (retryPhone) {
    choices.push({
      label: t('dialer.tryNextNumber'),
      detail: formatPhone(retryPhone),
      icon: 'call-outline',
      hue: 'green',
      onPress: () => onRetry(retryPhone),
    });
  }
  if (offeredTemplate) {
    choices.push({
      label: t(offeredTemplate.channel === 'email' ? 'dialer.sendEmail' : 'dialer.sendText'),
      detail: offeredTemplate.name,
      icon: 'paper-plane-outline',
      hue: 'blue',
      onPress: () => onSend(offeredTemplate),
    });
  }

  function openCorrection(): void {
    cancelCountdown();
    setCorrectedCall(lastCall.id);
  }

  return (
    <Column style={{ marginTop: -12, marginBottom: choices.length > 0 ? 0 : -8 }}>
      <Row gap={8}>
        <Dot hue={OUTCOME_HUES[outcome]} size={10} />
        <Text variant="secondary" color="textSecondary" numberOfLines={1} fill>
          {`${t(`outcomes.${outcome}`)} · ${formatContactName(contact)}`}
        </Text>
        <Button variant="link" label={t('dialer.change')} onPress={openCorrection} />
      </Row>
      <ChoiceGrid choices={choices} />
    </Column>
  );
}
