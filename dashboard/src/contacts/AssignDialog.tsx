import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { postAssignment } from '@/services/api/assignments';

import { api } from '../api/client';
import { Identity } from '../components/badges';
import { FormDialog } from '../components/Dialog';
import { useActiveMemberOptions } from '../hooks/useSession';

interface AssignDialogProps {
  contactIds: string[];
  onAssigned?(): void;
  onClose(): void;
}

export function AssignDialog({ contactIds, onAssigned, onClose }: AssignDialogProps): ReactNode {
  const { t } = useTranslation();
  const members = useActiveMemberOptions();
  const [repIds, setRepIds] = useState<string[]>([]);
  const assignment = useMutation({
    mutationFn: () => postAssignment(api, contactIds, repIds),
    onSuccess({ assignedCount }) {
      toast.success(t('assignment.assigned', { count: assignedCount }));
      onAssigned?.();
      onClose();
    },
  });

  function toggleRep(repId: string): void {
    setRepIds(repIds.includes(repId) ? repIds.filter((id) => id !== repId) : [...repIds, repId]);
  }

  return (
    <FormDialog
      title={t('assignment.submit', { count: contactIds.length })}
      description={t('assignment.splitHint')}
      submitLabel={t('contacts.assign')}
      isSubmitDisabled={repIds.length === 0}
      mutation={assignment}
      onSubmit={assignment.mutate}
      onClose={onClose}
    >
      {members.map(({ value, label }) => (
        <label key={value} className="row spread">
          <Identity recordId={value} name={label} />
          <input
            type="checkbox"
            checked={repIds.includes(value)}
            onChange={() => toggleRep(value)}
          />
        </label>
      ))}
    </FormDialog>
  );
}
