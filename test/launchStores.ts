import { launchApp } from '@/store/launch';
import { buildDatabase } from './builders';
import { createFakeServices } from './fakes/services';
import { seedStorage } from './seedStorage';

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
