import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { COUNTDOWN_SECONDS } from '@/domain/dialer';
import { useCountdown } from '@/hooks/useCountdown';
import { cancelCountdown } from '@/stores/call';
import { RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { Icon, Text, Touchable } from '../common';

/** Calls `onFinish` after COUNTDOWN_SECONDS in the foreground, or immediately when pressed. */
export function CountdownButton({ onFinish }: { onFinish(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const seconds = useCountdown(COUNTDOWN_SECONDS, onFinish);
  const label = t('dialer.countdown', { seconds: Math.max(seconds, 1) });
  const elapsedRatio = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * elapsedRatio.get()}%` }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  useEffect(() => {
    const targetRatio = (COUNTDOWN_SECONDS - seconds + 1) / COUNTDOWN_SECONDS;
    elapsedRatio.set(withTiming(targetRatio, { duration: 1000, easing: Easing.linear }));
  }, [elapsedRatio, seconds]);

  useEffect(() => {
    // Otherwise reopening the app, possibly hours later, would place a call.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') cancelCountdown();
    });
    return () => subscription.remove();
  }, []);

  return (
    <Touchable onPress={onFinish} style={styles.button}>
      <Animated.View style={[styles.fill, fillStyle]} />
      <Icon name="call" size={18} color="onFill" />
      <Text weight="semibold" color="onFill" isNumeric>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 4,
    borderRadius: RADII.button,
    overflow: 'hidden',
    backgroundColor: colors.callFill,
  },
  fill: { position: 'absolute', start: 0, top: 0, bottom: 0, backgroundColor: colors.callFillDark },
}));
