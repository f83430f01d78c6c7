import type { simulation as english } from '../en/simulation';

export const simulation: typeof english = {
  title: 'Simulation',
  run: 'Simulation starten',
  runAgain: 'Erneut simulieren',
  running: 'Simulation läuft …',
  intro: {
    title: 'Was kostet eine Störung?',
    message:
      'Wählen Sie einen Zeitraum, fügen Sie Störungen hinzu und starten Sie die Simulation. Sie zeigt die Ausbringung, was Puffer retten und wo Stationen warten.',
  },
  period: {
    label: 'Zeitraum',
    shift: 'Schicht %{period}',
    custom: 'Frei',
    customValue: 'Frei: %{period}',
    customTitle: 'Freier Zeitraum',
    hours: 'Stunden',
    hint: 'Bis zu %{max} Stunden.',
    apply: 'Zeitraum übernehmen',
  },
  failure: {
    add: 'Störung hinzufügen',
    addToRun: 'In Simulation aufnehmen',
    edit: 'Störung bearbeiten',
    remove: 'Störung an %{name} entfernen',
    title: '%{name} fällt aus',
    timing: 'nach %{start}, für %{duration}',
    clipped: 'Zählt bis zum Ende des Zeitraums',
    station: 'Station',
    stationChoice: 'Station: %{name}',
    start: 'Beginn nach',
    duration: 'Dauer',
    hint: 'Die Linie startet leer. Bei einer Störung gleich zu Beginn retten Puffer daher nichts.',
    startsTooLate: 'Die Störung muss beginnen, bevor der Zeitraum nach %{period} endet.',
  },
  failureCount: { one: '1 Störung', other: '%{count} Störungen' },
  noFailures: 'keine Störung',
  result: {
    lineChanged:
      'Die Linie wurde seit diesem Lauf geändert. Er zeigt die damaligen Namen und Werte.',
    setupChanged:
      'Dieses Ergebnis gilt für: %{setup}. Simulieren Sie erneut, um Ihre Änderungen anzuwenden.',
    goodParts: 'Gutteile',
    lost: 'verloren',
    saved: 'durch Puffer gerettet',
    good: {
      one: '1 Teil hat die letzte Station in %{period} verlassen.',
      other: '%{count} Teile haben die letzte Station in %{period} verlassen.',
    },
    lostNoFailure: 'Es gehen keine Teile verloren, da keine Störung simuliert wurde.',
    lostZero: 'Es gehen keine Teile verloren: Ohne Störungen schafft die Linie genauso viele.',
    lostPositive:
      'Ohne Störungen schafft die Linie %{otherCount}. Die Störungen kosten also %{difference}.',
    lostNegative:
      'Ohne Störungen schafft die Linie nur %{otherCount}: Hier verschieben sie Teile und Stillstände so, dass es %{difference} mehr sind.',
    savedNoStorage:
      'Es werden keine Teile gerettet, da zwischen den Stationen kein Puffer und keine Förderstrecke liegt.',
    savedZero:
      'Es werden keine Teile gerettet: Ohne Puffer und Förderstrecken schafft die Linie genauso viele.',
    savedPositive:
      'Ohne Puffer und Förderstrecken schafft sie %{otherCount}. Diese retten also %{difference}.',
    savedNegative:
      'Ohne Puffer und Förderstrecken schafft sie %{otherCount}: Handling, Transport und Stillstände kosten dort %{difference} mehr, als gerettet werden.',
  },
  outputChart: {
    summary: 'Diagramm: Die Ausbringung steigt in %{period} auf %{goodCount}.',
    summaryWithFailures:
      'Diagramm: Die Ausbringung steigt in %{period} auf %{goodCount}, ohne Störungen auf %{noFailureCount}.',
    output: 'Ausbringung',
    noFailure: '%{partCount} ohne Störungen',
  },
  stations: {
    heading: 'Auslastung',
    note: '% des Zeitraums',
    parallel: '×%{count} · summiert',
  },
  states: {
    workingMs: 'Arbeit',
    blockedMs: 'Blockiert',
    idleMs: 'Leerlauf',
    plannedStopMs: 'Geplanter Stillstand',
    failureMs: 'Störung',
  },
  shortPlannedStop: 'Stillstand',
  fill: {
    heading: 'Füllstände',
    note: 'Minimum und Maximum',
    neverUsed: 'Hier hat nie ein Teil gewartet.',
    neverEmpty: 'Höchststand %{maxCount}, nie leergelaufen.',
    ranEmpty: 'Höchststand %{maxCount}. Am längsten leer ab %{start}, für %{duration}.',
  },
  runs: {
    title: 'Gespeicherte Läufe',
    count: { one: '1 Lauf', other: '%{count} Läufe' },
    goodParts: { one: '1 Gutteil', other: '%{count} Gutteile' },
    shown: 'Angezeigt',
    lineChanged: 'Linie geändert',
    delete: 'Lauf vom %{date} löschen',
    deleted: 'Lauf gelöscht',
  },
};
