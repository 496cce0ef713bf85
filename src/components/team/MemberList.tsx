import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberStatus } from '@/domain/apiTypes';
import { groupByKey } from '@/domain/collections';
import { getProductivityRatio } from '@/domain/reports';
import type { TeamMember } from '@/domain/team';
import { useFormat } from '@/hooks/useFormat';
import { formatEmail } from '@/i18n/emailText';
import { formatCheckInAddress } from '@/i18n/locationText';
import { MEMBER_STATUS_HUES } from '@/theme/memberHues';

import {
  Avatar,
  Card,
  Column,
  EmptyState,
  Icon,
  Pill,
  ProgressBar,
  Row,
  Section,
  Text,
} from '../common';
import { useMemberLabel } from './useMemberLabel';

interface MemberListProps {
  members: TeamMember[];
  onInvite(): void;
}

export function MemberList({ members, onInvite }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const membersByStatus = groupByKey(members, (member) => member.status);

  function renderCards(status: MemberStatus): ReactNode {
    const group = membersByStatus.get(status);
    return group?.map((member) => <MemberCard key={member.id} member={member} />);
  }

  return (
    <>
      <Column gap={8}>{renderCards('active')}</Column>
      {membersByStatus.has('invited') && (
        <Section title={t('team.invitedSection')}>{renderCards('invited')}</Section>
      )}
      {membersByStatus.has('removed') && (
        <Section title={t('team.removedSection')}>{renderCards('removed')}</Section>
      )}
      {members.length === 1 && (
        <EmptyState
          icon="people-outline"
          title={t('team.emptyTitle')}
          message={t('team.emptyMessage')}
          actions={[{ label: t('team.inviteFirst'), onPress: onInvite }]}
        />
      )}
    </>
  );
}

function MemberCard({ member }: { member: TeamMember }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const getMemberLabel = useMemberLabel();
  const { id, status, invitedAt } = member;
  const isActive = status === 'active';
  return (
    <Card padding={12} onPress={() => router.push(`/team/${id}${isActive ? '' : '?tab=access'}`)}>
      <Row gap={12}>
        <Avatar recordId={id} name={member.name} />
        <Column fill gap={2}>
          <Text weight="semibold" numberOfLines={2}>
            {member.name ? getMemberLabel(member) : formatEmail(member.email)}
          </Text>
          <Row wrap style={{ columnGap: 8 }}>
            <Pill label={t(`memberStatuses.${status}`)} hue={MEMBER_STATUS_HUES[status]} />
            <Text variant="secondary" color="textSecondary">
              {status === 'invited' && invitedAt
                ? formatDateTime(invitedAt)
                : t(`roles.${member.role}`)}
            </Text>
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      {(isActive || member.assignedCount > 0) && <Workload member={member} />}
      {isActive && <LastCheckIn checkIn={member.lastCheckIn} />}
    </Card>
  );
}

function Workload({ member }: { member: TeamMember }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { assignedCount, workedCount } = member;
  const ratio = getProductivityRatio(member);
  const label =
    ratio === null
      ? t('reports.noneAssigned')
      : t('reports.worked', { workedCount, count: assignedCount });
  return (
    <Column gap={6}>
      <Row gap={8}>
        <Text variant="secondary" color="textSecondary" fill>
          {label}
        </Text>
        <Text weight="semibold" isNumeric>
          {ratio === null ? '—' : formatPercent(ratio)}
        </Text>
      </Row>
      <ProgressBar label={t('reports.productivity')} value={workedCount} total={assignedCount} />
    </Column>
  );
}

function LastCheckIn({ checkIn }: { checkIn: TeamMember['lastCheckIn'] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Row gap={6} align="flex-start">
      <Icon name="location-outline" size={16} color={checkIn ? 'red' : 'textMuted'} />
      <Row fill wrap justify="space-between" style={{ columnGap: 8 }}>
        <Text variant="secondary" color={checkIn ? 'textPrimary' : 'textMuted'} numberOfLines={2}>
          {checkIn ? formatCheckInAddress(t, checkIn) : t('team.noCheckIn')}
        </Text>
        {checkIn && (
          <Text variant="secondary" color="textMuted">
            {formatDateTime(checkIn.at)}
          </Text>
        )}
      </Row>
    </Row>
  );
}
