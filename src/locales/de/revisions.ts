import type { revisions as english } from '../en/revisions';

export const revisions: typeof english = {
  name: 'Revision %{number}',
  current: 'Aktuell',
  note: 'Notiz',
  editNote: 'Notiz bearbeiten',
  firstRevisionHint:
    'Etwas an der Station geändert? Beginnen Sie eine neue Revision, messen Sie erneut und vergleichen Sie Abschnitt für Abschnitt. Diese Zeiten bleiben erhalten.',
  delete: {
    action: 'Revision löschen',
    title: 'Revision %{number} löschen?',
    message:
      'Die Revision (%{cycles}) und alle ihre Zeiten werden endgültig gelöscht. Eine Linie, die sie verwendet, wechselt zur neuesten verbleibenden Revision mit einem vollständigen Zyklus.',
    done: 'Revision %{number} gelöscht',
    onlyRevision: 'Eine Studie braucht eine Revision. Löschen Sie stattdessen die Studie.',
  },
  compare: {
    title: 'Vergleich',
    pick: { old: 'Alte Revision', new: 'Neue Revision' },
    old: 'Alt',
    new: 'Neu',
    delta: 'Differenz (%{unit})',
    added: 'Hinzugefügt',
    removed: 'Entfernt',
    renamed: 'Vorher: %{name}',
    summary: '%{name}: alt %{old}, neu %{new}, Differenz %{delta}',
    unmeasured:
      'Revision %{number} hat noch keine Zeiten. Die Differenzen erscheinen nach der Messung.',
    untimedSteps:
      'Einigen Abschnitten fehlen in einer der Revisionen die Zeiten, daher ist deren Summe zu niedrig.',
  },
};
