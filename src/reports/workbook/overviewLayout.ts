import { numberRows } from './sheet';

/** The rows above the first element. */
export const OVERVIEW_ROW_KEYS = [
  'title',
  'subtitle',
  'hint',
  'keyFiguresSection',
  'bottleneck',
  'bottleneckPosition',
  'lineCycle',
  'output',
  'balance',
  'leadTime',
  'takt',
  'settingsSection',
  'iqrFactor',
  'shiftHours',
  'breakMinutes',
  'demand',
  'timeBasis',
  'elementsSection',
  'elementsHeader',
] as const;

export type OverviewRowKey = (typeof OVERVIEW_ROW_KEYS)[number];

const OVERVIEW_ROW = numberRows(OVERVIEW_ROW_KEYS);

export const ELEMENT_COLUMNS = {
  element: 'A',
  type: 'B',
  source: 'C',
  quantity: 'D',
  handlingIn: 'E',
  handlingOut: 'F',
  passage: 'G',
  netTime: 'H',
  stopShare: 'I',
  effectiveTime: 'J',
  queueTime: 'K',
  load: 'L',
  setsPace: 'M',
} as const;

export type ElementColumnKey = keyof typeof ELEMENT_COLUMNS;

export function getFigureAddress(rowKey: OverviewRowKey): string {
  return `$B$${OVERVIEW_ROW[rowKey]}`;
}

export function getElementRow(elementIndex: number): number {
  return OVERVIEW_ROW_KEYS.length + 1 + elementIndex;
}

export function getElementAddress(columnKey: ElementColumnKey, elementIndex: number): string {
  return `${ELEMENT_COLUMNS[columnKey]}${getElementRow(elementIndex)}`;
}
