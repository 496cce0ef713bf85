import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Row, Screen } from '@/components/common';
import { HeaderAction } from '@/components/detail/HeaderAction';
import { ReportScroll } from '@/components/reports/ReportScroll';
import { InviteSheet } from '@/components/team/InviteSheet';
import { MemberList } from '@/components/team/MemberList';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useCurrentMembers, useTeamOverview } from '@/hooks/useTeam';

export default function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const overview = useTeamOverview();
  const inviteSheet = useDisclosure();
  const header = (
    <Header title={t('modules.team')} count={useCurrentMembers().length}>
      <Row gap={4} align="flex-start">
        <HeaderAction
          icon="person-add-outline"
          hue="blue"
          label={t('team.invite')}
          onPress={inviteSheet.open}
        />
        <HeaderAction
          icon="swap-horizontal-outline"
          hue="violet"
          label={t('assignment.title')}
          onPress={() => router.push('/team/assign')}
        />
        <HeaderAction
          icon="megaphone-outline"
          hue="green"
          label={t('team.campaign')}
          onPress={() => router.push('/campaigns/new?team=1')}
        />
        <HeaderAction
          icon="card-outline"
          hue="amber"
          label={t('modules.billing')}
          onPress={() => router.push('/billing')}
        />
      </Row>
    </Header>
  );
  return (
    <Screen header={header}>
      <ReportScroll query={overview}>
        {(members) => <MemberList members={members} onInvite={inviteSheet.open} />}
      </ReportScroll>
      <InviteSheet isOpen={inviteSheet.isOpen} onClose={inviteSheet.close} />
    </Screen>
  );
}
