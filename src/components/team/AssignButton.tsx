import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useSession';
import { useIsOffline } from '@/hooks/useSync';
import { useAssignment } from '@/hooks/useTeam';
import type { Assignment } from '@/services/assignment';

import { Button, Notice } from '../common';

interface AssignButtonProps {
  assignment: Assignment;
  contactCount: number;
  onAssigned(): void;
}

export function AssignButton({
  assignment,
  contactCount,
  onAssigned,
}: AssignButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const isOffline = useIsOffline();
  const assign = useAssignment(onAssigned);
  return (
    <>
      {(isReadOnly || isOffline) && (
        <Notice
          tone="warning"
          message={t(isReadOnly ? 'errors.read_only' : 'assignment.offline')}
        />
      )}
      <Button
        label={t('assignment.submit', { count: contactCount })}
        isLoading={assign.isPending}
        isDisabled={isReadOnly || contactCount === 0 || assignment.repIds.length === 0}
        onPress={() => assign.run(assignment)}
      />
    </>
  );
}
