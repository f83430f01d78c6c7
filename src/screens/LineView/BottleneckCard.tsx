import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ScalePressable } from '@/components/ScalePressable';
import { describeTaktStatus, TaktStatus } from '@/components/TaktStatus';
import { getStationNumber } from '@/domain/line/lineEdits';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { useLineFormat } from '@/hooks/useLineFormat';
import { joinFacts } from '@/locales/formatText';
import { SPACE } from '@/theme/metrics';

/** A longer name is set smaller. */
const MAX_FEATURED_NAME_LENGTH = 20;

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
  const { text } = describeTaktStatus(resolvedLine, format);

  return (
    <ScalePressable
      aria-label={`${t('lines.row.bottleneck', { name })}. ${text}`}
      onPress={onPress}
    >
      <Card variant="highlighted">
        <View style={styles.heading}>
          <AppText preset="label" color="textSecondary" style={styles.label}>
            {joinFacts([t('lines.view.bottleneck'), position])}
          </AppText>
          {line.isSample && <Badge label={t('common.sample')} />}
        </View>
        <AppText
          preset={name.length > MAX_FEATURED_NAME_LENGTH ? 'title' : 'featured'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </AppText>
        <TaktStatus resolvedLine={resolvedLine} />
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
  name: { marginVertical: 2 },
});
