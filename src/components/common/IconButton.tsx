import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, type Hue, MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  /** Colors the icon and tints the background. */
  hue?: Hue;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const BUTTON_STYLE: ViewStyle = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  borderRadius: RADII.button,
  alignItems: 'center',
  justifyContent: 'center',
};

export function IconButton({
  icon,
  label,
  hue,
  color,
  isDisabled,
  style,
  onPress,
}: IconButtonProps): ReactNode {
  const { hues } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[BUTTON_STYLE, hue && { backgroundColor: hues[hue].tint }, style]}
    >
      <Icon name={icon} size={21} color={hue ?? color} />
    </Touchable>
  );
}
