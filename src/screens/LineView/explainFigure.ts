import type { ResolvedLine } from '@/domain/line/resolveLine';
import type { TaktAnalysis } from '@/domain/line/takt';
import { calculateWorkingTimeMs } from '@/domain/line/workingTime';
import { formatPercent } from '@/domain/numbers/formatNumber';
import { MS_PER_HOUR } from '@/domain/numbers/units';
import { shortenName } from '@/locales/formatText';
import { formatLongLeadTime, type LineFormat } from '@/locales/lineFormat';
import type { CalculationRow } from './CalculationTable';
import { listEffectiveTimeTerms } from './elementCalculation';

/** `terms` lead to `result`, which is the figure that `title` names. */
export type Explanation = {
  title: string;
  description: string;
  terms: CalculationRow[];
  result: string;
  resultNote?: string;
};

export function explainLineCycle(resolvedLine: ResolvedLine, format: LineFormat): Explanation {
  const { bottleneckIndex, lineCycleMs } = resolvedLine.analysis;
  const name = shortenName(resolvedLine.line.elements[bottleneckIndex].name);
  return {
    title: format.t('lines.explanations.lineCycle.title'),
    description: format.t('lines.explanations.lineCycle.description', { name }),
    terms: listEffectiveTimeTerms(resolvedLine, bottleneckIndex, format),
    result: format.formatTime(lineCycleMs),
  };
}

export function explainOutput({ analysis }: ResolvedLine, format: LineFormat): Explanation {
  const { t, formatTime, formatOutput } = format;
  return {
    title: t('lines.explanations.output.title'),
    description: t('lines.explanations.output.description'),
    terms: [
      { label: t('lines.explanations.output.hour'), value: formatTime(MS_PER_HOUR) },
      {
        operator: '÷',
        label: t('lines.explanations.lineCycle.title'),
        value: formatTime(analysis.lineCycleMs),
      },
    ],
    result: formatOutput(analysis.outputPerHour),
  };
}

export function explainBalance(
  { stations, analysis }: ResolvedLine,
  { t, language, formatTime }: LineFormat,
): Explanation {
  const { stationCount, lineCycleMs } = analysis;
  const stationRows = stations.map(({ station, elementIndex }, stationIndex): CalculationRow => ({
    operator: stationIndex > 0 ? '+' : undefined,
    label: station.name,
    value: formatTime(analysis.elements[elementIndex].effectiveTimeMs),
  }));
  return {
    title: t('lines.explanations.balance.title'),
    description: t('lines.explanations.balance.description'),
    terms: [
      ...stationRows,
      {
        operator: '=',
        label: t('lines.explanations.balance.sum'),
        value: formatTime(analysis.stationEffectiveSumMs),
      },
      {
        operator: '÷',
        label: `${t('lines.row.stationCount', { count: stationCount })} × ${formatTime(lineCycleMs)}`,
        value: formatTime(stationCount * lineCycleMs),
      },
    ],
    result: formatPercent(analysis.balanceRatio, 1, language),
  };
}

function listQueueRows(
  { line, analysis }: ResolvedLine,
  { t, formatTime }: LineFormat,
): CalculationRow[] {
  return line.elements.flatMap((element, elementIndex): CalculationRow[] => {
    const { queueMs, passageMs } = analysis.elements[elementIndex];
    if (element.type === 'station' || queueMs === 0) return [];
    const count = element.type === 'buffer' ? element.capacity : element.places;
    const product = `${t('lines.facts.places', { count })} × ${formatTime(analysis.lineCycleMs)}`;
    return [
      {
        operator: '+',
        label: t('lines.explanations.leadTime.queue', { name: element.name }),
        note: passageMs > 0 ? `${product} − ${formatTime(passageMs)}` : product,
        value: formatTime(queueMs),
      },
    ];
  });
}

export function explainLeadTime(resolvedLine: ResolvedLine, format: LineFormat): Explanation {
  const { t, language, formatTime } = format;
  const { leadTimeTerms, leadTimeMs } = resolvedLine.analysis;
  const longLeadTime = formatLongLeadTime(leadTimeMs, language);
  const { stationMs, handlingMs, transportMs } = leadTimeTerms;
  const transferRows = [
    { label: t('lines.explanations.leadTime.handling'), timeMs: handlingMs },
    { label: t('lines.explanations.leadTime.transport'), timeMs: transportMs },
  ]
    .filter(({ timeMs }) => timeMs > 0)
    .map(({ label, timeMs }): CalculationRow => ({
      operator: '+',
      label,
      value: formatTime(timeMs),
    }));
  return {
    title: t('lines.figures.leadTime'),
    description: t('lines.explanations.leadTime.description'),
    terms: [
      { label: t('lines.explanations.leadTime.stations'), value: formatTime(stationMs) },
      ...transferRows,
      ...listQueueRows(resolvedLine, format),
    ],
    result: formatTime(leadTimeMs),
    resultNote: longLeadTime && `${longLeadTime.value}\u00A0${longLeadTime.unit}`,
  };
}

export function explainTakt(
  { line }: ResolvedLine,
  { taktMs }: TaktAnalysis,
  { t, formatTime }: LineFormat,
): Explanation {
  return {
    title: t('lines.figures.takt'),
    description: t('lines.explanations.takt.description'),
    terms: [
      {
        label: t('lines.explanations.takt.workingTime'),
        value: formatTime(calculateWorkingTimeMs(line)),
      },
      { operator: '÷', label: t('lines.settings.demand'), value: String(line.demandPerShift) },
    ],
    result: formatTime(taktMs),
  };
}

export function explainMinimumStations(
  { analysis }: ResolvedLine,
  { taktMs, minimumStationCount }: TaktAnalysis,
  { t, formatTime }: LineFormat,
): Explanation {
  return {
    title: t('lines.figures.minimumStations'),
    description: t('lines.explanations.minimumStations.description'),
    terms: [
      {
        label: t('lines.explanations.minimumStations.work'),
        value: formatTime(analysis.leadTimeTerms.stationMs),
      },
      { operator: '÷', label: t('lines.figures.takt'), value: formatTime(taktMs) },
    ],
    result: String(minimumStationCount),
    resultNote: t('lines.explanations.minimumStations.roundedUp'),
  };
}
