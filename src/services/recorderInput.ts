import type { JournalEntry, RecorderInput, Timestamp } from '@/domain/recorder/journal';
import type { Progress } from '@/domain/recorder/schema';

/** What native code needs to keep the notification right while JavaScript is paused. */
export type DisplayState = {
  title: string;
  /** True in a time study. Otherwise volume up repeats the current step. */
  advancesStep: boolean;
  stepNames: string[];
  /** In 'keyTest' no input starts or ends anything, and the notification shows `labels.ready`. */
  phase: Progress['phase'] | 'keyTest';
  stepIndex: number;
  /** The time on the step's or the interruption's clock at the moment of the call. */
  elapsedMs: number;
  /** During an interruption, the step's time before it. */
  accumulatedStepMs: number;
  /** This state includes every journal entry up to this one. */
  sequenceNumber: number;
  labels: {
    channelName: string;
    ready: string;
    interrupted: string;
    start: string;
    next: string;
    interrupt: string;
    endInterruption: string;
    stop: string;
  };
};

export type RecorderInputStatus = {
  /** Where this build on this OS version can receive the volume keys. */
  keyCapture: 'foregroundAndBackground' | 'foregroundOnly' | 'unavailable';
  notificationPermission: 'granted' | 'denied' | 'undetermined';
};

/** Timestamps raw input and keeps it in a journal on disk until it is acknowledged. */
export type RecorderInputService = {
  /** Native code ends the capture by itself at Stop, even while JavaScript is paused. */
  startCapture: (recordingId: string, displayState: DisplayState) => Promise<void>;
  stopCapture: () => Promise<void>;
  updateDisplayState: (displayState: DisplayState) => Promise<void>;
  /** Takes the timestamp synchronously. On-screen buttons share the journal with the keys. */
  appendInput: (input: RecorderInput) => void;
  /** Includes every input that was appended before the call. */
  readEntries: (afterSequenceNumber: number) => Promise<JournalEntry[]>;
  acknowledgeEntries: (throughSequenceNumber: number) => Promise<void>;
  getTimestamp: () => Timestamp;
  getStatus: () => Promise<RecorderInputStatus>;
  requestNotificationPermission: () => Promise<RecorderInputStatus>;
  addListener: (eventName: 'onJournalAppend', listener: () => void) => { remove: () => void };
};
