import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { QUICK_SPRING } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import type { ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <Text
                weight="semibold"
                color={isSelected ? 'primaryText' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </Text>
              <Underline isVisible={isSelected} />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

function Underline({ isVisible }: { isVisible: boolean }): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withSpring(isVisible ? 1 : 0, QUICK_SPRING) }],
  }));
  return <Animated.View style={[useStyles().underline, animatedStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: 44,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
  underline: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.primaryText,
  },
}));
