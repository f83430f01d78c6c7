export const statistics = {
  views: {
    label: 'Statistics view',
    steps: 'Per step',
    cycles: 'Per cycle',
    standardTime: 'Standard time',
  },
  empty: {
    title: 'No statistics yet',
    message: 'Record a cycle, or type one in under Times.',
  },
  figures: {
    sum: 'Sum',
    mean: 'Mean',
    median: 'Median',
    min: 'Min',
    max: 'Max',
    spread: 'Spread',
  },
  accuracy: {
    unknown: 'Accuracy needs 2 complete cycles',
    sufficient: '±%{epsilon}, enough cycles',
    insufficient: {
      one: '±%{epsilon}, about 1 more cycle',
      other: '±%{epsilon}, about %{count} more cycles',
    },
  },
  lapAccuracy: {
    unknown: 'Accuracy needs 2 laps',
    sufficient: '±%{epsilon}, enough laps',
    insufficient: {
      one: '±%{epsilon}, about 1 more lap',
      other: '±%{epsilon}, about %{count} more laps',
    },
  },
  step: {
    laps: 'Laps',
    removedCount: '%{count} removed',
    noTimes: 'No times yet, so this step adds nothing to the real cycle time.',
    frequency: '%{occurrenceCount}× in %{cycleCount} cycles',
    frequencyPerCycle: '%{occurrenceCount}× per cycle',
    performed: 'Performed %{performedCount} of %{totalCount} times',
    contribution: 'adds %{duration} to the cycle',
    plotSummary:
      'Dot plot from %{min} to %{max}. The middle half lies between %{lowerQuartile} and %{upperQuartile}. Outliers: %{outlierCount}.',
  },
  legend: { value: 'Chosen value', middleHalf: 'Middle half', outlier: 'Outlier', mean: 'Mean' },
  cycles: {
    completeCount: { one: '1 complete cycle', other: '%{count} complete cycles' },
    incompleteCount: {
      one: '1 incomplete cycle is left out.',
      other: '%{count} incomplete cycles are left out.',
    },
    noCompleteCycle:
      'No cycle is complete yet. A cycle is complete once every step has a time or is marked as not performed.',
    chartTitle: 'In order of measurement',
    chartSummary:
      'Chart of %{count} times in order, from %{min} to %{max}, with a mean of %{mean}.',
    listTitle: 'Single cycles',
    incomplete: 'Incomplete',
  },
  standardTime: {
    timePerUnit: 'Time per unit',
    partsPerHour: 'Parts per hour',
    observedTime: 'Real cycle time',
    rating: 'Performance rating',
    basicTime: 'Basic time',
    allowance: 'Allowance',
    recovery: 'Recovery',
    timePerCycle: 'Time per cycle',
    partsPerCycle: 'Parts per cycle',
    editAllowances: 'Edit allowances',
    allowancesTitle: 'Allowances of revision %{number}',
    allowanceHint: 'For delays and personal needs, on top of the basic time.',
    recoveryHint: 'For rest after strenuous work, on top of the basic time.',
    stepsTitle: 'Basic time per step',
    stepsHint: 'Tap to rate',
    noTimes: 'No times',
  },
  stepSettings: {
    workType: 'Type of work',
    manual: 'Manual',
    machine: 'Machine',
    ratingHint: '100 % is the normal pace. From %{min} to %{max} %.',
    machineHint: 'A machine step always counts at 100 %.',
    occurrenceCount: 'Occurrences',
    cycleCount: 'In cycles',
    frequencyHint:
      'A step that occurs less than once a cycle is left out when recording in sequence. Type its times in, or assign an interruption to it.',
    lastRegularStep: 'At least one step must occur in every cycle.',
    valueClass: 'Value class',
  },
  valueClasses: {
    title: 'Value share of the basic time',
    hint: 'Give the steps below a value class to see where the time goes.',
    valueAdding: 'Value-adding',
    necessary: 'Necessary',
    waste: 'Waste',
    unclassified: 'Not classified',
  },
  explanations: {
    title: 'What the figures mean',
    mean: {
      title: 'Mean',
      text: 'All times added up and divided by their number. Every time counts, so one slow cycle pulls the mean up. Use it when slow cycles are part of the normal work.',
    },
    median: {
      title: 'Median',
      text: 'The time in the middle: half of the times are shorter and half are longer. A few unusual cycles hardly move it, so it shows the typical cycle.',
    },
    iqr: {
      title: 'IQR cleaning',
      text: 'The interquartile range (IQR) is the span of the middle half of the times. A time more than %{iqrFactor} of these spans outside it is an outlier. The IQR-cleaned value is the mean of the other times. Nothing is deleted, and you can change the factor in Settings.',
    },
    spread: {
      title: 'Spread',
      text: 'The standard deviation: how far the times typically lie from their mean. A small spread means steady work. It needs at least 2 times.',
    },
    accuracy: {
      title: 'Accuracy',
      text: 'How far the true mean may lie from the measured one, with 95 % confidence (REFA’s epsilon). It narrows as you measure more cycles. Your target is ±%{targetPercent} %; you can change it in Settings.',
    },
  },
};
