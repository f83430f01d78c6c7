import { format } from 'date-fns/format';
import type { Language } from '@/domain/settings';

/** The German pattern is numeric, so it needs no date-fns locale. */
const DATE_PATTERNS: Record<Language, string> = { en: 'd MMM yyyy', de: 'dd.MM.yyyy' };

/** Formats an ISO date-time in the device's time zone: '4 Jan 2027' or '04.01.2027'. */
export function formatDate(dateTime: string, language: Language): string {
  return format(dateTime, DATE_PATTERNS[language]);
}

export function formatDateTime(dateTime: string, language: Language): string {
  return `${formatDate(dateTime, language)}, ${format(dateTime, 'HH:mm')}`;
}
