export type BackupProblem =
  | 'notZip'
  | 'truncated'
  | 'unsupportedZip'
  | 'unsafePath'
  | 'wrongChecksum'
  | 'notBackup'
  | 'invalidJson'
  | 'unknownVersion'
  | 'invalidRecord'
  | 'danglingReference'
  | 'missingEntry'
  | 'overLimit'
  | 'jsonTooLarge';

/** `problem` selects the user's message; `message` names the entry or record. */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    message: string,
  ) {
    super(message);
  }
}
