import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  appearance: 'Darstellung',
  language: 'Sprache',
  theme: 'Design',
  themes: { dark: 'Dunkel', light: 'Hell', system: 'System' },
  newStudies: 'Neue Studien',
  defaultUnit: 'Standardeinheit',
  defaultMethod: 'Standardmethode',
  methodDescriptions: {
    mean: 'Der Durchschnitt aller Zeiten',
    median: 'Die mittlere Zeit, kaum von Ausreißern beeinflusst',
    iqr: 'Der Durchschnitt ohne Ausreißer',
  },
  allStudies: 'Alle Studien',
  iqrFactor: 'IQR-Faktor',
  iqrFactorSummary: 'Grenze für Ausreißer',
  iqrFactorHint:
    'Eine Zeit, die mehr als so viele Interquartilsabstände außerhalb der Quartile liegt, ist ein Ausreißer. Üblich ist 1,5.',
  accuracyTarget: 'Ziel-Epsilon',
  accuracyTargetSummary: 'Wann genug Zyklen gemessen sind',
  accuracyTargetHint:
    'Der angestrebte Vertrauensbereich des Mittelwerts bei 95 % Aussagewahrscheinlichkeit. Üblich sind 5 %.',
};
