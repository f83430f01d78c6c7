import { createFakeClock } from './clock';

/** The native module in memory. Like the real one, it outlives the JavaScript that listens to it. */
export function createFakeRecorderInput(clock = createFakeClock()) {
  const listeners = new Set();
  let sequenceNumber = 0;

  const recorderInput = {
    clock,
    journal: [],
    capturedRecordingId: undefined,
    displayState: undefined,
    status: { keyCapture: 'foregroundAndBackground', notificationPermission: 'granted' },
    /** What the user answers when asked for the notification permission. */
    permissionResponse: 'granted',
    /** While true, entries reach the journal and JavaScript hears nothing. */
    isJavaScriptPaused: false,

    async startCapture(recordingId, displayState) {
      Object.assign(recorderInput, { capturedRecordingId: recordingId, displayState });
    },
    async stopCapture() {
      Object.assign(recorderInput, { capturedRecordingId: undefined, displayState: undefined });
    },
    async updateDisplayState(displayState) {
      recorderInput.displayState = displayState;
    },
    appendInput(input) {
      const recordingId = recorderInput.capturedRecordingId;
      if (!recordingId) return;
      sequenceNumber += 1;
      const timestamp = clock.getTimestamp();
      recorderInput.journal.push({ ...input, recordingId, sequenceNumber, timestamp });
      if (!recorderInput.isJavaScriptPaused) listeners.forEach((listener) => listener());
    },
    readEntries: async (afterSequenceNumber) =>
      recorderInput.journal.filter((entry) => entry.sequenceNumber > afterSequenceNumber),
    async acknowledgeEntries(throughSequenceNumber) {
      recorderInput.journal = recorderInput.journal.filter(
        (entry) => entry.sequenceNumber > throughSequenceNumber,
      );
    },
    getTimestamp: clock.getTimestamp,
    getStatus: async () => recorderInput.status,
    async requestNotificationPermission() {
      const notificationPermission = recorderInput.permissionResponse;
      recorderInput.status = { ...recorderInput.status, notificationPermission };
      return recorderInput.status;
    },
    addListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    /** Lets `delayMs` pass, then presses `key` and releases it `heldMs` later. */
    pressKey(key, { delayMs = 0, heldMs = 0 } = {}) {
      clock.advance(delayMs);
      recorderInput.appendInput({ type: 'key', key, phase: 'down' });
      clock.advance(heldMs);
      recorderInput.appendInput({ type: 'key', key, phase: 'up' });
    },
  };
  return recorderInput;
}
