import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** 'tab' if the control switches the content below it. */
  role?: 'radio' | 'tab';
  style?: StyleProp<ViewStyle>;
};

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabList = role === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role={role}
            aria-label={option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              preset="captionStrong"
              color={isSelected ? 'textInverse' : 'textSecondary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.textPrimary },
}));
