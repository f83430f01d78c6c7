import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  section: 'Ihre Daten',
  title: 'Sicherung',
  lastBackup: 'Letzte Sicherung',
  never: 'Noch keine',
  explanation:
    'Ihre Daten liegen nur auf diesem Gerät. Bewahren Sie eine Sicherung an anderer Stelle auf.',
  start: 'Jetzt sichern',
  failed: 'Keine Sicherung erstellt',
  keepOpen: 'Lassen Sie die App bis zum Abschluss geöffnet.',
  detail: 'Details: %{detail}',
  needsSpace:
    'Dafür sind %{size} freier Speicher nötig. Schaffen Sie Platz und versuchen Sie es erneut.',
  recordingActive: 'Beenden Sie zuerst die laufende Aufnahme.',
  phases: {
    writing: 'Sicherung wird erstellt …',
    checking: 'Datei wird geprüft …',
    restoring: 'Wird wiederhergestellt …',
    cancelling: 'Wird abgebrochen …',
  },
  space: {
    title: 'Speicher',
    recordBytes: 'Daten',
    videoBytes: 'Videos',
    exportBytes: 'Exporte',
  },
  restore: {
    title: 'Wiederherstellen',
    hint: 'Alle Daten durch eine Sicherung ersetzen',
    confirmTitle: 'Wiederherstellen?',
    createdOn: 'Sicherung vom %{dateTime}',
    replaces: 'Alles in der App wird unwiderruflich ersetzt: %{studies} und %{lines}.',
    confirm: 'Alle Daten ersetzen',
    done: 'Sicherung wiederhergestellt',
    failed: 'Es wurde nichts geändert',
    chooseFile: 'Datei wählen',
  },
  problems: {
    notZip:
      'Das ist keine ZIP-Datei. Wählen Sie eine Datei, die Sie mit „Jetzt sichern“ erstellt haben.',
    truncated: 'Diese Datei ist unvollständig. Kopieren oder laden Sie sie erneut.',
    unsupportedZip:
      'Diese ZIP-Datei hat ein Passwort oder eine unübliche Kompression. Verwenden Sie die ursprüngliche Sicherung oder packen Sie sie ohne beides neu.',
    unsafePath:
      'Ein Eintrag dieser ZIP-Datei zeigt aus ihrem Ordner hinaus. Sie wird deshalb nicht geöffnet.',
    wrongChecksum:
      'Diese Datei ist beschädigt: Eine Prüfsumme stimmt nicht. Versuchen Sie eine andere Kopie der Sicherung.',
    notBackup: 'Diese ZIP-Datei ist keine einzelne Centitakt-Sicherung.',
    invalidJson:
      'Die Datendatei dieser Sicherung ist kein gültiges JSON in UTF-8. Verwenden Sie die ursprüngliche Sicherung.',
    unknownVersion:
      'Diese Sicherung stammt aus einer unbekannten Version von Centitakt. Aktualisieren Sie die App und versuchen Sie es erneut.',
    invalidRecord: 'Die Daten enthalten einen ungültigen Datensatz.',
    danglingReference: 'Ein Datensatz verweist auf einen anderen, der fehlt.',
    missingEntry:
      'In der ZIP-Datei fehlt eine Datei dieser Sicherung. Verwenden Sie die ursprüngliche Sicherung.',
    overLimit: 'Die Daten überschreiten eine Grenze der App.',
    jsonTooLarge: 'Eine Sicherung fasst höchstens 256 MB Daten, Videos nicht mitgezählt.',
  },
  limits: {
    timesPerRevision: 'Eine Revision fasst höchstens %{limit} Zeiten.',
    timesInTotal: 'Die App fasst höchstens %{limit} Zeiten.',
  },
};
