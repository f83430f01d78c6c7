import { classifyInput, IDLE_KEY_STATE, type Command } from './classifyInput';
import type { JournalEntry } from './journal';
import type { KeyState, Recording } from './schema';
import { advanceAnchor } from './timeline';

export type KeyPress = {
  sequenceNumber: number;
  type: 'volumeUp' | 'volumeLongUp' | 'volumeDown';
  /** Only a hold has a duration. */
  heldMs?: number;
  isInBackground: boolean;
};

export type KeyCheckName = 'press' | 'hold' | 'volumeDown' | 'screenOffPress' | 'screenOffHold';

export type KeyCheck = {
  name: KeyCheckName;
  result: 'pending' | 'passed' | 'failed' | 'unsupported';
};

type KeyTest = {
  clockAnchor?: Recording['clockAnchor'];
  keyState: KeyState;
  presses: KeyPress[];
  /** Timeline positions of the key-downs that happened while the app was in the background. */
  backgroundDownAtMs: number[];
  /** The checks for which the user reported that nothing happened. */
  failedCheckNames: KeyCheckName[];
};

export type KeyTestVerdict = 'complete' | 'noScreenOffHold' | 'screenOnOnly' | 'unreliable';

export const INITIAL_KEY_TEST: KeyTest = {
  keyState: IDLE_KEY_STATE,
  presses: [],
  backgroundDownAtMs: [],
  failedCheckNames: [],
};

function toKeyPresses(
  command: Command,
  sequenceNumber: number,
  isInBackground: boolean,
): KeyPress[] {
  if (command.type === 'volumeLongUp') {
    const heldMs = command.releaseAtMs - command.atMs;
    return [{ sequenceNumber, type: command.type, heldMs, isInBackground }];
  }
  const { type } = command;
  return type === 'volumeUp' || type === 'volumeDown'
    ? [{ sequenceNumber, type, isInBackground }]
    : [];
}

/** Classifies `entry` exactly as a recording would. */
export function applyKeyTestEntry(
  keyTest: KeyTest,
  entry: JournalEntry,
  isInBackground: boolean,
): KeyTest {
  const clockAnchor = advanceAnchor(keyTest.clockAnchor, entry.timestamp);
  const {
    keyState,
    commands,
    revertFromSequenceNumber = Infinity,
  } = classifyInput(keyTest.keyState, entry, clockAnchor.atMs);

  const isBackgroundDown = isInBackground && entry.type === 'key' && entry.phase === 'down';
  const backgroundDownAtMs = keyTest.backgroundDownAtMs.concat(
    isBackgroundDown ? clockAnchor.atMs : [],
  );
  const presses = [
    ...keyTest.presses.filter(({ sequenceNumber }) => sequenceNumber < revertFromSequenceNumber),
    ...commands.flatMap((command) =>
      toKeyPresses(command, entry.sequenceNumber, backgroundDownAtMs.includes(command.atMs)),
    ),
  ];
  return { ...keyTest, clockAnchor, keyState, presses, backgroundDownAtMs };
}

/** The checks in the order in which they are asked for. A late press still passes a failed check. */
export function getKeyChecks(keyTest: KeyTest, supportsBackground: boolean): KeyCheck[] {
  const { presses, backgroundDownAtMs, failedCheckNames } = keyTest;
  const holds = presses.filter(({ type }) => type === 'volumeLongUp');

  function createCheck(name: KeyCheckName, hasPassed: boolean, isSupported = true): KeyCheck {
    if (hasPassed) return { name, result: 'passed' };
    if (!isSupported) return { name, result: 'unsupported' };
    return { name, result: failedCheckNames.includes(name) ? 'failed' : 'pending' };
  }

  const screenOffPress = createCheck(
    'screenOffPress',
    backgroundDownAtMs.length > 0,
    supportsBackground,
  );
  return [
    createCheck(
      'press',
      presses.some(({ type }) => type === 'volumeUp'),
    ),
    createCheck('hold', holds.length > 0),
    createCheck(
      'volumeDown',
      presses.some(({ type }) => type === 'volumeDown'),
    ),
    screenOffPress,
    createCheck(
      'screenOffHold',
      holds.some(({ isInBackground }) => isInBackground),
      supportsBackground && screenOffPress.result !== 'failed',
    ),
  ];
}

/** Call when no check is pending. */
export function getKeyTestVerdict(checks: readonly KeyCheck[]): KeyTestVerdict {
  switch (checks.find(({ result }) => result !== 'passed')?.name) {
    case undefined:
      return 'complete';
    case 'screenOffHold':
      return 'noScreenOffHold';
    case 'screenOffPress':
      return 'screenOnOnly';
    default:
      return 'unreliable';
  }
}
