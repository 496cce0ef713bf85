import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stage } from '@/domain/apiTypes';
import { STAGES } from '@/domain/contacts';
import { DUE_PRESETS, type DuePreset, getPresetDueTime } from '@/domain/dueTimes';
import { useContact } from '@/hooks/useContacts';
import { STAGE_HUES } from '@/theme/hues';

import type { IconName } from '../common';
import { ChipsInput, Field } from '../form';
import { ChoiceGrid } from './ChoiceGrid';

const STAGE_ICONS: Record<Stage, IconName> = {
  lead: 'flag-outline',
  prospect: 'trending-up-outline',
  client: 'ribbon-outline',
  contact: 'person-outline',
};

interface StageStepProps {
  contactId: string;
  offersFollowUp: boolean;
  onSelect(stage: Stage, followUpTime: Date | null): void;
}

export function StageStep({ contactId, offersFollowUp, onSelect }: StageStepProps): ReactNode {
  const { t } = useTranslation();
  const currentStage = useContact(contactId).data?.stage;
  const [preset, setPreset] = useState<DuePreset | null>(null);
  const presetOptions = DUE_PRESETS.map((value) => ({ value, label: t(`duePresets.${value}`) }));
  return (
    <>
      {offersFollowUp && (
        <ChipsInput<DuePreset | null>
          label={t('dialer.followUp')}
          options={[{ value: null, label: t('dialer.noFollowUp') }, ...presetOptions]}
          value={preset}
          onChange={setPreset}
        />
      )}
      <Field label={t('dialer.chooseStage')}>
        <ChoiceGrid
          choices={STAGES.map((stage) => ({
            label: t(`stages.${stage}`),
            detail: stage === currentStage ? t('dialer.currentStage') : undefined,
            icon: STAGE_ICONS[stage],
            hue: STAGE_HUES[stage],
            onPress: () => onSelect(stage, preset && getPresetDueTime(preset, new Date())),
          }))}
        />
      </Field>
    </>
  );
}
