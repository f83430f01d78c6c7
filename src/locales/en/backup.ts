export const backup = {
  section: 'Your data',
  title: 'Backup',
  lastBackup: 'Last backup',
  never: 'None yet',
  explanation: 'Your data exists only on this device. Keep a backup file somewhere else.',
  start: 'Backup now',
  failed: 'No backup was made',
  keepOpen: 'Keep the app open until this is finished.',
  detail: 'Details: %{detail}',
  needsSpace: 'This needs %{size} of free storage. Free up some space and try again.',
  recordingActive: 'Stop the running recording first.',
  phases: {
    writing: 'Writing the backup…',
    checking: 'Checking the file…',
    restoring: 'Restoring your data…',
    cancelling: 'Cancelling…',
  },
  space: {
    title: 'Space used',
    recordBytes: 'Data',
    videoBytes: 'Videos',
    exportBytes: 'Recent exports',
  },
  restore: {
    title: 'Restore',
    hint: 'Replace all data with a backup',
    confirmTitle: 'Restore this backup?',
    createdOn: 'Made on %{dateTime}',
    replaces:
      'This replaces everything now in the app: %{studies} and %{lines}. It cannot be undone.',
    confirm: 'Replace all data',
    done: 'Backup restored',
    failed: 'Nothing was changed',
    chooseFile: 'Choose a file',
  },
  problems: {
    notZip: 'This is not a zip file. Choose a file that you made with “Backup now”.',
    truncated: 'This file is incomplete. Copy or download it again.',
    unsupportedZip:
      'This zip file has a password or an unusual compression. Use the original backup, or zip it again without either.',
    unsafePath:
      'This zip file has an entry that points outside its folder, so it is not safe to open.',
    wrongChecksum:
      'This file is damaged: a checksum does not match. Try another copy of the backup.',
    notBackup: 'This zip file is not a single Centitakt backup.',
    invalidJson:
      'The data file in this backup is not valid JSON in UTF-8. Use the original backup.',
    unknownVersion:
      'This backup comes from an unknown version of Centitakt. Update the app and try again.',
    invalidRecord: 'The data contains an invalid record.',
    danglingReference: 'A record refers to another one that is missing.',
    missingEntry:
      'A file that belongs to this backup is missing from the zip. Use the original backup.',
    overLimit: 'The data exceeds a limit of the app.',
    jsonTooLarge: 'A backup holds at most 256 MB of data, not counting videos.',
  },
  limits: {
    timesPerRevision: 'A revision holds at most %{limit} times.',
    timesInTotal: 'The app holds at most %{limit} times.',
  },
};
