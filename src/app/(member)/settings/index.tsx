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
import { LanguageRow } from '@/components/settings/LanguageRow';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { ThemeRow } from '@/components/settings/ThemeRow';
import { useSyncSummary } from '@/components/sync/useSyncSummary';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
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
              icon={syncSummary.icon}
              hue={syncSummary.hue}
              title={t('modules.sync')}
              detail={syncSummary.label}
              onPress={() => router.push('/settings/sync')}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.account')}>
          <RowGroup>
            <SignOutRow />
          </RowGroup>
        </Section>
        <Text variant="caption" color="textMuted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
