import { buildStudy } from '@test/builders';
import {
  buildBuffer,
  buildBufferedLine,
  buildLine,
  buildPlannedStep,
  buildStation,
  buildStop,
  buildThreeStationLine,
  resolveWithStudies,
} from '@test/lineBuilders';
import { buildStationBars } from './stationBars';

function resolveLinkedStation(study, lineFields = {}) {
  const line = buildLine({ elements: [buildStation({ studyId: study.id })], ...lineFields });
  return resolveWithStudies(line, [study]).stations[0];
}

function withRevisionFields(study, fields) {
  return { ...study, revisions: [{ ...study.revisions[0], ...fields }] };
}

describe('resolveLine', () => {
  it('analyses a stored line', () => {
    const { analysis } = resolveWithStudies(buildBufferedLine());
    expect(analysis).toMatchObject({ bottleneckIndex: 3, leadTimeMs: 915_000 });
  });

  it('reports a line without a station', () => {
    const line = buildLine({ elements: [buildBuffer()] });
    expect(resolveWithStudies(line)).toEqual({ status: 'noStation' });
  });

  it('names every station without a usable time, with the reason', () => {
    const incompleteStudy = buildStudy({ cyclesMs: [[1000, null, null]] });
    const fastStudy = buildStudy({ cyclesMs: [[33, 33, 33]] });
    const elements = [
      buildStation({ name: 'Known' }),
      buildStation({ name: 'Empty', knownCycleS: undefined }),
      buildStation({ name: 'Missing', studyId: 'constructor' }),
      buildStation({ name: 'Incomplete', studyId: incompleteStudy.id }),
      buildStation({ name: 'Fast', studyId: fastStudy.id }),
    ];
    const { stations } = resolveWithStudies(buildLine({ elements }), [incompleteStudy, fastStudy]);
    expect(stations.map(({ station, problem }) => [station.name, problem])).toEqual([
      ['Empty', 'noSource'],
      ['Missing', 'missingStudy'],
      ['Incomplete', 'noCompleteCycle'],
      ['Fast', 'cycleOutOfRange'],
    ]);
  });

  it('divides the real cycle time by the parts per cycle and rounds it', () => {
    const study = buildStudy({ cyclesMs: [[10_000, 6_000, 4_000]] });
    const station = resolveLinkedStation(withRevisionFields(study, { partsPerCycle: 3 }));
    expect(station.cycleMs).toBe(6_667);
  });

  it('uses the time per unit on the standard basis: 34.2 s at 105 % with 12 % is 40.219 s', () => {
    const study = buildStudy({ stepNames: ['A', 'B'], cyclesMs: [[20_000, 14_200]] });
    const steps = study.revisions[0].steps.map((step) => ({ ...step, ratingPercent: 105 }));
    const ratedStudy = withRevisionFields(study, { steps, allowancePercent: 12 });
    const station = resolveLinkedStation(ratedStudy, { timeBasis: 'standard' });
    expect(station.cycleMs).toBe(40_219);
    expect(station.steps[0].durationMs).toBeCloseTo(23_520, 6);
  });

  it('reads an older revision while the current one has no complete cycle', () => {
    const study = buildStudy({ cyclesMs: [[1000, 2000, 3000]] });
    const newRevision = { ...buildStudy({ cyclesMs: [[9000]] }).revisions[0], number: 2 };
    const revisions = [...study.revisions, newRevision];
    const station = resolveLinkedStation({
      ...study,
      revisions,
      currentRevisionId: newRevision.id,
    });
    expect(station).toMatchObject({
      cycleMs: 6_000,
      source: { revision: { number: 1 }, isCurrentRevision: false },
    });
  });

  it('gives distinct step keys to two stations that link one study', () => {
    const study = buildStudy({ cyclesMs: [[1000, 2000, 3000]] });
    const elements = [buildStation({ studyId: study.id }), buildStation({ studyId: study.id })];
    const { stations } = resolveWithStudies(buildLine({ elements }), [study]);
    expect(new Set(stations.flatMap(({ steps }) => steps.map(({ key }) => key))).size).toBe(6);
  });
});

describe('takt', () => {
  it('is the shift less its breaks, divided by the demand', () => {
    const line = buildThreeStationLine({ breakMinutes: 30, demandPerShift: 600 });
    expect(resolveWithStudies(line).takt).toEqual({
      taktMs: 45_000,
      isMet: true,
      slackMs: 5_000,
      minimumStationCount: 3,
    });
  });

  it.each([
    [720, true],
    [721, false],
  ])('with a demand of %d in 8 h at 40 s is met: %s', (demandPerShift, isMet) => {
    expect(resolveWithStudies(buildThreeStationLine({ demandPerShift })).takt.isMet).toBe(isMet);
  });

  it('is absent without a demand', () => {
    expect(resolveWithStudies(buildThreeStationLine()).takt).toBeUndefined();
  });
});

describe('buildStationBars', () => {
  it('divides the steps by the parallel count and puts the stop share on top', () => {
    const plannedSteps = [buildPlannedStep('Clamp', 10_000), buildPlannedStep('Test', 20_000)];
    const station = buildStation({ parallel: 2, plannedSteps, stops: [buildStop()] });
    const [bar] = buildStationBars(resolveWithStudies(buildLine({ elements: [station] })));
    expect(bar.effectiveTimeMs).toBe(18_000);
    expect(bar.segments.map(({ kind, durationMs }) => [kind, durationMs])).toEqual([
      ['step', 5_000],
      ['step', 10_000],
      ['stops', 3_000],
    ]);
  });

  it('marks the bottleneck although a buffer precedes it', () => {
    const bars = buildStationBars(resolveWithStudies(buildBufferedLine()));
    expect(bars.map(({ isBottleneck }) => isBottleneck)).toEqual([false, false, true]);
  });
});
