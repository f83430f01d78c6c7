import type { statistics as english } from '../en/statistics';

export const statistics: typeof english = {
  views: {
    label: 'Statistikansicht',
    steps: 'Abschnitte',
    cycles: 'Zyklen',
    standardTime: 'Vorgabezeit',
  },
  empty: {
    title: 'Noch keine Statistik',
    message: 'Nehmen Sie einen Zyklus auf oder tragen Sie ihn unter „Zeiten“ ein.',
  },
  figures: {
    sum: 'Summe',
    mean: 'Mittelwert',
    median: 'Median',
    min: 'Min',
    max: 'Max',
    spread: 'Streuung',
  },
  accuracy: {
    unknown: 'Epsilon ab 2 vollständigen Zyklen',
    sufficient: '±%{epsilon}, genug Zyklen',
    insufficient: {
      one: '±%{epsilon}, noch etwa 1 Zyklus',
      other: '±%{epsilon}, noch etwa %{count} Zyklen',
    },
  },
  lapAccuracy: {
    unknown: 'Epsilon ab 2 Runden',
    sufficient: '±%{epsilon}, genug Runden',
    insufficient: {
      one: '±%{epsilon}, noch etwa 1 Runde',
      other: '±%{epsilon}, noch etwa %{count} Runden',
    },
  },
  step: {
    laps: 'Runden',
    removedCount: '%{count} entfernt',
    noTimes: 'Noch keine Zeiten, daher zählt dieser Abschnitt nicht zur realen Zykluszeit.',
    frequency: '%{occurrenceCount}× in %{cycleCount} Zyklen',
    frequencyPerCycle: '%{occurrenceCount}× je Zyklus',
    performed: '%{performedCount} von %{totalCount} Mal ausgeführt',
    contribution: 'zählt mit %{duration} zum Zyklus',
    plotSummary:
      'Punktdiagramm von %{min} bis %{max}. Die mittlere Hälfte liegt zwischen %{lowerQuartile} und %{upperQuartile}. Ausreißer: %{outlierCount}.',
  },
  legend: {
    value: 'Gewählter Wert',
    middleHalf: 'Mittlere Hälfte',
    outlier: 'Ausreißer',
    mean: 'Mittelwert',
  },
  cycles: {
    completeCount: { one: '1 vollständiger Zyklus', other: '%{count} vollständige Zyklen' },
    incompleteCount: {
      one: '1 unvollständiger Zyklus zählt nicht mit.',
      other: '%{count} unvollständige Zyklen zählen nicht mit.',
    },
    noCompleteCycle:
      'Noch ist kein Zyklus vollständig. Vollständig ist er, wenn jeder Abschnitt eine Zeit hat oder als nicht ausgeführt markiert ist.',
    chartTitle: 'In Reihenfolge der Messung',
    chartSummary: 'Verlauf von %{count} Zeiten, von %{min} bis %{max}, Mittelwert %{mean}.',
    listTitle: 'Einzelne Zyklen',
    incomplete: 'Unvollständig',
  },
  standardTime: {
    timePerUnit: 'Zeit je Einheit',
    partsPerHour: 'Teile je Stunde',
    observedTime: 'Reale Zykluszeit',
    rating: 'Leistungsgrad',
    basicTime: 'Grundzeit',
    allowance: 'Verteilzeit',
    recovery: 'Erholungszeit',
    timePerCycle: 'Zeit je Zyklus',
    partsPerCycle: 'Teile je Zyklus',
    editAllowances: 'Zuschläge bearbeiten',
    allowancesTitle: 'Zuschläge der Revision %{number}',
    allowanceHint: 'Sachliche und persönliche Verteilzeit, als Zuschlag auf die Grundzeit.',
    recoveryHint: 'Für die Erholung nach belastender Arbeit, als Zuschlag auf die Grundzeit.',
    stepsTitle: 'Grundzeiten',
    stepsHint: 'Zum Bewerten tippen',
    noTimes: 'Keine Zeiten',
  },
  stepSettings: {
    workType: 'Art der Arbeit',
    manual: 'Manuell',
    machine: 'Maschine',
    ratingHint: '100 % ist die Normalleistung. Von %{min} bis %{max} %.',
    machineHint: 'Ein Maschinenabschnitt zählt immer mit 100 %.',
    occurrenceCount: 'Vorkommen',
    cycleCount: 'In Zyklen',
    frequencyHint:
      'Ein Abschnitt, der seltener als einmal je Zyklus vorkommt, entfällt bei der Aufnahme in fester Folge. Tragen Sie seine Zeiten ein oder ordnen Sie ihm eine Unterbrechung zu.',
    lastRegularStep: 'Mindestens ein Abschnitt muss in jedem Zyklus vorkommen.',
    valueClass: 'Wertklasse',
  },
  valueClasses: {
    title: 'Wertanteile der Grundzeit',
    hint: 'Geben Sie den Abschnitten unten eine Wertklasse, um zu sehen, wo die Zeit bleibt.',
    valueAdding: 'Wertschöpfend',
    necessary: 'Notwendig',
    waste: 'Verschwendung',
    unclassified: 'Nicht eingestuft',
  },
  explanations: {
    title: 'Was die Werte bedeuten',
    mean: {
      title: 'Mittelwert',
      text: 'Die Summe aller Zeiten, geteilt durch ihre Anzahl. Jede Zeit zählt, daher hebt ein langsamer Zyklus den Mittelwert an. Wählen Sie ihn, wenn langsame Zyklen zur normalen Arbeit gehören.',
    },
    median: {
      title: 'Median',
      text: 'Die Zeit in der Mitte: Eine Hälfte der Zeiten ist kürzer, die andere länger. Einzelne ungewöhnliche Zyklen verändern ihn kaum, daher zeigt er den typischen Zyklus.',
    },
    iqr: {
      title: 'IQR-Bereinigung',
      text: 'Der Interquartilsabstand (IQR) ist die Spanne der mittleren Hälfte aller Zeiten. Liegt eine Zeit um mehr als das %{iqrFactor}-Fache dieser Spanne außerhalb, ist sie ein Ausreißer. Der IQR-bereinigte Wert ist der Mittelwert der übrigen Zeiten. Gelöscht wird nichts; den Faktor ändern Sie in den Einstellungen.',
    },
    spread: {
      title: 'Streuung',
      text: 'Die Standardabweichung: wie weit die Zeiten typischerweise vom Mittelwert entfernt liegen. Eine kleine Streuung steht für gleichmäßige Arbeit. Sie braucht mindestens 2 Zeiten.',
    },
    accuracy: {
      title: 'Vertrauensbereich',
      text: 'Wie weit der wahre Mittelwert bei 95 % Aussagewahrscheinlichkeit vom gemessenen abweichen kann (Epsilon nach REFA). Mit mehr Zyklen wird der Bereich enger. Ihr Ziel ist ±%{targetPercent} %; Sie ändern es in den Einstellungen.',
    },
  },
};
