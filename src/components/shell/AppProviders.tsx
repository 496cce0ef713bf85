import { GluestackUIProvider } from '@gluestack-ui/themed';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useSettingsStore } from '@/stores/settings';
import { gluestackConfig } from '@/theme/gluestack';
import { THEMES } from '@/theme/tokens';
import { ThemeContext } from '@/theme/useTheme';

import { ToastHost } from './ToastHost';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = useSettingsStore((state) => state.themePreference);
  const theme = THEMES[themePreference === 'system' ? systemScheme : themePreference];
  useEffect(() => hideSplashScreen(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <GluestackUIProvider config={gluestackConfig}>
        <ThemeContext value={theme}>
          <StatusBar style="light" />
          {children}
          <ToastHost />
        </ThemeContext>
      </GluestackUIProvider>
    </GestureHandlerRootView>
  );
}
