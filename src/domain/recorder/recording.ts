import type { Recording } from './schema';

/** True between Start and Stop. */
export function isRecordingActive(recording: Recording | undefined): boolean {
  const phase = recording?.progress.phase;
  return phase === 'running' || phase === 'interrupted';
}
