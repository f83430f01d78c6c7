import type { Language } from '../settings';
import type { Unit } from '../study/schema';
import {
  MAX_TYPED_NUMBER,
  MINUS_SIGN_PATTERN,
  parseNumber,
  type NumberErrorCode,
} from './parseNumber';
import { roundHalfUp } from './rounding';
import { MS_PER_SECOND, MS_PER_UNIT } from './units';

type DurationErrorCode = NumberErrorCode | 'invalidClockTime';
type DurationParseResult =
  { ok: true; durationMs: number } | { ok: false; errorCode: DurationErrorCode };

/** `m:ss` or `h:mm:ss`, with optional decimals. The leading field has no upper bound. */
const CLOCK_TIME_PATTERN = /^\d+(:[0-5]\d){1,2}([.,]\d*)?$/;

function parseClockTime(text: string): DurationParseResult {
  const unsignedText = text.replace(MINUS_SIGN_PATTERN, '');
  if (!CLOCK_TIME_PATTERN.test(unsignedText)) {
    const errorCode = /^[\d:.,]+$/.test(unsignedText) ? 'invalidClockTime' : 'notANumber';
    return { ok: false, errorCode };
  }
  if (unsignedText !== text) return { ok: false, errorCode: 'negative' };
  const fields = text.replace(',', '.').split(':').map(Number);
  const seconds = fields.reduce((total, field) => total * 60 + field);
  if (seconds > MAX_TYPED_NUMBER) return { ok: false, errorCode: 'tooLarge' };
  return { ok: true, durationMs: roundHalfUp(seconds * MS_PER_SECOND) };
}

/** Parses a number in `unit`, or a clock time in any unit, to whole milliseconds. */
export function parseDuration(text: string, unit: Unit, language: Language): DurationParseResult {
  if (text.includes(':')) return parseClockTime(text.trim());
  const result = parseNumber(text, language);
  if (!result.ok) return result;
  return { ok: true, durationMs: roundHalfUp(result.value * MS_PER_UNIT[unit]) };
}
