import { createFakeDevice } from './device';
import { createMemoryStorage } from './memoryStorage';
import { createFakeRecorderInput } from './recorderInput';

function createFakeHaptics() {
  const playedFeedback = [];
  return { playedFeedback, playFeedback: (feedback) => playedFeedback.push(feedback) };
}

/** Launching twice on the same services is a restart: storage and the journal survive. */
export function createFakeServices(overrides = {}) {
  return {
    storage: createMemoryStorage(),
    recorderInput: createFakeRecorderInput(),
    haptics: createFakeHaptics(),
    device: createFakeDevice(),
    ...overrides,
  };
}
