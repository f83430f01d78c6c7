import type { ReactNode } from 'react';
import type { Unit } from '@/domain/study/schema';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { Figure, type FigureProps } from './Figure';

type DurationProps = Omit<FigureProps, 'value' | 'unit'> & {
  /** Null shows a dash. */
  durationMs: number | null;
  unit: Unit;
  showsUnit?: boolean;
};

export function Duration({
  durationMs,
  unit,
  showsUnit = true,
  ...figureProps
}: DurationProps): ReactNode {
  const { formatValue, unitSymbol } = useDurationFormatter(unit);
  return (
    <Figure
      value={durationMs === null ? null : formatValue(durationMs)}
      unit={showsUnit ? unitSymbol : undefined}
      {...figureProps}
    />
  );
}
