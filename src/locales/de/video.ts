import type { video as english } from '../en/video';

export const video: typeof english = {
  chooseVideo: 'Video wählen',
  keepVideo: 'Bisheriges Video behalten',
  openSettings: 'Einstellungen öffnen',
  showInVideo: 'Im Video zeigen',
  import: {
    title: 'Video wird geladen',
    message:
      'Centitakt legt auf diesem Telefon eine eigene Kopie an. Ein langes Video braucht einen Moment.',
    copying: 'Wird kopiert …',
  },
  states: {
    none: {
      title: 'Wählen Sie ein Video',
      message:
        'Wählen Sie eine Aufnahme der Station in normaler Geschwindigkeit und markieren Sie die Abschnitte Bild für Bild. Sie bleibt auf diesem Telefon.',
    },
    missing: {
      title: 'Das Video fehlt',
      message: 'Ihre Zeiten und Marken bleiben erhalten. Wählen Sie dasselbe Video noch einmal.',
    },
    denied: {
      title: 'Kein Zugriff auf Ihre Videos',
      message:
        'Centitakt braucht Zugriff auf die Galerie, um das gewählte Video zu kopieren. Erlauben Sie ihn in den Systemeinstellungen.',
    },
    unplayable: {
      title: 'Video nicht abspielbar',
      message:
        'Die Datei ist beschädigt, oder dieses Telefon unterstützt ihr Format nicht. Wählen Sie eine andere.',
    },
    noSpace: {
      title: 'Zu wenig Speicher',
      message:
        'Der Import braucht etwa doppelt so viel freien Speicher, wie das Video groß ist. Geben Sie Speicher frei oder wählen Sie ein kürzeres Video.',
    },
    tooShort: {
      title: 'Das ist ein anderes Video',
      message:
        'Es endet vor Ihrer letzten Marke. Wählen Sie das markierte Video oder beginnen Sie für dieses eine neue Revision.',
    },
  },

  position: '%{position} · Bild %{frameIndex}',
  scrubber: 'Position im Video',
  enlarge: 'Video vergrößern',
  shrink: 'Video verkleinern',
  play: 'Abspielen',
  pause: 'Anhalten',
  frameBack: 'Ein Bild zurück',
  frameForward: 'Ein Bild vor',
  secondBack: 'Eine Sekunde zurück',
  secondForward: 'Eine Sekunde vor',
  speed: 'Geschwindigkeit %{speed}',
  frameRate: {
    value: '%{frameRate} fps',
    button: 'Bildrate: %{frameRate} pro Sekunde',
    title: 'Bildrate',
    label: 'Bilder pro Sekunde',
    hint: 'Meist 25, 30 oder 60, oft auch 29,97. Markierte Zeiten bleiben unverändert.',
    reportedHint: 'Das Video meldet %{frameRate}. Markierte Zeiten bleiben unverändert.',
  },

  setStart: 'Start setzen',
  markStep: 'Markieren',
  endInterruption: 'Fortsetzen',
  undoMark: 'Letzte Marke zurücknehmen',
  selectMark: 'Ende von %{name} in Zyklus %{number} auswählen',
  selectMarkHint: 'Wählt die Marke am Ende dieser Zeit aus',
  card: {
    findStart: 'Gehen Sie zum Beginn von',
    firstStep: 'Abschnitt 1',
    marked: 'Markiert',
    deleted: 'Gelöscht',
    goToLastMark: 'Zur letzten Marke',
  },
  refused: {
    previous: 'Eine Marke muss nach der vorigen liegen. Diese steht bei %{position}.',
    next: 'Eine Marke muss vor der nächsten liegen. Diese steht bei %{position}.',
  },
  naming: {
    title: 'Welcher Abschnitt beginnt?',
    firstStepHint: 'Sie benennen jeden Abschnitt einmal, im ersten Zyklus.',
    closeCycle: 'Zyklus schließen',
    closeCycleHint: 'Beginnt wieder „%{stepName}“, schließen Sie den Zyklus.',
  },
  undoEdited: {
    title: 'Bearbeitete Zeit entfernen?',
    message:
      'Diese Marke beendet eine Zeit mit Korrektur, Notiz oder Grund. Diese Angaben werden mit entfernt.',
    confirm: 'Marke entfernen',
  },
  editor: {
    title: 'Marke %{number} von %{markCount}',
    hint: 'Das Verschieben ändert die Zeiten vor und nach der Marke.',
    oneFrame: 'Bild',
    moveEarlier: 'Marke ein Bild früher setzen',
    moveLater: 'Marke ein Bild später setzen',
    previousMark: 'Vorige Marke',
    nextMark: 'Nächste Marke',
    corrected: '„%{name}“ behält den von Ihnen korrigierten Wert.',
    deleted: '„%{name}“ ist gelöscht und zählt nicht.',
    finish: 'Verschieben beenden',
  },
  menu: {
    title: 'Video-Optionen',
    moveMark: 'Marke verschieben',
    moveMarkHint: 'Oder tippen Sie auf eine Zeit in der Zeitleiste.',
    replaceVideo: 'Video ersetzen',
  },
  replace: {
    title: 'Video ersetzen?',
    message:
      'Ihre Marken bleiben an ihrer Stelle, wählen Sie also dieselbe Aufnahme. Beginnen Sie für eine andere eine neue Revision.',
  },
};
