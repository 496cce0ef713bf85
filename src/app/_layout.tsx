import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { useStartup } from '@/hooks/useStartup';
import { useSessionStore } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactNode {
  const isReady = useStartup();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  if (!isReady) return null;
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
