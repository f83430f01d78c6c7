import { replaceGeneration } from '@/storage/openStorage';
import { launchApp } from '@/store/launch';
import { buildDatabase, createTestId } from './builders';
import { createFakeServices } from './fakes/services';

/** Writes `database` through the real storage layer. */
export async function seedStorage(storage, database) {
  const generation = { generationId: 'seed', database, damagedRecords: [] };
  await replaceGeneration(storage, generation, createTestId);
}

/** Launches the stores, without screens, on fake services that hold `database`. */
export async function launchStores(database = buildDatabase(), services = createFakeServices()) {
  await seedStorage(services.storage, database);
  await launchApp(services);
  return services;
}

/** Resolves once every promise chain that depends only on the fakes has settled. */
export function waitForPendingWork() {
  return new Promise((resolve) => setImmediate(resolve));
}
