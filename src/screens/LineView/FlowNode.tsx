import range from 'lodash/range';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { countNameLines } from '@/components/charts/StationColumn';
import { ELEMENT_ICONS } from '@/components/elementIcons';
import { Icon } from '@/components/Icon';
import type { LineElement } from '@/domain/line/schema';
import { useLineFormat } from '@/hooks/useLineFormat';
import { joinFacts } from '@/locales/formatText';
import { listElementFacts } from '@/locales/lineFormat';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

export const SYMBOL_AREA_HEIGHT = 52;
const MAX_DRAWN_MACHINE_COUNT = 3;
const MACHINE_OFFSET = 4;

type FlowNodeProps = {
  element: LineElement;
  stationNumber: number;
  isBottleneck: boolean;
  onPress: (elementId: string) => void;
};

/** A station is a box per machine, a buffer a disc and a conveyor a belt. */
export function FlowNode({
  element,
  stationNumber,
  isBottleneck,
  onPress,
}: FlowNodeProps): ReactNode {
  const format = useLineFormat();
  const { t } = format;
  const styles = useStyles();
  const color = isBottleneck ? 'accentText' : 'textSecondary';
  const shapeStyle = [styles.shape, styles[element.type], isBottleneck && styles.bottleneck];
  const machineCount = element.type === 'station' ? element.parallel : 1;
  const backMachineCount = Math.min(machineCount, MAX_DRAWN_MACHINE_COUNT) - 1;
  const facts = listElementFacts(element, format);
  const label = joinFacts([
    element.type === 'station' && t('lines.stationNumber', { number: stationNumber }),
    element.name,
    ...facts,
    isBottleneck && t('lines.view.bottleneck'),
  ]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(element.id)}
      style={({ pressed }) => [styles.node, pressed && styles.pressed]}
    >
      <View style={styles.symbolArea}>
        {range(backMachineCount, 0, -1).map((depth) => {
          const offset = depth * MACHINE_OFFSET;
          const transform = [{ translateX: offset }, { translateY: -offset }];
          return <View key={depth} style={[shapeStyle, { transform }]} />;
        })}
        <View style={shapeStyle}>
          {element.type === 'station' ? (
            <AppText preset="header" color={isBottleneck ? color : 'textPrimary'}>
              {stationNumber}
            </AppText>
          ) : (
            <Icon name={ELEMENT_ICONS[element.type]} size={16} color={color} />
          )}
        </View>
      </View>
      <AppText
        preset={element.type === 'station' ? 'microStrong' : 'micro'}
        color={color}
        align="center"
        numberOfLines={countNameLines(element.name)}
      >
        {element.name}
      </AppText>
      {facts.length > 0 && (
        <AppText preset="micro" color="textMuted" align="center" numberOfLines={2}>
          {facts[0]}
        </AppText>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  node: {
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.small,
  },
  pressed: { backgroundColor: colors.fill },
  symbolArea: { height: SYMBOL_AREA_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  shape: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  station: { width: 40, height: 38, borderRadius: 10, borderColor: colors.chartSeries[0] },
  buffer: { width: 34, height: 34, borderRadius: RADIUS.pill },
  conveyor: { width: 44, height: 22, borderRadius: RADIUS.pill },
  bottleneck: { borderColor: colors.chartAccent, backgroundColor: colors.surfaceHighlight },
}));
