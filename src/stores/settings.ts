import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/domain/apiTypes';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

interface SettingsState {
  /** Null follows the device's language. */
  language: Language | null;
  themePreference: (typeof THEME_PREFERENCES)[number];
}

export const useSettingsStore = create<SettingsState>()(
  persist((): SettingsState => ({ language: null, themePreference: 'system' }), {
    name: 'callstride.settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
