import { getFlowRange } from '@/domain/line/elementTimes';
import { MS_PER_HOUR, MS_PER_MINUTE, UNIT_SYMBOLS } from '@/domain/numbers/units';
import { formatDate } from '@/locales/formatDate';
import { joinFacts, MISSING_VALUE } from '@/locales/formatText';
import type { LineReport } from '../model/lineReport';
import type { ReportContext } from '../model/reportContext';
import {
  buildElementHeaderRow,
  buildElementRows,
  buildStopRows,
  type SheetNames,
} from './overviewElements';
import {
  getElementAddress,
  getFigureAddress,
  OVERVIEW_ROW_KEYS,
  type ElementColumnKey,
  type OverviewRowKey,
} from './overviewLayout';
import {
  calculateColumnWidth,
  createDurationCells,
  createFormulaCell,
  createInputCell,
  createLabelledRow,
  createNoteRow,
  createSectionRow,
  createTextCell,
  createTitleRow,
  MISSING_VALUE_LITERAL,
  NUMBER_FORMATS,
  type Cell,
  type Row,
  type Sheet,
} from './sheet';

/** Of the columns after the two that hold names. */
const FIXED_COLUMN_WIDTHS = [32, ...new Array<number>(10).fill(14)];

type KeyFigure =
  'bottleneck' | 'bottleneckPosition' | 'lineCycle' | 'output' | 'balance' | 'leadTime' | 'takt';

function buildKeyFigureCells(report: LineReport, { t }: ReportContext): Record<KeyFigure, Cell> {
  const { line, analysis, takt, unit } = report;
  const durations = createDurationCells(unit);
  const getRange = (
    key: ElementColumnKey,
    firstIndex = 0,
    lastIndex = line.elements.length - 1,
  ): string => `${getElementAddress(key, firstIndex)}:${getElementAddress(key, lastIndex)}`;
  const flow = getFlowRange(line.elements);
  const [lineCycle, demand] = [getFigureAddress('lineCycle'), getFigureAddress('demand')];
  const isStation = `${getRange('type')},"${t('lines.types.station')}"`;
  const workingMs = `(${getFigureAddress('shiftHours')}*${MS_PER_HOUR}-${getFigureAddress('breakMinutes')}*${MS_PER_MINUTE})`;
  return {
    bottleneck: createFormulaCell(
      `INDEX(${getRange('element')},${getFigureAddress('bottleneckPosition')})`,
      line.elements[analysis.bottleneckIndex].name,
      NUMBER_FORMATS.general,
      'result',
    ),
    bottleneckPosition: createFormulaCell(
      `MATCH(MAX(${getRange('setsPace')}),${getRange('setsPace')},0)`,
      analysis.bottleneckIndex + 1,
      NUMBER_FORMATS.integer,
    ),
    lineCycle: durations.createFormula(
      `MAX(${getRange('effectiveTime', flow.firstIndex, flow.lastIndex)})`,
      analysis.lineCycleMs,
      'result',
    ),
    output: createFormulaCell(
      `${MS_PER_HOUR}/${durations.msPerCellUnit}/${lineCycle}`,
      analysis.outputPerHour,
      NUMBER_FORMATS.decimal,
    ),
    balance: createFormulaCell(
      `SUMIF(${isStation},${getRange('effectiveTime')})/(COUNTIF(${isStation})*${lineCycle})`,
      analysis.balanceRatio,
      NUMBER_FORMATS.percent,
    ),
    leadTime: durations.createFormula(
      `SUM(${getRange('passage')})+SUM(${getRange('queueTime')})`,
      analysis.leadTimeMs,
    ),
    takt: durations.createFormula(
      `IF(SUM(${demand})>0,${workingMs}/${demand}/${durations.msPerCellUnit},${MISSING_VALUE_LITERAL})`,
      takt?.taktMs,
    ),
  };
}

function buildSummaryRows(report: LineReport, context: ReportContext): Record<OverviewRowKey, Row> {
  const { t, settings, createdAt } = context;
  const { line, unit } = report;
  const keyFigureCells = buildKeyFigureCells(report, context);
  const createKeyFigureRow = (key: KeyFigure): Row =>
    createLabelledRow(t(`reports.line.${key}`), keyFigureCells[key]);
  return {
    title: createTitleRow(line.name),
    subtitle: createNoteRow(
      joinFacts([
        t('reports.document.lineReport'),
        formatDate(createdAt, context.language),
        t('reports.document.timesIn', { unit: UNIT_SYMBOLS[unit] }),
      ]),
    ),
    hint: createNoteRow(t('reports.document.inputHint')),
    keyFiguresSection: createSectionRow(t('reports.line.keyFigures')),
    bottleneck: createKeyFigureRow('bottleneck'),
    bottleneckPosition: createKeyFigureRow('bottleneckPosition'),
    lineCycle: createKeyFigureRow('lineCycle'),
    output: createKeyFigureRow('output'),
    balance: createKeyFigureRow('balance'),
    leadTime: createKeyFigureRow('leadTime'),
    takt: createKeyFigureRow('takt'),
    settingsSection: createSectionRow(t('reports.line.settings')),
    iqrFactor: createLabelledRow(
      t('reports.statistics.iqrFactor'),
      createInputCell(settings.iqrFactor),
    ),
    shiftHours: createLabelledRow(t('reports.line.shiftHours'), createInputCell(line.shiftHours)),
    breakMinutes: createLabelledRow(
      t('reports.line.breakMinutes'),
      createInputCell(line.breakMinutes),
    ),
    demand: createLabelledRow(t('reports.line.demand'), {
      value: line.demandPerShift ?? MISSING_VALUE,
      style: 'input',
    }),
    timeBasis: createLabelledRow(
      t('reports.line.timeBasis'),
      createTextCell(t(`lines.timeBases.${line.timeBasis}`), 'figure'),
    ),
    elementsSection: createSectionRow(t('reports.line.elements')),
    elementsHeader: buildElementHeaderRow(context),
  };
}

export function buildOverviewSheet(
  name: string,
  report: LineReport,
  sheetNameByStudyId: SheetNames,
  context: ReportContext,
): Sheet {
  const summaryRows = buildSummaryRows(report, context);
  const names = report.line.elements.map((element) => element.name);
  const lastIndex = names.length - 1;
  return {
    name,
    // Column B shows the name of whichever element is the bottleneck.
    columnWidths: [
      calculateColumnWidth(names, 28),
      calculateColumnWidth(names, 24),
      ...FIXED_COLUMN_WIDTHS,
    ],
    rows: [
      ...OVERVIEW_ROW_KEYS.map((rowKey) => summaryRows[rowKey]),
      ...buildElementRows(report, sheetNameByStudyId, context),
      ...buildStopRows(report, context),
    ],
    highlights: [
      {
        name: 'bottleneck',
        range: `${getElementAddress('element', 0)}:${getElementAddress('setsPace', lastIndex)}`,
        condition: `ROW()-${OVERVIEW_ROW_KEYS.length}=${getFigureAddress('bottleneckPosition')}`,
      },
    ],
  };
}
