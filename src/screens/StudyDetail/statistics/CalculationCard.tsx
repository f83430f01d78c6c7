import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { formatNumber, formatTrimmedNumber } from '@/domain/numbers/formatNumber';
import type { StandardTime } from '@/domain/study/analysis/standardTime';
import type { Revision, Unit } from '@/domain/study/schema';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { CalculationLine } from './CalculationLine';

type CalculationCardProps = {
  revision: Revision;
  realCycleMs: number | null;
  standardTime: StandardTime | null;
  unit: Unit;
  /** Shown under the result. */
  children: ReactNode;
};

/** From the real cycle time to the time per unit, line by line. */
export function CalculationCard({
  revision,
  realCycleMs,
  standardTime,
  unit,
  children,
}: CalculationCardProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatValue, unitSymbol } = useDurationFormatter(unit);
  const getFigure = (durationMs: number | null = null): { value: string | null; unit: string } => ({
    value: durationMs === null ? null : formatValue(durationMs),
    unit: unitSymbol,
  });
  const formatRate = (percent: number): string =>
    `${formatTrimmedNumber(percent, 2, language)}\u00A0%`;
  const { meanRatingPercent = null, partsPerHour = null } = standardTime ?? {};

  return (
    <Card style={styles.card}>
      <CalculationLine
        label={t('statistics.standardTime.observedTime')}
        {...getFigure(realCycleMs)}
      />
      <CalculationLine
        operator="×"
        label={t('statistics.standardTime.rating')}
        value={
          meanRatingPercent === null ? null : formatTrimmedNumber(meanRatingPercent, 2, language)
        }
        unit="%"
      />
      <Divider isInset={false} />
      <CalculationLine
        operator="="
        emphasis="subtotal"
        label={t('statistics.standardTime.basicTime')}
        {...getFigure(standardTime?.basicTimeMs)}
      />
      <CalculationLine
        operator="+"
        label={`${t('statistics.standardTime.allowance')} ${formatRate(revision.allowancePercent)}`}
        {...getFigure(standardTime?.allowanceMs)}
      />
      <CalculationLine
        operator="+"
        label={`${t('statistics.standardTime.recovery')} ${formatRate(revision.recoveryPercent)}`}
        {...getFigure(standardTime?.recoveryMs)}
      />
      {revision.partsPerCycle > 1 && (
        <>
          <Divider isInset={false} />
          <CalculationLine
            operator="="
            emphasis="subtotal"
            label={t('statistics.standardTime.timePerCycle')}
            {...getFigure(standardTime?.timePerCycleMs)}
          />
        </>
      )}
      <CalculationLine
        operator="÷"
        label={t('statistics.standardTime.partsPerCycle')}
        value={String(revision.partsPerCycle)}
      />
      <Divider isInset={false} />
      <CalculationLine
        operator="="
        emphasis="total"
        label={t('statistics.standardTime.timePerUnit')}
        {...getFigure(standardTime?.timePerUnitMs)}
      />
      <CalculationLine
        label={t('statistics.standardTime.partsPerHour')}
        value={partsPerHour === null ? null : formatNumber(partsPerHour, 1, language)}
      />
      <View style={styles.action}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  action: { marginTop: SPACE.xs },
});
