import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastAction } from '@/hooks/toast';
import { GUTTER, type Hue, MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { Button, Icon, type IconName, Text } from '../common';

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} icon="checkmark-circle" hue="green" />,
  error: (params) => <ToastCard {...params} icon="alert-circle" hue="red" />,
  info: (params) => <ToastCard {...params} icon="information-circle" hue="blue" />,
};

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 12} />;
}

function ToastCard({
  text1,
  props: { action },
  isVisible,
  hide,
  icon,
  hue,
}: ToastConfigParams<{ action?: ToastAction }> & { icon: IconName; hue: Hue }): ReactNode {
  const styles = useStyles();

  function runAction(): void {
    hide();
    action?.onPress();
  }

  if (!isVisible) return null;
  return (
    <View role="status" style={styles.card} pointerEvents={action ? 'auto' : 'none'}>
      <Icon name={icon} size={22} color={hue} />
      <Text weight="semibold" numberOfLines={4} style={styles.message}>
        {text1}
      </Text>
      {action && <Button variant="link" label={action.label} onPress={runAction} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '92%',
    paddingHorizontal: GUTTER,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { paddingVertical: 10 },
}));
