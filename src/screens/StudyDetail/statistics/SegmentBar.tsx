import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

type Segment = { value: number; color: string };

type SegmentBarProps = {
  segments: readonly Segment[];
  /** The value that fills the whole width. */
  maxValue: number;
  height: number;
};

const VIEW_BOX_WIDTH = 300;
const GAP_WIDTH = 2;
/** A narrow segment gives at most this part of its width to the gap after it. */
const MAX_GAP_RATIO = 0.25;

/** One path per colour, so that 200 steps cost no more native views than 6. */
function createPathsByColor(segments: readonly Segment[], totalValue: number): Map<string, string> {
  const pathsByColor = new Map<string, string>();
  let startX = 0;
  segments.forEach(({ value, color }, index) => {
    const width = (value / totalValue) * VIEW_BOX_WIDTH;
    const gapWidth = index < segments.length - 1 ? Math.min(GAP_WIDTH, width * MAX_GAP_RATIO) : 0;
    const rectangle = `M${startX.toFixed(2)} 1V0h${(width - gapWidth).toFixed(2)}V1z`;
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + rectangle);
    startX += width;
  });
  return pathsByColor;
}

export function SegmentBar({ segments, maxValue, height }: SegmentBarProps): ReactNode {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  if (visibleSegments.length === 0) return null;
  const totalValue = sumBy(visibleSegments, ({ value }) => value);
  return (
    <View style={[styles.bar, { width: `${(totalValue / maxValue) * 100}%`, height }]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} 1`}
        preserveAspectRatio="none"
      >
        {[...createPathsByColor(visibleSegments, totalValue)].map(([color, path]) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 4, overflow: 'hidden' } });
