import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Duration } from '@/components/Duration';
import type { StepAnalysis } from '@/domain/study/analysis/analyzeStep';
import type { Study } from '@/domain/study/schema';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAccuracy } from '@/locales/describeAccuracy';
import { getSeriesColor } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { ExplainedText } from '../ExplainedText';
import { ExplanationTrigger } from '../ExplanationTrigger';
import { describeOccurrence } from './describeOccurrence';
import { DotPlot } from './DotPlot';
import { FigureGrid } from './FigureGrid';

type StepCardProps = { study: Study; summary: StepAnalysis; stepIndex: number };

export function StepCard({ study: { unit, mode }, summary, stepIndex }: StepCardProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatWithUnit } = useDurationFormatter(unit);
  const color = getSeriesColor(useTheme().colors, stepIndex);
  const { step, statistics, valueMs, valuesMs, removedCount, accuracy, contributionMs } = summary;

  const removal = t('statistics.step.removedCount', { count: removedCount });
  const occurrence = describeOccurrence(summary, t);
  const contribution = t('statistics.step.contribution', {
    duration: formatWithUnit(contributionMs),
  });
  const facts = [t('steps.timeCount', { count: valuesMs.length })];
  if (accuracy) facts.push(describeAccuracy(accuracy, language, mode === 'simple'));

  return (
    <Card testID={`step-card-${stepIndex}`} style={styles.card}>
      <View style={styles.titleRow}>
        <View style={[styles.marker, { backgroundColor: color }]} />
        <AppText role="heading" preset="bodyStrong" numberOfLines={2} style={styles.title}>
          {mode === 'simple' ? t('statistics.step.laps') : step.name}
        </AppText>
        <Duration durationMs={valueMs} unit={unit} preset="figureMedium" style={styles.value} />
      </View>
      {statistics && valueMs !== null ? (
        <>
          <DotPlot
            valuesMs={valuesMs}
            statistics={statistics}
            chosenValueMs={valueMs}
            unit={unit}
            color={color}
          />
          <FigureGrid statistics={statistics} unit={unit} />
          <View style={styles.facts}>
            <ExplainedText topics={['accuracy']} text={facts.join(' · ')} />
            {removedCount > 0 && (
              <ExplanationTrigger topics={['iqr']} label={removal} hitSlop={SPACE.lg}>
                <AppText preset="caption" color="warning">
                  {removal}
                </AppText>
              </ExplanationTrigger>
            )}
          </View>
          {occurrence.length > 0 && (
            <AppText preset="caption" color="textSecondary">
              {[...occurrence, contribution].join(' · ')}
            </AppText>
          )}
        </>
      ) : (
        <AppText preset="caption" color="textMuted">
          {t('statistics.step.noTimes')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, marginBottom: SPACE.md, paddingVertical: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  marker: { width: 4, height: 18, borderRadius: 2 },
  title: { flex: 1, minWidth: 0 },
  value: { flexShrink: 0 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    marginTop: SPACE.xs,
  },
});
