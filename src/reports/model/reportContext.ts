import type { Language, Settings } from '@/domain/settings';
import { TRANSLATORS, type Translate } from '@/locales/translate';

export type ReportContext = {
  settings: Settings;
  language: Language;
  t: Translate;
  createdAt: string;
};

export function createReportContext(settings: Settings, createdAt: string): ReportContext {
  return { settings, language: settings.language, t: TRANSLATORS[settings.language], createdAt };
}
