import { isFuture } from 'date-fns/isFuture';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DUE_PRESETS, type DuePreset, getPresetDueTime } from '@/domain/dueTimes';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';

import { Button, type IconName } from '../common';
import { DateTimeInput } from '../form';
import { type Choice, ChoiceGrid } from './ChoiceGrid';

const PRESET_ICONS: Record<DuePreset, IconName> = {
  inAnHour: 'time-outline',
  tomorrowMorning: 'partly-sunny-outline',
  tomorrowAfternoon: 'sunny-outline',
  nextWeek: 'calendar-outline',
};

export function CallbackStep({ onSelect }: { onSelect(dueTime: Date): void }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const now = useCurrentTime();
  const [customTime, setCustomTime] = useState(() => getPresetDueTime('inAnHour', now));
  const isCustomTimeValid = isFuture(customTime);

  function buildChoice(preset: DuePreset): Choice {
    const dueTime = getPresetDueTime(preset, now);
    return {
      label: t(`duePresets.${preset}`),
      detail: formatTime(dueTime),
      icon: PRESET_ICONS[preset],
      hue: 'blue',
      onPress: () => onSelect(dueTime),
    };
  }

  return (
    <>
      <ChoiceGrid choices={DUE_PRESETS.map(buildChoice)} />
      <DateTimeInput
        mode="datetime"
        label={t('dialer.customTime')}
        value={customTime}
        error={isCustomTimeValid ? undefined : t('validation.callbackInPast')}
        onChange={setCustomTime}
      />
      <Button
        variant="outline"
        label={t('dialer.useCustomTime')}
        isDisabled={!isCustomTimeValid}
        onPress={() => onSelect(customTime)}
      />
    </>
  );
}
