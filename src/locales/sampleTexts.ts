import type { SampleTexts } from '@/domain/sample/texts';
import type { Language } from '@/domain/settings';
import { sample as de } from './de/sample';
import { sample as en } from './en/sample';

export const SAMPLE_TEXTS: Record<Language, SampleTexts> = { en: en.records, de: de.records };
