import { useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { buildStationBars } from '@/domain/line/stationBars';
import type { ChartImage } from '@/reports/pdf/lineChapter';
import { getServices } from '@/store/services';
import { LIGHT_COLORS } from '@/theme/colors';
import { ThemeProvider } from '@/theme/useTheme';
import { StationChart } from '../charts/StationChart';

export type PrintChartHandle = { captureImage: () => Promise<ChartImage> };

type PrintChartProps = { resolvedLine: ResolvedLine; ref: Ref<PrintChartHandle> };

const WIDTH = 720;
const PLOT_HEIGHT = 210;
/** The label of a narrow last bar reaches past the chart, and the capture would cut it off. */
const LABEL_OVERHANG = 12;

/** The station chart in print colours, laid out beside the screen so that it can be captured. */
export function PrintChart({ resolvedLine, ref }: PrintChartProps): ReactNode {
  const viewRef = useRef<View>(null);
  const heightRef = useRef(PLOT_HEIGHT);
  const bars = useMemo(() => buildStationBars(resolvedLine), [resolvedLine]);

  useImperativeHandle(ref, () => ({
    async captureImage() {
      if (!viewRef.current) throw new Error('The view of PrintChart is not mounted');
      const uri = await getServices().printing.captureView(viewRef.current);
      return { uri, heightRatio: heightRef.current / WIDTH };
    },
  }));

  return (
    <View
      ref={viewRef}
      aria-hidden
      // Android would otherwise merge the view into its parent, and find nothing to capture.
      collapsable={false}
      onLayout={({ nativeEvent }) => (heightRef.current = nativeEvent.layout.height)}
      style={styles.paper}
    >
      <ThemeProvider fixedScheme="light">
        <StationChart
          bars={bars}
          taktMs={resolvedLine.takt?.taktMs}
          lineCycleMs={resolvedLine.analysis.lineCycleMs}
          width={WIDTH - LABEL_OVERHANG}
          plotHeight={PLOT_HEIGHT}
          fitsWidth
        />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    position: 'absolute',
    top: 0,
    left: -2 * WIDTH,
    width: WIDTH,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
