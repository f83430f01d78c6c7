import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { runAction } from '@/components/runAction';
import { describeCell } from '@/components/times/cycleLabels';
import {
  TimeFormSheet,
  type TimeAction,
  type TimeFormValues,
} from '@/components/times/TimeFormSheet';
import { MARKER_ICONS } from '@/components/times/timeMarkers';
import { useShowInVideoActions } from '@/components/times/useShowInVideoActions';
import { useTimeCommands } from '@/components/times/useTimeCommands';
import type { Cycle, Revision, Study } from '@/domain/study/schema';
import { applyTimeChanges } from '@/domain/times/timeEdits';
import type { GridCell } from '@/domain/times/timeGrid';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { saveSkipMark, saveTimeEntry, saveTypedTime } from '@/store/timeActions';
import { RestoreSheet } from './RestoreSheet';

type TimeSheetProps = {
  study: Study;
  revision: Revision;
  /** Absent for a time of a rare step. */
  cycle?: Cycle;
  cell: GridCell;
  isOutlier: boolean;
  onClose: () => void;
};

/** Corrects, fills, deletes or restores the time of one cell. */
export function TimeSheet({
  study,
  revision,
  cycle,
  cell,
  isOutlier,
  onClose,
}: TimeSheetProps): ReactNode {
  const { step, entry, otherDeletedEntries } = cell;
  const { t } = useTranslation();
  const { formatWithUnit } = useDurationFormatter(study.unit);
  const commands = useTimeCommands(study, revision);
  const videoActions = useShowInVideoActions({ study, revision }, entry);
  const title = describeCell({ cycle, step }, study.mode === 'simple', t);
  const isSkipped = entry?.kind === 'skipped';
  const time = isSkipped || entry?.deleted ? undefined : entry;

  if (cycle?.deleted || step.deleted) {
    return (
      <RestoreSheet
        title={title}
        cycle={cycle}
        step={step}
        isStopwatch={study.mode === 'simple'}
        commands={commands}
        onClose={onClose}
      />
    );
  }

  function saveTime(values: TimeFormValues): void {
    if (time) saveTimeEntry(commands.address, applyTimeChanges(time, values));
    else saveTypedTime(commands.address, { stepId: step.id, cycleId: cycle?.id, ...values });
  }

  const deletedEntries = entry?.deleted ? [entry, ...otherDeletedEntries] : otherDeletedEntries;
  const currentEntry = entry?.deleted ? undefined : entry;
  const actions = deletedEntries.map((deletedEntry): TimeAction => ({
    label:
      deletedEntry.kind === 'skipped'
        ? t('times.sheet.restoreSkipMark')
        : t('times.sheet.restore', { duration: formatWithUnit(deletedEntry.durationMs) }),
    description: currentEntry ? t('times.sheet.restoreReplaces') : deletedEntry.note,
    icon: 'rotate-ccw',
    onPress: () => commands.restoreTime(deletedEntry),
  }));
  if (time) {
    actions.push({
      label: t('times.sheet.toSpecial'),
      description: t('times.sheet.toSpecialHint'),
      icon: MARKER_ICONS.interrupted,
      onPress: () =>
        commands.replaceTime(time, { ...time, kind: 'special' }, t('times.sheet.toSpecialDone')),
    });
  }
  if (currentEntry) {
    actions.push({
      label: t(isSkipped ? 'times.sheet.deleteSkipMark' : 'times.sheet.delete'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => commands.deleteTime(currentEntry),
    });
  } else if (cycle && study.mode !== 'simple') {
    const cellAddress = { stepId: step.id, cycleId: cycle.id };
    actions.push({
      label: t('times.sheet.skip'),
      icon: MARKER_ICONS.skipped,
      onPress: () => runAction(() => saveSkipMark(commands.address, cellAddress)),
    });
  }

  return (
    <TimeFormSheet
      title={title}
      unit={study.unit}
      entry={time}
      focusesTime={!entry && deletedEntries.length === 0}
      actions={[...videoActions, ...actions]}
      onSave={saveTime}
      onClose={onClose}
    >
      {isOutlier && (
        <Notice
          tone="warning"
          message={t(
            study.method === 'iqr' ? 'times.sheet.outlierRemoved' : 'times.sheet.outlierKept',
          )}
        />
      )}
      {isSkipped && currentEntry && (
        <Notice icon={MARKER_ICONS.skipped} message={t('times.sheet.skipped')} />
      )}
      {time?.isTyped && <Notice icon={MARKER_ICONS.typed} message={t('times.sheet.typed')} />}
    </TimeFormSheet>
  );
}
