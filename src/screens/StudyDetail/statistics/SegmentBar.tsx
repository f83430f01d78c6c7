import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type SegmentBarProps = {
  segments: readonly { key: string; value: number; color: string }[];
  /** The value that fills the whole width. */
  maxValue: number;
  height: number;
};

/** With more segments, gaps would take more width than the segments. */
const MAX_SEPARATED_COUNT = 20;

export function SegmentBar({ segments, maxValue, height }: SegmentBarProps): ReactNode {
  const gap = segments.length > MAX_SEPARATED_COUNT ? 0 : 2;
  return (
    <View style={[styles.bar, { height, gap }]}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ key, value, color }) => (
          <View
            key={key}
            style={[
              styles.segment,
              { width: `${(value / maxValue) * 100}%`, backgroundColor: color },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  segment: { flexShrink: 1, borderRadius: 3 },
});
