import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Outcome } from '@/domain/apiTypes';
import { OUTCOMES } from '@/domain/contacts';
import { OUTCOME_HUES } from '@/theme/hues';
import { RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName, Row, Text, type Tile, Touchable } from '../common';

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
  onSelect(outcome: Outcome): void;
  onOptOut(): void;
}

export function OutcomeGrid({ onSelect, onOptOut }: OutcomeGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap={8} align="stretch">
      {OUTCOMES.map((outcome) => (
        <OutcomeButton
          key={outcome}
          label={t(`outcomes.${outcome}`)}
          icon={OUTCOME_ICONS[outcome]}
          hue={OUTCOME_HUES[outcome]}
          onPress={() => onSelect(outcome)}
        />
      ))}
      <OutcomeButton
        label={t('contacts.doNotCall')}
        icon="ban-outline"
        hue="red"
        onPress={onOptOut}
      />
    </Row>
  );
}

function OutcomeButton({ label, icon, hue, onPress }: Tile): ReactNode {
  const { tint, border } = useTheme().hues[hue];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon name={icon} size={22} color={hue} />
      <Text weight="semibold" color={hue} fill>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingStart: 14,
    paddingEnd: 4,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
});
