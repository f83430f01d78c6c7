import { screen } from '@testing-library/react-native';
import { openRecorder } from '@/store/recorder/recorderActions';
import { buildDatabase } from './builders';
import { renderApp, runAndSettle } from './renderApp';

export function openStudyDetail(study, { revisionId, settings } = {}) {
  return renderApp({
    database: buildDatabase({ studies: [study], settings }),
    route: ['StudyDetail', { studyId: study.id, revisionId }],
  });
}

export function getRealCycleTime() {
  return screen.getByTestId('real-cycle-time');
}

/** Starts recording `study` while the current screen stays open. */
export async function startRecordingInBackground(study, services) {
  await runAndSettle(() => openRecorder(study.id));
  await runAndSettle(() => services.recorderInput.pressKey('volumeDown'));
}
