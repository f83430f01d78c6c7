export const recorder = {
  ready: 'Ready',
  interruption: 'Interruption',
  start: 'Start',
  interrupt: 'Interrupt',
  endInterruption: 'Continue',
  stop: 'Stop',
  notification: { channelName: 'Recording', next: 'Next' },
};
