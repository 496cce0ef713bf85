import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/db/schema';
import { buildMergeValues, listUsedFields } from '@/domain/mergeFields';
import { CHANNELS } from '@/domain/messages';
import { useContact } from '@/hooks/useContacts';
import { useFormat } from '@/hooks/useFormat';
import { useMediaAsset } from '@/hooks/useMedia';
import { type SendOptions, useSendTemplate } from '@/hooks/useMessages';
import { useAccount } from '@/hooks/useSession';
import type { ContactWithStatus } from '@/services/contactQueries';

import { Button, Notice, Row, Sheet } from '../common';
import { MessagePreview } from './MessagePreview';
import { TemplateChoices } from './TemplateChoices';
import { UnsubscribedNotice } from './UnsubscribedNotice';

interface SendTemplateSheetProps extends SendOptions {
  contactId: string;
  campaignId?: string | null;
  isOpen: boolean;
  onClose(): void;
}

export function SendTemplateSheet({
  contactId,
  campaignId,
  isOpen,
  onClose,
  onFinish,
}: SendTemplateSheetProps): ReactNode {
  const { t } = useTranslation();
  const contact = useContact(contactId).data;
  const sendTemplate = useSendTemplate({ onFinish });

  function handleSend(templateId: string): void {
    onClose();
    sendTemplate.run({ templateId, contactId, campaignId });
  }

  return (
    <Sheet
      title={t('contacts.sendTemplate')}
      icon="chatbubbles-outline"
      hue="cyan"
      isOpen={isOpen}
      onClose={onClose}
    >
      {contact && <TemplateSender contact={contact} onSend={handleSend} onClose={onClose} />}
    </Sheet>
  );
}

interface TemplateSenderProps {
  contact: ContactWithStatus;
  onSend(templateId: string): void;
  onClose(): void;
}

function TemplateSender({ contact, onSend, onClose }: TemplateSenderProps): ReactNode {
  const { t } = useTranslation();
  const { formatContactName } = useFormat();
  const account = useAccount();
  const [template, setTemplate] = useState<Template | null>(null);
  // An email is queued before the sheet has closed, so a second tap would repeat it.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const attachment = useMediaAsset(template?.mediaId ?? null).data ?? null;
  const values = buildMergeValues(contact, account);
  if (!template) {
    return (
      <TemplateChoices
        channels={CHANNELS}
        values={values}
        onSelect={setTemplate}
        onLeave={onClose}
      />
    );
  }

  const isEmail = template.channel === 'email';
  const emptyFieldNames = listUsedFields(template)
    .filter((field) => values[field] === '')
    .map((field) => t(`mergeFields.${field}`));
  return (
    <>
      <MessagePreview
        template={{ ...template, attachment }}
        values={values}
        recipient={formatContactName(contact)}
      />
      {emptyFieldNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('messages.emptyFields', {
            fields: emptyFieldNames.join(t('common.listSeparator')),
          })}
        />
      )}
      {isEmail && <UnsubscribedNotice email={contact.email ?? ''} />}
      <Row gap={8}>
        <Button variant="outline" label={t('common.goBack')} onPress={() => setTemplate(null)} />
        <Button
          fill
          icon="send"
          label={t(isEmail ? 'messages.sendEmail' : 'messages.sendText')}
          isDisabled={account.isReadOnly || isSubmitted}
          onPress={() => {
            setIsSubmitted(true);
            onSend(template.id);
          }}
        />
      </Row>
    </>
  );
}
