import type { Language, Settings } from '@/domain/settings';
import { TRANSLATORS, type Translate } from '@/locales/translate';

export type ReportContext = {
  settings: Settings;
  language: Language;
  t: Translate;
  createdAt: string;
};

/** Stands for a figure that does not exist, such as the spread of one value. */
export const NO_VALUE = '–';

export function createReportContext(settings: Settings, createdAt: string): ReportContext {
  return { settings, language: settings.language, t: TRANSLATORS[settings.language], createdAt };
}
