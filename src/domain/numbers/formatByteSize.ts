import type { Language } from '../settings';
import { formatNumber } from './formatNumber';

/** Uses decimal units, as the storage settings of Android and iOS do. */
export function formatByteSize(sizeBytes: number, language: Language): string {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  if (kilobytes < 1e3) return `${kilobytes}\u00A0KB`;
  const [divisor, unit] = kilobytes < 999_950 ? [1e6, 'MB'] : [1e9, 'GB'];
  return `${formatNumber(sizeBytes / divisor, 1, language)}\u00A0${unit}`;
}
