import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { Language } from '@/domain/settings';

const LOCALES = { en: enGB, de };
const DATE_PATTERNS = { en: 'd MMM yyyy', de: 'dd.MM.yyyy' };

/** Formats an ISO date-time in the device's time zone: '4 Jan 2027' or '04.01.2027'. */
export function formatDate(dateTime: string, language: Language): string {
  return format(dateTime, DATE_PATTERNS[language], { locale: LOCALES[language] });
}

export function formatDateTime(dateTime: string, language: Language): string {
  return `${formatDate(dateTime, language)}, ${format(dateTime, 'HH:mm')}`;
}
