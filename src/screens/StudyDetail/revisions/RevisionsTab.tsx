import max from 'lodash/max';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { listContentStyles } from '@/components/Screen';
import type { RevisionProps } from '@/components/study/revisionProps';
import { compareRevisions, type StepComparison } from '@/domain/revisions/compareRevisions';
import { useIsBeingRecorded } from '@/hooks/useIsBeingRecorded';
import { useSummaryOptions } from '@/hooks/useSummaryOptions';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { NewRevisionSheet } from '../NewRevisionSheet';
import type { StudyTabProps } from '../tabProps';
import { useTabScroll } from '../useTabScroll';
import { ComparisonHeader, type RevisionPair } from './ComparisonHeader';
import { ComparisonRow } from './ComparisonRow';
import { RevisionRow } from './RevisionRow';

type RevisionSelection = {
  pair: RevisionPair;
  selectRevision: (side: keyof RevisionPair, revisionId: string) => void;
};

/** By default, the shown revision against its predecessor; the first one against the newest. */
function useRevisionPair({ study: { revisions }, revision }: RevisionProps): RevisionSelection {
  const [selectedIds, setSelectedIds] = useState<{ old: string; new: string }>();
  const [selectedOld, selectedNew] = [selectedIds?.old, selectedIds?.new].map((revisionId) =>
    revisions.find(({ id }) => id === revisionId),
  );
  const index = revisions.indexOf(revision);
  const defaultPair: RevisionPair =
    index > 0
      ? { old: revisions[index - 1], new: revision }
      : { old: revision, new: revisions[revisions.length - 1] };
  const pair = selectedOld && selectedNew ? { old: selectedOld, new: selectedNew } : defaultPair;

  /** Selecting the revision of the other side swaps the sides. */
  function selectRevision(side: keyof RevisionPair, revisionId: string): void {
    const ids = { old: pair.old.id, new: pair.new.id, [side]: revisionId };
    setSelectedIds(ids.old === ids.new ? { old: pair.new.id, new: pair.old.id } : ids);
  }

  return { pair, selectRevision };
}

export function RevisionsTab({ study, revision, header, initialOffset }: StudyTabProps): ReactNode {
  const { t } = useTranslation();
  const summaryOptions = useSummaryOptions(study);
  const isBeingRecorded = useIsBeingRecorded(study.id);
  const [isStartingRevision, setIsStartingRevision] = useState(false);
  const { pair, selectRevision } = useRevisionPair({ study, revision });
  const scrollProps = useTabScroll<StepComparison>(study.id, initialOffset);

  const comparison =
    study.revisions.length > 1 ? compareRevisions(pair.old, pair.new, summaryOptions) : undefined;
  // The implicit step of a stopwatch study would repeat the total.
  const steps = comparison && study.mode !== 'simple' ? comparison.steps : [];
  const scaleMs = max(steps.flatMap(({ oldMs, newMs }) => [oldMs, newMs])) ?? 0;

  return (
    <>
      <FlatList
        {...scrollProps}
        data={steps}
        renderItem={({ item, index }) => (
          <CardRow isFirst={false} isLast={index === steps.length - 1}>
            <ComparisonRow change={item} unit={study.unit} scaleMs={scaleMs} />
          </CardRow>
        )}
        ListHeaderComponent={
          <>
            {header}
            <View style={styles.section}>
              <RowGroup>
                {[...study.revisions].reverse().map((listedRevision) => (
                  <RevisionRow
                    key={listedRevision.id}
                    study={study}
                    revision={listedRevision}
                    isShown={listedRevision === revision}
                  />
                ))}
                <ListRow
                  title={t('studyDetail.menu.newRevision')}
                  color="textSecondary"
                  leading={<Icon name="plus" size={18} color="textSecondary" />}
                  isDisabled={isBeingRecorded}
                  onPress={() => setIsStartingRevision(true)}
                />
              </RowGroup>
            </View>
            {comparison ? (
              <ComparisonHeader
                study={study}
                pair={pair}
                comparison={comparison}
                onSelect={selectRevision}
              />
            ) : (
              <AppText preset="caption" color="textMuted" style={styles.section}>
                {t('revisions.firstRevisionHint')}
              </AppText>
            )}
          </>
        }
        initialNumToRender={5}
        windowSize={3}
        contentContainerStyle={listContentStyles.regular}
      />
      {isStartingRevision && (
        <NewRevisionSheet study={study} onClose={() => setIsStartingRevision(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.md } });
