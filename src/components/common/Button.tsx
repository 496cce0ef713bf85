import { Spinner } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';

import { type ColorName, MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';
import { createStyles, useColor } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

const LABEL_COLORS = {
  primary: 'onFill',
  call: 'onFill',
  danger: 'onFill',
  outline: 'textPrimary',
  link: 'primaryText',
  dangerLink: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  fill,
  onPress,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const labelColor = LABEL_COLORS[variant];
  const spinnerColor = useColor(labelColor);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], fill && styles.fill]}
    >
      {isLoading ? (
        <Spinner color={spinnerColor} aria-hidden />
      ) : (
        icon && !isTextLarge && <Icon name={icon} size={18} color={labelColor} />
      )}
      <Text weight="semibold" color={labelColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  fill: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 10 },
  primary: { backgroundColor: colors.primary },
  call: { backgroundColor: colors.callFill },
  danger: { backgroundColor: colors.dangerFill },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
  dangerLink: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
}));
