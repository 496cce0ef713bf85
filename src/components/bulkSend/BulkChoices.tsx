import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Channel, CHANNELS } from '@/domain/messages';
import { useContactLists } from '@/hooks/useLists';
import { useAccount } from '@/hooks/useSession';
import { useIsDownloading } from '@/hooks/useSync';
import { useTemplates } from '@/hooks/useTemplates';

import { Button, Notice } from '../common';
import { ChipsInput, FormSection, SelectInput } from '../form';
import { buildListOption } from '../lists/ListSize';

export interface BulkChoiceValues {
  listId: string | null;
  channel: Channel;
  templateId: string | null;
}

interface BulkChoicesProps {
  values: BulkChoiceValues;
  onChange(values: BulkChoiceValues): void;
}

export function BulkChoices({ values, onChange }: BulkChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { organization, isManager } = useAccount();
  const isDownloading = useIsDownloading();
  const lists = useContactLists().data;
  const templates = useTemplates(values.channel).data;
  const needsPostalAddress = values.channel === 'email' && !organization.postalAddress;
  return (
    <FormSection title={t('bulkSend.choicesSection')}>
      {lists?.length === 0 && !isDownloading ? (
        <SetupNotice
          message={t('bulkSend.noLists')}
          label={t('bulkSend.createList')}
          href="/lists/new"
        />
      ) : (
        <SelectInput
          label={t('entities.contactList')}
          icon="people-outline"
          options={lists?.map(buildListOption) ?? []}
          value={values.listId}
          onChange={(listId) => onChange({ ...values, listId })}
        />
      )}
      <ChipsInput
        label={t('messages.channel')}
        options={CHANNELS.map((value) => ({ value, label: t(`channels.${value}`) }))}
        value={values.channel}
        onChange={(channel) => onChange({ ...values, channel, templateId: null })}
      />
      {templates?.length === 0 && !isDownloading ? (
        <SetupNotice
          message={t('bulkSend.noTemplates')}
          label={t('templates.write')}
          href={`/templates/new?channel=${values.channel}`}
        />
      ) : (
        <SelectInput
          label={t('entities.template')}
          icon="chatbubbles-outline"
          options={(templates ?? []).map(({ id, name }) => ({ value: id, label: name }))}
          value={values.templateId}
          onChange={(templateId) => onChange({ ...values, templateId })}
        />
      )}
      {needsPostalAddress && isManager && (
        <SetupNotice
          message={t('errors.no_postal_address')}
          label={t('bulkSend.addPostalAddress')}
          href="/settings/organization"
        />
      )}
      {needsPostalAddress && !isManager && (
        <Notice tone="warning" message={t('bulkSend.askForPostalAddress')} />
      )}
    </FormSection>
  );
}

function SetupNotice({
  message,
  label,
  href,
}: {
  message: string;
  label: string;
  href: Href;
}): ReactNode {
  return (
    <Notice tone="info" message={message}>
      <Button variant="outline" icon="add" label={label} onPress={() => router.push(href)} />
    </Notice>
  );
}
