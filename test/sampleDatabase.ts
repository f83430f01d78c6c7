import { addSampleRecords } from '@/domain/sample/sampleRecords';
import { SAMPLE_TEXTS } from '@/locales/sampleTexts';
import { buildDatabase, TEST_CONTEXT } from './builders';

/** A database that holds the sample line and its studies. */
export function buildSampleDatabase(language = 'en') {
  const database = buildDatabase({ settings: { language } });
  return addSampleRecords(database, SAMPLE_TEXTS[language], TEST_CONTEXT);
}
