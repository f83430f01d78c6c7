import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { listContentStyles } from '@/components/Screen';
import type { StepAnalysis } from '@/domain/study/analysis/analyzeStep';
import type { CycleTimes } from '@/domain/study/analysis/collectTimes';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import { useRevisionAnalysis } from '@/hooks/useRevisionAnalysis';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import type { StudyTabProps } from '../tabProps';
import { useTabScroll } from '../useTabScroll';
import { CycleOverview } from './CycleOverview';
import { CycleRow } from './CycleRow';
import { StandardTimeOverview } from './StandardTimeOverview';
import { StatisticsFooter } from './StatisticsFooter';
import { StepCard } from './StepCard';
import { StepRatingRow } from './StepRatingRow';

const VIEW_NAMES = ['steps', 'cycles', 'standardTime'] as const;

type ViewName = (typeof VIEW_NAMES)[number];
type Row = StepAnalysis | CycleTimes;

function getRows(analysis: RevisionAnalysis, viewName: ViewName): readonly Row[] {
  // Steps can be rated, and made rare, before they are timed.
  if (viewName === 'standardTime') return analysis.steps;
  if (analysis.realCycleMs === null) return [];
  return viewName === 'cycles' ? analysis.cycles : analysis.steps;
}

/** One list serves all three views, so that switching between them keeps the scroll position. */
export function StatisticsTab({
  study,
  revision,
  header,
  initialOffset,
}: StudyTabProps): ReactNode {
  const { t } = useTranslation();
  const analysis = useRevisionAnalysis(study, revision);
  const [viewName, setViewName] = useState<ViewName>('steps');
  const scrollProps = useTabScroll<Row>(study.id, initialOffset);
  const rows = getRows(analysis, viewName);

  function renderRow({ item, index }: { item: Row; index: number }): ReactElement {
    const position = { isFirst: index === 0, isLast: index === rows.length - 1 };
    if ('cycle' in item) {
      return <CycleRow cycleTimes={item} analysis={analysis} unit={study.unit} {...position} />;
    }
    if (viewName === 'steps') return <StepCard study={study} summary={item} stepIndex={index} />;
    return <StepRatingRow study={study} revision={revision} summary={item} {...position} />;
  }

  return (
    <FlatList
      {...scrollProps}
      data={rows}
      keyExtractor={(row) => ('cycle' in row ? row.cycle.id : row.step.id)}
      renderItem={renderRow}
      initialNumToRender={6}
      // A change of view replaces every mounted row in one render.
      windowSize={3}
      contentContainerStyle={listContentStyles.regular}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {study.mode !== 'simple' && (
            <View role="group" aria-label={t('statistics.views.label')} style={styles.chips}>
              {VIEW_NAMES.map((name) => (
                <Chip
                  key={name}
                  label={t(`statistics.views.${name}`)}
                  isSelected={name === viewName}
                  onPress={() => setViewName(name)}
                />
              ))}
            </View>
          )}
          {viewName === 'cycles' && rows.length > 0 && (
            <CycleOverview study={study} analysis={analysis} />
          )}
          {viewName === 'standardTime' && rows.length > 0 && (
            <StandardTimeOverview study={study} revision={revision} analysis={analysis} />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="bar-chart-2"
          title={t('statistics.empty.title')}
          message={t('statistics.empty.message')}
        />
      }
      ListFooterComponent={
        viewName === 'steps' && rows.length > 0 ? (
          <StatisticsFooter study={study} analysis={analysis} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, marginBottom: SPACE.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
