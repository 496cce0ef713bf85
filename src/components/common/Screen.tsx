import { createContext, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { StatusBanner } from './StatusBanner';

/** The height that the floating tab bar covers at the bottom of the screen. */
export const BottomOverlayContext = createContext(0);
const BottomPaddingContext = createContext(GUTTER);

interface ScreenProps {
  header: ReactNode;
  /** Fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
  hasStatusBanner?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  hasStatusBanner = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const coveredHeight = useSafeAreaInsets().bottom + useContext(BottomOverlayContext);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {hasStatusBanner && <StatusBanner />}
      <BottomPaddingContext value={GUTTER + (footer ? 0 : coveredHeight)}>
        <View style={styles.screen}>{children}</View>
      </BottomPaddingContext>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(coveredHeight, 12) }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** The padding that keeps scrolled content clear of the tab bar and the home indicator. */
export function useBottomPadding(): number {
  return useContext(BottomPaddingContext);
}

interface ScreenScrollProps {
  refresh?: { refreshing: boolean; onRefresh(): void };
  children: ReactNode;
}

export function ScreenScroll({ refresh, children }: ScreenScrollProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
      contentContainerStyle={{ padding: GUTTER, paddingBottom: useBottomPadding(), gap: 12 }}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    gap: 8,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
