import type { LineReport } from '../model/lineReport';
import type { ReportContext } from '../model/reportContext';
import type { StudyReport } from '../model/studyReport';
import type { ReportTask } from '../reportTask';
import { getFigureAddress } from './overviewLayout';
import { buildOverviewSheet } from './overviewSheet';
import { createSheetName, quoteSheetName } from './sheet';
import { buildStudySheet } from './studySheet';
import { writeWorkbook } from './writeWorkbook';

export async function buildStudyWorkbook(
  report: StudyReport,
  context: ReportContext,
  task: ReportTask,
): Promise<Uint8Array[]> {
  const sheet = await buildStudySheet(context.t('reports.study.study'), report, context, task);
  return writeWorkbook([sheet], task);
}

export async function buildLineWorkbook(
  report: LineReport,
  context: ReportContext,
  task: ReportTask,
): Promise<Uint8Array[]> {
  const overviewName = context.t('reports.document.overview');
  const overviewLink = {
    sheetName: overviewName,
    iqrFactorAddress: `${quoteSheetName(overviewName)}!${getFigureAddress('iqrFactor')}`,
  };
  const sheetNameByStudyId = new Map<string, string>();
  const studySheets = [];
  for (const [index, studyReport] of report.studyReports.entries()) {
    const sheetName = createSheetName(index + 1, studyReport.study.name);
    sheetNameByStudyId.set(studyReport.study.id, sheetName);
    studySheets.push(await buildStudySheet(sheetName, studyReport, context, task, overviewLink));
  }
  const overviewSheet = buildOverviewSheet(overviewName, report, sheetNameByStudyId, context);
  return writeWorkbook([overviewSheet, ...studySheets], task);
}
