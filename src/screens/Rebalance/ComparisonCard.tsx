import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { TaktStatus } from '@/components/TaktStatus';
import type { LineAnalysis } from '@/domain/line/analyzeLine';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { formatPercentFigure } from '@/domain/numbers/formatNumber';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useLineFormat } from '@/hooks/useLineFormat';
import { joinFacts } from '@/locales/formatText';
import { SPACE } from '@/theme/metrics';

type Metric = {
  label: string;
  unit: string;
  field: 'lineCycleMs' | 'outputPerHour' | 'balanceRatio';
  formatValue: (value: number) => string;
};

type ComparisonProps = { original: LineAnalysis; planned: ResolvedLine; isChanged: boolean };

function MetricColumn({
  metric: { label, unit, field, formatValue },
  original,
  planned,
  isChanged,
}: ComparisonProps & { metric: Metric }): ReactNode {
  const { t } = useLineFormat();
  const [value, previous] = [planned.analysis, original].map((analysis) =>
    formatValue(analysis[field]),
  );
  const isHigher = planned.analysis[field] > original[field];
  const isBetter = field === 'lineCycleMs' ? !isHigher : isHigher;
  const trendColor = isBetter ? 'success' : 'danger';
  const labelParameters = { label, value: `${value} ${unit}`, previous: `${previous} ${unit}` };
  return (
    <View
      accessible
      aria-label={t(
        `rebalance.comparison.${isChanged ? 'changedFigure' : 'figure'}`,
        labelParameters,
      )}
      style={styles.column}
    >
      <AppText preset="micro" color="textMuted">
        {label}
      </AppText>
      <Figure
        value={value}
        unit={unit}
        preset="figureMedium"
        color={value === previous ? 'textPrimary' : trendColor}
      />
      {isChanged && (
        <View style={styles.previous}>
          {value !== previous && (
            <Icon name={isHigher ? 'arrow-up' : 'arrow-down'} size={12} color={trendColor} />
          )}
          <AppText preset="micro" color="textSecondary">
            {t('rebalance.comparison.before', { value: previous })}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The plan's figures beside those of the line as it is. */
export function ComparisonCard(props: ComparisonProps): ReactNode {
  const { t, unit, language, formatOutput } = useLineFormat();
  const { formatValue, unitSymbol } = useDurationFormatter(unit);
  const { planned, isChanged } = props;
  const metrics: Metric[] = [
    { label: t('lines.figures.lineCycle'), unit: unitSymbol, field: 'lineCycleMs', formatValue },
    {
      label: t('lines.figures.output'),
      unit: t('lines.perHour'),
      field: 'outputPerHour',
      formatValue: formatOutput,
    },
    {
      label: t('lines.figures.balance'),
      unit: '%',
      field: 'balanceRatio',
      formatValue: (ratio) => formatPercentFigure(ratio, language),
    },
  ];
  return (
    <Card variant="highlighted" style={styles.card}>
      <AppText role="heading" preset="label" color="textSecondary">
        {joinFacts([
          t(isChanged ? 'rebalance.comparison.planned' : 'rebalance.comparison.original'),
          t('lines.row.stationCount', { count: planned.analysis.stationCount }),
        ])}
      </AppText>
      <View style={styles.columns}>
        {metrics.map((metric) => (
          <MetricColumn key={metric.field} metric={metric} {...props} />
        ))}
      </View>
      {planned.takt && <TaktStatus resolvedLine={planned} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  column: { flexGrow: 1 },
  previous: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
