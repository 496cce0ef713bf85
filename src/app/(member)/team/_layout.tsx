import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/useSession';

export default function TeamLayout(): ReactNode {
  const { isManager } = useAccount();
  return isManager ? <Stack screenOptions={{ headerShown: false }} /> : <Redirect href="/" />;
}
