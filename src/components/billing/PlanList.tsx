import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SeatPlan } from '@/domain/billing';
import { RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { CheckMark, Column, Notice, Pill, Text, Touchable } from '../common';

interface PlanListProps {
  plans: SeatPlan[];
  selectedPlan: SeatPlan | undefined;
  onSelect(productId: string): void;
}

export function PlanList({ plans, selectedPlan, onSelect }: PlanListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fittingPlans = plans.filter((plan) => plan.availability !== 'tooSmall');
  if (plans.length === 0) return <Notice tone="warning" message={t('billing.noPlans')} />;
  return (
    <Column gap={8} role="radiogroup" aria-label={t('billing.plans')}>
      {fittingPlans.map((plan) => {
        const isCurrent = plan.availability === 'current';
        const isSelected = selectedPlan ? plan === selectedPlan : isCurrent;
        return (
          <Touchable
            key={plan.productId}
            role="radio"
            aria-checked={isSelected}
            style={[styles.plan, isSelected && styles.selected]}
            onPress={() => onSelect(plan.productId)}
          >
            <CheckMark isChecked={isSelected} />
            <Column fill gap={2} align="flex-start">
              <Text weight="semibold">{t('billing.seats', { count: plan.seatCount })}</Text>
              {isCurrent && <Pill label={t('billing.currentPlan')} hue="green" />}
            </Column>
            <Column align="flex-end">
              <Text weight="heavy" isNumeric>
                {plan.displayPrice}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t('billing.perMonth')}
              </Text>
            </Column>
          </Touchable>
        );
      })}
      {fittingPlans.length < plans.length && (
        <Text variant="secondary" color="textMuted">
          {t('billing.smallerPlansHint')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, hues }) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: hues.blue.tint },
}));
