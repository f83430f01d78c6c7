import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import type { Study } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAccuracy } from '@/locales/describeAccuracy';
import { describeCycleCount } from '@/locales/describeProgress';
import { SPACE } from '@/theme/metrics';
import { ExplainedText } from './ExplainedText';

type ResultSummaryProps = { study: Study; analysis: RevisionAnalysis };

export function ResultSummary({ study, analysis }: ResultSummaryProps): ReactNode {
  const { t, language } = useTranslation();
  const { realCycleMs, cycleCount, removedCount, cycleAccuracy, stepsWithoutTimes } = analysis;
  if (realCycleMs === null) {
    return (
      <AppText preset="caption" color="textMuted" style={styles.summary}>
        {t('studyDetail.result.noTimes')}
      </AppText>
    );
  }

  const removal =
    removedCount > 0
      ? t('studyDetail.result.removedCount', { count: removedCount })
      : t('studyDetail.result.noneRemoved');
  const facts = [
    describeCycleCount(cycleCount, study.mode, t),
    ...(study.method === 'iqr' ? [removal] : []),
    describeAccuracy(cycleAccuracy, language, study.mode === 'simple'),
  ];
  return (
    <View style={styles.summary}>
      <ExplainedText topics={[study.method, 'accuracy']} text={facts.join(' · ')} />
      {stepsWithoutTimes.length > 0 && (
        <AppText preset="caption" color="warning" numberOfLines={3}>
          {t('studyDetail.result.stepsWithoutTimes', {
            count: stepsWithoutTimes.length,
            name: stepsWithoutTimes[0].name,
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, marginTop: SPACE.xs },
});
