export const revisions = {
  name: 'Revision %{number}',
  current: 'Current',
  note: 'Note',
  editNote: 'Edit note',
  firstRevisionHint:
    'Changed something at the station? Start a new revision, measure again and compare old and new step by step. These times stay as they are.',
  delete: {
    action: 'Delete revision',
    title: 'Delete revision %{number}?',
    message:
      'The revision (%{cycles}) and all its times will be deleted for good. A line that uses it switches to the newest remaining revision with a complete cycle.',
    done: 'Revision %{number} deleted',
    onlyRevision: 'A study needs one revision. Delete the study instead.',
  },
  compare: {
    title: 'Compare',
    pick: { old: 'Old revision', new: 'New revision' },
    old: 'Old',
    new: 'New',
    delta: 'Change (%{unit})',
    added: 'Added',
    removed: 'Removed',
    renamed: 'Before: %{name}',
    summary: '%{name}: old %{old}, new %{new}, change %{delta}',
    unmeasured: 'Revision %{number} has no times yet. The changes appear once it is measured.',
    untimedSteps: 'Some steps have no times in one of the revisions, so its total is too low.',
  },
};
