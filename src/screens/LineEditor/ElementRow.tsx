import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DragHandle } from '@/components/DragHandle';
import { Duration } from '@/components/Duration';
import { ELEMENT_ICONS } from '@/components/elementIcons';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { calculateEffectiveTimeMs } from '@/domain/line/elementTimes';
import { createElementModel } from '@/domain/line/resolveLine';
import type { Line, LineElement } from '@/domain/line/schema';
import { resolveStationTime, type StationTimeResult } from '@/domain/line/stationTime';
import { useLineFormat } from '@/hooks/useLineFormat';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { joinFacts, shortenName } from '@/locales/formatText';
import { listElementFacts, type LineFormat } from '@/locales/lineFormat';
import { useDatabase } from '@/store/databaseStore';
import { SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** In a narrower window, at the system's text size, the name needs the time's column. */
const MIN_WIDTH_FOR_TIME_COLUMN = 320;

function describeSource(
  stationName: string,
  { time, problem }: StationTimeResult,
  { t, formatTime }: LineFormat,
): string {
  if (!time) return t(`lines.problems.${problem}`);
  if (!time.source) return t('lines.facts.known', { time: formatTime(time.cycleMs) });
  const { study, revision, isCurrentRevision } = time.source;
  return joinFacts([
    study.name === stationName
      ? t('lines.element.sources.study')
      : t('lines.facts.study', { name: shortenName(study.name) }),
    !isCurrentRevision && t('lines.facts.revision', { number: revision.number }),
  ]);
}

type ElementRowProps = {
  element: LineElement;
  elementIndex: number;
  stationNumber: number;
  timeBasis: Line['timeBasis'];
  isBottleneck: boolean;
  onEdit: (elementId: string) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
};

export const ElementRow = memo(function ElementRow({
  element,
  elementIndex,
  stationNumber,
  timeBasis,
  isBottleneck,
  onEdit,
  onMove,
}: ElementRowProps): ReactNode {
  const format = useLineFormat();
  const { t, unit } = format;
  const styles = useStyles();
  const { scaledWidth } = useScreenLayout();
  const hasTimeColumn = scaledWidth >= MIN_WIDTH_FOR_TIME_COLUMN;
  const studies = useDatabase((database) => database.studies);
  const settings = useDatabase((database) => database.settings);
  const isStation = element.type === 'station';
  const result = isStation ? resolveStationTime(element, timeBasis, studies, settings) : undefined;
  const showsTime = isBottleneck || result?.time !== undefined;
  const figureColor = isBottleneck ? 'accentText' : 'textSecondary';

  const leading = isStation ? (
    <View style={styles.numberTile}>
      <AppText preset="header" color={figureColor}>
        {stationNumber}
      </AppText>
    </View>
  ) : (
    <Icon name={ELEMENT_ICONS[element.type]} color={figureColor} />
  );

  const time = showsTime && (
    <Duration
      durationMs={calculateEffectiveTimeMs(createElementModel(element, result?.time?.cycleMs))}
      unit={unit}
      color={figureColor}
      style={styles.time}
    />
  );

  return (
    <View style={[styles.item, !isStation && styles.indented]}>
      <Card
        variant={isBottleneck ? 'accent' : 'plain'}
        borderColor={result?.problem && 'warning'}
        isPadded={false}
      >
        <ListRow
          title={element.name}
          subtitle={
            result?.problem
              ? describeSource(element.name, result, format)
              : joinFacts([
                  result && describeSource(element.name, result, format),
                  ...listElementFacts(element, format),
                ])
          }
          leading={leading}
          trailing={hasTimeColumn && time}
          onPress={() => onEdit(element.id)}
          action={
            <DragHandle
              name={element.name}
              onMove={(indexDelta) => onMove(elementIndex, elementIndex + indexDelta)}
            />
          }
        >
          {!hasTimeColumn && time}
          {isBottleneck && (
            <View style={styles.badge}>
              <Badge label={t('lines.view.bottleneck')} color="accentText" />
            </View>
          )}
        </ListRow>
      </Card>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  item: { paddingBottom: SPACE.sm },
  indented: { paddingLeft: SPACE.xl },
  numberTile: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.inset,
  },
  // The drag handle's touch area is wider than its icon.
  time: { marginRight: -SPACE.xs },
  badge: { marginTop: SPACE.xs },
}));
