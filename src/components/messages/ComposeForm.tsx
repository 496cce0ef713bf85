import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/db/schema';
import { buildMergeValues } from '@/domain/mergeFields';
import { messageFormSchema, type MessageFormValues } from '@/domain/messageForms';
import { isSentAsLink, mergeMessage, type Message } from '@/domain/messages';
import { isCallable } from '@/domain/phoneNumbers';
import { MAX_LONG_TEXT_LENGTH } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useSendAction } from '@/hooks/useMessages';
import { useAccount } from '@/hooks/useSession';
import { formatEmail } from '@/i18n/emailText';
import { sendMessage } from '@/services/messages';
import { getTemplateMessage } from '@/services/messages/content';

import { Avatar, Card, ListRow, Notice, RowGroup, Section, Sheet } from '../common';
import { ChipsInput, FormScreen, TextField } from '../form';
import { SegmentCount } from './SegmentCount';
import { TemplateChoices } from './TemplateChoices';
import { UnsubscribedNotice } from './UnsubscribedNotice';
import { AttachmentField } from '../media/AttachmentField';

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
    defaultValues: { channel: isEmail ? 'email' : 'mms', subject: '', body: '', attachment: null },
  });
  const message = useWatch({ control, compute: (values) => values });
  const send = useSendAction(sendMessage, {
    onFinish(result) {
      if (result !== 'canceled' && result !== 'failed') router.back();
    },
  });
  const loadTemplate = useAction(
    ({ database }, templateId: string) => getTemplateMessage(database.db, templateId),
    { onSuccess: insertTemplate },
  );

  /** Keeps what the user has already typed. */
  function insertTemplate(template: Message): void {
    const { subject, body, attachment } = mergeMessage(template, mergeValues);
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    templateSheet.close();
    setValue('subject', message.subject || (subject ?? ''), options);
    setValue('body', `${message.body}\n${body}`.trim(), options);
    setValue('attachment', message.attachment ?? attachment, options);
  }

  const name = formatContactName(contact);
  return (
    <FormScreen
      title={title}
      saveLabel={t(isEmail ? 'messages.sendEmail' : 'messages.sendText')}
      isDirty={formState.isDirty}
      isSaving={send.isPending}
      onSave={handleSubmit((values) => send.run({ contactId: contact.id, phone, message: values }))}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar recordId={contact.id} name={name} />}
          title={name}
          detail={isEmail ? formatEmail(contact.email ?? '') : formatPhone(phone)}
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
            maxLength={MAX_LONG_TEXT_LENGTH}
            multiline
          />
          {!isEmail && <SegmentCount message={message} />}
          <AttachmentField control={control} name="attachment" label={t('messages.attachment')} />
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
          onSelect={(template) => loadTemplate.run(template.id)}
          onLeave={templateSheet.close}
        />
      </Sheet>
    </FormScreen>
  );
}
