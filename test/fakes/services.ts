import { createFakeDevice } from './device';
import { createFakeDocumentPicker } from './documentPicker';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';
import { createFakePrinting } from './printing';
import { createFakeRecorderInput } from './recorderInput';
import { createFakeSharing } from './sharing';
import { createFakeVideoPicker } from './videoPicker';

function createFakeHaptics() {
  const playedFeedback = [];
  return { playedFeedback, playFeedback: (feedback) => playedFeedback.push(feedback) };
}

/** Launching twice on the same services is a restart: storage and the journal survive. */
export function createFakeServices(overrides = {}) {
  const { files = createMemoryFiles() } = overrides;
  return {
    storage: createMemoryStorage(),
    recorderInput: createFakeRecorderInput(),
    haptics: createFakeHaptics(),
    device: createFakeDevice(),
    files,
    sharing: createFakeSharing(files),
    printing: createFakePrinting(files),
    videoPicker: createFakeVideoPicker(files),
    documentPicker: createFakeDocumentPicker(files),
    ...overrides,
  };
}
