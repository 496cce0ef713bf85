import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../common';
import { AssignButton } from './AssignButton';
import { AssigneePicker } from './AssigneePicker';

interface AssignSheetProps {
  contactIds: string[];
  isOpen: boolean;
  onClose(): void;
  onAssigned?(): void;
}

export function AssignSheet({
  contactIds,
  isOpen,
  onClose,
  onAssigned,
}: AssignSheetProps): ReactNode {
  const { t } = useTranslation();
  const [repIds, setRepIds] = useState<string[]>([]);
  const contactCount = contactIds.length;

  function handleAssigned(): void {
    setRepIds([]);
    onClose();
    onAssigned?.();
  }

  return (
    <Sheet
      title={t('contacts.assign')}
      subtitle={t('contacts.count', { count: contactCount })}
      icon="swap-horizontal-outline"
      hue="violet"
      isOpen={isOpen}
      onClose={onClose}
    >
      <AssigneePicker contactCount={contactCount} repIds={repIds} onChange={setRepIds} />
      <AssignButton
        assignment={{ source: contactIds, repIds }}
        contactCount={contactCount}
        onAssigned={handleAssigned}
      />
    </Sheet>
  );
}
