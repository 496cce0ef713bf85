import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, HeaderButton, RecordLoader } from '@/components/common';
import { TemplateForm } from '@/components/messages/TemplateForm';
import type { TemplateFormValues } from '@/domain/messageForms';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import {
  createTemplate,
  deleteTemplate,
  findTemplateWithAttachment,
  type TemplateWithAttachment,
  updateTemplate,
} from '@/services/templates';

export default function EditTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['templateWithAttachment', id], (db) =>
    findTemplateWithAttachment(db, id),
  );
  return (
    <RecordLoader title={t('templates.edit')} query={query}>
      {(template) => <TemplateEditor template={template} />}
    </RecordLoader>
  );
}

function TemplateEditor({ template }: { template: TemplateWithAttachment }): ReactNode {
  const { t } = useTranslation();
  const { member, isManager, isReadOnly } = useAccount();
  const canEdit = isManager || template.createdBy === member.id;
  const [openedTemplate] = useState(template);
  const deleteDialog = useDisclosure();
  const saveTemplate = useAction<TemplateFormValues>(
    (session, values) =>
      canEdit ? updateTemplate(session, openedTemplate, values) : createTemplate(session, values),
    { successMessage: t('templates.saved'), onSuccess: router.back },
  );
  const removeTemplate = useAction(deleteTemplate, {
    successMessage: t('activityEvents.templateDeleted'),
    onSuccess: router.back,
  });
  const deleteButton = (
    <HeaderButton
      icon="trash-outline"
      label={t('common.delete')}
      isDisabled={isReadOnly}
      onPress={deleteDialog.open}
    />
  );
  return (
    <>
      <TemplateForm
        title={t('templates.edit')}
        defaultValues={{ ...openedTemplate, subject: openedTemplate.subject ?? '' }}
        isSaving={saveTemplate.isPending || removeTemplate.isPending}
        savesCopy={!canEdit}
        headerActions={canEdit && deleteButton}
        onSave={saveTemplate.run}
      />
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        title={t('contacts.deleteTitle', { name: template.name })}
        message={t('templates.deleteMessage')}
        confirmLabel={t('templates.delete')}
        onConfirm={() => removeTemplate.run(template.id)}
        onClose={deleteDialog.close}
      />
    </>
  );
}
