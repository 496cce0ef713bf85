import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/db/schema';
import { countRoundRobinShare } from '@/domain/team';
import { useCurrentMembers } from '@/hooks/useTeam';
import { formatEmail } from '@/i18n/emailText';

import {
  Avatar,
  CheckMark,
  ListRow,
  RowGroup,
  Section,
  SkeletonRows,
  Text,
  Touchable,
} from '../common';
import { useMemberLabel } from './useMemberLabel';

interface AssigneePickerProps {
  contactCount: number;
  repIds: string[];
  onChange(repIds: string[]): void;
}

/** Selects the members who share `contactCount` contacts, and previews the share of each. */
export function AssigneePicker({ contactCount, repIds, onChange }: AssigneePickerProps): ReactNode {
  const { t } = useTranslation();
  const getMemberLabel = useMemberLabel();
  const members = useCurrentMembers().sort(
    (first, second) => Number(first.status === 'invited') - Number(second.status === 'invited'),
  );
  const isSingleChoice = contactCount === 1;
  const activeRepIds = members
    .filter(({ role, status }) => role === 'rep' && status === 'active')
    .map(({ id }) => id);
  const selectAllAction = { label: t('reports.allReps'), onPress: () => onChange(activeRepIds) };

  function toggleMember({ id }: Member): void {
    if (isSingleChoice) onChange([id]);
    else onChange(repIds.includes(id) ? repIds.filter((repId) => repId !== id) : [...repIds, id]);
  }

  function getDetail({ id, role, status }: Member): ReactNode {
    const repIndex = repIds.indexOf(id);
    if (repIndex === -1)
      return t(status === 'invited' ? 'memberStatuses.invited' : `roles.${role}`);
    const count = countRoundRobinShare(contactCount, repIds.length, repIndex);
    return (
      <Text variant="secondary" weight="semibold" color="primaryText">
        {t('assignment.share', { count })}
      </Text>
    );
  }

  // The list always holds the manager, so it is empty only while it loads.
  if (members.length === 0) return <SkeletonRows rowCount={3} />;
  return (
    <Section
      title={t('assignment.repsSection')}
      action={!isSingleChoice && activeRepIds.length > 1 ? selectAllAction : undefined}
    >
      <RowGroup>
        {members.map((member) => (
          <Touchable
            key={member.id}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            aria-checked={repIds.includes(member.id)}
            onPress={() => toggleMember(member)}
          >
            <ListRow
              leading={<Avatar recordId={member.id} name={member.name} size={40} />}
              title={member.name ? getMemberLabel(member) : formatEmail(member.email)}
              detail={getDetail(member)}
              trailing={<CheckMark isChecked={repIds.includes(member.id)} />}
            />
          </Touchable>
        ))}
      </RowGroup>
      {!isSingleChoice && (
        <Text variant="secondary" color="textMuted">
          {t('assignment.splitHint')}
        </Text>
      )}
    </Section>
  );
}
