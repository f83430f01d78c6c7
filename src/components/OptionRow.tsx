import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

const MARK_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle' },
  checkbox: { selected: 'check-square', unselected: 'square' },
} as const;

type OptionRowProps = {
  role?: keyof typeof MARK_ICONS;
  title: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** A radio button or check box as a card. */
export function OptionRow({
  role = 'radio',
  title,
  description,
  icon,
  isSelected,
  isDisabled,
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ScalePressable
      role={role}
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <AppText preset="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {description ? (
          <AppText preset="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={MARK_ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? 'textPrimary' : 'textMuted'}
      />
    </ScalePressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.textPrimary },
  text: { flex: 1 },
}));
