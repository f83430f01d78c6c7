import { listLineTasks } from '@/domain/balance/lineTasks';
import { createOriginalPlan, listStations } from '@/domain/balance/plan';
import { resolveWorkOrder } from '@/domain/balance/workOrder';
import { resolveLine } from '@/domain/line/resolveLine';
import { buildDatabase, buildStudy, createTestId } from './builders';
import { buildLine, buildStation } from './lineBuilders';

function buildLinkedStudy(name, steps, machineSteps) {
  const cyclesMs = [Object.values(steps).map((durationS) => Math.round(durationS * 1000))];
  const study = buildStudy({ name, stepNames: Object.keys(steps), cyclesMs });
  const [revision] = study.revisions;
  const revisionSteps = revision.steps.map((step) => ({
    ...step,
    isMachine: machineSteps.includes(step.name),
  }));
  return { ...study, revisions: [{ ...revision, steps: revisionSteps }] };
}

/**
 * A database with one line. An element with `steps`, given as seconds by name, becomes a station
 * linked to a new study; any other element is used as it is.
 */
export function buildLinkedLine(elementFields, lineFields = {}) {
  const studies = [];
  const elements = elementFields.map(({ steps, machineSteps = [], ...fields }) => {
    if (!steps) return fields;
    const study = buildLinkedStudy(fields.name, steps, machineSteps);
    studies.push(study);
    return buildStation({ ...fields, studyId: study.id });
  });
  const line = buildLine({ elements, ...lineFields });
  return { line, database: buildDatabase({ studies, lines: [line] }) };
}

/** The workspace and original plan of a result of `buildLinkedLine`. */
export function buildWorkspace({ line, database: { studies, settings } }) {
  const original = resolveLine(line, studies, settings);
  const tasks = listLineTasks(original);
  const workspace = { line, settings, tasks, constraints: resolveWorkOrder(tasks, undefined) };
  return { original, workspace, plan: createOriginalPlan(line, tasks) };
}

export const NEW_STATION_CONTEXT = {
  createId: createTestId,
  formatName: (number) => `New ${number}`,
};

/** For example `['Press: A B', 'Label: C']`. */
export function describePlan({ tasks }, plan) {
  return listStations(plan).map(({ id, name }) =>
    [
      `${name}:`,
      ...tasks.filter((_, task) => plan.stationIdByTask[task] === id).map((task) => task.name),
    ].join(' '),
  );
}

/** Independent steps with irregular times: the solver finds no proof before its timeout. */
export function buildLooseLine(stationCount = 20, stepCount = 3) {
  const stations = Array.from({ length: stationCount }, (_, stationIndex) => ({
    name: `Station ${stationIndex + 1}`,
    steps: Object.fromEntries(
      Array.from({ length: stepCount }, (__, stepIndex) => {
        const task = stationIndex * stepCount + stepIndex;
        return [`Step ${task + 1}`, (40_000 + ((task ** 3 * 7_919) % 90_001)) / 1000];
      }),
    ),
  }));
  const linkedLine = buildLinkedLine(stations);
  const keys = buildWorkspace(linkedLine).workspace.tasks.map(({ key }) => [key, []]);
  const workOrder = { predecessorKeysByTask: Object.fromEntries(keys), isLockedByTask: {} };
  const line = { ...linkedLine.line, workOrder };
  return { line, database: { ...linkedLine.database, lines: { [line.id]: line } } };
}
