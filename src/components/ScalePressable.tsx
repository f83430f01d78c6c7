import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE_DELTA = 0.02;
const PRESSED_OPACITY_DELTA = 0.25;
const DISABLED_OPACITY = 0.4;
const SPRING_CONFIG = { duration: 120, dampingRatio: 1 };

type ScalePressableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every button. Reanimated skips the spring when the system reduces motion. */
export function ScalePressable({
  style,
  disabled,
  onPressIn,
  onPressOut,
  ...pressableProps
}: ScalePressableProps): ReactNode {
  const pressRatio = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - PRESSED_OPACITY_DELTA * pressRatio.get(),
    transform: [{ scale: 1 - PRESSED_SCALE_DELTA * pressRatio.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={(event) => {
        onPressIn?.(event);
        pressRatio.set(withSpring(1, SPRING_CONFIG));
      }}
      onPressOut={(event) => {
        onPressOut?.(event);
        pressRatio.set(withSpring(0, SPRING_CONFIG));
      }}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
