import type { Language } from '@/domain/settings';
import { TRANSLATORS, type Translate } from '@/locales/translate';
import { useDatabase } from '@/store/databaseStore';

export function useTranslation(): { t: Translate; language: Language } {
  const language = useDatabase((database) => database.settings.language);
  return { t: TRANSLATORS[language], language };
}
