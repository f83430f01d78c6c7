import type { ReactNode } from 'react';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

type ChipProps = {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** Without it the chip is plain text. */
  onPress?: () => void;
};

const CHIP_HEIGHT = 36;
const VERTICAL_SLOP = (SIZE.touchTarget - CHIP_HEIGHT) / 2;

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'textInverse' : 'textSecondary';
  return (
    <ScalePressable
      role={onPress ? 'button' : undefined}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={{ top: VERTICAL_SLOP, bottom: VERTICAL_SLOP }}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText preset="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </ScalePressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: CHIP_HEIGHT,
    minWidth: SIZE.touchTarget,
    maxWidth: 240,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
}));
