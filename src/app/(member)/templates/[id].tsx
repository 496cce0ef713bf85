import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, HeaderButton, RecordLoader } from '@/components/common';
import { TemplateForm } from '@/components/messages/TemplateForm';
import type { Template } from '@/db/schema';
import { pickChangedFields } from '@/domain/collections';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAccount } from '@/hooks/useSession';
import { useTemplate } from '@/hooks/useTemplates';
import { createTemplate, deleteTemplate, type TemplateFields, updateTemplate } from '@/services/templates';

export default function EditTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('templates.edit')} query={useTemplate(id)}>
      {(template) => <TemplateEditor template={template} />}
    </RecordLoader>
  );
}

function TemplateEditor({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation();
  const { member, isManager, isReadOnly } = useAccount();
  const canEdit = isManager || template.createdBy === member.id;
  const [openedTemplate] = useState(template);
  const deleteDialog = useDisclosure();
  const saveTemplate = useAction<TemplateFields>(
    (session, fields) =>
      canEdit
        ? updateTemplate(session, template.id, pickChangedFields(openedTemplate, fields))
        : createTemplate(session, fields),
    { successMessage: t('templates.saved'), onSuccess: router.back },
  );
  const removeTemplate = useAction(deleteTemplate, {
    successMessage: t('activityEvents.templateDeleted'),
    onSuccess: router.back,
  });
  const deleteButton = (
    <HeaderButton icon="trash-outline" label={t('common.delete')} isDisabled={isReadOnly} onPress={deleteDialog.open} />
  );
  return (
    <>
      <TemplateForm
        title={t('templates.edit')}
        initialFields={openedTemplate}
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
