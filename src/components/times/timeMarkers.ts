import type { TimeEntry } from '@/domain/study/schema';
import type { Translate } from '@/locales/translate';
import type { IconName } from '../Icon';

export const MARKER_ICONS = {
  outlier: 'alert-triangle',
  corrected: 'edit-2',
  typed: 'type',
  noted: 'message-square',
  skipped: 'skip-forward',
  interrupted: 'pause',
} as const satisfies Record<string, IconName>;

export type TimeMarker = keyof typeof MARKER_ICONS;

/** The markers that tell where a value came from. */
export function listOriginMarkers({ measuredDurationMs, isTyped, note }: TimeEntry): TimeMarker[] {
  const markers: TimeMarker[] = [];
  if (measuredDurationMs !== undefined) markers.push('corrected');
  if (isTyped) markers.push('typed');
  if (note) markers.push('noted');
  return markers;
}

export type TimeStatus = { entry?: TimeEntry; isOutlier: boolean; isDeleted: boolean };

/** Puts into words everything that a cell shows beside its figure. */
export function listStatusLabels(
  { entry, isOutlier, isDeleted }: TimeStatus,
  t: Translate,
): string[] {
  if (!entry) return [t('times.markers.missing')];
  const markers = listOriginMarkers(entry);
  if (isOutlier) markers.unshift('outlier');
  if (entry.kind === 'skipped') markers.unshift('skipped');
  const labels = markers.map((marker) => t(`times.markers.${marker}`));
  return isDeleted ? [t('times.markers.deleted'), ...labels] : labels;
}

/** Precedes the sum of a cycle with a missing time, which is a lower bound. */
export const INCOMPLETE_PREFIX = '≥';
