import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CardRow } from '@/components/CardRow';
import { Figure } from '@/components/Figure';
import { ListRow } from '@/components/ListRow';
import { RowMenuButton } from '@/components/RowMenuButton';
import type { LineResolution } from '@/domain/line/resolveLine';
import type { Line } from '@/domain/line/schema';
import { useLineFormat } from '@/hooks/useLineFormat';
import { useLineResolution } from '@/hooks/useLineResolution';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { shortenName } from '@/locales/formatText';
import type { Translate } from '@/locales/translate';
import { SPACE } from '@/theme/metrics';
import { LineThumbnail } from './LineThumbnail';

/** In a narrower window the name needs the space of the thumbnail and the station count. */
const MIN_WIDTH_FOR_THUMBNAIL = 360;

function describeResolution(resolution: LineResolution, t: Translate): string {
  if (resolution.status === 'noStation') return t('lines.problems.noStationTitle');
  if (resolution.status === 'missingTimes') {
    return t('lines.problems.missingTimesTitle', { count: resolution.stations.length });
  }
  const { name } = resolution.line.elements[resolution.analysis.bottleneckIndex];
  return t('lines.row.bottleneck', { name: shortenName(name) });
}

type LineRowProps = {
  line: Line;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (lineId: string) => void;
  onOpenMenu: (lineId: string) => void;
};

export const LineRow = memo(function LineRow({
  line,
  isFirst,
  isLast,
  onOpen,
  onOpenMenu,
}: LineRowProps): ReactNode {
  const { t, formatOutput } = useLineFormat();
  const { scaledWidth } = useScreenLayout();
  const isWide = scaledWidth >= MIN_WIDTH_FOR_THUMBNAIL;
  const resolution = useLineResolution(line);
  const resolvedLine = resolution.status === 'ready' ? resolution : undefined;
  const isTaktMissed = resolvedLine?.takt?.isMet === false;
  const problemIcon = resolution.status === 'noStation' ? 'git-commit' : 'alert-triangle';

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={line.name}
        subtitle={describeResolution(resolution, t)}
        icon={isWide && !resolvedLine ? problemIcon : undefined}
        leading={isWide && resolvedLine && <LineThumbnail resolvedLine={resolvedLine} />}
        onPress={() => onOpen(line.id)}
        onLongPress={() => onOpenMenu(line.id)}
        trailing={
          resolvedLine && (
            <View style={styles.result}>
              <Figure
                value={formatOutput(resolvedLine.analysis.outputPerHour)}
                unit={t('lines.perHour')}
                preset={isWide ? 'figureMedium' : 'figure'}
              />
              {isWide && (
                <AppText preset="caption" color="textMuted">
                  {t('lines.row.stationCount', { count: resolvedLine.stations.length })}
                </AppText>
              )}
            </View>
          )
        }
        action={<RowMenuButton name={line.name} onPress={() => onOpenMenu(line.id)} />}
      >
        {(line.isSample || isTaktMissed) && (
          <View style={styles.badges}>
            {line.isSample && <Badge label={t('common.sample')} />}
            {isTaktMissed && <Badge label={t('lines.row.taktMissed')} color="danger" />}
          </View>
        )}
      </ListRow>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs },
});
