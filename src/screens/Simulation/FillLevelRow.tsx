import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Path } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { hasHeldParts } from '@/domain/simulation/recorders';
import type { FillLevels, SimRun } from '@/domain/simulation/schema';
import { getSlotCount } from '@/domain/simulation/stage';
import { useTranslation } from '@/hooks/useTranslation';
import { describeFillLevels } from '@/locales/describeSimRun';
import { applyAlpha } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { createStepAreaPath } from './chartGeometry';
import { PeriodChart } from './PeriodChart';
import { RowHeading } from './RowHeading';

const PLOT_HEIGHT = 56;

type FillLevelRowProps = { run: SimRun; levels: FillLevels };

/** The strong area is each bucket's lowest level, and the faint one above it the highest. */
export const FillLevelRow = memo(function FillLevelRow({
  run,
  levels,
}: FillLevelRowProps): ReactNode {
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const { name, model } = run.lineSnapshot.elements[levels.elementIndex];
  const capacity = getSlotCount(model);
  const summary = describeFillLevels(levels, language);
  const [areaColor] = colors.chartSeries;

  return (
    <View style={styles.row}>
      <RowHeading name={name} note={t('lines.facts.places', { count: capacity })} />
      {hasHeldParts(levels) && (
        <PeriodChart
          setup={run}
          height={PLOT_HEIGHT}
          summary={`${name}: ${summary}`}
          renderPlot={(size) => (
            <>
              <Line x2={size.width} stroke={colors.divider} />
              <Path
                d={createStepAreaPath(levels.maxPartCounts, capacity, size)}
                fill={applyAlpha(areaColor, 0.25)}
              />
              <Path
                d={createStepAreaPath(levels.minPartCounts, capacity, size)}
                fill={applyAlpha(areaColor, 0.6)}
              />
            </>
          )}
        />
      )}
      <AppText preset="caption" color="textSecondary">
        {summary}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
