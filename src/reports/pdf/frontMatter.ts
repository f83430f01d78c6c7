import escape from 'lodash/escape';
import { formatDate } from '@/locales/formatDate';
import type { LineReport } from '../model/lineReport';
import { createChapterHeading, createKeyFigures, createWrappedText } from './blocks';
import { createLineKeyFigures } from './lineChapter';
import { CONTENT, TEXT_STYLES } from './pageGeometry';
import { paginateBlocks, type Fragment, type Page, type Pagination } from './paginate';
import type { SectionContext } from './sectionContext';

/** The first whose `maxLength` admits the line's name sets the cover's title. */
const COVER_TITLE_SIZES = [
  { maxLength: 40, fontSizePx: 60 },
  { maxLength: 90, fontSizePx: 40 },
  { maxLength: Infinity, fontSizePx: 26 },
];

const CONTENTS_TITLE_WIDTH_PX = CONTENT.widthPx - 100;
const COVER_PAGE_COUNT = 1;
const BAR_WIDTH_RATIO = 0.86;

/** The cover's picture is the line itself: one bar per station, as high as its effective time. */
function formatStationBars({ stations, analysis }: LineReport): string {
  const widthPercent = (100 / stations.length) * BAR_WIDTH_RATIO;
  const bars = stations.map(({ elementIndex }) => {
    const heightRatio = analysis.elements[elementIndex].effectiveTimeMs / analysis.lineCycleMs;
    const className = elementIndex === analysis.bottleneckIndex ? ' class="bottleneck"' : '';
    return `<i${className} style="width:${widthPercent.toFixed(2)}%;height:${(heightRatio * 100).toFixed(1)}%"></i>`;
  });
  return `<div class="skyline">${bars.join('')}</div>`;
}

export function formatCover(report: LineReport, context: SectionContext): string {
  const { t, language, createdAt } = context;
  const { line, analysis } = report;
  const titleSize = COVER_TITLE_SIZES.find(({ maxLength }) => line.name.length <= maxLength);
  const bottleneckName = line.elements[analysis.bottleneckIndex].name;
  return `<section class="page cover">
<div class="banner">
<div class="overline">${t('reports.document.lineReport')}</div>
<h1 class="wrap" style="font-size:${titleSize?.fontSizePx}px">${escape(line.name)}</h1>
${formatStationBars(report)}
</div>
<div class="summary">
<div class="overline">${t('reports.line.bottleneck')}</div>
<h2>${escape(bottleneckName)}</h2>
${createKeyFigures(createLineKeyFigures(report, context), false).head.html}
</div>
<footer><b>${t('common.appName')}</b><span>${t('reports.document.createdOn', { date: formatDate(createdAt, language) })}</span></footer>
</section>`;
}

function formatContentsRow(entry: Pagination['entries'][number], pageNumber: number): Fragment {
  const title = createWrappedText(entry.title, CONTENTS_TITLE_WIDTH_PX, TEXT_STYLES.contents);
  const heightPx = title.heightPx + (entry.isChapter ? 16 : 10);
  const className = entry.isChapter ? 'entry chapter' : 'entry';
  return {
    html: `<a class="${className}" href="#${entry.anchorId}" style="height:${heightPx}px"><b>${entry.number}</b>${title.html}<span>${pageNumber}</span></a>`,
    heightPx,
  };
}

/** The contents follow the cover and precede the pages that `entries` count from 0. */
export function createContentsPages(entries: Pagination['entries'], { t }: SectionContext): Page[] {
  const paginateContents = (firstBodyPageNumber: number): Page[] =>
    paginateBlocks([
      createChapterHeading(t('reports.document.contents'), t('reports.document.lineReport')),
      {
        head: { html: '', heightPx: 0 },
        rows: entries.map((entry) =>
          formatContentsRow(entry, firstBodyPageNumber + entry.pageIndex),
        ),
        spaceBeforePx: 24,
      },
    ]).pages;
  // No row's height depends on its page number, so a first pass gives the page count.
  return paginateContents(COVER_PAGE_COUNT + paginateContents(0).length + 1);
}
