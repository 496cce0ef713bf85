import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Header,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  Text,
} from '@/components/common';
import { CompanySection } from '@/components/settings/CompanySection';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { ThemeRow } from '@/components/settings/ThemeRow';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { useAccount } from '@/hooks/useSession';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isManager } = useAccount();
  const syncSummary = useSyncSummary();
  return (
    <Screen header={<Header title={t('modules.settings')} />}>
      <ScreenScroll>
        <ProfileCard />
        <Section title={t('settings.thisPhone')}>
          <RowGroup>
            <LanguageRow />
            <ThemeRow />
            <ListRow
              icon="book-outline"
              hue="cyan"
              title={t('settings.addressBook')}
              onPress={() => router.push('/address-book')}
            />
            <ListRow
              icon={syncSummary.icon}
              hue={syncSummary.hue}
              title={t('modules.sync')}
              detail={syncSummary.label}
              onPress={() => router.push('/settings/sync')}
            />
          </RowGroup>
        </Section>
        {isManager && <CompanySection />}
        <Section title={t('settings.account')}>
          <RowGroup>
            <SignOutRow />
            <ListRow
              icon="trash-outline"
              title={t('settings.deleteAccount')}
              isDestructive
              onPress={() => router.push('/settings/delete-account')}
            />
          </RowGroup>
        </Section>
        <Text variant="caption" color="textMuted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('settings.dataCredit')}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
