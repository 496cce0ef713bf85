import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useState } from 'react';
import {
  I18nManager,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';

import { markTextDirection } from '@/i18n/bidi';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII, TEXT_VARIANTS } from '@/theme/tokens';
import { createStyles, useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>;
  icon?: IconName;
  isInvalid?: boolean;
  isOnHeader?: boolean;
  trailing?: ReactNode;
}

export function TextInput({
  icon,
  isInvalid,
  isOnHeader,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (isInSheet ? BottomSheetTextInput : NativeTextInput) as typeof NativeTextInput;
  const hintColor = isOnHeader ? 'onHeaderSecondary' : 'textMuted';
  return (
    <View
      style={[
        styles.container,
        isOnHeader && styles.onHeader,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={19} color={hintColor} />}
      <Input
        placeholderTextColor={colors[hintColor]}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        {...props}
        placeholder={props.placeholder && markTextDirection(props.placeholder)}
        style={[
          styles.input,
          I18nManager.isRTL && styles.rightAligned,
          props.inputMode === 'tel' && styles.phoneNumber,
          isOnHeader && styles.headerText,
          props.multiline && styles.multiline,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingStart: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
    gap: 8,
  },
  onHeader: {
    minHeight: MIN_TOUCH_SIZE,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.headerControl,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingStart: 0,
    paddingEnd: 8,
    color: colors.textPrimary,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  rightAligned: { textAlign: 'right' },
  phoneNumber: { writingDirection: 'ltr' },
  headerText: { color: colors.onHeader },
  multiline: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
}));
