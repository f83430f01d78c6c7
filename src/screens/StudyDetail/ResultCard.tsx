import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Duration } from '@/components/Duration';
import { runAction } from '@/components/runAction';
import { SegmentedControl } from '@/components/SegmentedControl';
import { methodSchema } from '@/domain/study/schema';
import { useRevisionAnalysis } from '@/hooks/useRevisionAnalysis';
import { useTranslation } from '@/hooks/useTranslation';
import { saveStudyFields } from '@/store/evaluationActions';
import { SPACING } from '@/theme/metrics';
import { ResultSummary } from './ResultSummary';
import { RevisionChange } from './RevisionChange';
import type { RevisionProps } from './tabProps';
import { UnitPicker } from './UnitPicker';

export function ResultCard({ study, revision }: RevisionProps): ReactNode {
  const { t } = useTranslation();
  const analysis = useRevisionAnalysis(study, revision);
  const revisionLabel = t('studyDetail.result.revision', { number: revision.number });
  return (
    <Card variant="highlighted" style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" preset="label" color="textSecondary" style={styles.title}>
          {`${t('studyDetail.result.title')} · ${revisionLabel}`}
        </AppText>
        <UnitPicker study={study} />
      </View>
      <View style={styles.valueRow}>
        <Duration
          testID="real-cycle-time"
          durationMs={analysis.realCycleMs}
          unit={study.unit}
          preset="figureHero"
          adjustsFontSizeToFit
        />
        <RevisionChange study={study} revision={revision} />
      </View>
      <ResultSummary study={study} analysis={analysis} />
      <SegmentedControl
        label={t('studyDetail.result.method')}
        options={methodSchema.options.map((value) => ({
          value,
          label: t(`common.methods.${value}`),
        }))}
        value={study.method}
        onChange={(method) => runAction(() => saveStudyFields(study.id, { method }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
