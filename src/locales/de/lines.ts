import type { lines as english } from '../en/lines';

export const lines: typeof english = {
  count: { one: '1 Linie', other: '%{count} Linien' },
  newLine: 'Neue Linie',
  createLine: 'Linie anlegen',
  editLine: 'Linie bearbeiten',
  perHour: '/h',
  types: { station: 'Station', buffer: 'Puffer', conveyor: 'Förderstrecke' },
  stationNumber: 'Station %{number}',
  timeBases: { real: 'Reale Zykluszeiten', standard: 'Vorgabezeiten' },
  empty: {
    title: 'Noch keine Linien',
    message: 'Reihen Sie Ihre Studien aneinander und sehen Sie Engpass und Ausbringung der Linie.',
  },
  row: {
    bottleneck: 'Engpass: %{name}',
    stationCount: { one: '1 Station', other: '%{count} Stationen' },
    taktMissed: 'Kundentakt verfehlt',
  },
  menu: {
    renameTitle: 'Linie umbenennen',
    duplicateDescription: 'Änderungen an einer Kopie ausprobieren',
    duplicated: 'Linie dupliziert',
    deleteTitle: 'Diese Linie löschen?',
    deleteMessage:
      '„%{name}“ und ihre Simulationen werden endgültig gelöscht. Die Studien bleiben erhalten.',
    deleteConfirm: 'Linie löschen',
    deleted: 'Linie gelöscht',
  },
  studyInUse: {
    title: { one: 'In 1 Linie verwendet', other: 'In %{count} Linien verwendet' },
    needsTime:
      '%{names}\nDiese Studie hat keine verwendbare Zykluszeit. Die verknüpften Stationen brauchen danach eine andere Studie oder eine bekannte Zykluszeit.',
    keepsTime:
      '%{names}\nDie verknüpften Stationen behalten ihren letzten Wert als bekannte Zykluszeit.',
  },
  notFound: {
    title: 'Diese Linie gibt es nicht mehr',
    message: 'Gehen Sie zurück und wählen Sie eine andere Linie.',
  },
  problems: {
    noStationTitle: 'Noch keine Station',
    noStationMessage:
      'Fügen Sie eine Station aus einer Studie oder mit bekannter Zykluszeit hinzu.',
    missingTimesTitle: { one: '1 Station ohne Zeit', other: '%{count} Stationen ohne Zeit' },
    missingTimesMessage: 'Die Kennzahlen erscheinen, sobald jede Station eine Zykluszeit hat.',
    noSource: 'Verknüpfen Sie eine Studie oder geben Sie eine bekannte Zykluszeit ein.',
    missingStudy:
      'Die Studie gibt es nicht mehr. Verknüpfen Sie eine andere oder geben Sie eine Zykluszeit ein.',
    noCompleteCycle: 'Die Studie hat noch keinen vollständigen Zyklus. Nehmen Sie einen auf.',
    cycleOutOfRange:
      'Die Zykluszeit der Studie muss 0,1 s bis 24 h betragen. Prüfen Sie die Zeiten.',
  },
  facts: {
    shift: '%{hours}\u00A0h\u00A0Schicht',
    breaks: '%{minutes}\u00A0min\u00A0Pausen',
    demand: 'Bedarf\u00A0%{count}',
    study: 'Studie: %{name}',
    revision: 'Rev.\u00A0%{number}',
    known: 'Bekannt: %{time}',
    machines: { one: '1\u00A0Maschine', other: '%{count}\u00A0Maschinen' },
    places: { one: '1\u00A0Platz', other: '%{count}\u00A0Plätze' },
    handling: '%{time} Handling',
    stops: { one: '1\u00A0Stillstand', other: '%{count}\u00A0Stillstände' },
    directTransfer: 'Direkte Übergabe',
  },
  settings: {
    title: 'Angaben zur Linie',
    namePlaceholder: 'Produkt oder Bereich',
    shift: 'Schicht',
    breaks: 'Pausen',
    breaksTooLong: 'Die Pausen müssen kürzer als die Schicht sein.',
    demand: 'Bedarf je Schicht',
    demandHint: 'Optional. Daraus ergibt sich der Kundentakt.',
    parts: 'Teile',
    timeBasis: 'Rechnen mit',
    timeBasisHints: {
      real: 'Stationen nutzen die gemessene Zykluszeit ihrer Studie.',
      standard:
        'Stationen nutzen die Zeit je Einheit ihrer Studie, mit Leistungsgrad und Zuschlägen.',
    },
  },
  editor: {
    flow: 'Reihenfolge',
    addElement: 'Element hinzufügen',
    emptyTitle: 'Beginnen Sie mit der ersten Station',
    emptyMessage:
      'Fügen Sie Stationen, Puffer und Förderstrecken so hinzu, wie ein Teil sie durchläuft.',
    removed: '„%{name}“ entfernt',
  },
  element: {
    type: 'Art des Elements',
    add: {
      station: 'Station hinzufügen',
      buffer: 'Puffer hinzufügen',
      conveyor: 'Förderstrecke hinzufügen',
    },
    edit: {
      station: 'Station bearbeiten',
      buffer: 'Puffer bearbeiten',
      conveyor: 'Förderstrecke bearbeiten',
    },
    remove: 'Aus der Linie entfernen',
    source: 'Herkunft der Zeit',
    sources: { study: 'Aus Studie', known: 'Bekannte Zeit' },
    chooseStudy: 'Studie wählen',
    studyRequired: 'Wählen Sie eine Studie oder geben Sie eine bekannte Zykluszeit ein.',
    cycle: 'Zykluszeit',
    cycleHint: 'Je Teil, auf einer Maschine.',
    cycleStepsHint: 'Je Teil, auf einer Maschine. Die Abschnitte werden anteilig angepasst.',
    parallel: 'Parallele Maschinen',
    capacity: 'Kapazität',
    directTransferHint: 'Kapazität 0 ist eine direkte Übergabe, ohne Handling und Stillstände.',
    handlingIn: 'Einlagern',
    handlingOut: 'Auslagern',
    places: 'Plätze',
    transport: 'Transportzeit',
  },
  picker: {
    noStudies:
      'Noch keine Studien. Nehmen Sie unter „Studien“ eine auf oder geben Sie eine bekannte Zeit ein.',
    noMatch: 'Keine Studie passt zu Ihrer Suche.',
    noCompleteCycle: 'Noch kein vollständiger Zyklus',
    cycleOutOfRange: 'Zykluszeit außerhalb von 0,1 s bis 24 h',
  },
  stop: {
    add: 'Sonderzyklus oder geplanter Stillstand',
    kind: 'Art des Stillstands',
    kinds: { plannedStop: 'Geplanter Stillstand', specialCycle: 'Sonderzyklus' },
    remove: 'Entfernen: %{description}',
    intervalUnit: 'Einheit des Intervalls',
    intervalUnits: { parts: 'Teile', hours: 'Stunden', minutes: 'Minuten' },
    interval: 'Intervall',
    duration: 'Dauer',
    durationPerMachine: 'Dauer je Maschine',
    durationUnit: 'Einheit der Dauer',
    perMachineHint:
      'Jede Maschine steht einzeln, eine nach der anderen, während die Station wartet.',
    perMachine: '%{description}, je Maschine',
    summaries: {
      parts: { one: '%{duration} nach jedem Teil', other: '%{duration} alle %{interval} Teile' },
      hours: '%{duration} alle %{interval}\u00A0h',
      minutes: '%{duration} alle %{interval}\u00A0min',
    },
  },
  view: {
    bottleneck: 'Engpass',
    taktMet: 'Kundentakt erreicht, %{time} Reserve',
    taktJustMet: 'Kundentakt knapp erreicht',
    taktJustMissed: 'Kundentakt knapp verfehlt',
    taktMissed: 'Kundentakt um %{time} verfehlt',
    pace: 'Gibt das Tempo vor: ein Teil alle %{time}',
    olderRevision: {
      one: '„%{name}“ nutzt Revision %{number}, weil die aktuelle Revision noch keinen vollständigen Zyklus hat.',
      other:
        '%{count} Stationen nutzen eine frühere Revision, weil die aktuelle noch keinen vollständigen Zyklus hat: %{names}',
    },
    enterDemand: 'Bedarf eingeben',
    flow: 'Materialfluss',
    rebalance: 'Austakten',
    simulate: 'Simulieren',
  },
  figures: {
    lineCycle: 'Linienzyklus',
    output: 'Ausbringung',
    balance: 'Wirkungsgrad',
    leadTime: 'Durchlaufzeit',
    takt: 'Kundentakt',
    minimumStations: 'Minimale Stationszahl',
    parallelNote: 'jede Maschine zählt',
    currentCount: '(jetzt %{number})',
  },
  chart: {
    title: 'Stationszeiten',
    perPart: '%{unit} je Teil',
    takt: 'Kundentakt %{time}',
    lineCycle: 'Linienzyklus %{time}',
    colorBy: 'Einfärben nach',
    colorModes: { step: 'Abschnitte', valueClass: 'Wertschöpfung' },
    work: 'Arbeit',
    stopShare: 'Stillstandsanteil',
    valueClasses: {
      valueAdding: 'Wertschöpfend',
      necessary: 'Notwendig',
      waste: 'Verschwendung',
      unclassified: 'Nicht eingestuft',
    },
    summary: {
      one: 'Diagramm mit 1 Station: %{name} braucht %{time}.',
      other: 'Diagramm mit %{count} Stationen. Am längsten braucht %{name} mit %{time}.',
    },
    bar: '%{name}, %{time}',
    bottleneckBar: '%{name}, %{time}, Engpass',
    segment: '%{name} an %{station}, %{time}',
  },
  detail: {
    knownCycle: 'Bekannte Zykluszeit',
    timePerPart: 'Zeit je Teil',
    bufferNote:
      'Das Längste aus %{inTime} Einlagern, %{outTime} Auslagern und ihrer Summe geteilt durch die Kapazität',
    effectiveTime: 'Effektive Zeit',
    outsideFlow:
      'Liegt vor der ersten oder nach der letzten Station und zählt nur zur Durchlaufzeit.',
    openStudy: 'Studie öffnen',
    edit: 'Bearbeiten',
  },
  explanations: {
    lineCycle: {
      title: 'Linienzykluszeit',
      description:
        'Die längste effektive Zeit der Linie: die Zykluszeit geteilt durch die parallelen Maschinen, plus der Anteil der Stillstände. Die längste hat „%{name}“.',
    },
    output: {
      title: 'Ausbringung je Stunde',
      description: 'Eine Stunde geteilt durch die Linienzykluszeit.',
      hour: 'Eine Stunde',
    },
    balance: {
      title: 'Bandwirkungsgrad',
      description:
        'Die Summe der effektiven Stationszeiten, geteilt durch Stationszahl mal Linienzykluszeit. Bei 100 % wartet keine Station.',
      sum: 'Summe der effektiven Zeiten',
    },
    leadTime: {
      description:
        'So lange braucht ein Teil durch die Linie. Puffer und Förderstrecken zwischen der ersten Station und dem Engpass laufen voll, dort liegt das Teil.',
      stations: 'Zykluszeiten der Stationen',
      handling: 'Handling in Puffern',
      transport: 'Transport auf Förderstrecken',
      queue: 'Liegezeit: %{name}',
    },
    takt: {
      description:
        'Die Schicht ohne Pausen, geteilt durch den Bedarf. Die Linie erreicht ihn, wenn ihre Zykluszeit nicht länger ist.',
      workingTime: 'Schicht ohne Pausen',
    },
    minimumStations: {
      description:
        'Der Arbeitsinhalt eines Teils geteilt durch den Kundentakt, aufgerundet. Stillstände zählen nicht. Jede parallele Maschine zählt als Station.',
      work: 'Arbeitsinhalt je Teil',
      roundedUp: 'Aufgerundet',
    },
  },
};
