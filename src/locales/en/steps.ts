export const steps = {
  title: 'Edit steps',
  saved: 'Steps saved',
  timeCount: { one: '1 time', other: '%{count} times' },
  regularStepRequired: 'Keep at least one step that occurs in every cycle.',
  hints: {
    list: 'A step keeps its times when you rename or move it.',
    text: 'Unchanged names keep their times. You check all others before saving.',
  },
  review: {
    title: 'Where do the times go?',
    message: 'This is what saving will do. Tap a step to change it.',
    removeTitle: 'Remove steps with times?',
    removeMessage: 'You can bring them back later under “Deleted” on the Times tab.',
    step: '%{number}. %{name}',
    kept: { one: '1 time goes to “%{target}”', other: '%{count} times go to “%{target}”' },
    deleted: { one: '1 time will be deleted', other: '%{count} times will be deleted' },
    chooseTarget: 'Times of “%{name}”',
    deleteOption: 'Delete the times',
    save: 'Save steps',
    deleteAndSave: { one: 'Delete 1 time and save', other: 'Delete %{count} times and save' },
  },
};
