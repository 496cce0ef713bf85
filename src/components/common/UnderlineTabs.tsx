import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, QUICK_SPRING } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import type { ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Leaves the end of the previous tab in view.
const SCROLL_MARGIN = 96;

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetByValue, setOffsetByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetByValue[value ?? ''] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(selectedOffset - SCROLL_MARGIN, 0),
      animated: false,
    });
  }, [selectedOffset]);

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollRef}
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
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
              }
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
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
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
