import { expect, test } from '@playwright/test';
import range from 'lodash/range';
import { buildStudy } from '@test/builders';
import {
  EDGE_CASE_NAMES,
  buildCyclesMs,
  buildLineOfStudies,
  editRevision,
  renderLineFile,
  renderStudyFile,
} from '@test/reportBuilders';
import { buildLargestLine, buildRichStudy, buildSimulatedExample } from '@test/reportExample';
import { createChromiumPrinting, readPdfInfo, readPdfPages, saveFile } from './tools';

const LINE_SECTION_COUNT = { example: 5, plain: 3 };

/** The studies differ in length, so that their chapters span from one to several pages. */
function buildThirtyStudyLine() {
  const studies = range(30).map((index) => {
    const stepNames = range(1 + ((index * 5) % 11)).map((stepIndex) => `Task ${stepIndex + 1}`);
    const cyclesMs = buildCyclesMs(
      2 + ((index * 17) % 60),
      stepNames.map(() => 3_000 + index * 10),
    );
    return buildStudy({ name: `Workplace ${index + 101}`, stepNames, cyclesMs });
  });
  return { line: buildLineOfStudies(studies), studies };
}

function buildEdgeCaseLine() {
  const cyclesMs = buildCyclesMs(
    5,
    EDGE_CASE_NAMES.map(() => 9_000_000),
  );
  const longNote = 'Überprüfungsverfahren WMW '.repeat(76);
  const studies = EDGE_CASE_NAMES.map((name) =>
    editRevision(
      buildStudy({
        name,
        unit: 'mmss',
        part: name,
        note: longNote,
        stepNames: EDGE_CASE_NAMES,
        cyclesMs,
      }),
      {
        allowancePercent: 5,
        addedEntries: [{ kind: 'special', stepIndex: 5, durationMs: 1_000, note: longNote }],
      },
    ),
  );
  return { line: buildLineOfStudies(studies, { name: EDGE_CASE_NAMES[5] }), studies };
}

function getOptions(page, language = 'en') {
  return { settings: { language }, createPrinting: (files) => createChromiumPrinting(page, files) };
}

async function printLine(page, fileName, example, language) {
  return saveFile(fileName, await renderLineFile(example, 'pdf', getOptions(page, language)));
}

function readContentsEntries(pages) {
  return pages
    .filter(([header]) => header.endsWith(' Contents'))
    .flatMap((lines) => lines.map((line) => /^([\d.]+) (.+) (\d+)$/.exec(line)).filter(Boolean))
    .map(([, number, title, pageNumber]) => ({ number, title, pageNumber: Number(pageNumber) }));
}

/** A chapter's title has a line of its own. A section's follows its number. */
function findHeadingPageNumber(pages, { number, title }) {
  const isHeading = (line) =>
    number.includes('.') ? line.startsWith(`${number} ${title}`) : line === title;
  return (
    1 +
    pages.findIndex(
      (lines, index) => index > 0 && !lines[0].endsWith(' Contents') && lines.some(isHeading),
    )
  );
}

/** Runs in the page. Returns the text of everything that does not fit its box. */
function findOverflowingTexts() {
  const hasOverflow = (element) =>
    element.scrollWidth > element.clientWidth + 1 ||
    (element.matches('.wrap, .block') && element.scrollHeight > element.clientHeight + 4);
  return [...document.querySelectorAll('.block, td, .tile div, .tile label, :not(th) > .wrap')]
    .filter(hasOverflow)
    .map((element) => element.textContent.slice(0, 80));
}

for (const [studyCount, buildExample, sectionCount] of [
  [3, buildSimulatedExample, LINE_SECTION_COUNT.example],
  [30, buildThirtyStudyLine, LINE_SECTION_COUNT.plain],
]) {
  test.describe(`a line of ${studyCount} studies`, () => {
    let filePath, pages, entries;

    test.beforeAll(async ({ browser }) => {
      filePath = await printLine(
        await browser.newPage(),
        `line-${studyCount}.pdf`,
        await buildExample(),
      );
      pages = readPdfPages(filePath);
      entries = readContentsEntries(pages);
    });

    test('the contents list the analysis, its sections and every study', () => {
      expect(entries).toHaveLength(1 + sectionCount + studyCount);
    });

    test('each contents entry names the page on which its heading stands', () => {
      const expectedEntries = entries.map((entry) => ({
        ...entry,
        pageNumber: findHeadingPageNumber(pages, entry),
      }));
      expect(entries).toEqual(expectedEntries);
    });

    test('each contents entry links to that page', () => {
      const destinations = [
        ...readPdfInfo(filePath, '-dests').matchAll(/^ *(\d+) .*"\w+-([\d-]+)"$/gm),
      ];
      const pageByNumber = destinations.map(([, page, anchor]) => [
        anchor.replace('-', '.'),
        Number(page),
      ]);
      const expectedPages = entries.map(({ number, pageNumber }) => [number, pageNumber]);
      expect(Object.fromEntries(pageByNumber)).toEqual(Object.fromEntries(expectedPages));
    });

    test('every page after the cover carries its own number', () => {
      const labels = pages.slice(1).map((lines) => /Page \d+ of \d+$/.exec(lines.at(-1))?.[0]);
      expect(labels).toEqual(
        range(2, pages.length + 1).map((number) => `Page ${number} of ${pages.length}`),
      );
    });

    test('the paper is A4', () => {
      expect(readPdfInfo(filePath)).toContain('(A4)');
    });
  });
}

for (const language of ['en', 'de']) {
  for (const [name, buildExample] of Object.entries({
    example: buildSimulatedExample,
    'edge-case': buildEdgeCaseLine,
    largest: buildLargestLine,
  })) {
    test(`no text of the ${name} line is cut off in '${language}'`, async ({ page }) => {
      await printLine(page, `line-${name}-${language}.pdf`, await buildExample(), language);
      expect(await page.evaluate(findOverflowingTexts)).toEqual([]);
    });
  }
}

test('names with special characters stay text', async ({ page }) => {
  await printLine(page, 'line-edge-case-en.pdf', buildEdgeCaseLine());
  expect(await page.locator('.entry.chapter .wrap').allTextContents()).toEqual([
    'Line analysis',
    ...EDGE_CASE_NAMES,
  ]);
});

test('a long table repeats its header on each page', async ({ page }) => {
  const study = buildStudy({ cyclesMs: buildCyclesMs(150, [5_000, 6_000, 7_000]) });
  const pages = readPdfPages(
    saveFile('study-long.pdf', await renderStudyFile(study, 'pdf', getOptions(page))),
  );
  const pagesWithTimes = pages.filter((lines) =>
    lines.some((line) => /^\d+( \S?\d+\.\d\d){4}$/.test(line)),
  );
  expect(pagesWithTimes.length).toBeGreaterThan(3);
  for (const lines of pagesWithTimes)
    expect(lines.join('\n')).toMatch(/^Cycle 1\. ?A 2\. ?B 3\. ?C Cycle sum$/m);
});

test('a study report embeds the four fonts of the app', async ({ page }) => {
  const bytes = await renderStudyFile(buildRichStudy(), 'pdf', getOptions(page));
  saveFile('study.pdf', bytes);
  const fontNames = new Set(bytes.toString('latin1').match(/(?<=\/FontName \/[A-Z]{6}\+)[\w-]+/g));
  expect([...fontNames].sort()).toEqual([
    'Archivo-Regular',
    'Archivo-SemiBold',
    'IBMPlexMono-Medium',
    'Oswald-SemiBold',
  ]);
});
