import type { RecordedTimeRow } from '@/domain/recorder/recordedTimes';
import type { Translate } from '@/locales/translate';

export function getTimeName({ entry, stepName }: RecordedTimeRow, t: Translate): string {
  return entry.kind === 'special' ? t('recorder.interruption') : stepName;
}

/** The accessibility label of a control that selects the mark at the end of `row`. */
export function describeMarkSelection(row: RecordedTimeRow, t: Translate): string {
  return t('video.selectMark', { name: getTimeName(row, t), number: row.cycleNumber });
}
