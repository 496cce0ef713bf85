import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CampaignFormValues } from '@/domain/campaignForm';
import { useTemplates } from '@/hooks/useTemplates';

import { FormSection, SelectField } from '../form';
import { MergeTextField } from '../messages/MergeTextField';

export function CampaignMessageFields({
  control,
}: {
  control: Control<CampaignFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const templates = useTemplates().data ?? [];
  const options = [
    { value: null, label: t('campaigns.noTemplate') },
    ...templates.map(({ id, name, channel }) => ({
      value: id,
      label: name,
      detail: t(`channels.${channel}`),
    })),
  ];
  // The placeholder shows for a template that has been deleted.
  const selectProps = {
    control,
    options,
    icon: 'chatbubble-outline',
    placeholder: t('campaigns.noTemplate'),
  } as const;
  return (
    <FormSection title={t('campaigns.messageSection')}>
      <MergeTextField
        control={control}
        name="callScript"
        label={t('campaigns.callScript')}
        placeholder={t('campaigns.callScriptPlaceholder')}
      />
      <SelectField {...selectProps} name="answerTemplateId" label={t('campaigns.answerTemplate')} />
      <SelectField
        {...selectProps}
        name="noAnswerTemplateId"
        label={t('campaigns.noAnswerTemplate')}
        hint={t('campaigns.templateHint')}
      />
    </FormSection>
  );
}
