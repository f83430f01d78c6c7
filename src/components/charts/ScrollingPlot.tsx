import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { applyAlpha } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

type ScrollingPlotProps = {
  width: number;
  contentWidth: number;
  /** The position in the content that is centred at first. */
  initialCenterX: number;
  /** The whole content, drawn at `width`. */
  overview: ReactNode;
  children: ReactNode;
};

/** Scrolls a wide plot above its overview, which frames the visible part and scrolls on a tap. */
export function ScrollingPlot({
  width,
  contentWidth,
  initialCenterX,
  overview,
  children,
}: ScrollingPlotProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const hasCenteredRef = useRef(false);
  const scrollX = useSharedValue(0);
  const scaleRatio = width / contentWidth;
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const frameStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.get() * scaleRatio }],
  }));

  function scrollToCenter(centerX: number, animated: boolean): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2), animated });
  }

  function centerOnce(): void {
    if (!hasCenteredRef.current) scrollToCenter(initialCenterX, false);
    hasCenteredRef.current = true;
  }

  return (
    <View style={{ width }}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={centerOnce}
      >
        {children}
      </Animated.ScrollView>
      <View
        aria-hidden
        testID="chart-overview"
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          scrollToCenter(nativeEvent.locationX / scaleRatio, true)
        }
        style={styles.overview}
      >
        {overview}
        <Animated.View style={[styles.frame, { width: width * scaleRatio }, frameStyle]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overview: { marginTop: SPACING.sm, paddingVertical: SPACING.xs, pointerEvents: 'box-only' },
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.textSecondary,
    backgroundColor: applyAlpha(colors.textPrimary, 0.06),
  },
}));
