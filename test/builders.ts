import { createEmptyDatabase } from '@/domain/database';
import { appendTime, getTimeKind } from '@/domain/study/appendTime';
import { createStudy, replaceRevision } from '@/domain/study/study';

let idCount = 0;

/** Returns a unique ID with the length and form of a UUID. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const TEST_CONTEXT = { createId: createTestId, createdAt: '2027-01-04T08:00:00.000Z' };

/**
 * `cyclesMs` has one row per cycle and one cell per step: a duration, 'skipped', or null for a
 * missing time. The other options override the study's fields.
 */
export function buildStudy({ stepNames = ['A', 'B', 'C'], cyclesMs = [], ...fields } = {}) {
  const study = createStudy(
    { name: 'Press bearing', mode: 'time', unit: 's', method: 'mean', stepNames, ...fields },
    TEST_CONTEXT,
  );
  let revision = study.revisions[0];
  let endMs = 0;
  cyclesMs.forEach((cells, cycleIndex) => {
    cells.forEach((cell, stepIndex) => {
      if (cell === null) return;
      const kind = cell === 'skipped' ? cell : getTimeKind(study.mode);
      const durationMs = cell === 'skipped' ? 0 : cell;
      const startMs = endMs;
      endMs += durationMs;
      const entry = { stepId: revision.steps[stepIndex].id, kind, durationMs, startMs, endMs };
      revision = appendTime(revision, cycleIndex, entry, createTestId);
    });
  });
  return replaceRevision(study, revision);
}

export function buildOneStepStudy(valuesMs, fields = {}) {
  const cyclesMs = valuesMs.map((valueMs) => [valueMs]);
  return buildStudy({ stepNames: ['A'], cyclesMs, ...fields });
}

function createTable(rows) {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

export function buildDatabase({ studies = [], lines = [], simRuns = [], settings = {} } = {}) {
  const database = createEmptyDatabase('en');
  return {
    ...database,
    settings: { ...database.settings, ...settings },
    studies: createTable(studies),
    lines: createTable(lines),
    simRuns: createTable(simRuns),
  };
}
