import { findOrderCycle, resolveWorkOrder, serializeWorkOrder } from './workOrder';

function buildTasks(keys) {
  return [...keys].map((key) => ({ key, isMachine: key === 'M', isFixed: key === 'F' }));
}

function buildWorkOrder(predecessorKeysByTask, isLockedByTask = {}) {
  return { predecessorKeysByTask, isLockedByTask };
}

describe('resolveWorkOrder', () => {
  it('makes each task follow the one before it by default', () => {
    expect(resolveWorkOrder(buildTasks('ABC'), undefined).predecessorsByTask).toEqual([
      [],
      [0],
      [1],
    ]);
  });

  it('locks machine steps and known cycles by default', () => {
    expect(resolveWorkOrder(buildTasks('AMF'), undefined).isLockedByTask).toEqual([
      false,
      true,
      true,
    ]);
  });

  it('unlocks a machine step but never a known cycle', () => {
    const workOrder = buildWorkOrder({}, { M: false, F: false });
    expect(resolveWorkOrder(buildTasks('MF'), workOrder).isLockedByTask).toEqual([false, true]);
  });

  it('keeps a choice when a step is inserted', () => {
    const { predecessorsByTask } = resolveWorkOrder(
      buildTasks('XABC'),
      buildWorkOrder({ C: ['A'] }),
    );
    expect(predecessorsByTask[3]).toEqual([1]);
  });

  it('restores the default when a chosen predecessor is deleted', () => {
    expect(resolveWorkOrder(buildTasks('BC'), buildWorkOrder({ C: ['A'] }))).toMatchObject({
      predecessorsByTask: [[], [0]],
      repairedTasks: [1],
    });
  });

  it('restores the default when reordering makes a choice circular', () => {
    expect(resolveWorkOrder(buildTasks('CBA'), buildWorkOrder({ C: ['A'] }))).toMatchObject({
      predecessorsByTask: [[], [0], [1]],
      repairedTasks: [0],
    });
  });
});

describe('serializeWorkOrder', () => {
  it('stores only what differs from the default', () => {
    const constraints = { predecessorsByTask: [[], [0], [0]], isLockedByTask: [true, true, false] };
    expect(serializeWorkOrder(buildTasks('AMC'), constraints)).toEqual(
      buildWorkOrder({ C: ['A'] }, { A: true }),
    );
  });
});

describe('findOrderCycle', () => {
  it('lists only the tasks of the cycle, in work order', () => {
    expect(findOrderCycle([[], [0, 3], [1], [2], [3]])).toEqual([1, 2, 3]);
  });
});
