import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Outcome } from '@/domain/apiTypes';
import { OUTCOMES } from '@/domain/contacts';
import { OUTCOME_HUES } from '@/theme/hues';

import type { IconName } from '../common';
import { type Choice, ChoiceGrid } from './ChoiceGrid';

const OUTCOME_ICONS: Record<Outcome, IconName> = {
  connected: 'checkmark-circle-outline',
  no_answer: 'call-outline',
  voicemail: 'recording-outline',
  busy: 'hourglass-outline',
  callback: 'alarm-outline',
  not_interested: 'thumbs-down-outline',
  wrong_number: 'help-circle-outline',
};

interface OutcomeGridProps {
  onSelect(selection: { outcome: Outcome; isOptOut?: boolean }): void;
}

export function OutcomeGrid({ onSelect }: OutcomeGridProps): ReactNode {
  const { t } = useTranslation();
  const outcomeChoices = OUTCOMES.map((outcome) => ({
    label: t(`outcomes.${outcome}`),
    icon: OUTCOME_ICONS[outcome],
    hue: OUTCOME_HUES[outcome],
    onPress: () => onSelect({ outcome }),
  }));
  const optOutChoice: Choice = {
    label: t('contacts.doNotCall'),
    icon: 'ban-outline',
    hue: 'red',
    onPress: () => onSelect({ outcome: 'not_interested', isOptOut: true }),
  };
  return <ChoiceGrid choices={[...outcomeChoices, optOutChoice]} />;
}
