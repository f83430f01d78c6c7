import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { formatPercent } from '@/domain/numbers/formatNumber';
import type { DurationChange, StepComparison } from '@/domain/revisions/compareRevisions';
import type { Unit } from '@/domain/study/schema';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { MISSING_VALUE } from '@/locales/formatText';
import type { ColorTokens } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const DIRECTIONS = {
  shorter: { sign: '−', color: 'success', icon: 'arrow-down-right' },
  longer: { sign: '+', color: 'danger', icon: 'arrow-up-right' },
  unchanged: { sign: '', color: 'textMuted', icon: undefined },
} as const;

export function getBarColors({ chartSeries }: ColorTokens): { old: string; new: string } {
  return { old: chartSeries[3], new: chartSeries[0] };
}

type ComparisonRowProps = {
  change: DurationChange & Pick<StepComparison, 'name'> & Partial<StepComparison>;
  unit: Unit;
  /** The duration of a bar of full width. */
  scaleMs: number;
  isTotal?: boolean;
  /** The change lacks untimed steps, so it is coloured neither as a gain nor as a loss. */
  isPartial?: boolean;
};

/** One line of the table, above its pair of bars: old first, then new. */
export function ComparisonRow({
  change,
  unit,
  scaleMs,
  isTotal,
  isPartial,
}: ComparisonRowProps): ReactNode {
  const { name, oldName, status = 'kept', oldMs, newMs, deltaMs, deltaRatio } = change;
  const { t, language } = useTranslation();
  const { formatValue } = useDurationFormatter(unit);
  const barColors = getBarColors(useTheme().colors);

  const magnitude = formatValue(Math.abs(deltaMs ?? 0));
  const signedDirection = (deltaMs ?? 0) < 0 ? 'shorter' : 'longer';
  const {
    sign,
    color: directionColor,
    icon,
  } = DIRECTIONS[magnitude === formatValue(0) ? 'unchanged' : signedDirection];
  const color = isPartial ? 'textMuted' : directionColor;
  const percent =
    deltaRatio === null ? null : sign + formatPercent(Math.abs(deltaRatio), 1, language);
  const figures = {
    old: oldMs === null ? MISSING_VALUE : formatValue(oldMs),
    new: newMs === null ? MISSING_VALUE : formatValue(newMs),
    delta: deltaMs === null ? MISSING_VALUE : sign + magnitude,
  };
  const statusLabel = status === 'kept' ? null : t(`revisions.compare.${status}`);
  const summary = [t('revisions.compare.summary', { name, ...figures }), percent, statusLabel];
  const figureProps = { preset: 'figureSmall', adjustsFontSizeToFit: true } as const;

  return (
    <View accessible aria-label={summary.filter(Boolean).join(', ')} style={styles.row}>
      <View style={styles.line}>
        <AppText preset={isTotal ? 'header' : 'bodyStrong'} numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        {statusLabel ? (
          <Badge label={statusLabel} icon={status === 'added' ? 'plus' : 'minus'} />
        ) : (
          <>
            {icon && <Icon name={icon} size={14} color={color} />}
            {percent && (
              <Figure value={percent} color={color} preset={isTotal ? 'figure' : 'figureSmall'} />
            )}
          </>
        )}
      </View>
      {oldName ? (
        <AppText preset="caption" color="textMuted" numberOfLines={1}>
          {t('revisions.compare.renamed', { name: oldName })}
        </AppText>
      ) : null}
      <View style={styles.line}>
        <Figure value={figures.old} color="textSecondary" style={styles.cell} {...figureProps} />
        <Figure value={figures.new} align="center" style={styles.cell} {...figureProps} />
        <Figure
          value={figures.delta}
          color={color}
          align="right"
          style={styles.cell}
          {...figureProps}
        />
      </View>
      <View style={styles.bars}>
        {[
          { durationMs: oldMs, backgroundColor: barColors.old },
          { durationMs: newMs, backgroundColor: barColors.new },
        ].map(({ durationMs, backgroundColor }) => (
          <View
            key={backgroundColor}
            style={[
              styles.bar,
              { backgroundColor, width: `${durationMs ? (100 * durationMs) / scaleMs : 0}%` },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  name: { flex: 1 },
  cell: { flex: 1 },
  bars: { gap: 3, marginTop: SPACE.xs },
  bar: { height: 7, borderRadius: RADIUS.pill },
});
