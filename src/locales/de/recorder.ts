import type { recorder as english } from '../en/recorder';

export const recorder: typeof english = {
  ready: 'Bereit',
  interruption: 'Unterbrechung',
  start: 'Start',
  interrupt: 'Unterbrechen',
  endInterruption: 'Fortsetzen',
  stop: 'Stopp',
  notification: { channelName: 'Aufnahme', next: 'Weiter' },
};
