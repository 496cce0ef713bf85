import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/domain/apiTypes';
import { activateLocale, i18n } from '@/i18n';
import { type ThemePreference, THEMES } from '@/theme/tokens';

interface Preferences {
  /** Null follows the browser's language. */
  language: Language | null;
  themePreference: ThemePreference;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, themePreference: 'system' }), {
    name: 'callstride.dashboard',
  }),
);

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
darkSchemeQuery.addEventListener('change', applyTheme);
usePreferences.subscribe(applyPreferences);

export async function applyPreferences(): Promise<void> {
  applyTheme();
  await activateLocale(usePreferences.getState().language, navigator.languages);
  document.documentElement.lang = i18n.language;
  document.documentElement.dir = i18n.dir();
}

/** Publishes the design tokens as CSS variables, such as `--surface` and `--blue-tint`. */
function applyTheme(): void {
  const { themePreference } = usePreferences.getState();
  const systemScheme = darkSchemeQuery.matches ? 'dark' : 'light';
  const { colorScheme, colors, hues } =
    THEMES[themePreference === 'system' ? systemScheme : themePreference];
  const { style } = document.documentElement;
  style.colorScheme = colorScheme;
  for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
  for (const [hue, hueColors] of Object.entries(hues)) {
    for (const [role, color] of Object.entries(hueColors))
      style.setProperty(`--${hue}-${role}`, color);
  }
}
