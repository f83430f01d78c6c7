import uniqueId from 'lodash/uniqueId';
import { useEffect } from 'react';
import { useDatabaseStore } from '@/store/databaseStore';
import { navigationRef } from './navigationRef';

type Route = { name: string; params?: object };

/** Closes the Recorder and puts the study's detail screen on top, once. */
function showStudyDetail(studyId: string): void {
  const state = navigationRef.getRootState();
  if (!state) return;
  const isStudyDetail = ({ name, params = {} }: Route): boolean =>
    name === 'StudyDetail' && 'studyId' in params && params.studyId === studyId;
  const routes = state.routes.filter((route) => route.name !== 'Recorder' && !isStudyDetail(route));
  // A detail screen that is in use stays mounted, with its tab and any open form.
  const topRoute = state.routes[state.index];
  const key = isStudyDetail(topRoute) ? topRoute.key : uniqueId('StudyDetail-');
  routes.push({ key, name: 'StudyDetail', params: { studyId } });
  navigationRef.reset({ ...state, routes, index: routes.length - 1 });
}

/** Stop leads to Study Detail, whether it came from a key, the notification or the screen. */
export function useStopNavigation(): void {
  useEffect(
    () =>
      useDatabaseStore.subscribe((state, previousState) => {
        const { recording } = state.database.recorder;
        const previousPhase = previousState.database.recorder.recording?.progress.phase;
        const hasStopped = recording?.progress.phase === 'stopped' && previousPhase !== 'stopped';
        if (hasStopped && navigationRef.isReady()) showStudyDetail(recording.studyId);
      }),
    [],
  );
}
