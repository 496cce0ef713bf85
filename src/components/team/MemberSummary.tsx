import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberName } from '@/domain/names';
import { isCurrentMember, type TeamMember } from '@/domain/team';
import { useFormat } from '@/hooks/useFormat';

import { Avatar, Column, HeaderButton, Row, StatTile, Text } from '../common';

export function MemberSummary({ member }: { member: TeamMember }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Column gap={16} style={{ paddingBottom: 4 }}>
      <Row gap={16}>
        <Avatar recordId={member.id} name={member.name} size={64} isSolid />
        <Column fill>
          <Text
            role="heading"
            variant={member.name ? 'title' : 'heading'}
            color="onHeader"
            numberOfLines={3}
          >
            {getMemberName(member)}
          </Text>
          <Text variant="secondary" color="onHeaderSecondary">
            {[t(`roles.${member.role}`), t(`memberStatuses.${member.status}`)].join(' · ')}
          </Text>
        </Column>
      </Row>
      {isCurrentMember(member) && (
        <Row wrap gap={8} align="stretch">
          <StatTile
            label={t('team.assignedCount')}
            value={formatNumber(member.assignedCount)}
            isOnHeader
          />
          <StatTile
            label={t('team.workedCount')}
            value={formatNumber(member.workedCount)}
            isOnHeader
          />
        </Row>
      )}
    </Column>
  );
}

export function MemberHeaderActions({ member }: { member: TeamMember }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={8}>
      <HeaderButton
        icon="pie-chart-outline"
        label={t('modules.reports')}
        onPress={() => router.push(`/reports?repId=${member.id}`)}
      />
      {isCurrentMember(member) && (
        <HeaderButton
          icon="swap-horizontal-outline"
          label={t('assignment.title')}
          isPrimary
          onPress={() => router.push(`/team/assign?repId=${member.id}`)}
        />
      )}
    </Row>
  );
}
