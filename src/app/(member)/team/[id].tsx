import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentCheckIns } from '@/components/checkIns/RecentCheckIns';
import { EmptyState, Header, Screen } from '@/components/common';
import { DetailScreen } from '@/components/detail/DetailScreen';
import { ReportScroll } from '@/components/reports/ReportScroll';
import { MemberAccess } from '@/components/team/MemberAccess';
import { MemberActivity } from '@/components/team/MemberActivity';
import { MemberHeaderActions, MemberSummary } from '@/components/team/MemberSummary';
import { getMemberName } from '@/domain/names';
import { useTeamOverview } from '@/hooks/useTeam';

export default function MemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const overview = useTeamOverview();
  const member = overview.report?.data.find((candidate) => candidate.id === id);
  if (!member) {
    return (
      <Screen header={<Header title={t('modules.team')} />}>
        <ReportScroll query={overview}>
          {() => (
            <EmptyState
              icon="person-outline"
              hue="slate"
              title={t('common.notFound')}
              message={t('errors.member_not_found')}
              actions={[{ label: t('common.goBack'), onPress: router.back }]}
            />
          )}
        </ReportScroll>
      </Screen>
    );
  }
  return (
    <DetailScreen
      title={getMemberName(member)}
      headerActions={<MemberHeaderActions member={member} />}
      summary={<MemberSummary member={member} />}
      tabs={[
        { value: 'activity', label: t('team.activity'), content: <MemberActivity memberId={id} /> },
        { value: 'checkIns', label: t('team.checkIns'), content: <RecentCheckIns repId={id} /> },
        { value: 'access', label: t('team.access'), content: <MemberAccess member={member} /> },
      ]}
    />
  );
}
