import { expectLabel, expectRealCycleTime, expectRow, expectText } from './figures';
import {
  chooseStep,
  recordInterruptionAcrossRestart,
  recordSteps,
  startRecording,
  stopRecording,
} from './keys';
import { goBack } from './navigation';
import {
  chooseMethod,
  correctTime,
  createStudy,
  createVideoStudy,
  deleteCycle,
  discardUnfinishedStep,
  giveInterruptionReason,
  markVideoSteps,
  startRevision,
} from './studySteps';

// Each stage starts and ends on the Studies tab.

export async function timePress(context) {
  await createStudy(context, { name: 'Press', mode: 'time', stepNames: ['Load', 'Fit', 'Unload'] });
  await startRecording(context);
  for (const loadS of [5, 7, 6, 26, 6]) await recordSteps(context, [loadS, 14, 10]);
  await stopRecording(context);
  await discardUnfinishedStep(context);
  // The mean of Load is 50 / 5.
  await expectRealCycleTime(context, '34.00 s');

  // Load has the quartiles 6 and 7, so its fences are 4.5 and 8.5, and 24 / 4 remains.
  await chooseMethod(context, 'iqr');
  await expectRealCycleTime(context, '30.00 s');
  await expectText(context, context.t('studyDetail.result.removedCount', { count: 1 }));
  await goBack(context);
}

export async function timeGearbox(context) {
  const stepNames = ['Insert shaft', 'Mesh gears', 'Tighten'];
  await createStudy(context, { name: 'Gearbox', mode: 'time', stepNames });
  await startRecording(context);
  await recordInterruptionAcrossRestart(context, { delayS: 4, durationS: 600 });
  await recordSteps(context, [12 - 4, 24, 14]);
  await recordSteps(context, [42, 24, 14]);
  await recordSteps(context, [12, 24, 14]);
  await stopRecording(context);
  await discardUnfinishedStep(context);
  // The cycles take 50, 80 and 50 s, without the interruption.
  await expectRealCycleTime(context, '60.00 s');
  await giveInterruptionReason(context, 'material');
  await expectRow(context, context.t('times.interruptions.reasons.material'), '600.00 s');
  await goBack(context);

  await deleteCycle(context, 2);
  await expectRealCycleTime(context, '50.00 s');
  await goBack(context);
}

export async function timePacking(context) {
  const stepNames = ['Fold box', 'Pack motor'];
  await createStudy(context, { name: 'Packing', mode: 'steptimer', stepNames });
  await startRecording(context, () => chooseStep(context, 'Fold box'));
  await recordSteps(context, [7.5]);
  await chooseStep(context, 'Pack motor', 18.5);
  await recordSteps(context, [11]);
  await stopRecording(context, 13);
  // (7.5 + 18.5) / 2 + (11 + 13) / 2
  await expectRealCycleTime(context, '25.00 s');

  await correctTime(context, { cycleNumber: 2, stepName: 'Fold box', text: '8.5' });
  await expectRealCycleTime(context, '20.00 s');
  await goBack(context);
}

export async function remeasureGearbox(context) {
  const { app, t } = context;
  await app.pressRow('Gearbox');
  await startRevision(context, 'New fixture');
  await startRecording(context);
  await recordSteps(context, [12, 17, 10]);
  await recordSteps(context, [12, 19, 10]);
  await stopRecording(context);
  await discardUnfinishedStep(context);
  await expectRealCycleTime(context, '40.00 s');

  await app.pressControl(t('studyDetail.tabs.revisions'), 'tab');
  const change = { name: 'Mesh gears', old: '24.00', new: '18.00', delta: '−6.00' };
  await expectLabel(context, t('revisions.compare.summary', change));
  await goBack(context);
}

export async function markLabelVideo(context) {
  await createVideoStudy(context, { name: 'Labelling', stepNames: ['Print', 'Attach'] });
  await markVideoSteps(context, [3, 5]);
  await expectRealCycleTime(context, '8.00 s');
  await goBack(context);
}
