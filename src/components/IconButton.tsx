import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SIZE } from '@/theme/metrics';
import { BUTTON_CONTENT_COLORS, useButtonVariantStyles, type ButtonBaseProps } from './Button';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

type IconButtonProps = ButtonBaseProps & { icon: IconName; iconSize?: number; color?: ColorName };

/** `label` is read by screen readers only. */
export function IconButton({
  label,
  icon,
  iconSize = 22,
  variant = 'plain',
  color = BUTTON_CONTENT_COLORS[variant],
  isDisabled,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const variantStyles = useButtonVariantStyles();
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, variantStyles[variant], style]}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
