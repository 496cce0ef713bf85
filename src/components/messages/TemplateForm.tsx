import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildTemplateFormSchema,
  isOversizedMms,
  type TemplateFormValues,
} from '@/domain/messageForms';
import { type Channel, CHANNELS } from '@/domain/messages';

import { Button, Card, Notice, Section } from '../common';
import { ChipsInput, FormScreen, TextField } from '../form';
import { MergeTextField } from './MergeTextField';
import { MessagePreview } from './MessagePreview';
import { useSampleValues } from './useSampleValues';
import { AttachmentField } from '../media/AttachmentField';

interface TemplateFormProps {
  title: string;
  defaultValues: TemplateFormValues;
  isSaving: boolean;
  /** The template is another member's, so saving creates a new one. */
  savesCopy?: boolean;
  headerActions?: ReactNode;
  onSave(values: TemplateFormValues): void;
}

export function TemplateForm({
  defaultValues,
  savesCopy,
  onSave,
  ...screenProps
}: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const sampleValues = useSampleValues();
  const { control, formState, handleSubmit, setValue, trigger } = useForm<TemplateFormValues>({
    resolver: zodResolver(buildTemplateFormSchema(sampleValues)),
    defaultValues,
    mode: 'onChange',
  });
  const message = useWatch({ control, compute: (values) => values });

  function selectChannel(channel: Channel): void {
    setValue('channel', channel, { shouldDirty: true });
    if (formState.isSubmitted) void trigger();
    else if (message.attachment) void trigger('attachment');
  }

  return (
    <FormScreen
      {...screenProps}
      saveLabel={t(savesCopy ? 'templates.saveCopy' : 'templates.save')}
      isDirty={formState.isDirty}
      onSave={handleSubmit(onSave)}
    >
      {savesCopy && <Notice tone="info" message={t('templates.copyNotice')} />}
      <Card gap={16}>
        <TextField control={control} name="name" label={t('templates.name')} />
        <ChipsInput
          value={message.channel}
          onChange={selectChannel}
          label={t('messages.channel')}
          options={CHANNELS.map((value) => ({ value, label: t(`channels.${value}`) }))}
        />
        {message.channel === 'email' && (
          <MergeTextField
            control={control}
            name="subject"
            label={t('messages.subject')}
            multiline={false}
          />
        )}
        <MergeTextField control={control} name="body" label={t('messages.body')} />
        <AttachmentField
          control={control}
          name="attachment"
          label={t('messages.attachment')}
          hint={t(`attachmentHints.${message.channel}`)}
        />
        {isOversizedMms(message) && (
          <Button
            variant="outline"
            icon="link"
            label={t('templates.sendAsLink')}
            onPress={() => selectChannel('sms')}
          />
        )}
      </Card>
      {message.body.trim() !== '' && (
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
