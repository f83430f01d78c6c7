import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import { putRow, type Database } from '@/domain/database';
import {
  copyLine,
  createLine,
  insertElement,
  moveElement,
  putElement,
  removeElement,
  type LineSettings,
} from '@/domain/line/lineEdits';
import type { Line, LineElement } from '@/domain/line/schema';
import type { Study } from '@/domain/study/schema';
import { getDatabase, updateDatabase } from './databaseStore';
import { createRecordContext } from './services';

export function saveLine(line: Line): Line {
  updateDatabase((database) => ({ ...database, lines: putRow(database.lines, line) }));
  return line;
}

export function updateLine(lineId: string, update: (line: Line) => Line): void {
  saveLine(update(getDatabase().lines[lineId]));
}

export function addLine(settings: LineSettings): Line {
  return saveLine(createLine(settings, createRecordContext()));
}

export function duplicateLine(lineId: string, name: string): Line {
  return saveLine(copyLine(getDatabase().lines[lineId], name, createRecordContext()));
}

export function updateLineSettings(lineId: string, settings: Partial<LineSettings>): void {
  updateLine(lineId, (line) => ({ ...line, ...settings }));
}

/** Removes the line together with its saved simulation runs. */
export function removeLine(database: Database, lineId: string): Database {
  return {
    ...database,
    lines: omit(database.lines, lineId),
    simRuns: omitBy(database.simRuns, (run) => run.lineId === lineId),
  };
}

export function deleteLine(lineId: string): void {
  updateDatabase((database) => removeLine(database, lineId));
}

export function saveLineElement(lineId: string, element: LineElement): void {
  updateLine(lineId, (line) => putElement(line, element));
}

export function appendStudyStation(lineId: string, { id: studyId, name }: Study): void {
  const id = createRecordContext().createId();
  saveLineElement(lineId, { id, type: 'station', name, studyId, parallel: 1, stops: [] });
}

export function insertLineElement(lineId: string, element: LineElement, index: number): void {
  updateLine(lineId, (line) => insertElement(line, element, index));
}

export function deleteLineElement(lineId: string, elementId: string): void {
  updateLine(lineId, (line) => removeElement(line, elementId));
}

export function moveLineElement(lineId: string, fromIndex: number, toIndex: number): void {
  updateLine(lineId, (line) => moveElement(line, fromIndex, toIndex));
}
