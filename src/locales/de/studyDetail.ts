import type { studyDetail as english } from '../en/studyDetail';

export const studyDetail: typeof english = {
  tabs: { label: 'Bereich', times: 'Zeiten', statistics: 'Statistik', revisions: 'Revisionen' },
  result: {
    title: 'Reale Zykluszeit',
    unit: 'Einheit',
    chooseUnit: 'Einheit: %{unit}',
    method: 'Methode',
    noTimes: 'Noch keine Zeiten',
    removedCount: { one: '1 Ausreißer entfernt', other: '%{count} Ausreißer entfernt' },
    noneRemoved: 'keine Ausreißer',
    change: '%{duration} ggü. Rev. %{number}',
    shorter: '%{duration} kürzer als Revision %{number}',
    longer: '%{duration} länger als Revision %{number}',
    unchanged: 'Wie Rev. %{number}',
    stepsWithoutTimes: {
      one: '„%{name}“ hat noch keine Zeiten und zählt nicht mit.',
      other: '%{count} Abschnitte haben noch keine Zeiten und zählen nicht mit.',
    },
  },
  actions: {
    start: 'Aufnahme starten',
    continue: 'Aufnahme fortsetzen',
    returnToRecording: 'Zurück zur Aufnahme',
    startMarking: 'Abschnitte im Video markieren',
    continueMarking: 'Weiter markieren',
  },
  menu: {
    open: 'Aktionen für die Studie',
    editSteps: 'Abschnitte bearbeiten',
    newRevision: 'Neue Revision',
    details: 'Angaben zur Studie',
  },
  lines: {
    title: 'In einer Linie verwenden',
    linked: 'Verwendet als Station %{number}',
    append: 'Als Station %{number} hinzufügen',
    empty: 'Noch keine Linien. Legen Sie eine an, mit dieser Studie als erster Station.',
  },
  newRevision: {
    note: 'Was hat sich geändert? (optional)',
    hint: 'Die Abschnitte werden ohne Zeiten übernommen. Die bisherigen Ergebnisse bleiben zum Vergleich erhalten.',
    start: 'Revision beginnen',
  },
  olderRevision: {
    title: 'Revision %{number} ist ein älterer Stand',
    message: 'Neue Zeiten kommen in Revision %{number}.',
    showCurrent: 'Aktuelle Revision anzeigen',
  },
  recordingLock:
    'Zeiten, Abschnitte und Revisionen können Sie ändern, sobald diese Aufnahme beendet ist.',
  frequencyOffer: {
    title: 'Die Abschnitte wurden ungleich oft gemessen',
    message: '%{counts}. Mit Häufigkeiten zählt jeder Abschnitt so oft, wie er vorkam.',
    moreSteps: 'und %{count} weitere',
    apply: 'Häufigkeiten übernehmen',
    applied: 'Häufigkeiten übernommen',
  },
  details: {
    hint: 'Alle Angaben sind freiwillig. Sie erscheinen in den Berichten der Studie.',
    workplace: 'Arbeitsplatz',
    part: 'Teil',
    operation: 'Arbeitsvorgang',
    observer: 'Beobachter',
    note: 'Notiz',
  },
  missing: { title: 'Studie gelöscht', message: 'Diese Studie gibt es nicht mehr.' },
};
