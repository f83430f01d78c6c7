import { addSampleRecords } from '@/domain/sample/sampleRecords';
import { SAMPLE_TEXTS } from '@/locales/sampleTexts';
import { updateDatabase } from './databaseStore';
import { removeLine } from './lineActions';
import { createRecordContext } from './services';
import { removeStudy } from './studyActions';

export function loadSample(): void {
  updateDatabase((database) =>
    addSampleRecords(database, SAMPLE_TEXTS[database.settings.language], createRecordContext()),
  );
}

function listSampleIds(table: Record<string, { id: string; isSample?: boolean }>): string[] {
  return Object.keys(table).filter((id) => table[id].isSample);
}

/** Deletes every sample record in one transaction. The user's own lines keep their cycle times. */
export function deleteSample(): void {
  updateDatabase((database) => {
    const databaseWithoutLines = listSampleIds(database.lines).reduce(removeLine, database);
    return listSampleIds(database.studies).reduce(removeStudy, databaseWithoutLines);
  });
}
