import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { getStationNumber } from '@/domain/line/lineEdits';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { useLineFormat } from '@/hooks/useLineFormat';
import { joinFacts, type LineFormat } from '@/locales/lineFormat';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

/** A longer name is set smaller. */
const MAX_FEATURED_NAME_LENGTH = 20;

function describeTaktStatus(
  { takt, analysis }: ResolvedLine,
  { t, formatTime }: LineFormat,
): { text: string; icon: IconName; color: ColorName } {
  if (!takt) {
    const text = t('lines.view.pace', { time: formatTime(analysis.lineCycleMs) });
    return { text, icon: 'clock', color: 'textSecondary' };
  }
  const time = formatTime(Math.abs(takt.slackMs));
  const isDifferenceVisible = time !== formatTime(0);
  if (takt.isMet) {
    const key = isDifferenceVisible ? 'lines.view.taktMet' : 'lines.view.taktJustMet';
    return { text: t(key, { time }), icon: 'check', color: 'success' };
  }
  const key = isDifferenceVisible ? 'lines.view.taktMissed' : 'lines.view.taktJustMissed';
  return { text: t(key, { time }), icon: 'alert-circle', color: 'danger' };
}

type BottleneckCardProps = { resolvedLine: ResolvedLine; onPress: () => void };

export function BottleneckCard({ resolvedLine, onPress }: BottleneckCardProps): ReactNode {
  const format = useLineFormat();
  const { t } = format;
  const { line, analysis } = resolvedLine;
  const { name, type } = line.elements[analysis.bottleneckIndex];
  const position =
    type === 'station'
      ? t('lines.stationNumber', { number: getStationNumber(line, analysis.bottleneckIndex) })
      : t(`lines.types.${type}`);
  const { text, icon, color } = describeTaktStatus(resolvedLine, format);

  return (
    <ScalePressable
      aria-label={`${t('lines.row.bottleneck', { name })}. ${text}`}
      onPress={onPress}
    >
      <Card variant="highlighted">
        <AppText preset="label" color="textSecondary">
          {joinFacts([t('lines.view.bottleneck'), position])}
        </AppText>
        <AppText
          preset={name.length > MAX_FEATURED_NAME_LENGTH ? 'title' : 'featured'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </AppText>
        <View style={styles.status}>
          <Icon name={icon} size={14} color={color} />
          <AppText preset="caption" color={color} style={styles.statusText}>
            {text}
          </AppText>
        </View>
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  name: { marginVertical: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  statusText: { flex: 1 },
});
