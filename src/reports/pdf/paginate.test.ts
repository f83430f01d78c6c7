import { CONTENT } from './pageGeometry';
import { paginateBlocks } from './paginate';

function buildBlock(html, heightPx, fields = {}) {
  return { head: { html, heightPx }, spaceBeforePx: 0, ...fields };
}

function buildFirstBlock(freeHeightPx) {
  return buildBlock('first', CONTENT.heightPx - freeHeightPx, { chapterTitle: 'One' });
}

function buildTable(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    html: ` ${index + 1}`,
    heightPx: 100,
  }));
  return buildBlock('header', 20, { rows });
}

function getPageTexts(blocks) {
  return paginateBlocks(blocks).pages.map(({ html }) => html.replace(/(<[^>]*>)+/g, ' ').trim());
}

test('a block that fits exactly stays on the page', () => {
  expect(getPageTexts([buildFirstBlock(50), buildBlock('second', 50)])).toEqual(['first second']);
});

test('a long table repeats its header', () => {
  expect(getPageTexts([buildFirstBlock(320), buildTable(5)])).toEqual([
    'first header 1 2 3',
    'header 4 5',
  ]);
});

test('the last row takes the row before it to the next page', () => {
  expect(getPageTexts([buildFirstBlock(320), buildTable(4)])).toEqual([
    'first header 1 2',
    'header 3 4',
  ]);
});

test('a short table moves to the next page whole', () => {
  expect(getPageTexts([buildFirstBlock(200), buildTable(2)])).toEqual(['first', 'header 1 2']);
});

test('a heading moves with the block after it, and its entry follows', () => {
  const heading = buildBlock('heading', 30, {
    keepsWithNext: true,
    contentsEntry: { number: '1.1' },
  });
  const blocks = [buildFirstBlock(50), heading, buildBlock('text', 30)];
  expect(paginateBlocks(blocks).entries).toEqual([{ number: '1.1', pageIndex: 1 }]);
});

test('a chapter starts a page and names the pages that follow', () => {
  const blocks = [
    buildFirstBlock(900),
    buildBlock('second', 10, { chapterTitle: 'Two' }),
    buildTable(12),
  ];
  expect(paginateBlocks(blocks).pages.map(({ chapterTitle }) => chapterTitle)).toEqual([
    'One',
    'Two',
    'Two',
  ]);
});
