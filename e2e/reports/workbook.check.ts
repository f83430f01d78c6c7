import { expect, test } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { read } from 'xlsx';
import { buildStudy } from '@test/builders';
import {
  buildBuffer,
  buildConveyor,
  buildLine,
  buildStation,
  buildStop,
  buildThreeStationLine,
} from '@test/lineBuilders';
import {
  EDGE_CASE_NAMES,
  buildLineOfStudies,
  editRevision,
  renderLineFile,
  renderStudyFile,
} from '@test/reportBuilders';
import { buildExampleLine, buildLargestLine, buildRichStudy } from '@test/reportExample';
import { findCell, listFormulaCells } from '@test/workbookReader';
import { recalculateWorkbooks, saveFile } from './tools';

const METHODS = ['mean', 'median', 'iqr'];
const UNITS = ['s', 'HM', 'mmss', 'TMU'];
const VARIANTS = METHODS.flatMap((method) => UNITS.map((unit) => ({ method, unit })));

/** Replaces a cell's stored value, as typing does, and leaves every cached result stale. */
function editCell(bytes, sheetNumber, address, value) {
  const parts = unzipSync(bytes);
  const partPath = `xl/worksheets/sheet${sheetNumber}.xml`;
  const pattern = new RegExp(`(<c r="${address}"[^>]*><v>)[^<]*`);
  expect(strFromU8(parts[partPath])).toMatch(pattern);
  parts[partPath] = strToU8(
    strFromU8(parts[partPath]).replace(pattern, (_, start) => start + value),
  );
  return zipSync(parts);
}

function isSameValue(value, expectedValue) {
  if (typeof value !== 'number' || typeof expectedValue !== 'number')
    return value === expectedValue;
  return Math.abs(value - expectedValue) <= 1e-9 * Math.abs(expectedValue) + 1e-15;
}

/** The cached values of `appBytes` are the app's own figures. */
function expectAppFigures(recalculatedWorkbook, appBytes) {
  const cells = listFormulaCells(read(appBytes));
  expect(cells.length).toBeGreaterThan(10);
  const differences = cells
    .map((cell) => ({
      ...cell,
      recalculated: recalculatedWorkbook.Sheets[cell.sheetName][cell.address]?.v,
    }))
    .filter(({ value, recalculated }) => !isSameValue(recalculated, value));
  expect(differences).toEqual([]);
}

async function expectReproduced(filePromises) {
  const files = await Promise.all(filePromises);
  recalculateWorkbooks(files).forEach((workbook, index) =>
    expectAppFigures(workbook, files[index]),
  );
}

function renderVariants(buildVariant) {
  return VARIANTS.map((variant) => renderStudyFile(buildVariant(variant), 'xlsx'));
}

test.describe('for every method and unit, LibreOffice reproduces the figures of', () => {
  test('a study with deleted, missing, skipped and rare times and a one-value step', () =>
    expectReproduced(renderVariants(buildRichStudy)));

  test('an empty study', () => expectReproduced(renderVariants(buildStudy)));

  test('a study whose extreme values lie exactly on the fences', () => {
    const cyclesMs = [[7_007], [10_007], [11_007], [12_007], [15_007]];
    return expectReproduced(
      renderVariants((variant) => buildStudy({ ...variant, stepNames: ['A'], cyclesMs })),
    );
  });

  test('a line, on real times in English and standard times in German', () =>
    expectReproduced(
      VARIANTS.flatMap(({ method, unit }, index) => {
        const { line, studies } = buildExampleLine({ method, unit });
        const standardLine = { ...line, timeBasis: 'standard' };
        const otherUnit = UNITS[(index + 1) % UNITS.length];
        return [
          renderLineFile({ line, studies }, 'xlsx', { settings: { defaultUnit: unit } }),
          renderLineFile({ line: standardLine, studies }, 'xlsx', {
            settings: { defaultUnit: otherUnit, language: 'de' },
          }),
        ];
      }),
    ));
});

test('LibreOffice reproduces a study without steps, and steps that once were rare', () => {
  const study = buildStudy({
    cyclesMs: [
      [1_000, 2_000, 3_000],
      [1_100, 'skipped', 3_300],
    ],
  });
  const addedEntries = [
    { stepIndex: 0, cycleIndex: 0, durationMs: 900 },
    { stepIndex: 2, durationMs: 2_800 },
  ];
  const steps = { 1: { frequency: { occurrenceCount: 1, cycleCount: 4 } } };
  const studies = [
    buildStudy({ mode: 'video', stepNames: [] }),
    editRevision(study, { addedEntries, steps }),
  ];
  return expectReproduced(studies.map((item) => renderStudyFile(item, 'xlsx')));
});

test('LibreOffice reproduces slow conveyors, ties, direct transfers and elements outside the flow', () => {
  const stops = [buildStop(), buildStop({ trigger: 'everyHours', interval: 1 })];
  const elementLists = [
    [
      buildStation(),
      buildBuffer({ handlingInS: 4, stops }),
      buildConveyor({ transportS: 200, stops }),
      buildStation(),
    ],
    [
      buildStation({ knownCycleS: 10 }),
      buildConveyor({ transportS: 90 }),
      buildStation({ name: 'Tie' }),
      buildStation(),
    ],
    [
      buildConveyor({ transportS: 900 }),
      buildStation(),
      buildBuffer({ capacity: 0, handlingInS: 50, stops }),
      buildStation({ knownCycleS: 31 }),
      buildBuffer(),
    ],
  ];
  return expectReproduced(
    elementLists.map((elements) => renderLineFile({ line: buildLine({ elements }) }, 'xlsx')),
  );
});

test('LibreOffice reproduces a line at the limits of elements, stops and steps', () =>
  expectReproduced([renderLineFile(buildLargestLine(), 'xlsx')]));

test('an edited raw time carries through to the overview, for every method and unit', async () => {
  const msPerCellUnit = { s: 1_000, HM: 600, mmss: 86_400_000, TMU: 36 };
  const renderLine = (variant, firstTimeMs) => {
    const cyclesMs = [firstTimeMs, 39_000, 41_000, 43_000, 38_000].map((timeMs) => [timeMs]);
    const study = buildStudy({ ...variant, name: 'Seal', stepNames: ['A'], cyclesMs });
    const elements = [
      buildStation({ name: 'Seal', studyId: study.id }),
      buildBuffer(),
      buildStation({ knownCycleS: 40 }),
    ];
    return renderLineFile({ line: buildLine({ elements }), studies: [study] }, 'xlsx');
  };
  const originalFiles = await Promise.all(VARIANTS.map((variant) => renderLine(variant, 36_000)));
  const editedFiles = originalFiles.map((bytes, index) => {
    const { address } = findCell(read(bytes), '1 Seal', 1, 'C');
    return editCell(bytes, 2, address, 45_000 / msPerCellUnit[VARIANTS[index].unit]);
  });
  for (const [index, workbook] of recalculateWorkbooks(editedFiles).entries()) {
    expect(findCell(read(originalFiles[index]), 'Overview', 'Bottleneck').v).toBe('Press');
    expect(findCell(workbook, 'Overview', 'Bottleneck').v).toBe('Seal');
    expectAppFigures(workbook, await renderLine(VARIANTS[index], 45_000));
  }
});

test('an edited IQR factor carries through to the overview', async () => {
  const cyclesMs = [10_000, 10_000, 11_000, 10_000, 15_000].map((timeMs) => [timeMs]);
  const studies = [buildStudy({ method: 'iqr', stepNames: ['A'], cyclesMs })];
  const bytes = await renderLineFile({ line: buildLineOfStudies(studies), studies }, 'xlsx');
  const { address } = findCell(read(bytes), 'Overview', 'IQR factor');
  const workbooks = recalculateWorkbooks([bytes, editCell(bytes, 1, address, 4)]);
  const lineCycles = workbooks.map(
    (workbook) => findCell(workbook, 'Overview', 'Line cycle time').v,
  );
  expect(lineCycles).toEqual([10.25, 11.2]);
});

test('the line of acceptance check 8 recalculates to 90 parts per hour and a balance of 77.1 %', async () => {
  const [workbook] = recalculateWorkbooks([
    await renderLineFile({ line: buildThreeStationLine() }, 'xlsx'),
  ]);
  const figures = ['Output per hour', 'Line balance'].map(
    (label) => findCell(workbook, 'Overview', label).w,
  );
  expect(figures).toEqual(['90.0', '77.1%']);
});

test.describe('a line with special characters in its names', () => {
  let bytes, workbook;

  test.beforeAll(async () => {
    const studies = EDGE_CASE_NAMES.map((name, index) =>
      buildStudy({ name, stepNames: [name], cyclesMs: [[20_000 - index]] }),
    );
    bytes = await renderLineFile({ line: buildLineOfStudies(studies), studies }, 'xlsx');
    [workbook] = recalculateWorkbooks([bytes]);
  });

  test('keeps every formula working', () => expectAppFigures(workbook, bytes));

  test('keeps every name as text', () => {
    const titles = workbook.SheetNames.slice(1).map((sheetName) => workbook.Sheets[sheetName].A1);
    expect(titles.map(({ v, f }) => [v, f])).toEqual(
      EDGE_CASE_NAMES.map((name) => [name, undefined]),
    );
  });

  test('links each station to its sheet', () => {
    const targets = Object.values(workbook.Sheets.Overview).flatMap((cell) => cell.l?.Target ?? []);
    const expectedTargets = workbook.SheetNames.slice(1).map(
      (name) => `#'${name.replaceAll("'", "''")}'!A1`,
    );
    expect(targets).toEqual(expectedTargets);
  });
});

test.afterAll(async () =>
  saveFile('line-3.xlsx', await renderLineFile(buildExampleLine(), 'xlsx')),
);
