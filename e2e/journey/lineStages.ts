import { expectLabel, expectLineFigures, expectText } from './figures';
import {
  addBuffer,
  addConveyor,
  addKnownStation,
  addMeasuredStation,
  createLineFromStudy,
  optimizeLine,
  savePlanAsLine,
  simulateFailure,
} from './lineSteps';
import { goBack } from './navigation';

// Each stage ends on the Line View of "Motor line".

export async function buildLine(context) {
  const { app, t } = context;
  await createLineFromStudy(context, {
    studyName: 'Press',
    name: 'Motor line',
    demandPerShift: 900,
  });
  await addBuffer(context, { capacity: 20 });
  await addKnownStation(context, { name: 'Leak test', cycleS: 45, machineCount: 2 });
  await addMeasuredStation(context, 'Gearbox');
  await addConveyor(context, { placeCount: 4, transportS: 12 });
  await addMeasuredStation(context, 'Packing');
  await addMeasuredStation(context, 'Labelling');
  await app.pressControl(t('common.done'));

  await expectLabel(context, t('lines.row.bottleneck', { name: 'Gearbox' }));
  await expectLineFigures(context, {
    lineCycle: '40.00 s',
    output: '90 /h',
    // (30 + 22.5 + 40 + 20 + 8) / (5 × 40)
    balance: '60.3 %',
    // 30 + 45 + 40 + 12 + 20 + 8, plus 20 × 40 in the full buffer, is 955 s
    leadTime: '15.9 min',
    // 28,800 / 900
    takt: '32.00 s',
  });
}

/**
 * The first part leaves at 155 s and one more every 40 s: 717 in 28,800 s. The failure starves
 * Gearbox from 8,115 s to 9,070 s, which leaves 693. Without the buffer and the conveyor, the first
 * part leaves at 143 s and Gearbox starves from 7,315 s, which leaves 673.
 */
export async function simulatePressFailure(context) {
  const { t } = context;
  await simulateFailure(context, { startH: 2, durationMin: 30 });
  await expectLabel(context, `693 ${t('simulation.result.goodParts')}`);
  await expectLabel(context, `24 ${t('simulation.result.lost')}`);
  await expectLabel(context, `20 ${t('simulation.result.saved')}`);
  await goBack(context);
}

/** No step crosses Leak test, so Press stays at 30 s. Moving Tighten gives 12 + 18 and 10 + 20. */
export async function rebalanceLine(context) {
  const { t } = context;
  await optimizeLine(context);
  await expectText(context, t('rebalance.result.provenTitle'));
  await savePlanAsLine(context, 'Motor plan');
  await expectLineFigures(context, { lineCycle: '30.00 s', output: '120 /h' });
  await goBack(context);
}
