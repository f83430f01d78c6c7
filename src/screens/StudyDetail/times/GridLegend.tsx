import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getRowNamespace } from '@/components/times/cycleLabels';
import { INCOMPLETE_PREFIX, MARKER_ICONS, type TimeMarker } from '@/components/times/timeMarkers';
import { useTranslation } from '@/hooks/useTranslation';
import { MISSING_VALUE } from '@/locales/formatText';
import { SPACE } from '@/theme/metrics';

const LAP_MARKERS: TimeMarker[] = ['outlier', 'interrupted', 'corrected', 'typed', 'noted'];
const CYCLE_MARKERS: TimeMarker[] = [...LAP_MARKERS, 'skipped'];

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.item}>
      {children}
      <AppText preset="micro" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function GridLegend({ isStopwatch }: { isStopwatch: boolean }): ReactNode {
  const { t } = useTranslation();
  const symbols = [
    { symbol: MISSING_VALUE, label: t('times.markers.missing') },
    { symbol: INCOMPLETE_PREFIX, label: t('times.markers.incomplete') },
  ];
  return (
    <View style={styles.legend}>
      <View aria-hidden style={styles.items}>
        {(isStopwatch ? LAP_MARKERS : CYCLE_MARKERS).map((marker) => (
          <LegendItem key={marker} label={t(`times.markers.${marker}`)}>
            <Icon
              name={MARKER_ICONS[marker]}
              size={11}
              color={marker === 'outlier' || marker === 'interrupted' ? 'warning' : 'textSecondary'}
            />
          </LegendItem>
        ))}
        {!isStopwatch &&
          symbols.map(({ symbol, label }) => (
            <LegendItem key={symbol} label={label}>
              <AppText preset="figureMicro" color="textSecondary">
                {symbol}
              </AppText>
            </LegendItem>
          ))}
      </View>
      <AppText preset="caption" color="textMuted">
        {t(`${getRowNamespace(isStopwatch)}.hint`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.sm, paddingTop: SPACE.md, paddingHorizontal: SPACE.xs },
  items: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
