import noop from 'lodash/noop';
import { useEffect } from 'react';
import { preloadStationTimes } from '@/domain/line/preloadStationTimes';
import { getDatabase, useDatabaseStore } from '@/store/databaseStore';

/** Leaves the first frames to the screen that opens. */
const START_DELAY_MS = 300;

/** Calculates the lines' station times in the background, after a launch or a restore. */
export function useStationTimePreload(): void {
  const generationId = useDatabaseStore((state) => state.generationId);
  useEffect(() => {
    const controller = new AbortController();
    // A rejection loses nothing: a screen calculates whatever is missing.
    const startPreload = (): Promise<void> =>
      preloadStationTimes(getDatabase(), { signal: controller.signal }).catch(noop);
    const timer = setTimeout(startPreload, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [generationId]);
}
