import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { activateLanguage } from '@/i18n/language';
import { restoreSession } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import { FONT_ASSETS } from '@/theme/fonts';

import { useGateways } from './useGateways';

/** Loads fonts, settings and the stored session, without a network request. True once loaded. */
export function useStartup(): boolean {
  const gateways = useGateways();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);
  const [restoreError, setRestoreError] = useState<unknown>(null);

  useEffect(() => {
    async function restoreState(): Promise<void> {
      await useSettingsStore.persist.rehydrate();
      await activateLanguage(
        useSettingsStore.getState().language,
        gateways.system.setLayoutDirection,
      );
      await restoreSession(gateways);
      setIsRestored(true);
    }
    restoreState().catch(setRestoreError);
  }, [gateways]);

  if (fontError || restoreError) throw fontError ?? restoreError;
  return areFontsLoaded && isRestored;
}
