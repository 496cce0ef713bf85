import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { JoinForm } from '@/components/auth/JoinForm';
import { OnboardingForm } from '@/components/auth/OnboardingForm';
import { CallHost } from '@/components/dialer/CallHost';
import { BackgroundWork } from '@/components/shell/BackgroundWork';
import { SessionProviders } from '@/components/shell/SessionProviders';
import { useAccount } from '@/hooks/useSession';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';

// Puts the tabs beneath a screen that was opened by a link, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactNode {
  return (
    <SessionProviders>
      <MemberNavigator />
    </SessionProviders>
  );
}

function MemberNavigator(): ReactNode {
  const { member, organization } = useAccount();
  useSyncTriggers();
  if (!organization.isOnboarded) return <OnboardingForm />;
  if (member.name === '') return <JoinForm />;
  return (
    <>
      <CallHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="campaigns/[id]/dial" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </CallHost>
      <BackgroundWork />
    </>
  );
}
