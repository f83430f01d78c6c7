import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, type ColorName } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

type ProgressBarProps = {
  /** Read by screen readers only. */
  label: string;
  ratio: number;
  color?: ColorName;
};

export function ProgressBar({ label, ratio, color = 'textPrimary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = clamp(ratio, 0, 1) * 100;
  const trackColor = color === 'onAccent' ? applyAlpha(colors.onAccent, 0.16) : colors.divider;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 5, borderRadius: RADIUS.pill } });
