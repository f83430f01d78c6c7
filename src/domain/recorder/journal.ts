/** Monotonic times are comparable only between timestamps with the same `clockId`. */
export type Timestamp = { monotonicMs: number; epochMs: number; clockId: string };

export type RecorderAction =
  'start' | 'next' | 'interrupt' | 'stop' | 'undo' | 'skipStep' | 'discardMeasurement';

export type KeyInput = {
  type: 'key';
  key: 'volumeUp' | 'volumeDown';
  /** iOS reports no key phases, only 'volumeChange'. */
  phase: 'down' | 'repeat' | 'up' | 'cancel' | 'volumeChange';
};

export type RecorderInput =
  KeyInput | { type: 'action'; action: RecorderAction } | { type: 'selectStep'; stepIndex: number };

export type JournalEntry = RecorderInput & {
  recordingId: string;
  /** Starts at 1, increases with each entry and never restarts. */
  sequenceNumber: number;
  timestamp: Timestamp;
};
