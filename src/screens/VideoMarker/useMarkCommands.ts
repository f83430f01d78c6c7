import { requestConfirmation } from '@/components/confirmation';
import { runAction } from '@/components/runAction';
import { showToast } from '@/components/toast';
import { formatDuration } from '@/domain/numbers/formatDuration';
import type { Revision } from '@/domain/study/schema';
import { getRevision } from '@/domain/study/study';
import { assertMarkOrder, type MarkCommand } from '@/domain/video/addMark';
import { offsetPosition } from '@/domain/video/frames';
import { listMarks, MarkOrderError } from '@/domain/video/marks';
import { findUndoneEntry, hasUserInput } from '@/domain/video/undoMark';
import { useTranslation } from '@/hooks/useTranslation';
import { getDatabase } from '@/store/databaseStore';
import { getServices } from '@/store/services';
import type { RevisionAddress } from '@/store/studyUpdates';
import { removeLastMark, saveMark, saveMarkPosition } from '@/store/videoActions';
import type { Playback } from './playback';

/** A refused command shows its reason, and returns false or undefined. */
export type MarkCommands = {
  /** Checks `command` without storing it. */
  checkMark: (command: MarkCommand) => boolean;
  addMark: (command: MarkCommand) => boolean;
  /** Returns the mark's new position. */
  moveMark: (fromMs: number, frameCount: number) => number | undefined;
  undoMark: () => Promise<void>;
};

export function useMarkCommands(address: RevisionAddress, playback: Playback): MarkCommands {
  const { t, language } = useTranslation();
  const { haptics } = getServices();
  const readRevision = (): Revision =>
    getRevision(getDatabase().studies[address.studyId], address.revisionId);

  function runMarkAction(action: () => void): boolean {
    let isDone = false;
    void runAction(() => {
      try {
        action();
        isDone = true;
      } catch (error) {
        if (!(error instanceof MarkOrderError)) throw error;
        const position = formatDuration(error.neighborMs, 'mmss', language);
        showToast({ message: t(`video.refused.${error.side}`, { position }), tone: 'warning' });
      }
    });
    return isDone;
  }

  async function confirmUndo(): Promise<boolean> {
    const entry = findUndoneEntry(readRevision());
    if (!entry || !hasUserInput(entry)) return true;
    return requestConfirmation({
      title: t('video.undoEdited.title'),
      message: t('video.undoEdited.message'),
      confirmLabel: t('video.undoEdited.confirm'),
      isDestructive: true,
    });
  }

  return {
    checkMark: (command) => runMarkAction(() => assertMarkOrder(readRevision(), command)),
    addMark: (command) =>
      runMarkAction(() => {
        saveMark(address, command);
        haptics.playFeedback(command.type === 'interrupt' ? 'interruption' : 'step');
      }),
    moveMark(fromMs, frameCount) {
      const toMs = offsetPosition(fromMs, frameCount, playback.store.getState());
      if (toMs === fromMs || !runMarkAction(() => saveMarkPosition(address, fromMs, toMs))) return;
      playback.seekTo(toMs);
      return toMs;
    },
    async undoMark() {
      playback.pause();
      if (!(await confirmUndo())) return;
      const removedMarkMs = listMarks(readRevision()).at(-1) ?? 0;
      if (!(await runAction(() => removeLastMark(address)))) return;
      playback.seekTo(removedMarkMs);
      haptics.playFeedback('undo');
    },
  };
}
