import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, TAB_BAR_HEIGHT } from '@/theme/tokens';
import { createStyles, useTheme } from '@/theme/useTheme';

import { Icon, Text, Touchable } from '../common';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'contacts', labelKey: 'tabs.contacts', icon: 'people' },
  { routeName: 'campaigns', labelKey: 'tabs.campaigns', icon: 'call' },
  { routeName: 'tasks', labelKey: 'tabs.tasks', icon: 'checkbox' },
  { routeName: 'more', labelKey: 'tabs.more', icon: 'grid' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background } = useTheme().colors;
  const bottom = Math.max(insets.bottom, 12);
  return (
    <>
      <LinearGradient
        colors={[`${background}00`, background, background]}
        style={[styles.scrim, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primaryText' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View style={[styles.iconFrame, isSelected && styles.selectedFrame]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={21} color={color} />
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, hues }) => ({
  scrim: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    start: 12,
    end: 12,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADII.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '16%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  iconFrame: {
    width: 40,
    height: 30,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedFrame: { backgroundColor: hues.blue.tint, borderWidth: 1, borderColor: hues.blue.border },
}));
