import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { runAction } from '@/components/runAction';
import { assertWithinLimit } from '@/domain/limits';
import type { LineElement, PlannedStop } from '@/domain/line/schema';
import { useLineFormat } from '@/hooks/useLineFormat';
import { describeStop } from '@/locales/lineFormat';
import { SPACE } from '@/theme/metrics';
import type { ElementFormControl } from './elementForm';
import { StopSheet } from './StopSheet';

const STOP_ICONS = { plannedStop: 'pause-circle', specialCycle: 'repeat' } as const;

type StopListProps = {
  control: ElementFormControl;
  elementType: LineElement['type'];
  isDisabled: boolean;
};

export function StopList({ control, elementType, isDisabled }: StopListProps): ReactNode {
  const format = useLineFormat();
  const { t } = format;
  const { value: stops, onChange: setStops } = useController({ control, name: 'stops' }).field;
  /** Equal to `stops.length` while a new stop is entered. */
  const [editedIndex, setEditedIndex] = useState<number>();
  const iconColor = isDisabled ? 'textMuted' : 'textSecondary';

  function startNewStop(): void {
    assertWithinLimit('stopsPerElement', stops.length + 1);
    setEditedIndex(stops.length);
  }

  function saveStop(stop: PlannedStop, index: number): void {
    setStops([...stops.slice(0, index), stop, ...stops.slice(index + 1)]);
  }

  return (
    <View style={styles.list}>
      {stops.map((stop, index) => {
        const description = describeStop(stop, elementType, format);
        return (
          <ListRow
            key={stop.id}
            title={t(`lines.stop.kinds.${stop.kind}`)}
            subtitle={description}
            leading={<Icon name={STOP_ICONS[stop.kind]} color={iconColor} />}
            isDisabled={isDisabled}
            onPress={() => setEditedIndex(index)}
            action={
              <IconButton
                label={t('lines.stop.remove', { description })}
                icon="x"
                iconSize={18}
                color="textMuted"
                onPress={() => setStops(stops.filter((other) => other !== stop))}
                style={styles.removeButton}
              />
            }
          />
        );
      })}
      <ListRow
        title={t('lines.stop.add')}
        color="textSecondary"
        leading={<Icon name="plus-circle" color={iconColor} />}
        isDisabled={isDisabled}
        onPress={() => runAction(startNewStop)}
      />
      {editedIndex !== undefined && (
        <StopSheet
          stop={stops.at(editedIndex)}
          elementType={elementType}
          onSubmit={(stop) => saveStop(stop, editedIndex)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs },
  removeButton: { marginRight: SPACE.xs },
});
