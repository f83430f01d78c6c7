import sumBy from 'lodash/sumBy';
import { assertWithinLimit } from './limits';
import type { Line } from './line/schema';
import type { RecorderState } from './recorder/schema';
import { createDefaultSettings, type Language, type Settings } from './settings';
import type { SimRun } from './simulation/schema';
import type { Study } from './study/schema';

export type Table<Row> = Readonly<Record<string, Row>>;

/** All of the user's data. Immutable: an update replaces only the records that it changes. */
export type Database = {
  readonly settings: Settings;
  readonly studies: Table<Study>;
  readonly lines: Table<Line>;
  readonly simRuns: Table<SimRun>;
  readonly recorder: RecorderState;
};

export function createEmptyDatabase(language: Language): Database {
  return {
    settings: createDefaultSettings(language),
    studies: {},
    lines: {},
    simRuns: {},
    recorder: { lastSequenceNumber: 0 },
  };
}

export function putRow<Row extends { id: string }>(table: Table<Row>, row: Row): Table<Row> {
  return { ...table, [row.id]: row };
}

export function countTimeEntries(studies: Table<Study>): number {
  return sumBy(Object.values(studies), (study) =>
    sumBy(study.revisions, (revision) => revision.timeEntries.itemCount),
  );
}

/** Keeps one time free for a recording that can continue, because its next press is never dropped. */
export function assertTotalTimeLimit({ studies, recorder: { recording } }: Database): void {
  const reservedCount = recording && !recording.reachedLimit ? 1 : 0;
  assertWithinLimit('timesInTotal', countTimeEntries(studies) + reservedCount);
}
