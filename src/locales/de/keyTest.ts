export const keyTest = {
  title: 'Tastentest',
  settingsLabel: 'Aufnahme',
  settingsTitle: 'Lautstärketasten testen',
  settingsSubtitle: 'Prüfen, was auf diesem Telefon geht',
  notificationText: 'Schließen Sie den Test, um die Lautstärketasten freizugeben.',
  progress: 'Prüfung %{number} von %{total}',
  reportFailure: 'Es passiert nichts',
  restart: 'Erneut testen',
  checksLabel: 'Auf diesem Telefon',
  checks: {
    press: {
      name: 'Lauter drücken',
      instruction: 'Lauter drücken',
      detail: 'Ein kurzer Druck wechselt zum nächsten Abschnitt.',
    },
    hold: {
      name: 'Lauter halten',
      instruction: 'Lauter halten',
      detail: 'Nach einer Sekunde loslassen. So beginnt eine Unterbrechung.',
    },
    volumeDown: {
      name: 'Leiser drücken',
      instruction: 'Leiser drücken',
      detail: 'Das startet und stoppt eine Aufnahme.',
    },
    screenOffPress: {
      name: 'Drücken bei Display aus',
      instruction: 'Display ausschalten',
      detail:
        'Drücken Sie dann Lauter, achten Sie auf die Vibration und kehren Sie hierher zurück.',
    },
    screenOffHold: {
      name: 'Halten bei Display aus',
      instruction: 'Display erneut ausschalten',
      detail: 'Halten Sie dann Lauter eine volle Sekunde und kehren Sie hierher zurück.',
    },
  },
  results: {
    pending: 'Offen',
    passed: 'Funktioniert',
    failed: 'Keine Reaktion',
    unsupported: 'Entfällt',
  },
  resultLabel: 'Ergebnis',
  verdicts: {
    complete: {
      title: 'Alles funktioniert',
      advice: 'Sie können mit den Lautstärketasten aufnehmen, auch bei ausgeschaltetem Display.',
    },
    noScreenOffHold: {
      title: 'Halten geht nur bei Display an',
      advice:
        'Drücken geht auch bei ausgeschaltetem Display. Für eine Unterbrechung nutzen Sie die Benachrichtigung der Aufnahme.',
    },
    screenOnOnly: {
      title: 'Die Tasten brauchen das Display',
      advice:
        'Während der Aufnahme bleibt das Display an. Schalten Sie es aus, läuft die Uhr weiter und Sie nutzen die Schaltflächen der Benachrichtigung.',
    },
    unreliable: {
      title: 'Nutzen Sie die Schaltflächen',
      advice:
        'Nicht jede Taste kam an. Vielleicht belegt sie eine andere App oder eine Bedienungshilfe. Die Schaltflächen der Aufnahme leisten dasselbe.',
    },
  },
  pressesLabel: 'Empfangen',
  pressCount: { one: '1 Tastendruck', other: '%{count} Tastendrücke' },
  noPresses: 'Jeder Tastendruck erscheint hier, sobald er ankommt.',
  presses: { volumeUp: 'Lauter', volumeLongUp: 'Lauter gehalten', volumeDown: 'Leiser' },
  screenOff: 'Display aus',
  recordingActive: {
    title: 'Eine Aufnahme läuft',
    message: 'Die Aufnahme belegt die Tasten. Stoppen Sie sie zuerst.',
  },
  unavailable: {
    title: 'Diese Version nutzt keine Lautstärketasten',
    message:
      'Nehmen Sie mit den Schaltflächen der Aufnahme und ihrer Benachrichtigung auf. Sie messen auf dieselbe Weise.',
  },
  failure: {
    title: 'Der Test konnte nicht starten',
    message: 'Das Telefon hat die Lautstärketasten nicht freigegeben.',
  },
};
