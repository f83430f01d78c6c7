import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { lineSchema } from '@/domain/line/schema';
import { createPagedList } from '@/domain/pagedList';
import { settingsSchema } from '@/domain/settings';
import { simRunSchema } from '@/domain/simulation/schema';
import {
  cycleSchema,
  revisionHeaderSchema,
  studyHeaderSchema,
  timeEntrySchema,
} from '@/domain/study/schema';
import { buildDatabase, createTestId } from './builders';
import { createSchemaArbitrary } from './schemaArbitrary';

// The schemas generate the fields; the functions here only make references and refinements hold.

const createRowsArbitrary = (schema, maxLength) =>
  fc.array(createSchemaArbitrary(schema), { maxLength, size: 'max' });
const assignNewId = (row) => ({ ...row, id: createTestId() });

/** Returns the ID of one of `rows`, unless the generated `reference` is absent. */
const selectId = (reference, rows, index) =>
  reference === undefined ? undefined : rows[index % rows.length]?.id;

function linkRevision([header, cycleRows, timeRows], revisionIndex) {
  const steps = header.steps.map(assignNewId);
  const cycles = cycleRows.map((cycle, index) => ({ ...assignNewId(cycle), index: 2 * index }));
  const timeEntries = timeRows.map((entry, index) => ({
    ...assignNewId(entry),
    cycleId: selectId(entry.cycleId, cycles, index),
    stepId: selectId(entry.stepId, steps, index),
  }));
  const stepId = selectId(header.unfinishedMeasurement, steps, 0);
  return {
    ...assignNewId(header),
    number: 2 * revisionIndex + 1,
    steps,
    unfinishedMeasurement: stepId && { ...header.unfinishedMeasurement, stepId },
    cycles: createPagedList(cycles),
    timeEntries: createPagedList(timeEntries),
  };
}

const revisionRowsArbitrary = fc.tuple(
  createSchemaArbitrary(revisionHeaderSchema),
  createRowsArbitrary(cycleSchema, 5),
  createRowsArbitrary(timeEntrySchema, 40),
);

const studyArbitrary = fc
  .tuple(
    createSchemaArbitrary(studyHeaderSchema),
    fc.array(revisionRowsArbitrary, { minLength: 1, maxLength: 2 }),
  )
  .map(([header, revisionRows]) => {
    const revisions = revisionRows.map(linkRevision);
    return { ...assignNewId(header), currentRevisionId: revisions[0].id, revisions };
  });

/** Every line numbers its elements alike, as a duplicated line does. */
function linkElement(element, index, studies) {
  const linked = { ...element, id: `element-${index}`, stops: element.stops.map(assignNewId) };
  if (element.type !== 'station') return linked;
  // Every second link keeps its generated ID, and so names a study that is missing.
  if (index % 2 === 0) linked.studyId = selectId(element.studyId, studies, index);
  if (!element.plannedSteps?.length) return { ...linked, plannedSteps: undefined };
  const plannedSteps = element.plannedSteps.map((step) => ({
    ...step,
    durationMs: 100 + (step.durationMs % 1e6),
  }));
  return { ...linked, plannedSteps, knownCycleS: sumBy(plannedSteps, 'durationMs') / 1000 };
}

function linkLine(line, studies) {
  return {
    ...assignNewId(line),
    shiftHours: Math.max(1, line.shiftHours),
    breakMinutes: line.breakMinutes % 59,
    elements: line.elements.map((element, index) => linkElement(element, index, studies)),
  };
}

function linkSimRun(run, lineId) {
  const { elements } = run.lineSnapshot;
  const elementIndex = elements.findIndex(({ model }) => model.type === 'station');
  const assignStationReferences = (rows, fields) =>
    elementIndex < 0 ? [] : rows.map((row) => ({ ...row, ...fields }));
  for (const stop of elements.flatMap(({ model }) => model.stops)) {
    stop.interval = Math.max(1, stop.interval);
  }
  return {
    ...assignNewId(run),
    lineId,
    failures: assignStationReferences(run.failures, { elementId: elements[elementIndex]?.id }),
    results: {
      ...run.results,
      stations: assignStationReferences(run.results.stations, { elementIndex }),
      fillLevels: assignStationReferences(run.results.fillLevels, { elementIndex }),
    },
  };
}

export const databaseArbitrary = fc
  .tuple(
    createSchemaArbitrary(settingsSchema),
    fc.array(studyArbitrary, { maxLength: 3 }),
    createRowsArbitrary(lineSchema, 3),
    createRowsArbitrary(simRunSchema, 2),
  )
  .map(([settings, studies, lineRows, runRows]) => {
    const lines = lineRows.map((line) => linkLine(line, studies));
    const simRuns = lines.length > 0 ? runRows.map((run) => linkSimRun(run, lines[0].id)) : [];
    return buildDatabase({ settings, studies, lines, simRuns });
  });
