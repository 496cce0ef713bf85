import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useSettingsStore } from '@/stores/settings';
import { THEME_PREFERENCES } from '@/theme/tokens';

import { ListRow, OptionSheet } from '../common';

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const themePreference = useSettingsStore((state) => state.themePreference);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        hue="violet"
        title={t('settings.theme')}
        detail={t(`themes.${themePreference}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('settings.theme')}
        icon="contrast-outline"
        hue="violet"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        value={themePreference}
        onChange={(value) => useSettingsStore.setState({ themePreference: value })}
      />
    </>
  );
}
