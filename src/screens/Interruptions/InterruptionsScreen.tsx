import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { FigureStrip } from '@/components/FigureStrip';
import { listContentStyles, Screen } from '@/components/Screen';
import { RevisionGate } from '@/components/study/RevisionGate';
import type { RevisionProps } from '@/components/study/revisionProps';
import { describeCell } from '@/components/times/cycleLabels';
import { useTimeCommands } from '@/components/times/useTimeCommands';
import { formatPercentFigure } from '@/domain/numbers/formatNumber';
import type { TimeEntry } from '@/domain/study/schema';
import { listSpecialTimes, type SpecialTime } from '@/domain/times/timeGrid';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useRevisionAnalysis } from '@/hooks/useRevisionAnalysis';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { SPACE } from '@/theme/metrics';
import { InterruptionRow } from './InterruptionRow';
import { InterruptionSheet } from './InterruptionSheet';

function InterruptionSummary({ study, revision }: RevisionProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatValue, unitSymbol } = useDurationFormatter(study.unit);
  const { entries, totalMs, shareRatio } = useRevisionAnalysis(study, revision).specialTimes;
  return (
    <FigureStrip
      figures={[
        { label: t('times.interruptions.countLabel'), value: String(entries.length) },
        { label: t('times.interruptions.total'), value: formatValue(totalMs), unit: unitSymbol },
        {
          label: t('times.interruptions.share'),
          value: formatPercentFigure(shareRatio, language),
          unit: '%',
        },
      ]}
    />
  );
}

function InterruptionList({ study, revision }: RevisionProps): ReactNode {
  const { t } = useTranslation();
  const commands = useTimeCommands(study, revision);
  const [showsDeleted, setShowsDeleted] = useState(false);
  const [openEntryId, setOpenEntryId] = useState<string>();
  const allTimes = listSpecialTimes(revision);
  const keptTimes = useMemo(() => allTimes.filter(({ entry }) => !entry.deleted), [allTimes]);
  const times = showsDeleted ? allTimes : keptTimes;
  const deletedCount = allTimes.length - keptTimes.length;
  const openTime = keptTimes.find(({ entry }) => entry.id === openEntryId);

  const getLocation = (time: SpecialTime): string => describeCell(time, study.mode === 'simple', t);
  const deleteInterruption = (entry: TimeEntry): Promise<boolean> =>
    commands.replaceTime(entry, { ...entry, deleted: true }, t('times.interruptions.deleted'));

  return (
    <Screen title={t('times.interruptions.title')} layout="fixed">
      <FlatList
        data={times}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === times.length - 1}>
            <InterruptionRow
              entry={item.entry}
              location={getLocation(item)}
              unit={study.unit}
              onPress={() => setOpenEntryId(item.entry.id)}
              onDelete={() => deleteInterruption(item.entry)}
              onRestore={() => commands.restoreTime(item.entry)}
            />
          </CardRow>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {keptTimes.length > 0 && (
              <>
                <InterruptionSummary study={study} revision={revision} />
                <AppText preset="caption" color="textMuted">
                  {t('times.interruptions.hint')}
                </AppText>
              </>
            )}
            {deletedCount > 0 && (
              <View style={styles.filter}>
                <Chip
                  label={t('times.toolbar.deleted', { count: deletedCount })}
                  isSelected={showsDeleted}
                  onPress={() => setShowsDeleted(!showsDeleted)}
                />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="pause"
            title={t('times.interruptions.emptyTitle')}
            message={t('times.interruptions.emptyMessage')}
          />
        }
        initialNumToRender={6}
        windowSize={3}
        contentContainerStyle={listContentStyles.regular}
      />
      {openTime && (
        <InterruptionSheet
          study={study}
          revision={revision}
          entry={openTime.entry}
          location={getLocation(openTime)}
          onDelete={() => deleteInterruption(openTime.entry)}
          onClose={() => setOpenEntryId(undefined)}
        />
      )}
    </Screen>
  );
}

export function InterruptionsScreen({ route }: StackScreenProps<'Interruptions'>): ReactNode {
  return <RevisionGate {...route.params} component={InterruptionList} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  filter: { alignItems: 'flex-start' },
});
