import { useState, type ReactNode } from 'react';
import { FieldMessage } from '@/components/FieldMessage';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { runAction } from '@/components/runAction';
import { assertWithinLimit } from '@/domain/limits';
import type { Station } from '@/domain/line/schema';
import { formatClockHours, formatHours, formatMinutes } from '@/domain/simulation/formatTimes';
import type { Failure } from '@/domain/simulation/schema';
import {
  createDefaultFailure,
  getFailureInterval,
  isClippedByPeriod,
  startsWithinPeriod,
  type SimulationSetup,
} from '@/domain/simulation/simRun';
import { useTranslation } from '@/hooks/useTranslation';
import { FailureSheet } from './FailureSheet';

type FailureRowProps = {
  failure: Failure;
  name: string;
  periodH: number;
  onEdit: () => void;
  onRemove: () => void;
};

function FailureRow({ failure, name, periodH, onEdit, onRemove }: FailureRowProps): ReactNode {
  const { t, language } = useTranslation();
  const timing = t('simulation.failure.timing', {
    start: formatClockHours(getFailureInterval(failure).startMs),
    duration: formatMinutes(failure.durationMin, language),
  });
  const error = startsWithinPeriod(failure.startH, periodH)
    ? undefined
    : t('simulation.failure.startsTooLate', { period: formatHours(periodH, language) });
  return (
    <ListRow
      leading={<Icon name="zap" color="danger" />}
      title={t('simulation.failure.title', { name })}
      subtitle={timing}
      onPress={onEdit}
      action={
        <IconButton
          label={t('simulation.failure.remove', { name })}
          icon="x"
          iconSize={18}
          color="textMuted"
          onPress={onRemove}
        />
      }
    >
      <FieldMessage
        error={error}
        hint={isClippedByPeriod(failure, periodH) ? t('simulation.failure.clipped') : undefined}
      />
    </ListRow>
  );
}

type FailureListProps = {
  setup: SimulationSetup;
  /** At least one, including the station of every failure. */
  stations: readonly Station[];
  onChange: (failures: Failure[]) => void;
};

export function FailureList({ setup, stations, onChange }: FailureListProps): ReactNode {
  const { t } = useTranslation();
  const { failures, periodH } = setup;
  /** `failures.length` stands for a new failure. */
  const [editedIndex, setEditedIndex] = useState<number>();

  function beginNewFailure(): void {
    assertWithinLimit('failuresPerRun', failures.length + 1);
    setEditedIndex(failures.length);
  }

  return (
    <>
      <RowGroup>
        {failures.map((failure, failureIndex) => (
          <FailureRow
            key={failureIndex}
            failure={failure}
            name={stations.find(({ id }) => id === failure.elementId)!.name}
            periodH={periodH}
            onEdit={() => setEditedIndex(failureIndex)}
            onRemove={() => onChange(failures.filter((_, index) => index !== failureIndex))}
          />
        ))}
        <ListRow
          leading={<Icon name="plus" color="textSecondary" />}
          title={t('simulation.failure.add')}
          onPress={() => runAction(beginNewFailure)}
        />
      </RowGroup>
      {editedIndex !== undefined && (
        <FailureSheet
          failure={failures[editedIndex] ?? createDefaultFailure(stations[0].id, periodH)}
          isNew={editedIndex === failures.length}
          stations={stations}
          periodH={periodH}
          onSubmit={(failure) =>
            onChange([
              ...failures.slice(0, editedIndex),
              failure,
              ...failures.slice(editedIndex + 1),
            ])
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
