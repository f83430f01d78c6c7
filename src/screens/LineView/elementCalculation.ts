import type { ResolvedLine } from '@/domain/line/resolveLine';
import { describeStop, type LineFormat } from '@/locales/lineFormat';
import type { CalculationRow } from './CalculationTable';

function listNetTimeRows(
  { models, analysis }: ResolvedLine,
  elementIndex: number,
  { t, formatTime }: LineFormat,
): CalculationRow[] {
  const model = models[elementIndex];
  const { passageMs, netTimeMs } = analysis.elements[elementIndex];
  const value = formatTime(passageMs);
  switch (model.type) {
    case 'station':
      return [
        { label: t('lines.element.cycle'), value },
        { operator: '÷', label: t('lines.element.parallel'), value: String(model.parallelCount) },
      ];
    case 'conveyor':
      return [
        { label: t('lines.element.transport'), value },
        { operator: '÷', label: t('lines.element.places'), value: String(model.slotCount) },
      ];
    case 'buffer': {
      const note = t('lines.detail.bufferNote', {
        inTime: formatTime(model.handlingInMs),
        outTime: formatTime(model.handlingOutMs),
      });
      const label = t('lines.detail.timePerPart');
      return [{ label, note: netTimeMs > 0 ? note : undefined, value: formatTime(netTimeMs) }];
    }
  }
}

/** Empty if the element's stops add nothing. */
export function listStopShareRows(
  { line, analysis }: ResolvedLine,
  elementIndex: number,
  format: LineFormat,
): CalculationRow[] {
  const { type, stops } = line.elements[elementIndex];
  const { stopShareMs } = analysis.elements[elementIndex];
  if (stopShareMs === 0) return [];
  const note = stops.map((stop) => describeStop(stop, type, format)).join('\n');
  const label = format.t('lines.chart.stopShare');
  return [{ operator: '+', label, note, value: format.formatTime(stopShareMs) }];
}

/** The terms of an element's effective time, without the result. */
export function listEffectiveTimeTerms(
  resolvedLine: ResolvedLine,
  elementIndex: number,
  format: LineFormat,
): CalculationRow[] {
  return [
    ...listNetTimeRows(resolvedLine, elementIndex, format),
    ...listStopShareRows(resolvedLine, elementIndex, format),
  ];
}
