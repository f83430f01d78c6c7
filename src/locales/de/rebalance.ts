import type { rebalance as english } from '../en/rebalance';

export const rebalance: typeof english = {
  title: 'Austakten',
  reset: 'Auf den Ist-Zustand zurücksetzen',
  newStation: 'Neue Station %{number}',
  unavailable: {
    noStepsTitle: 'Keine Abschnitte zum Verschieben',
    noStepsMessage:
      'Stationen mit bekannter Zykluszeit bleiben, wie sie sind. Verknüpfen Sie eine Station mit einer Studie, um ihre Abschnitte zu verschieben.',
    tooManyTitle: 'Zu viele Abschnitte',
    tooManyMessage:
      'Bis zu %{limit} Abschnitte lassen sich austakten, diese Linie hat %{count}. Teilen Sie sie in kürzere Linien.',
  },
  comparison: {
    original: 'Ist-Zustand',
    planned: 'Ihr Plan',
    before: 'vorher %{value}',
    figure: '%{label}: %{value}',
    changedFigure: '%{label}: %{value}, vorher %{previous}',
  },
  chartHint: 'Zum Verschieben Abschnitt antippen',
  changes: {
    title: 'Änderungen',
    move: '%{step}: von %{from} zu %{to}',
    added: '%{name}: Station hinzugefügt',
    removed: '%{name}: Station entfernt',
  },
  stations: {
    title: 'Stationen und Abschnitte',
    empty: 'Keine Abschnitte. Sie zählt weder in den Kennzahlen noch in der neuen Linie.',
    knownCycle: 'Bekannte Zykluszeit',
    movedFrom: 'Von %{name}',
    machine: 'Maschinenabschnitt',
    locked: 'Fixiert',
    ownOrder: 'Eigene Reihenfolge',
    add: 'Station hinzufügen',
    addBefore: 'Station davor einfügen',
    addAfter: 'Station danach einfügen',
    remove: 'Station entfernen',
    removeInto: 'Auflösen und %{name} zuordnen',
  },
  step: {
    summary: '%{time} an %{station}',
    moveTo: 'Verschieben zu',
    timeAfter: 'Stationszeit danach',
    moveLabel: 'Zu %{name} verschieben',
    lock: 'An dieser Station fixieren',
    lockHint: 'Ein fixierter Abschnitt wird nie verschoben.',
  },
  order: {
    needsFirst: 'Setzt voraus',
    nothing: 'Nichts: jederzeit möglich',
    title: 'Nötig vor „%{name}“',
    hint: 'Wählen Sie, was wirklich vorher erledigt sein muss. Dessen Vorgänger gelten mit.',
    search: 'Abschnitte suchen',
    noMatch: 'Kein Abschnitt passt zu Ihrer Suche.',
    useDefault: 'Standard',
    circularTitle: 'Zirkelbezug in der Reihenfolge',
    circular: '%{names}. Kein Abschnitt könnte der erste sein.',
    resetAll: 'Reihenfolge und Fixierungen zurücksetzen',
    resetAllDone: 'Reihenfolge und Fixierungen zurückgesetzt',
    brokenTitle: 'Die Arbeitsreihenfolge ist verletzt',
    repairedTitle: 'Die Linie hat sich geändert',
    repaired: 'Diese Abschnitte folgen wieder ihrem Vorgänger: %{names}.',
    confirmRepair: 'Verstanden',
  },
  refusals: {
    order: '„%{predecessor}“ muss vor „%{name}“ erledigt sein.',
    locked: '„%{name}“ ist an seiner Station fixiert.',
    fixedStation: '„%{name}“ hat eine bekannte Zykluszeit und bleibt unverändert.',
  },
  optimize: {
    action: 'Optimieren',
    start: 'Beste Zuordnung suchen',
    running: 'Suche läuft …',
    cancelHint: 'Abbrechen behält die bisher beste Zuordnung.',
    minCycleTime: 'Kürzeste Zykluszeit',
    minCycleTimeHint: { one: 'Mit dieser Station', other: 'Mit diesen %{count} Stationen' },
    minStationCount: 'Kleinste Stationszahl',
    minStationCountHint: 'Für den Kundentakt von %{time}. Stationen kommen hinzu oder entfallen.',
    withoutTakt: 'Für den Kundentakt',
    needsDemand:
      'Für die kleinste Stationszahl fehlt der Kundentakt: Geben Sie den Bedarf in den Angaben zur Linie ein.',
    rules: 'Reihenfolge, Fixierungen, parallele Maschinen und Stillstände werden beachtet.',
  },
  result: {
    provenTitle: 'Nachweislich optimal',
    unprovenTitle: 'Bestes Ergebnis, ohne Nachweis',
    provenCycle: 'Keine Zuordnung zu diesen Stationen hat eine kürzere Zykluszeit.',
    provenCount: {
      one: '1 Station erreicht den Kundentakt.',
      other: 'Der Kundentakt braucht %{count} Stationen; weniger genügen nicht.',
    },
    unproven: 'Die Suche hat nicht jede Zuordnung geprüft, es kann also eine bessere geben.',
    unchanged: 'Nichts wurde verschoben.',
    loosenHint:
      'Mehr Spielraum erhalten Sie, wenn Sie die Reihenfolge lockern oder Fixierungen lösen.',
    slowTransfer: '„%{name}“ ist keine Station und bestimmt die Linienzykluszeit.',
    taktNotMetTitle: 'Der Kundentakt von %{time} ist nicht erreichbar',
    fixedElement:
      '„%{name}“ braucht %{time} je Teil und bleibt hier unverändert. Ändern Sie das in der Linie.',
    lockedStation:
      'Die an „%{name}“ fixierten Abschnitte brauchen %{time} je Teil. Lösen Sie eine Fixierung oder ergänzen Sie eine parallele Maschine.',
    longTask:
      '„%{name}“ dauert %{time} und passt an keine zulässige Station. Teilen Sie den Abschnitt oder ergänzen Sie eine parallele Maschine.',
    competingTasks:
      'Diese Abschnitte sind länger als der Kundentakt und passen nicht alle an die Stationen mit parallelen Maschinen: %{names}.',
    notFoundTitle: 'Keine Zuordnung gefunden',
    notFound:
      'Die Suche endete vorher. Versuchen Sie es erneut, lockern Sie die Reihenfolge oder lösen Sie Fixierungen.',
    orderConflict:
      '%{reason} Die Fixierungen verhindern das: Lösen Sie eine oder ändern Sie die Reihenfolge.',
  },
  save: {
    action: 'Plan speichern',
    title: 'Als neue Linie speichern',
    name: '%{name} (ausgetaktet)',
    hint: 'Eine Momentaufnahme mit den geplanten Abschnitten. Diese Linie und ihre Studien bleiben unverändert.',
    outOfRange:
      '„%{name}“ muss 0,1 s bis 24 h dauern. Verschieben Sie Abschnitte dorthin oder von dort weg.',
    saved: 'Als neue Linie gespeichert',
  },
};
