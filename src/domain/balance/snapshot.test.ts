import { buildBuffer, buildStation, buildStop } from '@test/lineBuilders';
import { buildLinkedLine, buildWorkspace, NEW_STATION_CONTEXT } from '@test/rebalanceBuilders';
import { lineSchema } from '../line/schema';
import { addStation, moveTasks } from './plan';
import { findUnsavableStation } from './snapshot';
import { resolvePlan } from './workspace';

function buildFixture(pressSteps = { A: 10, B: 20 }) {
  const fixture = buildWorkspace(
    buildLinkedLine([
      { name: 'Press', steps: pressSteps, parallel: 2, stops: [buildStop()] },
      buildBuffer(),
      { name: 'Label', steps: { C: 5 } },
      buildStation({ name: 'Oven', knownCycleS: 12 }),
    ]),
  );
  return { ...fixture, labelId: fixture.plan.elements[2].id };
}

describe('the snapshot of a plan', () => {
  it('has the figures of the line until a task moves, even with fractions of a millisecond', () => {
    const { original, workspace, plan } = buildFixture({ A: 10.0004, B: 10.0004, X: 10.0004 });
    expect(resolvePlan(workspace, plan).analysis).toEqual(original.analysis);
  });

  it('has known-cycle stations with their planned steps', () => {
    const { workspace, plan, labelId } = buildFixture();
    const { line } = resolvePlan(workspace, moveTasks(plan, [1], labelId));
    expect(line.elements[2]).toMatchObject({
      studyId: undefined,
      knownCycleS: 25,
      plannedSteps: [
        { name: 'B', durationMs: 20_000 },
        { name: 'C', durationMs: 5_000 },
      ],
    });
  });

  it('is a valid stored line', () => {
    const { workspace, plan, labelId } = buildFixture();
    const { line } = resolvePlan(workspace, moveTasks(plan, [1], labelId));
    expect(lineSchema.safeParse(line).error).toBeUndefined();
  });

  it('leaves out a station without tasks', () => {
    const { workspace, plan, labelId } = buildFixture();
    const extended = addStation(plan, { stationId: labelId, side: 'after' }, NEW_STATION_CONTEXT);
    const { elements } = resolvePlan(workspace, extended).line;
    expect(elements.map(({ name }) => name)).toEqual(['Press', 'Buffer', 'Label', 'Oven']);
  });

  it('lists the steps of a station in the order of work', () => {
    const { workspace, plan } = buildFixture();
    const constraints = { ...workspace.constraints, predecessorsByTask: [[1], [], [0], [2]] };
    const [press] = resolvePlan({ ...workspace, constraints }, plan).line.elements;
    expect(press.plannedSteps.map(({ name }) => name)).toEqual(['B', 'A']);
  });

  it('cannot be saved with a station under 0.1 s', () => {
    const { workspace, plan, labelId } = buildFixture({ A: 0.05, B: 20 });
    const { line } = resolvePlan(workspace, moveTasks(plan, [1], labelId));
    expect(findUnsavableStation(line).name).toBe('Press');
  });
});
