import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useTranslation } from '@/hooks/useTranslation';
import { applyAlpha } from '@/theme/colors';
import { SIZE, SPACE } from '@/theme/metrics';
import { createStylesHook, InvertedTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { TONES } from './Notice';
import { useMaxToastClearance, type ToastContent } from './toast';

/** The area that stays available to a toast, even above a sheet of full height. */
const MIN_TOAST_AREA_HEIGHT = 104;

function ToastCard({ message, tone = 'success', onUndo }: ToastContent): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Icon name={TONES[tone].icon} size={18} color={TONES[tone].color} />
      <AppText preset="caption" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Button
          label={t('common.undo')}
          size="small"
          onPress={() => {
            Toast.hide();
            onUndo();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible ? (
      <InvertedTheme>
        <ToastCard {...props} />
      </InvertedTheme>
    ) : null,
  // The library renders this type, hidden, until the first toast.
  success: () => null,
};

/** Shows toasts directly above the footer, tab bar, floating button or open sheet. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxBottom = useWindowDimensions().height - insets.top - MIN_TOAST_AREA_HEIGHT;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottom = Math.min(keyboardHeight + useMaxToastClearance(), maxBottom);
  return (
    <View style={[styles.area, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={SPACE.sm}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  area: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  card: {
    // As wide as its content, so that it does not look like the main button under it.
    maxWidth: SIZE.maxContentWidth - 2 * SPACE.lg,
    marginHorizontal: SPACE.lg,
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: SIZE.button / 2,
    backgroundColor: colors.background,
    boxShadow: `0 1px 6px ${applyAlpha(colors.backdrop, 0.35)}`,
  },
  message: { flexShrink: 1 },
}));
