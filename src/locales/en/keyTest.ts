export const keyTest = {
  title: 'Volume key test',
  settingsLabel: 'Recording',
  settingsTitle: 'Test the volume keys',
  settingsSubtitle: 'See what works on this phone',
  notificationText: 'Close the test to get the volume keys back.',
  progress: 'Check %{number} of %{total}',
  reportFailure: 'Nothing happens',
  restart: 'Test again',
  checksLabel: 'On this phone',
  checks: {
    press: {
      name: 'Press volume up',
      instruction: 'Press volume up',
      detail: 'In a recording, a short press moves on to the next step.',
    },
    hold: {
      name: 'Hold volume up',
      instruction: 'Hold volume up',
      detail: 'Let go after a second. This starts an interruption.',
    },
    volumeDown: {
      name: 'Press volume down',
      instruction: 'Press volume down',
      detail: 'This starts and stops a recording.',
    },
    screenOffPress: {
      name: 'Press with the screen off',
      instruction: 'Turn the screen off',
      detail: 'Then press volume up, feel for the vibration and come back here.',
    },
    screenOffHold: {
      name: 'Hold with the screen off',
      instruction: 'Screen off again',
      detail: 'Then hold volume up for a full second and come back here.',
    },
  },
  results: {
    pending: 'Not tested',
    passed: 'Works',
    failed: 'No response',
    unsupported: 'Not possible',
  },
  resultLabel: 'Result',
  verdicts: {
    complete: {
      title: 'Everything works',
      advice: 'You can record with the volume keys, even with the screen off.',
    },
    noScreenOffHold: {
      title: 'Holding needs the screen on',
      advice:
        'Presses work with the screen off. For an interruption, use Interrupt in the recording’s notification.',
    },
    screenOnOnly: {
      title: 'The keys need the screen on',
      advice:
        'The Recorder keeps the screen on for you. With it off, the clock keeps running and you use the buttons in the recording’s notification.',
    },
    unreliable: {
      title: 'Use the buttons on the screen',
      advice:
        'Not every key arrived. Another app or an accessibility shortcut may be using them. The Recorder’s buttons do the same job.',
    },
  },
  pressesLabel: 'Received',
  pressCount: { one: '1 press', other: '%{count} presses' },
  noPresses: 'Each press appears here as it arrives.',
  presses: { volumeUp: 'Volume up', volumeLongUp: 'Volume up held', volumeDown: 'Volume down' },
  screenOff: 'Screen off',
  recordingActive: {
    title: 'A recording is running',
    message: 'The recording uses the keys. Stop it first.',
  },
  unavailable: {
    title: 'No volume keys in this version',
    message:
      'Record with the buttons in the Recorder and in the recording’s notification. They measure the same way.',
  },
  failure: {
    title: 'The test could not start',
    message: 'The phone did not hand over the volume keys.',
  },
};
