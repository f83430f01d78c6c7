import type { Language } from '../settings';
import { DECIMAL_MARKS } from './formatNumber';

export type NumberErrorCode = 'empty' | 'negative' | 'notANumber' | 'ambiguous' | 'tooLarge';
type NumberParseResult = { ok: true; value: number } | { ok: false; errorCode: NumberErrorCode };

/** Keeps every duration a safe integer of milliseconds, in any unit. */
export const MAX_TYPED_NUMBER = 1e12;

export const MINUS_SIGN_PATTERN = /^[-\u2212\u2013]\s*/;
const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its group separator, the decimal mark and the decimals. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'\u2019\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;
/** One mark before three digits reads as a decimal fraction and as a digit group. */
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_TEXT_LENGTH = 100;

/** Returns NaN unless `text` is digits with an optional decimal mark and digit groups. */
function parseMagnitude(text: string): number {
  if (text.length > MAX_TEXT_LENGTH) return /^\d+$/.test(text) ? Infinity : NaN;
  if (UNGROUPED_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const match = GROUPED_PATTERN.exec(text);
  if (!match) return NaN;
  const [, integerPart, groupSeparator, decimalMark, decimals = ''] = match;
  if (decimalMark === groupSeparator) return NaN;
  return Number(`${integerPart.replace(/\D/g, '')}.${decimals}`);
}

/** Parses a typed non-negative number with a decimal comma or point, in either language. */
export function parseNumber(text: string, language: Language): NumberParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: false, errorCode: 'empty' };
  const isNegative = MINUS_SIGN_PATTERN.test(trimmedText);
  const digits = trimmedText.replace(isNegative ? MINUS_SIGN_PATTERN : /^\+\s*/, '');
  const value = parseMagnitude(digits);
  if (Number.isNaN(value)) return { ok: false, errorCode: 'notANumber' };
  if (isNegative) return { ok: false, errorCode: 'negative' };
  if (SINGLE_GROUP_PATTERN.test(digits) && !digits.includes(DECIMAL_MARKS[language])) {
    return { ok: false, errorCode: 'ambiguous' };
  }
  return value > MAX_TYPED_NUMBER ? { ok: false, errorCode: 'tooLarge' } : { ok: true, value };
}
