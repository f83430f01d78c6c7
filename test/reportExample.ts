import range from 'lodash/range';
import { LIMITS } from '@/domain/limits';
import { resolveLine } from '@/domain/line/resolveLine';
import { createLineSnapshot, createSimulationInput } from '@/domain/simulation/simRun';
import { simulateLine } from '@/domain/simulation/simulateLine';
import { getCurrentRevision } from '@/domain/study/study';
import { buildDatabase, buildStudy, TEST_CONTEXT } from './builders';
import { buildBuffer, buildConveyor, buildLine, buildStation, buildStop } from './lineBuilders';
import { buildCyclesMs, editRevision } from './reportBuilders';

/** Has every kind of time: an outlier, deleted, missing, skipped, corrected, rare and special. */
export function buildRichStudy(fields = {}) {
  const stepNames = [
    'Pick housing',
    'Insert gear set',
    'Tighten four screws',
    'Check backlash',
    'Refill screws',
  ];
  const cyclesMs = buildCyclesMs(16, [4_900, 14_300, 12_100, 6_400]);
  cyclesMs[4][1] = 21_870;
  cyclesMs[9][3] = 'skipped';
  cyclesMs[15][2] = null;
  const study = buildStudy({
    name: 'Gearbox assembly',
    method: 'iqr',
    workplace: 'Hall 2, bench 14',
    part: 'Gear motor GM-40',
    observer: 'Industrial engineering',
    note: 'Early shift, trained operator.',
    stepNames,
    cyclesMs,
    ...fields,
  });
  return editRevision(study, {
    allowancePercent: 12,
    recoveryPercent: 3,
    steps: {
      0: { ratingPercent: 105, valueClass: 'necessary' },
      1: { ratingPercent: 110, valueClass: 'valueAdding' },
      2: { ratingPercent: 120, valueClass: 'valueAdding', isMachine: true },
      4: { frequency: { occurrenceCount: 1, cycleCount: 50 }, valueClass: 'waste' },
    },
    cycles: { 6: { deleted: true } },
    entries: { 2: { measuredDurationMs: 19_200, note: 'Pressed late' }, 9: { deleted: true } },
    addedEntries: [
      { stepIndex: 4, durationMs: 41_000, isTyped: true },
      { kind: 'special', stepIndex: 1, cycleIndex: 3, durationMs: 48_300, reason: 'material' },
      {
        kind: 'special',
        stepIndex: 2,
        cycleIndex: 11,
        durationMs: 15_750,
        reason: 'other',
        note: 'Bit changed',
      },
    ],
  });
}

/** Makes the current revision number 2, after one with the same steps and `cyclesMs`. */
function addEarlierRevision(study, cyclesMs) {
  const revision = getCurrentRevision(study);
  const earlier = getCurrentRevision(
    buildStudy({
      stepNames: revision.steps.slice(0, cyclesMs[0].length).map(({ name }) => name),
      cyclesMs,
    }),
  );
  const steps = earlier.steps.map((step, index) => ({ ...step, key: revision.steps[index].key }));
  return {
    ...study,
    revisions: [
      { ...earlier, steps },
      { ...revision, number: 2 },
    ],
  };
}

/** Three studies in three units, with every type of element and both kinds of stop. */
export function buildExampleLine(studyFields = {}) {
  const press = buildStudy({
    name: 'Press bearing',
    unit: 'HM',
    stepNames: [
      'Pick bearing',
      'Align',
      'Grease seat',
      'Load press',
      'Press',
      'Unload',
      'Wipe',
      'Gauge depth',
      'Put down',
    ],
    cyclesMs: buildCyclesMs(45, [2_100, 3_300, 4_200, 2_900, 7_000, 2_600, 1_900, 4_400, 1_500]),
    ...studyFields,
  });
  const gearbox = addEarlierRevision(
    buildRichStudy(studyFields),
    buildCyclesMs(10, [4_800, 17_900, 13_000, 6_100]),
  );
  const packing = editRevision(
    buildStudy({
      name: 'Packing',
      mode: 'simple',
      unit: 'mmss',
      method: 'median',
      stepNames: ['Lap'],
      cyclesMs: buildCyclesMs(24, [52_400]),
      ...studyFields,
    }),
    { partsPerCycle: 2 },
  );
  const hourlyStop = buildStop({ trigger: 'everyHours', interval: 2, durationS: 240 });
  const line = buildLine({
    breakMinutes: 30,
    demandPerShift: 600,
    elements: [
      buildStation({
        name: 'Press',
        studyId: press.id,
        stops: [buildStop({ kind: 'specialCycle', durationS: 90 })],
      }),
      buildBuffer({ handlingInS: 2.5, handlingOutS: 2 }),
      buildStation({ name: 'Leak test', knownCycleS: 45, parallel: 2, stops: [hourlyStop] }),
      buildConveyor(),
      buildStation({ name: 'Gearbox', studyId: gearbox.id }),
      buildStation({ name: 'Packing', studyId: packing.id }),
    ],
  });
  return { line, studies: [press, gearbox, packing] };
}

export async function buildSimulatedExample() {
  const { line, studies } = buildExampleLine();
  const database = buildDatabase({ studies });
  const resolvedLine = resolveLine(line, database.studies, database.settings);
  const setup = {
    periodH: 7.5,
    failures: [{ elementId: line.elements[0].id, startH: 2, durationMin: 30 }],
  };
  const lineSnapshot = createLineSnapshot(resolvedLine);
  const results = await simulateLine(createSimulationInput(lineSnapshot, setup));
  return {
    line,
    studies,
    run: { ...setup, createdAt: TEST_CONTEXT.createdAt, lineSnapshot, results },
  };
}

/** The most elements, the most stops on the first, and a study of the most steps. */
export function buildLargestLine() {
  const stepNames = range(LIMITS.stepsPerRevision).map((index) => `Task ${index + 1}`);
  const cyclesMs = buildCyclesMs(
    5,
    stepNames.map(() => 300),
  );
  const study = buildStudy({ method: 'iqr', stepNames, cyclesMs });
  const stops = range(LIMITS.stopsPerElement).map(() => buildStop());
  const otherElements = range(1, LIMITS.elementsPerLine).map((index) =>
    index % 4 === 2
      ? buildBuffer({ capacity: LIMITS.capacity })
      : buildStation({ name: `Cell ${index}`, knownCycleS: 30 + ((index * 7) % 50) }),
  );
  const elements = [buildStation({ studyId: study.id, stops }), ...otherElements];
  return { line: buildLine({ elements }), studies: [study] };
}
