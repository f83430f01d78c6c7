import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { JournalEntry, RecorderInput, Timestamp } from '@/domain/recorder/journal';
import type { RecorderInputService, RecorderInputStatus } from '@/services/recorderInput';

const JOURNAL_KEY = 'centitakt-dev/journal';

type Journal = { lastSequenceNumber: number; entries: JournalEntry[] };

async function readJournal(): Promise<Journal> {
  const text = await AsyncStorage.getItem(JOURNAL_KEY);
  return text ? JSON.parse(text) : { lastSequenceNumber: 0, entries: [] };
}

/** Stands in for the native module, which neither Expo Go nor a browser contains. */
export function createRecorderInputStandIn(
  keyCapture: RecorderInputStatus['keyCapture'],
  notificationPermission: RecorderInputStatus['notificationPermission'] = 'granted',
): RecorderInputService & { isCapturing: () => boolean } {
  const status: RecorderInputStatus = { keyCapture, notificationPermission };
  const clockId = randomUUID();
  const listeners = new Set<() => void>();
  let capturedRecordingId: string | undefined;
  let journalPromise = readJournal();

  function getTimestamp(): Timestamp {
    return { monotonicMs: performance.now(), epochMs: Date.now(), clockId };
  }

  async function updateJournal(update: (journal: Journal) => Journal): Promise<void> {
    journalPromise = journalPromise.then(update);
    await AsyncStorage.setItem(JOURNAL_KEY, JSON.stringify(await journalPromise));
  }

  function appendInput(input: RecorderInput): void {
    const recordingId = capturedRecordingId;
    if (!recordingId) return;
    const timestamp = getTimestamp();
    void updateJournal(({ lastSequenceNumber, entries }) => {
      const sequenceNumber = lastSequenceNumber + 1;
      const entry = { ...input, recordingId, sequenceNumber, timestamp };
      return { lastSequenceNumber: sequenceNumber, entries: [...entries, entry] };
    }).finally(() => listeners.forEach((listener) => listener()));
  }

  return {
    appendInput,
    getTimestamp,
    isCapturing: () => capturedRecordingId !== undefined,
    async startCapture(recordingId) {
      capturedRecordingId = recordingId;
    },
    async stopCapture() {
      capturedRecordingId = undefined;
    },
    updateDisplayState: async () => undefined,
    readEntries: async (afterSequenceNumber) =>
      (await journalPromise).entries.filter((entry) => entry.sequenceNumber > afterSequenceNumber),
    acknowledgeEntries: (throughSequenceNumber) =>
      updateJournal((journal) => ({
        ...journal,
        entries: journal.entries.filter((entry) => entry.sequenceNumber > throughSequenceNumber),
      })),
    getStatus: async () => status,
    requestNotificationPermission: async () => status,
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

const KEYS_BY_NAME: Record<string, 'volumeUp' | 'volumeDown' | undefined> = {
  ArrowUp: 'volumeUp',
  ArrowDown: 'volumeDown',
};

/** In a browser, the arrow keys act as the volume keys. */
export function createBrowserRecorderInput(): RecorderInputService {
  // The screenshot scenes set these items to show the screens of other phones.
  const keyCapture = localStorage.getItem('centitakt-dev/keyCapture') ?? 'foregroundOnly';
  const permission = localStorage.getItem('centitakt-dev/notificationPermission') ?? 'granted';
  const recorderInput = createRecorderInputStandIn(
    keyCapture as RecorderInputStatus['keyCapture'],
    permission as RecorderInputStatus['notificationPermission'],
  );

  function handleKeyEvent(event: KeyboardEvent): void {
    const key = KEYS_BY_NAME[event.key];
    if (!key || !recorderInput.isCapturing()) return;
    event.preventDefault();
    const downPhase = event.repeat ? 'repeat' : 'down';
    recorderInput.appendInput({
      type: 'key',
      key,
      phase: event.type === 'keyup' ? 'up' : downPhase,
    });
  }

  window.addEventListener('keydown', handleKeyEvent, { capture: true });
  window.addEventListener('keyup', handleKeyEvent, { capture: true });
  return recorderInput;
}
