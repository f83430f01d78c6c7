import sumBy from 'lodash/sumBy';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import type { SimRun } from '@/domain/simulation/schema';
import type { Revision, Study } from '@/domain/study/schema';
import type { TaskOptions } from '@/domain/task';
import type { Files } from '@/services/files';
import type { Services } from '@/services/services';
import { buildStudyCsv } from './csv/studyCsv';
import { buildLineReport, listLinkedRevisions } from './model/lineReport';
import type { ReportContext } from './model/reportContext';
import { buildStudyReport } from './model/studyReport';
import { buildLineHtml, buildStudyHtml } from './pdf/documents';
import type { ChartImage } from './pdf/lineChapter';
import { createReportTask, type ReportTask } from './reportTask';
import { buildLineWorkbook, buildStudyWorkbook } from './workbook/workbooks';

export type StudyFormat = 'pdf' | 'xlsx' | 'csv';

export type LineFormat = { extension: 'xlsx' } | { extension: 'pdf'; chartImage: ChartImage };

type ReportJob = TaskOptions & {
  path: string;
  context: ReportContext;
  services: Pick<Services, 'files' | 'printing'>;
};

/** The share of an export that reads the times. Writing the cells or printing is the rest. */
const BUILD_PROGRESS_RATIOS: Record<StudyFormat, number> = { pdf: 0.8, xlsx: 0.15, csv: 0.95 };

async function startTask(
  timeCount: number,
  format: StudyFormat,
  options: TaskOptions,
): Promise<ReportTask> {
  const task = createReportTask(options);
  task.startPhase(timeCount, BUILD_PROGRESS_RATIOS[format]);
  await task.yieldToEventLoop();
  return task;
}

async function writeChunks(
  chunks: readonly Uint8Array[],
  path: string,
  files: Files,
): Promise<void> {
  const writer = await files.openWriter(path);
  try {
    for (const chunk of chunks) await writer.appendBytes(chunk);
  } finally {
    await writer.close();
  }
}

export async function writeStudyReport(
  study: Study,
  revision: Revision,
  format: StudyFormat,
  job: ReportJob,
): Promise<void> {
  const { path, context } = job;
  const { files, printing } = job.services;
  const task = await startTask(revision.timeEntries.itemCount, format, job);
  const report = buildStudyReport(study, revision, context);
  if (format === 'pdf') {
    const html = await buildStudyHtml(report, await printing.loadFonts(), context, task);
    await task.yieldToEventLoop();
    await printing.printToPdf(html, path);
  } else {
    const buildFile = format === 'csv' ? buildStudyCsv : buildStudyWorkbook;
    await writeChunks(await buildFile(report, context, task), path, files);
  }
  // Throws if the export was cancelled during its last, indivisible step.
  await task.yieldToEventLoop();
}

export async function writeLineReport(
  resolvedLine: ResolvedLine,
  run: SimRun | undefined,
  format: LineFormat,
  job: ReportJob,
): Promise<void> {
  const { path, context } = job;
  const { files, printing } = job.services;
  const timeCount = sumBy(
    listLinkedRevisions(resolvedLine),
    ({ revision }) => revision.timeEntries.itemCount,
  );
  const task = await startTask(timeCount, format.extension, job);
  const report = await buildLineReport(resolvedLine, run, context, task);
  if (format.extension === 'pdf') {
    const assets = { fonts: await printing.loadFonts(), chartImage: format.chartImage };
    const html = await buildLineHtml(report, assets, context, task);
    await task.yieldToEventLoop();
    await printing.printToPdf(html, path);
  } else {
    await writeChunks(await buildLineWorkbook(report, context, task), path, files);
  }
  // Throws if the export was cancelled during its last, indivisible step.
  await task.yieldToEventLoop();
}
