import sumBy from 'lodash/sumBy';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { FigureStrip } from '@/components/FigureStrip';
import { Sheet } from '@/components/Sheet';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { formatPercentFigure } from '@/domain/numbers/formatNumber';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useLineFormat } from '@/hooks/useLineFormat';
import { formatLongLeadTime } from '@/locales/lineFormat';
import { BottleneckCard } from './BottleneckCard';
import { CalculationTable } from './CalculationTable';
import {
  explainBalance,
  explainLeadTime,
  explainLineCycle,
  explainMinimumStations,
  explainOutput,
  explainTakt,
  type Explanation,
} from './explainFigure';

/** The bottleneck and the key figures. Each opens its calculation. */
export function LineFigures({ resolvedLine }: { resolvedLine: ResolvedLine }): ReactNode {
  const format = useLineFormat();
  const { t, language, formatOutput } = format;
  const { formatValue, unitSymbol } = useDurationFormatter(format.unit);
  const [explanation, setExplanation] = useState<Explanation>();
  const { analysis, takt } = resolvedLine;
  const { leadTimeMs } = analysis;
  const machineCount = sumBy(resolvedLine.stations, ({ station }) => station.parallel);
  const longLeadTime = formatLongLeadTime(leadTimeMs, language);
  const showLineCycle = (): void => setExplanation(explainLineCycle(resolvedLine, format));

  return (
    <>
      <BottleneckCard resolvedLine={resolvedLine} onPress={showLineCycle} />
      <FigureStrip
        figures={[
          {
            label: t('lines.figures.lineCycle'),
            value: formatValue(analysis.lineCycleMs),
            unit: unitSymbol,
            onPress: showLineCycle,
          },
          {
            label: t('lines.figures.output'),
            value: formatOutput(analysis.outputPerHour),
            unit: t('lines.perHour'),
            onPress: () => setExplanation(explainOutput(resolvedLine, format)),
          },
          {
            label: t('lines.figures.balance'),
            value: formatPercentFigure(analysis.balanceRatio, language),
            unit: '%',
            onPress: () => setExplanation(explainBalance(resolvedLine, format)),
          },
          {
            label: t('lines.figures.leadTime'),
            value: longLeadTime?.value ?? formatValue(leadTimeMs),
            unit: longLeadTime?.unit ?? unitSymbol,
            onPress: () => setExplanation(explainLeadTime(resolvedLine, format)),
          },
        ]}
      />
      {takt && (
        <FigureStrip
          figures={[
            {
              label: t('lines.figures.takt'),
              value: formatValue(takt.taktMs),
              unit: unitSymbol,
              onPress: () => setExplanation(explainTakt(resolvedLine, takt, format)),
            },
            {
              label: t('lines.figures.minimumStations'),
              value: String(takt.minimumStationCount),
              unit: t('lines.figures.currentCount', { number: machineCount }),
              note:
                machineCount > analysis.stationCount ? t('lines.figures.parallelNote') : undefined,
              onPress: () => setExplanation(explainMinimumStations(resolvedLine, takt, format)),
            },
          ]}
        />
      )}
      {explanation && (
        <Sheet title={explanation.title} layout="fixed" onClose={() => setExplanation(undefined)}>
          <CalculationTable
            header={<AppText color="textSecondary">{explanation.description}</AppText>}
            rows={[
              ...explanation.terms,
              {
                operator: '=',
                label: explanation.title,
                value: explanation.result,
                note: explanation.resultNote,
              },
            ]}
          />
        </Sheet>
      )}
    </>
  );
}
