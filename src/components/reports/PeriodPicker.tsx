import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatCalendarDate,
  isPeriodReversed,
  type Period,
  PERIOD_PRESETS,
  type PeriodSelection,
} from '@/domain/periods';
import { usePeriod } from '@/hooks/useCachedReport';
import { useDisclosure } from '@/hooks/useDisclosure';

import { Button, SegmentedControl, Sheet } from '../common';
import { DateTimeInput } from '../form';

const SEGMENTS = [...PERIOD_PRESETS, 'custom'] as const;

interface PeriodPickerProps {
  value: PeriodSelection;
  onChange(value: PeriodSelection): void;
}

/** Presets and a custom range, shown in the header. */
export function PeriodPicker({ value, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const period = usePeriod(value);
  const sheet = useDisclosure();

  function applyCustomPeriod(customPeriod: Period): void {
    sheet.close();
    onChange(customPeriod);
  }

  return (
    <>
      <SegmentedControl
        options={SEGMENTS.map((segment) => ({ value: segment, label: t(`periods.${segment}`) }))}
        value={typeof value === 'string' ? value : 'custom'}
        onChange={(segment) => (segment === 'custom' ? sheet.open() : onChange(segment))}
      />
      <Sheet
        title={t('periods.customTitle')}
        icon="calendar-outline"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <CustomPeriodForm initialPeriod={period} onSubmit={applyCustomPeriod} />
      </Sheet>
    </>
  );
}

interface CustomPeriodFormProps {
  initialPeriod: Period;
  onSubmit(period: Period): void;
}

function CustomPeriodForm({ initialPeriod, onSubmit }: CustomPeriodFormProps): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(initialPeriod);
  const isReversed = isPeriodReversed(period);
  return (
    <>
      <DateTimeInput
        mode="date"
        label={t('periods.startDate')}
        value={parseISO(period.startDate)}
        onChange={(date) => setPeriod({ ...period, startDate: formatCalendarDate(date) })}
      />
      <DateTimeInput
        mode="date"
        label={t('periods.endDate')}
        value={parseISO(period.endDate)}
        error={isReversed ? t('errors.reversed_period') : undefined}
        onChange={(date) => setPeriod({ ...period, endDate: formatCalendarDate(date) })}
      />
      <Button label={t('periods.apply')} isDisabled={isReversed} onPress={() => onSubmit(period)} />
    </>
  );
}
