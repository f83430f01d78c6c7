import { buildStation } from '@test/lineBuilders';
import { buildLinkedLine, buildWorkspace } from '@test/rebalanceBuilders';
import { createMoveCheck } from './violations';

const { workspace, plan } = buildWorkspace(
  buildLinkedLine([
    { name: 'Press', steps: { A: 1, B: 1, C: 1 }, machineSteps: ['A'] },
    { name: 'Label', steps: { D: 1, E: 1 } },
    buildStation({ name: 'Oven' }),
  ]),
);
const [A, B, C, D, E, OVEN] = workspace.tasks.keys();
const [press, label, oven] = plan.elements.keys();

describe('createMoveCheck', () => {
  it.each([
    ['allows the last step to move on', [C], label, null],
    ['allows consecutive steps to move together', [B, C], label, null],
    ['refuses to pass a successor', [B], label, { type: 'order', predecessor: B, task: C }],
    ['refuses to pass a predecessor', [E], press, { type: 'order', predecessor: D, task: E }],
    ['refuses to move a locked step', [A, B, C], label, { type: 'locked', task: A }],
    ['refuses a known-cycle station', [E], oven, { type: 'fixedStation', task: OVEN }],
  ])('%s', (_, tasks, stationIndex, expectedRefusal) => {
    const findRefusal = createMoveCheck(workspace.tasks, workspace.constraints, plan, tasks);
    expect(findRefusal(stationIndex)).toEqual(expectedRefusal);
  });
});
