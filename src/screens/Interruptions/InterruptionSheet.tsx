import { useMemo, useState, type ReactNode } from 'react';
import type { RevisionProps } from '@/components/study/revisionProps';
import { TimeFormSheet, type TimeAction } from '@/components/times/TimeFormSheet';
import { useShowInVideoActions } from '@/components/times/useShowInVideoActions';
import { useTimeCommands } from '@/components/times/useTimeCommands';
import type { TimeEntry } from '@/domain/study/schema';
import { getActiveSteps, isRareStep } from '@/domain/study/study';
import {
  applyTimeChanges,
  convertToCellTime,
  convertToRareStepTime,
} from '@/domain/times/timeEdits';
import { useTranslation } from '@/hooks/useTranslation';
import { saveTimeEntry } from '@/store/timeActions';
import { ReasonPicker } from './ReasonPicker';

type InterruptionSheetProps = RevisionProps & {
  entry: TimeEntry;
  /** The cycle and step that were interrupted. */
  location: string;
  onDelete: () => Promise<boolean>;
  onClose: () => void;
};

export function InterruptionSheet({
  study,
  revision,
  entry,
  location,
  onDelete,
  onClose,
}: InterruptionSheetProps): ReactNode {
  const { t } = useTranslation();
  const commands = useTimeCommands(study, revision);
  const videoActions = useShowInVideoActions({ study, revision }, entry);
  const [reason, setReason] = useState(entry.reason);
  const cellEntry = useMemo(
    () => convertToCellTime(revision, study.mode, entry),
    [revision, study.mode, entry],
  );

  const actions = getActiveSteps(revision)
    .filter(isRareStep)
    .map(({ id, name }): TimeAction => ({
      label: t('times.interruptions.assign', { name }),
      description: t('times.interruptions.assignHint'),
      icon: 'repeat',
      onPress: () =>
        commands.replaceTime(
          entry,
          convertToRareStepTime(entry, id),
          t('times.interruptions.assigned', { name }),
        ),
    }));
  if (cellEntry) {
    actions.push({
      label: t('times.interruptions.toCell'),
      description: t('times.interruptions.toCellHint', { name: location }),
      icon: 'corner-up-left',
      onPress: () =>
        commands.replaceTime(
          entry,
          cellEntry,
          t('times.interruptions.assigned', { name: location }),
        ),
    });
  }
  actions.push({
    label: t('times.interruptions.delete'),
    icon: 'trash-2',
    isDestructive: true,
    onPress: onDelete,
  });

  return (
    <TimeFormSheet
      title={location || t('times.interruptions.name')}
      unit={study.unit}
      entry={entry}
      noteLabel={reason === 'other' ? t('times.interruptions.ownText') : undefined}
      hasOtherChanges={reason !== entry.reason}
      actions={[...videoActions, ...actions]}
      onSave={(values) =>
        saveTimeEntry(commands.address, applyTimeChanges(entry, { ...values, reason }))
      }
      onClose={onClose}
    >
      <ReasonPicker value={reason} onChange={setReason} />
    </TimeFormSheet>
  );
}
