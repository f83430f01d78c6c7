import type { Line, LineElement, PlannedStop } from '@/domain/line/schema';
import { convertSecondsToMs } from '@/domain/line/stationTime';
import { getStopDuration, getStopInterval } from '@/domain/line/stopUnits';
import { formatDurationWithUnit } from '@/domain/numbers/formatDuration';
import { formatNumber, formatTrimmedNumber } from '@/domain/numbers/formatNumber';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/numbers/units';
import type { Language } from '@/domain/settings';
import type { Unit } from '@/domain/study/schema';
import { joinFacts } from './formatText';
import { TRANSLATORS, type Translate } from './translate';

export type LineFormat = {
  t: Translate;
  language: Language;
  unit: Unit;
  /** With the unit's symbol. */
  formatTime: (durationMs: number) => string;
  /** An entered number, without trailing zeros. */
  formatValue: (value: number) => string;
  formatOutput: (outputPerHour: number) => string;
};

const MAX_VALUE_DECIMAL_COUNT = 4;

export function createLineFormat(unit: Unit, language: Language): LineFormat {
  return {
    t: TRANSLATORS[language],
    language,
    unit,
    formatTime: (durationMs) => formatDurationWithUnit(durationMs, unit, language),
    formatValue: (value) => formatTrimmedNumber(value, MAX_VALUE_DECIMAL_COUNT, language),
    formatOutput: (outputPerHour) =>
      formatTrimmedNumber(outputPerHour, outputPerHour < 10 ? 2 : 1, language),
  };
}

export function describeShift(line: Line, { t, formatValue }: LineFormat): string {
  return joinFacts([
    t('lines.facts.shift', { hours: formatValue(line.shiftHours) }),
    line.breakMinutes > 0 && t('lines.facts.breaks', { minutes: formatValue(line.breakMinutes) }),
    line.demandPerShift !== undefined && t('lines.facts.demand', { count: line.demandPerShift }),
    t(`lines.timeBases.${line.timeBasis}`),
  ]);
}

/** The element's own settings, without a station's source. */
export function listElementFacts(element: LineElement, { t, formatTime }: LineFormat): string[] {
  if (element.type === 'buffer' && element.capacity === 0) return [t('lines.facts.directTransfer')];
  const facts: string[] = [];
  if (element.type === 'station' && element.parallel > 1) {
    facts.push(t('lines.facts.machines', { count: element.parallel }));
  }
  if (element.type === 'buffer') {
    const handlingMs = convertSecondsToMs(element.handlingInS + element.handlingOutS);
    facts.push(t('lines.facts.places', { count: element.capacity }));
    if (handlingMs > 0) facts.push(t('lines.facts.handling', { time: formatTime(handlingMs) }));
  }
  if (element.type === 'conveyor') {
    facts.push(t('lines.facts.places', { count: element.places }));
    facts.push(formatTime(convertSecondsToMs(element.transportS)));
  }
  if (element.stops.length > 0) facts.push(t('lines.facts.stops', { count: element.stops.length }));
  return facts;
}

/** For example '5 min every 100 parts'. */
export function describeStop(
  stop: PlannedStop,
  elementType: LineElement['type'],
  { t, formatValue }: LineFormat,
): string {
  const interval = getStopInterval(stop);
  const duration = getStopDuration(stop);
  const description = t(`lines.stop.summaries.${interval.unit}`, {
    count: interval.value,
    interval: formatValue(interval.value),
    duration: `${formatValue(duration.value)}\u00A0${duration.unit}`,
  });
  const isPerMachine = elementType === 'station' && stop.trigger === 'everyHours';
  return isPerMachine ? t('lines.stop.perMachine', { description }) : description;
}

/** A long lead time uses the largest of these units whose `minMs` it reaches. */
const LEAD_TIME_UNITS = [
  { symbol: 'h', unitMs: MS_PER_HOUR, minMs: 100 * MS_PER_MINUTE },
  { symbol: 'min', unitMs: MS_PER_MINUTE, minMs: 100_000 },
];

/** Returns undefined for a lead time that is short enough for the line's own unit. */
export function formatLongLeadTime(
  leadTimeMs: number,
  language: Language,
): { value: string; unit: string } | undefined {
  const unit = LEAD_TIME_UNITS.find(({ minMs }) => leadTimeMs >= minMs);
  return unit && { value: formatNumber(leadTimeMs / unit.unitMs, 1, language), unit: unit.symbol };
}
