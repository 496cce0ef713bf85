import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildTemplateFormSchema, type TemplateFormValues } from '@/domain/messageForms';
import { CHANNELS, isSentAsLink } from '@/domain/messages';
import { showToast } from '@/hooks/toast';
import { useAttachment } from '@/hooks/useMessages';
import type { TemplateFields } from '@/services/templates';

import { Button, Card, Notice, Section } from '../common';
import { ChipsField, FormScreen, TextField } from '../form';
import { MediaField } from '../media/MediaField';
import { MergeTextField } from './MergeTextField';
import { MessagePreview } from './MessagePreview';
import { useSampleValues } from './useSampleValues';

interface TemplateFormProps {
  title: string;
  initialFields: TemplateFields;
  isSaving: boolean;
  /** The template is another member's, so saving creates a new one. */
  savesCopy?: boolean;
  headerActions?: ReactNode;
  onSave(fields: TemplateFields): void;
}

export function TemplateForm({ initialFields, savesCopy, onSave, ...screenProps }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const sampleValues = useSampleValues();
  const { control, formState, handleSubmit, setValue } = useForm<TemplateFormValues>({
    resolver: zodResolver(buildTemplateFormSchema(sampleValues)),
    defaultValues: { ...initialFields, subject: initialFields.subject ?? '' },
  });
  const [channel, subject, body, mediaId] = useWatch({
    control,
    name: ['channel', 'subject', 'body', 'mediaId'],
  });
  const message = { channel, subject, body, attachment: useAttachment(mediaId) };
  const isOversizedMms = channel === 'mms' && isSentAsLink(message);

  function saveValues(values: TemplateFormValues): void {
    if (isOversizedMms) showToast('error', t('templates.mmsTooLarge'));
    else onSave({ ...values, subject: channel === 'email' ? values.subject : null });
  }

  return (
    <FormScreen
      {...screenProps}
      saveLabel={t(savesCopy ? 'templates.saveCopy' : 'templates.save')}
      isDirty={formState.isDirty}
      onSave={handleSubmit(saveValues)}
    >
      {savesCopy && <Notice tone="info" message={t('templates.copyNotice')} />}
      <Card gap={16}>
        <TextField control={control} name="name" label={t('templates.name')} />
        <ChipsField
          control={control}
          name="channel"
          label={t('messages.channel')}
          options={CHANNELS.map((value) => ({ value, label: t(`channels.${value}`) }))}
        />
        {channel === 'email' && (
          <MergeTextField control={control} name="subject" label={t('messages.subject')} multiline={false} />
        )}
        <MergeTextField control={control} name="body" label={t('messages.body')} />
        <MediaField
          control={control}
          name="mediaId"
          label={t('messages.attachment')}
          hint={t(`attachmentHints.${channel}`)}
        />
        {isOversizedMms && (
          <Notice tone="error" message={t('templates.mmsTooLarge')}>
            <Button
              variant="outline"
              icon="link"
              label={t('templates.sendAsLink')}
              onPress={() => setValue('channel', 'sms', { shouldDirty: true })}
            />
          </Notice>
        )}
      </Card>
      {body.trim() !== '' && (
        <Section title={t('messages.preview')}>
          <MessagePreview
            template={message}
            values={sampleValues}
            recipient={t('templates.sampleRecipient', { name: sampleValues.fullName })}
          />
        </Section>
      )}
    </FormScreen>
  );
}
