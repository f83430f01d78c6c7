import sumBy from 'lodash/sumBy';
import { calculateStopShareMs, isLongerThan } from '@/domain/line/elementTimes';
import { MS_PER_HOUR } from '@/domain/numbers/units';
import type { LineReport } from '../model/lineReport';
import type { ReportContext } from '../model/reportContext';
import {
  ELEMENT_COLUMNS,
  getElementAddress,
  getElementRow,
  getFigureAddress,
  type ElementColumnKey,
} from './overviewLayout';
import {
  createDurationCells,
  createFormulaCell,
  createHeaderRow,
  createInputCell,
  createSectionRow,
  createTextCell,
  NUMBER_FORMATS,
  quoteSheetName,
  type Cell,
  type Row,
} from './sheet';
import { STUDY_ROW } from './studyLayout';

type ElementCells = Partial<Record<ElementColumnKey, Cell>>;

export type SheetNames = ReadonlyMap<string, string>;

const COLUMN_KEYS = Object.keys(ELEMENT_COLUMNS) as ElementColumnKey[];

/** Shows a mark for any positive rank, and nothing for 0. */
const PACE_RANK_FORMAT = '"◀";;';

/** The row of an element's first stop: after the elements, a section title and a header. */
function getFirstStopRow({ models }: LineReport, elementIndex: number): number {
  const earlierStopCount = sumBy(models.slice(0, elementIndex), ({ stops }) => stops.length);
  return getElementRow(models.length) + 2 + earlierStopCount;
}

function buildStationCycleCells(
  { line, stations, unit }: LineReport,
  elementIndex: number,
  sheetNameByStudyId: SheetNames,
  { t }: ReportContext,
): ElementCells {
  const durations = createDurationCells(unit);
  const [{ cycleMs, source }] = stations.filter((station) => station.elementIndex === elementIndex);
  const sheetName = source && sheetNameByStudyId.get(source.study.id);
  if (!source || !sheetName) {
    return {
      source: createTextCell(t('reports.line.knownCycle')),
      passage: durations.createInput(cycleMs),
    };
  }
  const getAddress = (row: number): string => `${quoteSheetName(sheetName)}!B${row}`;
  const timePerPart =
    line.timeBasis === 'standard'
      ? getAddress(STUDY_ROW.timePerUnit)
      : `${getAddress(STUDY_ROW.realCycle)}/${getAddress(STUDY_ROW.partsPerCycle)}`;
  const { msPerCellUnit } = createDurationCells(source.study.unit);
  // The app rounds to whole milliseconds. The inner ROUND keeps an exact half from falling short.
  const roundedMs = `ROUND(ROUND(${timePerPart}*${msPerCellUnit},6),0)`;
  return {
    source: { ...createTextCell(sheetName, 'link'), linkedSheetName: sheetName },
    passage: durations.createFormula(`${roundedMs}/${durations.msPerCellUnit}`, cycleMs),
  };
}

/** The inputs of an element, its passage time and its net time. */
function buildTypeCells(report: LineReport, elementIndex: number): ElementCells {
  const model = report.models[elementIndex];
  const { passageMs, netTimeMs } = report.analysis.elements[elementIndex];
  const durations = createDurationCells(report.unit);
  const [quantity, passage, handlingIn, handlingOut] = (
    ['quantity', 'passage', 'handlingIn', 'handlingOut'] as const
  ).map((columnKey) => getElementAddress(columnKey, elementIndex));
  const netTimeCell = durations.createFormula(`${passage}/${quantity}`, netTimeMs);
  switch (model.type) {
    case 'station':
      return { quantity: createInputCell(model.parallelCount), netTime: netTimeCell };
    case 'conveyor':
      return {
        quantity: createInputCell(model.slotCount),
        passage: durations.createInput(model.transportMs),
        netTime: netTimeCell,
      };
    case 'buffer':
      return {
        quantity: createInputCell(model.capacity),
        handlingIn: durations.createInput(model.handlingInMs),
        handlingOut: durations.createInput(model.handlingOutMs),
        passage: durations.createFormula(
          `IF(${quantity}=0,0,${handlingIn}+${handlingOut})`,
          passageMs,
        ),
        netTime: durations.createFormula(
          `IF(${quantity}=0,0,MAX(${handlingIn},${handlingOut},${passage}/${quantity}))`,
          netTimeMs,
        ),
      };
  }
}

function buildFlowCells(report: LineReport, elementIndex: number): ElementCells {
  const { models, analysis } = report;
  const { type, stops } = models[elementIndex];
  const { isInFlow, stopShareMs, effectiveTimeMs, queueMs } = analysis.elements[elementIndex];
  const durations = createDurationCells(report.unit);
  const getAddress = (key: ElementColumnKey): string => getElementAddress(key, elementIndex);
  const lineCycle = getFigureAddress('lineCycle');
  const firstStopRow = getFirstStopRow(report, elementIndex);
  const stopShares = `F${firstStopRow}:F${firstStopRow + stops.length - 1}`;
  const cells: ElementCells = {
    stopShare:
      stops.length > 0 ? durations.createFormula(`SUM(${stopShares})`, stopShareMs) : undefined,
    effectiveTime: durations.createFormula(
      `SUM(${getAddress('netTime')}:${getAddress('stopShare')})`,
      effectiveTimeMs,
    ),
  };
  if (!isInFlow) return cells;

  // The bottleneck is the first element with the highest rank, so in a tie a station wins.
  const rank = type === 'station' ? 2 : 1;
  cells.setsPace = createFormulaCell(
    `IF(${lineCycle}>${getAddress('effectiveTime')}*(1+1E-12),0,${rank})`,
    isLongerThan(analysis.lineCycleMs, effectiveTimeMs) ? 0 : rank,
    PACE_RANK_FORMAT,
  );
  cells.load = createFormulaCell(
    `${getAddress('effectiveTime')}/${lineCycle}`,
    effectiveTimeMs / analysis.lineCycleMs,
    NUMBER_FORMATS.percent,
  );
  if (type !== 'station') {
    const fullQueueTime = `MAX(0,${getAddress('quantity')}*${lineCycle}-${getAddress('passage')})`;
    const isUpstream = `${getFigureAddress('bottleneckPosition')}>${elementIndex + 1}`;
    cells.queueTime = durations.createFormula(`IF(${isUpstream},${fullQueueTime},0)`, queueMs);
  }
  return cells;
}

export function buildElementRows(
  report: LineReport,
  sheetNameByStudyId: SheetNames,
  context: ReportContext,
): Row[] {
  return report.line.elements.map(({ name, type }, elementIndex) => {
    const cells: ElementCells = {
      element: createTextCell(name),
      type: createTextCell(context.t(`lines.types.${type}`)),
      ...(type === 'station' &&
        buildStationCycleCells(report, elementIndex, sheetNameByStudyId, context)),
      ...buildTypeCells(report, elementIndex),
      ...buildFlowCells(report, elementIndex),
    };
    return { cells: COLUMN_KEYS.map((columnKey) => cells[columnKey] ?? createTextCell('')) };
  });
}

export function buildElementHeaderRow({ t }: ReportContext): Row {
  return createHeaderRow(
    COLUMN_KEYS.map((columnKey) => t(`reports.line.${columnKey}`)),
    3,
  );
}

/** Column D has the interval, E the duration and F the share that the stop adds to each part. */
export function buildStopRows(report: LineReport, { t }: ReportContext): Row[] {
  const durations = createDurationCells(report.unit);
  const rows = report.line.elements.flatMap(({ name, type, stops }, elementIndex) =>
    stops.map(({ kind, trigger, interval }, stopIndex): Row => {
      const model = report.models[elementIndex];
      const stop = model.stops[stopIndex];
      const row = getFirstStopRow(report, elementIndex) + stopIndex;
      const cycle = getElementAddress(type === 'station' ? 'passage' : 'netTime', elementIndex);
      const hourlyShare = `E${row}*${cycle}*${durations.msPerCellUnit}/(D${row}*${MS_PER_HOUR})`;
      const share = trigger === 'everyParts' ? `E${row}/D${row}` : hourlyShare;
      return {
        cells: [
          createTextCell(name),
          createTextCell(t(`lines.stop.kinds.${kind}`)),
          createTextCell(t(`reports.trigger.${trigger}`)),
          createInputCell(interval),
          durations.createInput(stop.durationMs),
          durations.createFormula(
            `IF(${getElementAddress('quantity', elementIndex)}=0,0,${share})`,
            calculateStopShareMs({ ...model, stops: [stop] }),
          ),
        ],
      };
    }),
  );
  if (rows.length === 0) return [];
  const titles = [
    t('reports.line.element'),
    t('reports.times.kind'),
    t('reports.line.trigger'),
    t('reports.line.interval'),
    t('reports.times.duration'),
    t('reports.line.stopShare'),
  ];
  return [createSectionRow(t('reports.line.stops')), createHeaderRow(titles, 3), ...rows];
}
