import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/domain/apiTypes';
import type { ThemePreference } from '@/theme/tokens';

interface SettingsState {
  /** Null follows the device's language. */
  language: Language | null;
  themePreference: ThemePreference;
}

export const useSettingsStore = create<SettingsState>()(
  persist((): SettingsState => ({ language: null, themePreference: 'system' }), {
    name: 'callstride.settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
