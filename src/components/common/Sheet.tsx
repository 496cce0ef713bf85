import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, type Hue, QUICK_SPRING, RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { type IconName, IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Fills the screen regardless of its content, as a searchable list needs. */
  isTall?: boolean;
  /** Called when the user closes the sheet. It must set `isOpen` to false. */
  onClose(): void;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet(props: SheetProps & { children: ReactNode }): ReactNode {
  const { isOpen } = props;
  const [state, setState] = useState({ isOpen: false, openCount: 0 });
  if (isOpen !== state.isOpen) setState({ isOpen, openCount: state.openCount + Number(isOpen) });
  // A new modal for each opening lets the sheet reopen during its closing animation.
  return state.openCount > 0 && <SheetModal key={state.openCount} {...props} />;
}

function SheetModal(props: SheetProps & { children: ReactNode }): ReactNode {
  const { isOpen, isTall, onClose, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - GUTTER;
  const modalRef = useRef<BottomSheetModal>(null);
  const [isDismissed, setIsDismissed] = useState(false);
  const requestClose = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Reports a dismissal by swipe or backdrop press.
  useEffect(() => {
    if (isDismissed && isOpen) requestClose();
  }, [isDismissed, isOpen]);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    const subscription = BackHandler.addEventListener('hardwareBackPress', requestClose);
    Keyboard.dismiss();
    modal?.present();
    return () => {
      subscription.remove();
      modal?.dismiss();
    };
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={QUICK_SPRING}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? [maxHeight] : undefined}
      maxDynamicContentSize={maxHeight}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
      onDismiss={() => setIsDismissed(true)}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal={isOpen}
          aria-hidden={!isOpen}
          pointerEvents={isOpen ? 'auto' : 'none'}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
        >
          <SheetHeader {...props} />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetHeader({
  title,
  subtitle,
  icon,
  hue = 'blue',
  leading,
  onClose,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12}>
      {leading ?? (icon && <IconTile icon={icon} hue={hue} size={44} />)}
      <Column fill>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <IconButton icon="close" label={t('common.close')} color="textMuted" onPress={onClose} />
    </Row>
  );
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={t('common.close')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, useStyles().backdrop]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
  },
  backdrop: { backgroundColor: colors.backdrop },
  handleArea: { alignItems: 'center', paddingTop: 8, paddingBottom: 12 },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: GUTTER, gap: 12 },
}));
