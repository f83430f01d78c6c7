import type { StudyMode } from '../study/schema';
import { HOLD_THRESHOLD_MS } from './classifyInput';
import type { JournalEntry } from './journal';
import type { Recording } from './schema';

export type Feedback = 'start' | 'step' | 'cycleEnd' | 'interruption' | 'stop' | 'undo';

/** A hold is confirmed as soon as its repeats reveal it, so that the user knows when to release. */
function isInterrupting({ progress, keyState: { pendingPress } }: Recording): boolean {
  const heldMs = pendingPress ? pendingPress.lastEventAtMs - pendingPress.downAtMs : 0;
  return (
    progress.phase === 'interrupted' ||
    (progress.phase === 'running' && heldMs >= HOLD_THRESHOLD_MS)
  );
}

/** The haptic that confirms `entry`, which turned `previous` into `current`. */
export function getFeedback(
  mode: StudyMode,
  previous: Recording,
  current: Recording,
  entry: JournalEntry,
): Feedback | undefined {
  const { progress } = current;
  const hasProgressed = progress !== previous.progress;
  if (hasProgressed && entry.type === 'action' && entry.action === 'undo') return 'undo';
  if (isInterrupting(current)) return isInterrupting(previous) ? undefined : 'interruption';
  if (!hasProgressed) return undefined;
  if (progress.phase === 'stopped') return 'stop';
  if (previous.progress.phase === 'ready') return 'start';
  return mode === 'time' && progress.cycleIndex > previous.progress.cycleIndex
    ? 'cycleEnd'
    : 'step';
}
