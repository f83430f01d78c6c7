import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Duration } from '@/components/Duration';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { MARKER_ICONS } from '@/components/times/timeMarkers';
import type { TimeEntry, Unit } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { REASON_ICONS } from './ReasonPicker';

type InterruptionRowProps = {
  entry: TimeEntry;
  location: string;
  unit: Unit;
  onPress: () => void;
  onDelete: () => void;
  onRestore: () => void;
};

export function InterruptionRow({
  entry: { reason, note, durationMs, measuredDurationMs, deleted },
  location,
  unit,
  onPress,
  onDelete,
  onRestore,
}: InterruptionRowProps): ReactNode {
  const { t } = useTranslation();
  const ownReason = reason === 'other' ? note : undefined;
  const reasonKey = reason ? (`reasons.${reason}` as const) : 'noReason';
  const details = [
    location,
    measuredDurationMs !== undefined && t('times.markers.corrected'),
    deleted && t('times.markers.deleted'),
  ];
  return (
    <SwipeToDelete
      label={t('times.deleteTimeOf', { name: location })}
      isEnabled={!deleted}
      onDelete={onDelete}
    >
      <ListRow
        title={ownReason ?? t(`times.interruptions.${reasonKey}`)}
        subtitle={details.filter(Boolean).join(' · ')}
        icon={reason ? REASON_ICONS[reason] : MARKER_ICONS.interrupted}
        isDisabled={deleted}
        trailing={
          <Duration
            durationMs={durationMs}
            unit={unit}
            color={deleted ? 'textMuted' : 'textPrimary'}
            style={deleted && styles.deleted}
          />
        }
        action={
          deleted && (
            <IconButton
              label={t('times.interruptions.restore')}
              icon="rotate-ccw"
              iconSize={18}
              onPress={onRestore}
            />
          )
        }
        onPress={onPress}
      >
        {note && !ownReason ? (
          <AppText preset="caption" color="textSecondary" numberOfLines={2}>
            {note}
          </AppText>
        ) : null}
      </ListRow>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({ deleted: { textDecorationLine: 'line-through' } });
