import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateForm } from '@/components/messages/TemplateForm';
import { CHANNELS } from '@/domain/messages';
import { useAction } from '@/hooks/useAction';
import { createTemplate } from '@/services/templates';

export default function NewTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ channel?: string }>();
  const channel = CHANNELS.find((candidate) => candidate === params.channel) ?? 'sms';
  const saveTemplate = useAction(createTemplate, {
    successMessage: t('templates.saved'),
    onSuccess: router.back,
  });
  return (
    <TemplateForm
      title={t('templates.new')}
      defaultValues={{ name: '', channel, subject: '', body: '', attachment: null }}
      isSaving={saveTemplate.isPending}
      onSave={saveTemplate.run}
    />
  );
}
