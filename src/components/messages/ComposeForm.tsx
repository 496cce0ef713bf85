import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Contact, Template } from '@/db/schema';
import { buildMergeValues, mergeText } from '@/domain/mergeFields';
import { messageFormSchema, type MessageFormValues } from '@/domain/messageForms';
import { isSentAsLink } from '@/domain/messages';
import { isCallable } from '@/domain/phoneNumbers';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useAttachment, useSendAction } from '@/hooks/useMessages';
import { useAccount } from '@/hooks/useSession';
import { sendMessage } from '@/services/messages';

import { Avatar, Card, ListRow, Notice, RowGroup, Section, Sheet } from '../common';
import { ChipsInput, FormScreen, TextField } from '../form';
import { MediaField } from '../media/MediaField';
import { SegmentCount } from './SegmentCount';
import { TemplateChoices } from './TemplateChoices';
import { UnsubscribedNotice } from './UnsubscribedNotice';

interface ComposeFormProps {
  title: string;
  contact: Contact;
  isEmail: boolean;
}

export function ComposeForm({ title, contact, isEmail }: ComposeFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatContactName, formatPhone } = useFormat();
  const mergeValues = buildMergeValues(contact, useAccount());
  const templateSheet = useDisclosure();
  const phones = contact.phones.filter(isCallable);
  const [phone, setPhone] = useState(phones[0] ?? '');
  const { control, formState, handleSubmit, setValue } = useForm<MessageFormValues>({
    resolver: zodResolver(messageFormSchema),
    defaultValues: { channel: isEmail ? 'email' : 'mms', subject: '', body: '', mediaId: null },
  });
  const [channel, subject, body, mediaId] = useWatch({
    control,
    name: ['channel', 'subject', 'body', 'mediaId'],
  });
  const message = { channel, subject: isEmail ? subject : null, body, attachment: useAttachment(mediaId) };
  const send = useSendAction(sendMessage, {
    onFinish(result) {
      if (result !== 'canceled' && result !== 'failed') router.back();
    },
  });

  /** Keeps what the user has already typed. */
  function insertTemplate(template: Template): void {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    templateSheet.close();
    setValue('subject', subject || mergeText(template.subject ?? '', mergeValues), options);
    setValue('body', `${body}\n${mergeText(template.body, mergeValues)}`.trim(), options);
    setValue('mediaId', mediaId ?? template.mediaId, options);
  }

  const name = formatContactName(contact);
  return (
    <FormScreen
      title={title}
      saveLabel={t(isEmail ? 'messages.sendEmail' : 'messages.sendText')}
      isDirty={formState.isDirty}
      isSaving={send.isPending}
      onSave={handleSubmit(() => send.run({ contactId: contact.id, phone, message }))}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar recordId={contact.id} name={name} />}
          title={name}
          detail={isEmail ? contact.email : formatPhone(phone)}
        />
      </RowGroup>
      {isEmail && <UnsubscribedNotice email={contact.email ?? ''} />}
      {!isEmail && phones.length > 1 && (
        <ChipsInput
          label={t('messages.sendTo')}
          options={phones.map((value) => ({ value, label: formatPhone(value) }))}
          value={phone}
          onChange={setPhone}
        />
      )}
      <Section
        title={t('messages.contentSection')}
        action={{ label: t('messages.useTemplate'), onPress: templateSheet.open }}
      >
        <Card gap={16}>
          {isEmail && <TextField control={control} name="subject" label={t('messages.subject')} />}
          <TextField
            control={control}
            name="body"
            label={t('messages.body')}
            hint={isEmail ? t('messages.replyHint') : undefined}
            multiline
          />
          {!isEmail && <SegmentCount message={message} />}
          <MediaField control={control} name="mediaId" label={t('messages.attachment')} contactId={contact.id} />
          {isSentAsLink(message) && <Notice tone="info" message={t('messages.sentAsLink')} />}
        </Card>
      </Section>
      <Sheet
        title={t('messages.useTemplate')}
        icon="chatbubbles-outline"
        hue="cyan"
        isOpen={templateSheet.isOpen}
        onClose={templateSheet.close}
      >
        <TemplateChoices
          channels={isEmail ? ['email'] : ['sms', 'mms']}
          values={mergeValues}
          onSelect={insertTemplate}
          onLeave={templateSheet.close}
        />
      </Sheet>
    </FormScreen>
  );
}
