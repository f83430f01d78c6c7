import { useState, type ReactNode } from 'react';
import { SectionList } from 'react-native';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useTimeCommands } from '@/components/times/useTimeCommands';
import type { Revision, Step, Study, TimeEntry } from '@/domain/study/schema';
import { listTimesOutsideCycles } from '@/domain/times/timeGrid';
import { useTranslation } from '@/hooks/useTranslation';
import { TimeListRow } from './TimeListRow';
import { TimeSheet } from './TimeSheet';

type RareTimesSheetProps = {
  study: Study;
  revision: Revision;
  outlierEntryIds: ReadonlySet<string>;
  onClose: () => void;
};

/** Lists the times that belong to no cycle, and takes new ones for rare steps. */
export function RareTimesSheet({
  study,
  revision,
  outlierEntryIds,
  onClose,
}: RareTimesSheetProps): ReactNode {
  const { t } = useTranslation();
  const commands = useTimeCommands(study, revision);
  const [selection, setSelection] = useState<{ step: Step; entry?: TimeEntry }>();
  const sections = listTimesOutsideCycles(revision).map(({ step, entries }) => ({
    key: step.id,
    step,
    data: entries,
  }));
  return (
    <>
      <Sheet title={t('times.rare.title')} layout="fixed" onClose={onClose}>
        <SectionList
          sections={sections}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section: { step } }) => (
            <>
              <Divider isInset={false} />
              <ListRow
                title={step.name}
                subtitle={
                  step.deleted
                    ? t('times.removedStep.label')
                    : t('times.rare.frequency', step.frequency)
                }
                icon="repeat"
                action={
                  !step.deleted && (
                    <IconButton
                      label={t('times.rare.add', { name: step.name })}
                      icon="plus-circle"
                      onPress={() => setSelection({ step })}
                    />
                  )
                }
              />
            </>
          )}
          renderItem={({ item: entry, index, section: { step } }) => (
            <TimeListRow
              title={t('times.rare.time', { number: index + 1 })}
              entry={entry}
              unit={study.unit}
              isOutlier={outlierEntryIds.has(entry.id)}
              isDeleted={entry.deleted}
              commands={commands}
              onPress={() => setSelection({ step, entry })}
            />
          )}
        />
      </Sheet>
      {selection && (
        <TimeSheet
          study={study}
          revision={revision}
          cell={{ ...selection, otherDeletedEntries: [] }}
          isOutlier={selection.entry !== undefined && outlierEntryIds.has(selection.entry.id)}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}
