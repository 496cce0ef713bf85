import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/apiTypes';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { getLanguage, LANGUAGE_CODES, LANGUAGES } from '@/i18n';
import { activateLanguage } from '@/i18n/language';
import { useSettingsStore } from '@/stores/settings';

import { ListRow, OptionSheet } from '../common';

export function LanguageRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const sheet = useDisclosure();
  const selectedLanguage = useSettingsStore((state) => state.language);
  const changeLanguage = useAction(async (session, language: Language | null) => {
    // The persisted store returns its write, which must finish before a possible restart.
    await useSettingsStore.setState({ language });
    await activateLanguage(language, session.gateways.system.setLayoutDirection);
  });
  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('settings.language')}
        detail={LANGUAGES[getLanguage(i18n.language)].nativeName}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('settings.language')}
        icon="language-outline"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={[
          { value: null, label: t('themes.system') },
          ...LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].nativeName })),
        ]}
        value={selectedLanguage}
        onChange={changeLanguage.run}
      />
    </>
  );
}
