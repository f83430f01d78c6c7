import noop from 'lodash/noop';
import type { Services } from '@/services/services';
import { loadDatabase } from './databaseStore';
import { pruneExports } from './exportFiles';
import {
  restoreRecorder,
  unsubscribeFromInput,
  type InitialScreen,
} from './recorder/restoreRecorder';
import { setServices } from './services';
import { startVideoCleanup } from './videoFiles';

export { NewerSchemaError } from '@/storage/generations';

/** `initialScreen` opens on top of the tabs. */
export type LaunchResult = { initialScreen?: InitialScreen };

/** Loads all data and resumes a running recording. Throws NewerSchemaError for a newer store. */
export async function launchApp(services: Services): Promise<LaunchResult> {
  // Android keeps JavaScript alive when it recreates the activity. Input applied during the load
  // would be acknowledged and then replaced by the loaded data.
  unsubscribeFromInput();
  setServices(services);
  await loadDatabase();
  // A failure must not stop the launch; the next export prunes again and reports it.
  pruneExports().catch(noop);
  startVideoCleanup();
  return { initialScreen: await restoreRecorder() };
}
