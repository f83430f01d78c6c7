export const settings = {
  appearance: 'Appearance',
  language: 'Language',
  theme: 'Theme',
  themes: { dark: 'Dark', light: 'Light', system: 'System' },
  newStudies: 'New studies',
  defaultUnit: 'Default unit',
  defaultMethod: 'Default method',
  methodDescriptions: {
    mean: 'The average of all times',
    median: 'The middle time, which outliers barely move',
    iqr: 'The average after removing outliers',
  },
  allStudies: 'All studies',
  iqrFactor: 'IQR factor',
  iqrFactorSummary: 'Which times count as outliers',
  iqrFactorHint:
    'A time further than this many interquartile ranges outside the quartiles is an outlier. The usual value is 1.5.',
  accuracyTarget: 'Accuracy target',
  accuracyTargetSummary: 'When you have enough cycles',
  accuracyTargetHint:
    'How far the mean may be from the true value, with 95 % confidence. The usual value is 5 %.',
};
