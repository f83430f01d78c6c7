import type { steps as english } from '../en/steps';

export const steps: typeof english = {
  title: 'Abschnitte bearbeiten',
  saved: 'Abschnitte gespeichert',
  timeCount: { one: '1 Zeit', other: '%{count} Zeiten' },
  regularStepRequired: 'Behalten Sie mindestens einen Abschnitt, der in jedem Zyklus vorkommt.',
  hints: {
    list: 'Beim Umbenennen und Verschieben behält ein Abschnitt seine Zeiten.',
    text: 'Unveränderte Namen behalten ihre Zeiten. Alle anderen prüfen Sie vor dem Speichern.',
  },
  review: {
    title: 'Wohin gehören die Zeiten?',
    message: 'Das geschieht beim Speichern. Tippen Sie auf einen Abschnitt, um es zu ändern.',
    removeTitle: 'Abschnitte mit Zeiten entfernen?',
    removeMessage: 'Sie können sie später im Reiter „Zeiten“ unter „Gelöscht“ zurückholen.',
    step: '%{number}. %{name}',
    kept: { one: '1 Zeit geht an „%{target}“', other: '%{count} Zeiten gehen an „%{target}“' },
    deleted: { one: '1 Zeit wird gelöscht', other: '%{count} Zeiten werden gelöscht' },
    chooseTarget: 'Zeiten von „%{name}“',
    deleteOption: 'Die Zeiten löschen',
    untimed: {
      title: 'Ist es derselbe Abschnitt?',
      kept: 'Wird zu „%{target}“, mit seiner Bewertung und dem Bezug zu anderen Revisionen',
      deleted: 'Wird entfernt',
      chooseTarget: 'Was wird aus „%{name}“?',
      deleteOption: 'Den Abschnitt entfernen',
    },
    save: 'Abschnitte speichern',
    deleteAndSave: {
      one: '1 Zeit löschen und speichern',
      other: '%{count} Zeiten löschen und speichern',
    },
  },
};
