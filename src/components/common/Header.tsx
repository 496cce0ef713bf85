import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { createStyles, useTheme } from '@/theme/useTheme';

import { IconButton, type IconButtonProps } from './IconButton';
import { Column, Row } from './layout';
import { CountBadge } from './Pill';
import { Text } from './Text';
import { useIsScreenNarrow } from './useIsScreenNarrow';

const DISC_SIZE = 190;

interface HeaderProps {
  title: string;
  subtitle?: string;
  count?: number;
  hasBackButton?: boolean;
  actions?: ReactNode;
  /** Rendered below the title, such as a search field. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  count,
  hasBackButton = true,
  actions,
  children,
}: HeaderProps): ReactNode {
  const { i18n } = useTranslation();
  const isNarrow = useIsScreenNarrow();
  return (
    <HeaderSurface>
      <Row gap={12} style={{ minHeight: MIN_TOUCH_SIZE }}>
        {hasBackButton && <BackButton />}
        <Column fill>
          <Row gap={8}>
            <Text
              role="heading"
              variant={isNarrow && hasBackButton ? 'heading' : 'title'}
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {count !== undefined && <CountBadge label={count.toLocaleString(i18n.language)} />}
          </Row>
          {subtitle ? (
            <Text
              variant="secondary"
              color="onHeaderSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions && <Row gap={8}>{actions}</Row>}
      </Row>
      {children}
    </HeaderSurface>
  );
}

/** The navy background that runs under the status bar. */
export function HeaderSurface({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[useStyles().surface, { paddingTop: insets.top + 12 }]}>
      <HeaderDisc />
      {children}
    </View>
  );
}

/** `offsetY` is the distance from the top of the screen to the disc's parent. */
export function HeaderDisc({ offsetY = 0 }: { offsetY?: number }): ReactNode {
  const insets = useSafeAreaInsets();
  return <View style={[useStyles().disc, { top: insets.top - 84 - offsetY }]} />;
}

export function HeaderButton({
  isPrimary,
  ...props
}: IconButtonProps & { isPrimary?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <IconButton
      {...props}
      color="onHeader"
      style={{ backgroundColor: isPrimary ? colors.primary : colors.headerControl }}
    />
  );
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <HeaderButton icon="arrow-back" label={t('common.back')} onPress={router.back} />;
}

const useStyles = createStyles(({ colors }) => ({
  surface: {
    backgroundColor: colors.headerBackground,
    paddingHorizontal: GUTTER,
    paddingBottom: 16,
    gap: 12,
    overflow: 'hidden',
  },
  disc: {
    position: 'absolute',
    end: -30,
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    backgroundColor: colors.headerDisc,
  },
}));
