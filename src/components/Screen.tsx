import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/theme/metrics';
import { FormScrollView } from './FormScrollView';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useToastClearance } from './toast';

/** Content that every screen shows under its header, unless it sets `hidesBanner`. */
export const ScreenBannerContext = createContext<ReactNode>(null);

type ScreenProps = ScreenHeaderProps & {
  /**
   * 'scroll' pads its children, spaces them and scrolls them. 'fixed' gives them the bare area,
   * for a virtualised list with a style of `listContentStyles`.
   */
  layout?: 'scroll' | 'fixed';
  /** The main action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  hidesBanner?: boolean;
  children: ReactNode;
};

const FAB_AREA_HEIGHT = SIZE.fab + SPACE.lg;

export function Screen({
  layout = 'scroll',
  footer,
  floatingAction,
  hidesBanner,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const banner = use(ScreenBannerContext);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const actionsHeight = (footer ? footerHeight : 0) + (floatingAction ? FAB_AREA_HEIGHT : 0);
  useToastClearance(isFocused ? (tabBarHeight ?? insets.bottom) + actionsHeight : 0);

  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const contentStyle = listContentStyles[floatingAction ? 'underFab' : 'regular'];
  return (
    <ScreenBackground>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View style={[styles.column, safeAreaStyle]}>
          <ScreenHeader {...headerProps} />
          {!hidesBanner && banner}
          <View style={styles.fill}>
            {layout === 'scroll' ? (
              <FormScrollView contentContainerStyle={[contentStyle, styles.spaced]}>
                {children}
              </FormScrollView>
            ) : (
              children
            )}
            {floatingAction ? <View style={styles.floatingAction}>{floatingAction}</View> : null}
          </View>
          {footer ? (
            <View
              style={styles.footer}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const contentPadding = { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs };

/** The `contentContainerStyle` of a list that fills a 'fixed' screen. */
export const listContentStyles = StyleSheet.create({
  regular: { ...contentPadding, paddingBottom: SPACE.lg },
  underFab: { ...contentPadding, paddingBottom: FAB_AREA_HEIGHT + SPACE.lg },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
  spaced: { gap: SPACE.md },
  floatingAction: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
