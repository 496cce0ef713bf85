import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Card, Column, HeaderDisc, Text } from '../common';

export function AuthLayout({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safePadding = { paddingTop: insets.top + 24, paddingBottom: insets.bottom + 24 };
  return (
    <LinearGradient
      colors={[colors.headerBackground, colors.headerGradientEnd]}
      style={styles.screen}
    >
      <HeaderDisc />
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, safePadding]}
        >
          <Column align="center" gap={4}>
            <Image source={require('../../../assets/icon.png')} style={styles.logo} aria-hidden />
            <Text variant="display" color="onHeader">
              {t('common.appName')}
            </Text>
            <Text color="onHeaderSecondary" align="center">
              {t('auth.tagline')}
            </Text>
          </Column>
          <Card padding={20} gap={16} style={styles.card}>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

export function AuthHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap={4}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GUTTER, gap: 32 },
  logo: { width: 80, height: 80, borderRadius: RADII.sheet, marginBottom: 12 },
  card: { borderRadius: RADII.sheet },
});
