import type { Language } from '../settings';
import { roundHalfUp } from './rounding';

export const DECIMAL_MARKS: Record<Language, string> = { en: '.', de: ',' };

/** Rounds half up to exactly `decimalCount` decimals, without digit grouping. */
export function formatNumber(value: number, decimalCount: number, language: Language): string {
  const scaledValue = roundHalfUp(value * 10 ** decimalCount);
  const sign = scaledValue < 0 ? '-' : '';
  const digits = String(Math.abs(scaledValue)).padStart(decimalCount + 1, '0');
  if (decimalCount === 0) return sign + digits;
  const integerDigits = digits.slice(0, -decimalCount);
  return sign + integerDigits + DECIMAL_MARKS[language] + digits.slice(-decimalCount);
}

/** Like formatNumber, without trailing zeros: 1.5 rather than 1.500. */
export function formatTrimmedNumber(
  value: number,
  maxDecimalCount: number,
  language: Language,
): string {
  const text = formatNumber(value, maxDecimalCount, language);
  return maxDecimalCount === 0 ? text : text.replace(/[.,]?0+$/, '');
}

/** Formats 0.771 as '77.1 %', with a no-break space. */
export function formatPercent(ratio: number, decimalCount: number, language: Language): string {
  return `${formatNumber(ratio * 100, decimalCount, language)}\u00A0%`;
}

/** Formats 0.771 as '77.1', for a figure that shows its unit apart. */
export function formatPercentFigure(ratio: number, language: Language): string {
  return formatNumber(ratio * 100, 1, language);
}
