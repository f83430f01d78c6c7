import type { recorder as english } from '../en/recorder';

export const recorder: typeof english = {
  ready: 'Bereit',
  recording: 'Aufnahme',
  interruption: 'Unterbrechung',
  stepPosition: 'Abschnitt %{number}/%{stepCount}',
  total: 'Gesamt %{duration}',
  typicalTime: 'Üblich %{duration}',
  noUsualTime: 'Erste Zeit',
  typicalTimeProgress: 'Fortschritt bis zur üblichen Zeit',
  untimed: 'Ohne Zeit',
  nextStepName: 'Danach: %{stepName}',
  continuesWith: 'Danach wieder: %{stepName}',
  lastTimes: 'Letzte Zeiten',
  noTimes: 'Jeder beendete Abschnitt erscheint hier.',
  noLaps: 'Jede beendete Runde erscheint hier.',
  skipped: 'Nicht ausgeführt',
  fastest: 'Schnellste',
  slowest: 'Langsamste',
  accuracy: 'Epsilon',

  start: 'Start',
  startStep: '%{stepName} starten',
  nextStep: 'Nächster Abschnitt',
  repeatStep: 'Abschnitt wiederholen',
  lap: 'Runde',
  interrupt: 'Unterbrechen',
  endInterruption: 'Fortsetzen',
  stop: 'Stopp',
  backToRecording: 'Zurück zur Aufnahme',
  hints: {
    start: 'Leiser-Taste startet und stoppt',
    next: 'Lauter-Taste · halten unterbricht',
    endInterruption: 'Lauter-Taste setzt fort',
  },
  menu: {
    title: 'Optionen der Aufnahme',
    skipStep: 'Abschnitt nicht ausgeführt',
    skipStepHint: 'Geht weiter. Die verstrichene Zeit zählt zum nächsten Abschnitt.',
    missedPress: 'Messpunkt verpasst',
    missedPressHint: 'Der nächste Abschnitt läuft schon. Keiner der beiden erhält eine Zeit.',
    missedLapHint: 'Die nächste Runde läuft schon. Keine der beiden erhält eine Zeit.',
    missedChoiceHint:
      'Der laufende Abschnitt erhält keine Zeit. Wählen Sie den nächsten, sobald er beginnt.',
    showResults: 'Ergebnisse anzeigen',
    showResultsHint: 'Die Aufnahme läuft weiter.',
  },
  lock: {
    lock: 'Bildschirm sperren',
    unlock: 'Zum Entsperren halten',
    hint: 'Die Lautstärketasten bleiben aktiv',
  },

  permission: {
    reason:
      'Eine Benachrichtigung zeigt den Abschnitt, und Sie können vom Sperrbildschirm aus aufnehmen.',
    allow: 'Benachrichtigungen erlauben',
    denied:
      'Benachrichtigungen sind aus, daher fehlen „Weiter“ und „Stopp“ auf dem Sperrbildschirm. Die Aufnahme funktioniert trotzdem.',
    openSettings: 'Einstellungen öffnen',
  },
  inputFailure: 'Eingaben kommen möglicherweise nicht an. Ihre bisherigen Zeiten sind sicher.',
  cannotStart: 'Aufnahme nicht möglich',
  otherRecording: {
    title: 'Eine andere Aufnahme läuft',
    message: 'Stoppen Sie „%{name}“, bevor Sie diese Studie aufnehmen.',
  },
  noSteps: {
    title: 'Keine Abschnitte',
    message: 'Legen Sie mindestens einen Abschnitt an, der in jedem Zyklus vorkommt.',
  },
  stopped: {
    unfinished: '„%{stepName}“ lief beim Stopp noch, seit %{duration}. Diese letzte Zeit behalten?',
    keep: 'Behalten',
    discard: 'Verwerfen',
    resume: 'Weiterlaufen lassen',
    resumeHint:
      'Versehentlich gestoppt? Eine Minute lang können Sie ohne Zeitverlust weitermessen.',
    atLimit: 'Die Aufnahme wurde gestoppt, ihre Zeiten bleiben erhalten',
  },
  notification: { channelName: 'Aufnahme', next: 'Weiter' },
};
