import { getDatabase } from '@/store/databaseStore';
import { launchApp } from '@/store/launch';
import { getServices } from '@/store/services';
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

export function getStudyNames() {
  return Object.values(getDatabase().studies).map(({ name }) => name);
}

/** Presses a volume key on the launched stores and waits until its result is stored. */
export async function pressKey(key, options) {
  getServices().recorderInput.pressKey(key, options);
  await waitForPendingWork();
}
