import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STAGES } from '@/domain/contacts';
import { useContactLists } from '@/hooks/useLists';
import { useCurrentMembers } from '@/hooks/useTeam';
import type { AssignmentFilter } from '@/services/assignment';

import { FormSection, SelectInput } from '../form';
import { useMemberLabel } from './useMemberLabel';
import { buildListOption } from '../lists/ListSize';

interface AssignmentFilterFieldsProps {
  filter: AssignmentFilter;
  onChange(filter: AssignmentFilter): void;
}

export function AssignmentFilterFields({
  filter,
  onChange,
}: AssignmentFilterFieldsProps): ReactNode {
  const { t } = useTranslation();
  const getMemberLabel = useMemberLabel();
  const members = useCurrentMembers();
  const lists = useContactLists().data ?? [];
  return (
    <FormSection title={t('assignment.contactsSection')}>
      <SelectInput
        label={t('entities.contactList')}
        icon="list-outline"
        options={[{ value: null, label: t('contacts.allContacts') }, ...lists.map(buildListOption)]}
        value={filter.listId ?? null}
        onChange={(listId) => onChange({ ...filter, listId })}
      />
      <SelectInput
        label={t('contactFields.stage')}
        icon="flag-outline"
        options={[
          { value: null, label: t('assignment.anyStage') },
          ...STAGES.map((stage) => ({ value: stage, label: t(`stageTabs.${stage}`) })),
        ]}
        value={filter.stage ?? null}
        onChange={(stage) => onChange({ ...filter, stage: stage ?? undefined })}
      />
      <SelectInput
        label={t('assignment.currentOwner')}
        icon="person-outline"
        options={[
          { value: null, label: t('assignment.anyOwner') },
          ...members.map((member) => ({ value: member.id, label: getMemberLabel(member) })),
        ]}
        value={filter.ownerId}
        onChange={(ownerId) => onChange({ ...filter, ownerId })}
      />
    </FormSection>
  );
}
