import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import type { Study } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { CycleChartCard } from './CycleChartCard';
import { FigureGrid } from './FigureGrid';

type CycleOverviewProps = { study: Study; analysis: RevisionAnalysis };

export function CycleOverview({ study, analysis }: CycleOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { cycleStatistics, cycleCount, completeCycleCount } = analysis;
  const incompleteCount = cycleCount - completeCycleCount;
  return (
    <>
      {cycleStatistics ? (
        <Card testID="cycle-statistics" style={styles.card}>
          <AppText role="heading" preset="bodyStrong">
            {t('statistics.cycles.completeCount', { count: completeCycleCount })}
          </AppText>
          <FigureGrid statistics={cycleStatistics} unit={study.unit} />
          {incompleteCount > 0 && (
            <AppText preset="caption" color="textMuted">
              {t('statistics.cycles.incompleteCount', { count: incompleteCount })}
            </AppText>
          )}
        </Card>
      ) : (
        <Notice message={t('statistics.cycles.noCompleteCycle')} />
      )}
      <CycleChartCard study={study} analysis={analysis} />
      <SectionLabel label={t('statistics.cycles.listTitle')} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
