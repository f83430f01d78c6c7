import escape from 'lodash/escape';
import { assertWithinLimit } from '@/domain/limits';
import { formatDate } from '@/locales/formatDate';
import { joinFacts } from '@/locales/formatText';
import type { PrintFonts } from '@/services/printing';
import type { LineReport } from '../model/lineReport';
import type { ReportContext } from '../model/reportContext';
import type { StudyReport } from '../model/studyReport';
import type { ReportTask } from '../reportTask';
import { createContentsPages, formatCover } from './frontMatter';
import { createLineChapter, type ChartImage } from './lineChapter';
import { PAGE } from './pageGeometry';
import { paginateBlocks, type Page } from './paginate';
import { createSectionContext } from './sectionContext';
import { createStudyChapter } from './studyChapter';
import { buildStyles } from './styles';

type PrintDocument = {
  title: string;
  /** Stands at the left of every page's header, opposite the chapter's title. */
  runningTitle: string;
  /** Counts as page 1, and shows no number. */
  coverHtml?: string;
  pages: readonly Page[];
};

const FIRST_STUDY_CHAPTER_NUMBER = 2;

async function formatDocument(
  { title, runningTitle, coverHtml, pages }: PrintDocument,
  fonts: PrintFonts,
  { t, language, createdAt }: ReportContext,
  task: ReportTask,
): Promise<string> {
  const coverPageCount = coverHtml ? 1 : 0;
  const pageCount = coverPageCount + pages.length;
  assertWithinLimit('pagesPerReport', pageCount);
  const appCreditHtml = `<b>${t('common.appName')}</b>&emsp;${formatDate(createdAt, language)}`;
  const formatPage = ({ chapterTitle, html }: Page, index: number): string => {
    const pageLabel = t('reports.document.pageOf', {
      pageNumber: coverPageCount + index + 1,
      pageCount,
    });
    const header = `<header><span>${escape(runningTitle)}</span><span>${escape(chapterTitle)}</span></header>`;
    const footer = `<footer><span>${appCreditHtml}</span><span>${pageLabel}</span></footer>`;
    return `<section class="page">${header}<main>${html}</main>${footer}</section>`;
  };
  const pagesHtml = await task.mapItems(pages, formatPage, 0);
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PAGE.widthPx}">
<title>${escape(title)}</title>
<style>${buildStyles(fonts)}</style>
</head>
<body>${coverHtml ?? ''}${pagesHtml.join('')}</body>
</html>`;
}

export async function buildStudyHtml(
  report: StudyReport,
  fonts: PrintFonts,
  context: ReportContext,
  task: ReportTask,
): Promise<string> {
  const { pages } = paginateBlocks(await createStudyChapter(report, context, task));
  const runningTitle = context.t('reports.document.studyReport');
  return formatDocument({ title: report.study.name, runningTitle, pages }, fonts, context, task);
}

export async function buildLineHtml(
  report: LineReport,
  { fonts, chartImage }: { fonts: PrintFonts; chartImage: ChartImage },
  context: ReportContext,
  task: ReportTask,
): Promise<string> {
  const lineContext = createSectionContext(context, report.unit, task);
  const { pages, entries } = paginateBlocks(
    await createLineChapter(report, chartImage, lineContext),
  );
  for (const [studyIndex, studyReport] of report.studyReports.entries()) {
    const number = String(FIRST_STUDY_CHAPTER_NUMBER + studyIndex);
    const entry = {
      anchorId: `chapter-${number}`,
      number,
      title: studyReport.study.name,
      isChapter: true,
    };
    entries.push({ ...entry, pageIndex: pages.length });
    pages.push(
      ...paginateBlocks(await createStudyChapter(studyReport, context, task, entry)).pages,
    );
    // Refuses before the remaining studies are laid out.
    assertWithinLimit('pagesPerReport', pages.length);
  }
  const printDocument = {
    title: report.line.name,
    runningTitle: joinFacts([context.t('reports.document.lineReport'), report.line.name]),
    coverHtml: formatCover(report, lineContext),
    pages: [...createContentsPages(entries, lineContext), ...pages],
  };
  return formatDocument(printDocument, fonts, context, task);
}
