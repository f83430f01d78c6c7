import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Duration } from '@/components/Duration';
import type { RevisionProps } from '@/components/study/revisionProps';
import { useRevisionAnalysis } from '@/hooks/useRevisionAnalysis';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { useStudyDetailLayout } from './layout';
import { MethodPicker } from './MethodPicker';
import { ResultSummary } from './ResultSummary';
import { RevisionChange } from './RevisionChange';
import { UnitPicker } from './UnitPicker';

export function ResultCard({ study, revision }: RevisionProps): ReactNode {
  const { t } = useTranslation();
  const { isResultCompact } = useStudyDetailLayout();
  const analysis = useRevisionAnalysis(study, revision);
  const revisionLabel = t('studies.revisionNumber', { number: revision.number });
  const change = <RevisionChange study={study} revision={revision} />;
  return (
    <Card variant="highlighted" style={[styles.card, isResultCompact && styles.compactCard]}>
      <View style={styles.titleRow}>
        <AppText role="heading" preset="label" color="textSecondary" style={styles.title}>
          {`${t('studyDetail.result.title')} · ${revisionLabel}`}
        </AppText>
        <UnitPicker study={study} />
      </View>
      <View style={[styles.valueRow, isResultCompact && styles.compactValueRow]}>
        <Duration
          testID="real-cycle-time"
          durationMs={analysis.realCycleMs}
          unit={study.unit}
          preset={isResultCompact ? 'figureLarge' : 'figureHero'}
          adjustsFontSizeToFit
        />
        {isResultCompact ? <MethodPicker study={study} variant="chip" /> : change}
      </View>
      {isResultCompact && change}
      <ResultSummary study={study} analysis={analysis} />
      {!isResultCompact && (
        <View style={styles.method}>
          <MethodPicker study={study} variant="segments" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md },
  compactCard: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  compactValueRow: { alignItems: 'center', columnGap: SPACE.xs, marginVertical: SPACE.xs },
  method: { marginTop: SPACE.md },
});
