import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useTranslation } from '@/hooks/useTranslation';
import { applyAlpha } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

type PlotSymbol = 'value' | 'middleHalf' | 'outlier' | 'mean';

export function PlotLegend({ symbols }: { symbols: readonly PlotSymbol[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {symbols.map((symbol) => (
        <View key={symbol} style={styles.item}>
          <View style={styles[symbol]} />
          <AppText preset="micro" color="textMuted">
            {t(`statistics.legend.${symbol}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.lg,
    rowGap: SPACE.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { width: 2, height: 14, backgroundColor: colors.textPrimary },
  mean: { width: 14, height: 1, backgroundColor: colors.textSecondary },
  middleHalf: {
    width: 18,
    height: 10,
    borderRadius: 3,
    backgroundColor: applyAlpha(colors.textMuted, 0.35),
  },
  outlier: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.chartWarning,
  },
}));
