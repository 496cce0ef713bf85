import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePendingCall } from '@/hooks/useCalls';
import { showOutcomeSheet, useCallStore } from '@/stores/call';
import { GUTTER } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Column, Icon, Row, Text, Touchable } from '../common';
import { CorrectionSheet } from './CorrectionSheet';
import { PendingCallSheet } from './PendingCallSheet';

/** Asks for the outcome of the pending call over any screen, also after a restart. */
export function CallHost({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const call = usePendingCall();
  const correctedCallId = useCallStore((state) => state.correctedCallId);
  // The dialer has its own button for the pending call.
  const isOnDialer = usePathname().endsWith('/dial');
  const hasBar = call !== null && !isOnDialer;
  return (
    <>
      <SafeAreaInsetsContext value={hasBar ? { ...insets, bottom: 0 } : insets}>
        <Column fill>{children}</Column>
      </SafeAreaInsetsContext>
      {hasBar && <PendingCallBar contactName={call.contactName} />}
      {call && <PendingCallSheet key={call.id} call={call} />}
      {correctedCallId && <CorrectionSheet callId={correctedCallId} />}
    </>
  );
}

function PendingCallBar({ contactName }: { contactName: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      onPress={showOutcomeSheet}
      style={{ backgroundColor: colors.callFill, paddingBottom: insets.bottom }}
    >
      <Row gap={12} style={{ minHeight: 52, paddingHorizontal: GUTTER, paddingVertical: 4 }}>
        <Icon name="call" size={18} color="onFill" />
        <Text weight="semibold" color="onFill" numberOfLines={2} fill>
          {t('dialer.logCallWith', { name: contactName })}
        </Text>
        <Icon name="chevron-up" color="onFill" />
      </Row>
    </Touchable>
  );
}
