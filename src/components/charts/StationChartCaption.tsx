import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { UNIT_SYMBOLS } from '@/domain/numbers/units';
import type { Unit } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TAKT_STROKE } from './StationBarShapes';

type StationChartCaptionProps = {
  /** The chart in words, for screen readers. */
  summary: string;
  axisUnit: Unit;
  /** Names the dashed line and its value. */
  lineLabel: string;
  isLineOffScale: boolean;
};

export function StationChartCaption({
  summary,
  axisUnit,
  lineLabel,
  isLineOffScale,
}: StationChartCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={`${summary} ${lineLabel}`} style={styles.caption}>
      <AppText preset="micro" color="textMuted" style={styles.unit}>
        {t('lines.chart.perPart', {
          unit: axisUnit === 's' ? t('common.units.s') : UNIT_SYMBOLS[axisUnit],
        })}
      </AppText>
      <View style={styles.lineKey}>
        {isLineOffScale ? (
          <Icon name="arrow-up" size={12} />
        ) : (
          <Svg width={23} height={2}>
            <Path d="M0 1H23" stroke={colors.textPrimary} {...TAKT_STROKE} />
          </Svg>
        )}
        <AppText preset="figureMicro" style={styles.lineLabel}>
          {lineLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  unit: { flexGrow: 1 },
  lineKey: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, flexShrink: 1 },
  lineLabel: { flexShrink: 1 },
});
