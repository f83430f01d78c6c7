import { useMemo } from 'react';
import type { Cycle, Revision, Study, TimeEntry } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import type { RevisionAddress } from '@/store/studyUpdates';
import { saveCycleDeleted, saveTimeEntry } from '@/store/timeActions';
import { runAction } from '../runAction';
import { showToast } from '../toast';
import { getRowNamespace } from './cycleLabels';

/** Each command resolves to whether it succeeded, and shows the reason if it did not. */
export type TimeCommands = {
  address: RevisionAddress;
  /** Stores `changedEntry`, and shows `message` with an Undo that brings `entry` back. */
  replaceTime: (entry: TimeEntry, changedEntry: TimeEntry, message: string) => Promise<boolean>;
  deleteTime: (entry: TimeEntry) => Promise<boolean>;
  restoreTime: (entry: TimeEntry) => Promise<boolean>;
  deleteCycle: (cycle: Cycle) => Promise<boolean>;
  restoreCycle: (cycle: Cycle) => Promise<boolean>;
};

async function runUndoable(
  message: string,
  action: () => void,
  undo: () => void,
): Promise<boolean> {
  const isDone = await runAction(action);
  if (isDone) showToast({ message, onUndo: () => void runAction(undo) });
  return isDone;
}

export function useTimeCommands(
  { id: studyId, mode }: Study,
  { id: revisionId }: Revision,
): TimeCommands {
  const { t } = useTranslation();
  return useMemo(() => {
    const address = { studyId, revisionId };
    const replaceTime: TimeCommands['replaceTime'] = (entry, changedEntry, message) =>
      runUndoable(
        message,
        () => saveTimeEntry(address, changedEntry),
        () => saveTimeEntry(address, entry),
      );
    return {
      address,
      replaceTime,
      deleteTime: (entry) =>
        replaceTime(entry, { ...entry, deleted: true }, t('times.timeDeleted')),
      restoreTime: (entry) => runAction(() => saveTimeEntry(address, { ...entry, deleted: false })),
      deleteCycle: ({ id, index }) =>
        runUndoable(
          t(`${getRowNamespace(mode === 'simple')}.deleted`, { number: index + 1 }),
          () => saveCycleDeleted(address, id, true),
          () => saveCycleDeleted(address, id, false),
        ),
      restoreCycle: ({ id }) => runAction(() => saveCycleDeleted(address, id, false)),
    };
  }, [studyId, revisionId, mode, t]);
}
