import { buildConveyor, buildStation, buildStop } from '@test/lineBuilders';
import {
  buildLinkedLine,
  buildWorkspace,
  describePlan,
  NEW_STATION_CONTEXT,
} from '@test/rebalanceBuilders';
import { optimizePlan } from './optimizePlan';

const SHORTEST_CYCLE = { type: 'minCycleTime' };
const createTaktGoal = (taktS) => ({ type: 'minStationCount', taktMs: taktS * 1000 });

async function optimizeLine(elements, goal, constraintChanges = {}) {
  const { workspace, plan } = buildWorkspace(buildLinkedLine(elements));
  const constraints = { ...workspace.constraints, ...constraintChanges };
  const options = { ...NEW_STATION_CONTEXT, timeoutMs: 60_000 };
  const result = await optimizePlan({ ...workspace, constraints }, plan, goal, options);
  return { ...result, stations: result.plan && describePlan(workspace, result.plan) };
}

const PRESS = { name: 'Press', steps: { A: 10, B: 10, C: 10 } };
const LABEL = { name: 'Label', steps: { D: 10 } };

describe('the shortest cycle time', () => {
  it('evens out two stations', async () => {
    expect(await optimizeLine([PRESS, LABEL], SHORTEST_CYCLE)).toMatchObject({
      status: 'improved',
      isProvenOptimal: true,
      stations: ['Press: A B', 'Label: C D'],
    });
  });

  it('leaves a machine step at its station', async () => {
    const result = await optimizeLine([{ ...PRESS, machineSteps: ['C'] }, LABEL], SHORTEST_CYCLE);
    expect(result).toMatchObject({ status: 'unchanged', isProvenOptimal: true });
  });

  it('moves a step that nothing needs past a machine step', async () => {
    const result = await optimizeLine([{ ...PRESS, machineSteps: ['C'] }, LABEL], SHORTEST_CYCLE, {
      predecessorsByTask: [[], [0], [0], [2]],
    });
    expect(result.stations).toEqual(['Press: A C', 'Label: B D']);
  });

  it('moves no step into or across a known-cycle station', async () => {
    const oven = buildStation({ name: 'Oven', knownCycleS: 5 });
    expect((await optimizeLine([PRESS, oven, LABEL], SHORTEST_CYCLE)).status).toBe('unchanged');
  });

  it('loads parallel machines in proportion', async () => {
    const { stations } = await optimizeLine([PRESS, { ...LABEL, parallel: 3 }], SHORTEST_CYCLE);
    expect(stations).toEqual(['Press: A', 'Label: B C D']);
  });

  it.each([
    ['per part count', { trigger: 'everyParts', interval: 10, durationS: 200 }],
    ['per hour', { trigger: 'everyHours', interval: 1, durationS: 3600 }],
  ])('counts a stop %s, which would make Label take 40 s with C', async (_, stop) => {
    const label = { ...LABEL, stops: [buildStop(stop)] };
    expect((await optimizeLine([PRESS, label], SHORTEST_CYCLE)).status).toBe('unchanged');
  });

  it('moves nothing while a conveyor sets the line cycle time', async () => {
    const conveyor = buildConveyor({ places: 1, transportS: 35 });
    expect((await optimizeLine([PRESS, conveyor, LABEL], SHORTEST_CYCLE)).status).toBe('unchanged');
  });

  it('repairs an assignment that breaks the order, even at a longer cycle', async () => {
    const result = await optimizeLine(
      [
        { name: 'Press', steps: { A: 10 }, machineSteps: ['A'] },
        { name: 'Label', steps: { B: 10 } },
      ],
      SHORTEST_CYCLE,
      { predecessorsByTask: [[1], []] },
    );
    expect(result.stations).toEqual(['Press: A B', 'Label:']);
  });

  it('names the steps that locks keep in the wrong order', async () => {
    const result = await optimizeLine([PRESS, LABEL], SHORTEST_CYCLE, {
      predecessorsByTask: [[3], [0], [1], []],
      isLockedByTask: [true, false, false, true],
    });
    expect(result).toMatchObject({
      status: 'orderConflict',
      violation: { predecessor: 3, task: 0 },
    });
  });
});

describe('the fewest stations', () => {
  it('removes the station that takes the fewest moves', async () => {
    expect(await optimizeLine([PRESS, LABEL], createTaktGoal(40))).toMatchObject({
      isProvenOptimal: true,
      stations: ['Press: A B C D'],
    });
  });

  it('adds stations on both sides of a machine step', async () => {
    const press = { ...PRESS, machineSteps: ['B'] };
    const { stations } = await optimizeLine([press, LABEL], createTaktGoal(15));
    expect(stations).toEqual(['New 1: A', 'Press: B', 'New 2: C', 'Label: D']);
  });

  it('keeps a line that already has the fewest', async () => {
    expect((await optimizeLine([PRESS, LABEL], createTaktGoal(30))).status).toBe('unchanged');
  });

  it('gives a step longer than the takt to parallel machines', async () => {
    const elements = [
      { name: 'Press', steps: { A: 10, B: 30 } },
      { ...LABEL, parallel: 2 },
    ];
    const { stations } = await optimizeLine(elements, createTaktGoal(20));
    expect(stations).toEqual(['Press: A', 'Label: B D']);
  });

  it.each([
    ['a step', [{ name: 'Press', steps: { A: 5, B: 21 } }], { type: 'longTask', task: 1 }],
    [
      'a station between two locks',
      [{ ...PRESS, machineSteps: ['A', 'C'] }],
      { type: 'lockedStation', name: 'Press', effectiveTimeMs: 30_000 },
    ],
    [
      'a known-cycle station',
      [PRESS, buildStation({ name: 'Oven', knownCycleS: 50, parallel: 2 })],
      { type: 'fixedElement', name: 'Oven', effectiveTimeMs: 25_000 },
    ],
    [
      'a conveyor',
      [PRESS, buildConveyor({ places: 1, transportS: 35 }), LABEL],
      { type: 'fixedElement', name: 'Conveyor', effectiveTimeMs: 35_000 },
    ],
    [
      'two long steps with one station for them',
      [{ name: 'Press', steps: { A: 30, B: 30 }, parallel: 2 }],
      { type: 'competingTasks', tasks: [0, 1] },
    ],
  ])('names %s that prevents a takt of 20 s', async (_, elements, expectedObstacle) => {
    expect((await optimizeLine(elements, createTaktGoal(20))).obstacle).toEqual(expectedObstacle);
  });
});
