import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { QUICK_SPRING } from '@/theme/tokens';

import { Text } from '../common';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. A pinch or double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // Each offset is a share, from -0.5 to 0.5, of the length that overflows the frame.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const overflow = scale.get() - 1;
      if (overflow <= 0) return;
      offsetX.set(clamp(offsetX.get() + changeX / (width * overflow), -0.5, 0.5));
      offsetY.set(clamp(offsetY.get() + changeY / (height * overflow), -0.5, 0.5));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withSpring(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, QUICK_SPRING));
      }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() * width * (scale.get() - 1) },
      { translateY: offsetY.get() * height * (scale.get() - 1) },
      { scale: scale.get() },
    ],
  }));

  if (hasFailed)
    return (
      <Text color="onHeaderSecondary" align="center">
        {t('media.imageFailed')}
      </Text>
    );
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
