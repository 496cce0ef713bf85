import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/db/schema';
import {
  buildCampaignFormValues,
  type CampaignDetails,
  campaignFormSchema,
  type CampaignFormValues,
  parseAudience,
} from '@/domain/campaignForm';
import { DIAL_MODES } from '@/domain/campaigns';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useQueuePlans, useStartCampaign } from '@/hooks/useCampaigns';
import { useMembers } from '@/hooks/useMembers';
import { useAccount } from '@/hooks/useSession';
import { type CampaignInput, saveCampaign } from '@/services/campaigns';

import { Button, IconTile, OptionList, RowGroup, Section } from '../common';
import { MODE_TILES } from './appearance';
import { FormScreen, FormSection, SelectField, SwitchRow, TextField } from '../form';
import { CampaignMessageFields } from './CampaignMessageFields';
import { DeleteCampaignButton } from './DeleteCampaignButton';
import { QueuePreview } from './QueuePreview';
import { useAudienceOptions } from './useAudienceOptions';

interface CampaignFormProps {
  /** Omitted for a new campaign. */
  campaign?: Campaign;
  defaults: Partial<CampaignDetails> & { isForTeam?: boolean };
}

export function CampaignForm({ campaign, defaults }: CampaignFormProps): ReactNode {
  const { t } = useTranslation();
  const { member, isManager, isReadOnly } = useAccount();
  const hasTeam = useMembers().filter(({ status }) => status !== 'removed').length > 1;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(campaignFormSchema),
    defaultValues: buildCampaignFormValues(defaults),
  });
  const [isForTeam, setIsForTeam] = useState(isManager && defaults.isForTeam === true);
  const audience = useWatch({ control, name: 'audience' });
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const sourceCampaignId = defaults.sourceCampaignId ?? null;
  const audienceOptions = useAudienceOptions(sourceCampaignId);
  const audienceName = audienceOptions.find((option) => option.value === audience)?.label;
  const isDraft = !campaign || campaign.status === 'draft';
  const ownerId = campaign?.ownerId ?? member.id;
  const plansQuery = useQueuePlans(
    isDraft && audience
      ? { ...parseAudience(audience, sourceCampaignId), mode, ownerId, isForTeam }
      : null,
  );
  const save = useAction(saveCampaign, {
    successMessage: t('campaigns.saved'),
    onSuccess: router.back,
  });
  const start = useStartCampaign(ownerId);

  function buildInput({ audience: audienceValue, ...values }: CampaignFormValues): CampaignInput {
    const name =
      values.name || audienceName?.slice(0, MAX_SHORT_TEXT_LENGTH) || t('entities.campaign');
    return {
      campaignId: campaign?.id,
      details: { ...values, ...parseAudience(audienceValue, sourceCampaignId), name },
    };
  }

  const submitSave = handleSubmit((values) => save.run(buildInput(values)));
  const submitStart = handleSubmit((values) => start.run({ ...buildInput(values), isForTeam }));
  const startLabel = t(isForTeam ? 'campaigns.startForTeam' : 'campaigns.start');
  return (
    <FormScreen
      title={t(campaign ? 'campaigns.edit' : 'campaigns.new')}
      saveLabel={isDraft ? startLabel : undefined}
      isDirty={formState.isDirty}
      isSaving={save.isPending || start.isPending}
      footerContent={
        isDraft && (
          <Button
            variant="outline"
            label={t('campaigns.saveDraft')}
            isDisabled={isReadOnly}
            onPress={submitSave}
          />
        )
      }
      onSave={isDraft ? submitStart : submitSave}
    >
      <FormSection title={t(isDraft ? 'campaigns.audienceSection' : 'contacts.details')}>
        <TextField
          control={control}
          name="name"
          label={t('campaigns.name')}
          placeholder={audienceName}
        />
        {isDraft && (
          <>
            <SelectField
              control={control}
              name="audience"
              label={t('entities.contactList')}
              icon="list-outline"
              placeholder={t('contacts.chooseList')}
              options={audienceOptions}
            />
            {isManager && (hasTeam || isForTeam) && (
              <SwitchRow
                label={t('campaigns.wholeTeam')}
                hint={t('campaigns.wholeTeamHint')}
                value={isForTeam}
                onChange={setIsForTeam}
              />
            )}
            {audience !== '' && <QueuePreview query={plansQuery} isForTeam={isForTeam} />}
          </>
        )}
      </FormSection>
      <Section title={t('campaigns.mode')}>
        <RowGroup>
          <OptionList
            options={DIAL_MODES.map((value) => ({
              value,
              label: t(`dialModes.${value}`),
              detail: t(`dialModeDescriptions.${value}`),
              leading: <IconTile {...MODE_TILES[value]} />,
            }))}
            value={mode}
            onChange={setMode}
          />
        </RowGroup>
      </Section>
      <CampaignMessageFields control={control} />
      {campaign && isDraft && <DeleteCampaignButton campaign={campaign} />}
    </FormScreen>
  );
}
