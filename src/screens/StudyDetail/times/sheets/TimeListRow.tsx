import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Duration } from '@/components/Duration';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { listStatusLabels, MARKER_ICONS, type TimeStatus } from '@/components/times/timeMarkers';
import type { TimeCommands } from '@/components/times/useTimeCommands';
import type { Unit } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { SIZE } from '@/theme/metrics';

type TimeListRowProps = TimeStatus & {
  title: string;
  unit: Unit;
  commands: TimeCommands;
  onPress: () => void;
};

/** One time in a list, which a swipe or its button deletes. */
export function TimeListRow({
  title,
  unit,
  commands,
  onPress,
  ...status
}: TimeListRowProps): ReactNode {
  const { t } = useTranslation();
  const { entry, isOutlier, isDeleted } = status;
  const deleteTime = entry && !isDeleted ? () => commands.deleteTime(entry) : undefined;
  const deleteLabel = t('times.deleteTimeOf', { name: title });
  const valueColor = isOutlier ? 'warning' : 'textPrimary';
  return (
    <SwipeToDelete
      label={deleteLabel}
      isEnabled={deleteTime !== undefined}
      onDelete={() => deleteTime?.()}
    >
      <ListRow
        title={title}
        subtitle={[listStatusLabels(status, t).join(' · '), entry?.note].filter(Boolean).join(': ')}
        trailing={
          <>
            {isOutlier && <Icon name={MARKER_ICONS.outlier} size={14} color="warning" />}
            <Duration
              durationMs={entry && entry.kind !== 'skipped' ? entry.durationMs : null}
              unit={unit}
              color={isDeleted || !entry ? 'textMuted' : valueColor}
              style={isDeleted && styles.deleted}
            />
          </>
        }
        action={
          deleteTime ? (
            <IconButton
              label={deleteLabel}
              icon="trash-2"
              iconSize={17}
              color="textMuted"
              onPress={deleteTime}
            />
          ) : (
            <View style={styles.actionSpace} />
          )
        }
        onPress={onPress}
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  deleted: { textDecorationLine: 'line-through' },
  actionSpace: { width: SIZE.touchTarget },
});
