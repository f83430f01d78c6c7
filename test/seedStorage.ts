import { replaceGeneration } from '@/storage/openStorage';
import { createTestId } from './builders';

/** Writes `database` to a KeyValueStorage in the app's own storage format. */
export async function seedStorage(storage, database, damagedRecords = []) {
  const generation = { generationId: createTestId(), database, damagedRecords };
  await replaceGeneration(storage, generation, createTestId);
}
