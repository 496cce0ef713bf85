import type { ReactNode } from 'react';

import { RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { Icon, type IconName, Text, Touchable } from '../common';

interface PickerButtonProps {
  label: string;
  text: string;
  icon?: IconName;
  isPlaceholder?: boolean;
  isInvalid?: boolean;
  onPress(): void;
}

/** A button that looks like an input and opens a picker. */
export function PickerButton({
  label,
  text,
  icon = 'chevron-down',
  isPlaceholder,
  isInvalid,
  onPress,
}: PickerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.button, isInvalid && styles.invalid]}
    >
      <Text color={isPlaceholder ? 'textMuted' : 'textPrimary'} numberOfLines={2}>
        {text}
      </Text>
      <Icon name={icon} size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  invalid: { borderColor: colors.danger },
}));
