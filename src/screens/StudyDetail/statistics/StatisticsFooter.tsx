import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import type { Study } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { ExplainedText } from '../ExplainedText';
import { ALL_TOPICS } from '../ExplanationSheet';
import { CycleChartCard } from './CycleChartCard';
import { PlotLegend } from './PlotLegend';

type StatisticsFooterProps = { study: Study; analysis: RevisionAnalysis };

/** A stopwatch study has no view per cycle, so its chart of laps appears here. */
export function StatisticsFooter({ study, analysis }: StatisticsFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <PlotLegend symbols={['value', 'middleHalf', 'outlier']} />
      {study.mode === 'simple' && <CycleChartCard study={study} analysis={analysis} />}
      <View style={styles.explanations}>
        <ExplainedText topics={ALL_TOPICS} text={t('statistics.explanations.title')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.md },
  explanations: { alignItems: 'center', paddingVertical: SPACE.md },
});
