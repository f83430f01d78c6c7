import type { ReactNode } from 'react';
import { View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

export const BUTTON_CONTENT_COLORS = {
  primary: 'textInverse',
  accent: 'onAccent',
  warning: 'onAccent',
  danger: 'textInverse',
  outline: 'textPrimary',
  dangerOutline: 'danger',
  tonal: 'textPrimary',
  plain: 'textPrimary',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof BUTTON_CONTENT_COLORS;

export type ButtonBaseProps = Pick<
  PressableProps,
  | 'onPress'
  | 'onPressIn'
  | 'onPressOut'
  | 'onLongPress'
  | 'pressRetentionOffset'
  | 'accessibilityHint'
  | 'testID'
> & {
  label: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

type ButtonProps = ButtonBaseProps & {
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  /** A second line, for a large button. */
  hint?: string;
  hintIcon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
};

const LABEL_PRESETS = { small: 'captionStrong', regular: 'button', large: 'buttonLarge' } as const;
const SMALL_HEIGHT = 36;

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  hint,
  hintIcon,
  isDisabled,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const variantStyles = useButtonVariantStyles();
  const color = BUTTON_CONTENT_COLORS[variant];
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      accessibilityHint={hint}
      disabled={isDisabled}
      hitSlop={size === 'small' ? (SIZE.touchTarget - SMALL_HEIGHT) / 2 : undefined}
      style={[styles.button, styles[size], variantStyles[variant], style]}
      {...pressableProps}
    >
      <View style={styles.line}>
        {icon && <Icon name={icon} size={size === 'small' ? 15 : 18} color={color} />}
        <AppText preset={LABEL_PRESETS[size]} color={color} style={styles.text}>
          {label}
        </AppText>
      </View>
      {hint ? (
        <View style={styles.line}>
          {hintIcon && <Icon name={hintIcon} size={13} color={color} />}
          <AppText preset="caption" color={color} style={styles.text}>
            {hint}
          </AppText>
        </View>
      ) : null}
    </ScalePressable>
  );
}

export const useButtonVariantStyles = createStylesHook(({ colors }) => ({
  primary: { backgroundColor: colors.textPrimary },
  accent: { backgroundColor: colors.accent },
  warning: { backgroundColor: colors.warningFill },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: 1, borderColor: colors.controlBorder },
  dangerOutline: { borderWidth: 1, borderColor: colors.controlBorder },
  tonal: { backgroundColor: colors.fill },
  plain: {},
}));

const useStyles = createStylesHook(() => ({
  button: { justifyContent: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  small: { minHeight: SMALL_HEIGHT, borderRadius: RADIUS.small + 2 },
  regular: { minHeight: SIZE.button, paddingVertical: SPACE.sm, borderRadius: RADIUS.control },
  large: { minHeight: SIZE.largeButton, borderRadius: RADIUS.card },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1, textAlign: 'center' },
}));
