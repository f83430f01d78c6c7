import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MiniatureBars } from '@/components/charts/MiniatureBars';
import type { ResolvedLine } from '@/domain/line/resolveLine';

const SIZE = 40;
const MAX_SLOT_WIDTH = 13;

/** The stations' effective times as a small bar chart. */
export function LineThumbnail({ resolvedLine }: { resolvedLine: ResolvedLine }): ReactNode {
  const { stations, analysis } = resolvedLine;
  const bars = stations.map(({ elementIndex }) => ({
    effectiveTimeMs: analysis.elements[elementIndex].effectiveTimeMs,
    isBottleneck: elementIndex === analysis.bottleneckIndex,
  }));
  return (
    <View aria-hidden style={styles.thumbnail}>
      <MiniatureBars
        bars={bars}
        scale={{ height: SIZE, pixelsPerMs: SIZE / analysis.lineCycleMs, taktY: undefined }}
        width={Math.min(SIZE, MAX_SLOT_WIDTH * bars.length)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: SIZE, alignItems: 'center' } });
