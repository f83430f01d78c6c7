export const video = {
  chooseVideo: 'Choose video',
  keepVideo: 'Keep the current video',
  openSettings: 'Open settings',
  showInVideo: 'Show in video',
  import: {
    title: 'Getting the video',
    message: 'Centitakt keeps its own copy on this phone. A long video takes a moment.',
    copying: 'Copying…',
  },
  states: {
    none: {
      title: 'Choose a video',
      message:
        'Pick a recording of the station at normal speed, then mark its steps frame by frame. It stays on this phone.',
    },
    missing: {
      title: 'The video is missing',
      message: 'Your times and marks are kept. Choose the same video again to continue.',
    },
    denied: {
      title: 'No access to your videos',
      message:
        'Centitakt needs access to the gallery to copy the video you choose. Allow it in the system settings, then come back.',
    },
    unplayable: {
      title: 'This video cannot be played',
      message:
        'The file is damaged, or this phone does not support its format. Choose another one.',
    },
    noSpace: {
      title: 'Not enough storage',
      message:
        'The import needs free storage of about twice the size of the video. Free some up, or choose a shorter video.',
    },
    tooShort: {
      title: 'This is a different video',
      message:
        'It ends before your last mark. Choose the video that you marked, or start a new revision for this one.',
    },
  },

  position: '%{position} · frame %{frameIndex}',
  scrubber: 'Position in the video',
  enlarge: 'Enlarge the video',
  shrink: 'Shrink the video',
  play: 'Play',
  pause: 'Pause',
  frameBack: 'One frame back',
  frameForward: 'One frame forward',
  secondBack: 'One second back',
  secondForward: 'One second forward',
  speed: 'Speed %{speed}',
  frameRate: {
    value: '%{frameRate} fps',
    button: 'Frame rate: %{frameRate} per second',
    title: 'Frame rate',
    label: 'Frames per second',
    hint: 'Usually 25, 29.97, 30 or 60. Marked times stay as they are.',
    reportedHint: 'The video reports %{frameRate}. Marked times stay as they are.',
  },

  setStart: 'Set start',
  markStep: 'Mark step',
  endInterruption: 'End interruption',
  undoMark: 'Undo the last mark',
  selectMark: 'Select the end of %{name} in cycle %{number}',
  selectMarkHint: 'Selects the mark that ends this time',
  card: {
    findStart: 'Go to the start of',
    firstStep: 'The first step',
    marked: 'Marked',
    deleted: 'Deleted',
    goToLastMark: 'Go to the last mark',
  },
  refused: {
    previous: 'A mark must come after the previous one, which is at %{position}.',
    next: 'A mark must come before the next one, which is at %{position}.',
  },
  naming: {
    title: 'Which step begins here?',
    firstStepHint: 'You name each step once, in the first cycle.',
    closeCycle: 'Close the cycle',
    closeCycleHint: 'If “%{stepName}” begins again, close the cycle.',
  },
  undoEdited: {
    title: 'Remove an edited time?',
    message: 'This mark ends a time with a correction, note or reason. They are removed with it.',
    confirm: 'Remove the mark',
  },
  editor: {
    title: 'Mark %{number} of %{markCount}',
    hint: 'Moving the mark changes the times on both sides of it.',
    oneFrame: 'Frame',
    moveEarlier: 'Move the mark one frame earlier',
    moveLater: 'Move the mark one frame later',
    previousMark: 'Previous mark',
    nextMark: 'Next mark',
    corrected: '“%{name}” keeps the value you corrected it to.',
    deleted: '“%{name}” is deleted and does not count.',
    finish: 'Finish moving',
  },
  menu: {
    title: 'Video options',
    moveMark: 'Move a mark',
    moveMarkHint: 'Or tap a time on the timeline.',
    replaceVideo: 'Replace the video',
  },
  replace: {
    title: 'Replace the video?',
    message:
      'Your marks stay where they are, so choose the same recording. For a different one, start a new revision.',
  },
};
