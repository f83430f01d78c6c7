import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Duration } from '@/components/Duration';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import type { Revision, Study } from '@/domain/study/schema';
import { listSpecialTimes } from '@/domain/times/timeGrid';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACING } from '@/theme/metrics';
import { MARKER_ICONS } from './timeMarkers';

type InterruptionsLinkProps = { study: Study; revision: Revision; analysis: RevisionAnalysis };

/** Stays under the grid, so that it is in reach however many cycles the study has. */
export function InterruptionsLink({
  study,
  revision,
  analysis,
}: InterruptionsLinkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, totalMs } = analysis.specialTimes;
  const hasSpecialTimes = useMemo(() => listSpecialTimes(revision).length > 0, [revision]);
  if (!hasSpecialTimes) return null;
  return (
    <View style={styles.link}>
      <RowGroup>
        <ListRow
          title={t('times.interruptions.count', { count: entries.length })}
          leading={<Icon name={MARKER_ICONS.interrupted} size={16} color="warning" />}
          trailing={
            <Duration
              durationMs={totalMs}
              unit={study.unit}
              preset="figureSmall"
              color="textSecondary"
            />
          }
          hasChevron
          onPress={() =>
            navigation.navigate('Interruptions', { studyId: study.id, revisionId: revision.id })
          }
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
