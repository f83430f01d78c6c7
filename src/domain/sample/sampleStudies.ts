import type { Method, Step, StudyMode, TimeEntry } from '../study/schema';

export type SampleStudyKey = 'housing' | 'bearings' | 'gearbox' | 'motor' | 'packing';

export type SampleRevision = {
  ageDays: number;
  cycleCount: number;
  /** The typical duration of each step. */
  durationsMs: readonly number[];
  outlier?: { cycleIndex: number; stepIndex: number; factor: number };
  interruptions?: readonly (Pick<TimeEntry, 'durationMs' | 'reason'> & {
    cycleIndex: number;
    stepIndex: number;
  })[];
};

export type SampleStudy = {
  key: SampleStudyKey;
  mode: StudyMode;
  method: Method;
  steps: readonly Partial<Pick<Step, 'valueClass' | 'ratingPercent' | 'isMachine'>>[];
  revisions: readonly SampleRevision[];
};

const VALUE_ADDING = { valueClass: 'valueAdding' } as const;
const NECESSARY = { valueClass: 'necessary' } as const;
const WASTE = { valueClass: 'waste' } as const;

/** The measurements of the gear motor line, in flow order. The locales hold their names. */
export const SAMPLE_STUDIES: readonly SampleStudy[] = [
  {
    key: 'housing',
    mode: 'time',
    method: 'mean',
    steps: [NECESSARY, NECESSARY, VALUE_ADDING, NECESSARY],
    revisions: [
      {
        ageDays: 9,
        cycleCount: 12,
        durationsMs: [5_200, 11_400, 12_800, 4_100],
        interruptions: [{ cycleIndex: 7, stepIndex: 0, durationMs: 41_300, reason: 'material' }],
      },
    ],
  },
  {
    key: 'bearings',
    mode: 'time',
    method: 'iqr',
    steps: [
      WASTE,
      { ...VALUE_ADDING, ratingPercent: 105 },
      { ...VALUE_ADDING, isMachine: true },
      NECESSARY,
      NECESSARY,
    ],
    revisions: [
      { ageDays: 14, cycleCount: 12, durationsMs: [12_600, 10_900, 12_000, 7_400, 4_300] },
      {
        ageDays: 1,
        cycleCount: 16,
        durationsMs: [4_800, 9_700, 12_000, 7_300, 4_200],
        outlier: { cycleIndex: 5, stepIndex: 1, factor: 2.1 },
        interruptions: [
          { cycleIndex: 3, stepIndex: 3, durationMs: 18_400, reason: 'conversation' },
          { cycleIndex: 10, stepIndex: 2, durationMs: 74_900, reason: 'breakdown' },
        ],
      },
    ],
  },
  {
    key: 'gearbox',
    mode: 'time',
    method: 'median',
    steps: [VALUE_ADDING, VALUE_ADDING, VALUE_ADDING, NECESSARY, VALUE_ADDING],
    revisions: [
      {
        ageDays: 7,
        cycleCount: 10,
        durationsMs: [16_500, 21_300, 9_800, 11_600, 23_400],
        interruptions: [{ cycleIndex: 4, stepIndex: 0, durationMs: 26_700, reason: 'waiting' }],
      },
    ],
  },
  {
    key: 'motor',
    mode: 'steptimer',
    method: 'mean',
    steps: [WASTE, VALUE_ADDING, { ...VALUE_ADDING, ratingPercent: 110 }, VALUE_ADDING],
    revisions: [{ ageDays: 5, cycleCount: 12, durationsMs: [7_900, 9_600, 17_200, 12_500] }],
  },
  {
    key: 'packing',
    mode: 'simple',
    method: 'mean',
    steps: [NECESSARY],
    revisions: [{ ageDays: 3, cycleCount: 15, durationsMs: [29_400] }],
  },
];
