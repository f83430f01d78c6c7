import { useMemo } from 'react';
import { createFieldSchemas, type FieldSchemas } from '@/locales/fieldSchemas';
import { useTranslation } from './useTranslation';

export function useFieldSchemas(): FieldSchemas {
  const { language } = useTranslation();
  return useMemo(() => createFieldSchemas(language), [language]);
}
