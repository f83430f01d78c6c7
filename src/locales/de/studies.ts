import type { studies as english } from '../en/studies';

export const studies: typeof english = {
  count: { one: '1 Studie', other: '%{count} Studien' },
  newStudy: 'Neue Studie',
  addStudy: 'Studie hinzufügen',
  startStopwatch: 'Stoppuhr starten',
  stopwatchName: 'Stoppuhr %{dateTime}',
  lapStepName: 'Runde',
  revisionNumber: 'Rev. %{number}',
  noTimes: 'noch keine Zeiten',
  search: 'Studien suchen',
  closeSearch: 'Suche schließen',
  empty: {
    title: 'Noch keine Studien',
    message: 'Messen Sie jeden Abschnitt mit den Lautstärketasten, den Blick auf der Station.',
  },
  noMatch: {
    title: 'Keine passende Studie',
    message: 'Die Suche umfasst Name, Arbeitsplatz, Teil, Arbeitsvorgang und Beobachter.',
    showAll: 'Alle Studien anzeigen',
  },
  unsavedData:
    'Ihre letzten Änderungen sind noch nicht gespeichert. Geben Sie Speicher frei, bevor Sie die App schließen.',
  damaged: {
    title: { one: '1 Datensatz ist nicht lesbar', other: '%{count} Datensätze sind nicht lesbar' },
    message:
      'Es wurde nichts gelöscht, und Sicherungen enthalten auch unlesbare Datensätze. Alle anderen sind nutzbar.',
    dismiss: 'Ausblenden',
  },
  menu: {
    renameTitle: 'Studie umbenennen',
    duplicateDescription: 'Kopiert die Abschnitte ohne die Zeiten',
    duplicated: 'Studie dupliziert',
    deleteTitle: 'Diese Studie löschen?',
    deleteMessage: '„%{name}“ wird mit allen Revisionen und Zeiten endgültig gelöscht.',
    deleteConfirm: 'Studie löschen',
    deleted: 'Studie gelöscht',
  },
  form: {
    namePlaceholder: 'Station oder Arbeitsvorgang',
    mode: 'Modus',
    modeDescriptions: {
      time: 'Feste Abschnitte, Zyklus für Zyklus',
      simple: 'Nur Runden, ohne Vorbereitung',
      steptimer: 'Abschnitte in freier Reihenfolge',
      video: 'Abschnitte Bild für Bild markieren',
    },
    videoStepsHint: 'Optional: Sie können die Abschnitte beim Markieren benennen.',
    stepRequired: 'Fügen Sie mindestens einen Abschnitt hinzu.',
    stepNameTooLong: 'Abschnitt %{number} ist zu lang. Verwenden Sie höchstens %{limit} Zeichen.',
    saveAndRecord: 'Speichern und aufnehmen',
    saveAndPickVideo: 'Speichern und Video wählen',
  },
};
