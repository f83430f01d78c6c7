import isEqual from 'lodash/isEqual';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Duration } from '@/components/Duration';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { getDefaultPredecessors } from '@/domain/balance/workOrder';
import { useLineFormat } from '@/hooks/useLineFormat';
import { joinFacts } from '@/locales/formatText';
import { listElementFacts } from '@/locales/lineFormat';
import { SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import type { CardContent } from './planRows';
import type { PlanEditor } from './usePlanEditor';

export type PlanPressHandlers = {
  onPressTask: (task: number) => void;
  onPressStation: (stationIndex: number) => void;
};

type RowProps = PlanPressHandlers & { editor: PlanEditor };

function StationRow({
  editor,
  stationIndex,
  onPressStation,
}: RowProps & { stationIndex: number }): ReactNode {
  const format = useLineFormat();
  const { t, unit } = format;
  const styles = useStyles();
  const { station, tasks, bar } = editor.view.stations[stationIndex];
  const color = bar.isBottleneck ? 'accentText' : 'textPrimary';
  const facts = [
    bar.isBottleneck && t('lines.view.bottleneck'),
    ...listElementFacts(station, format),
  ];
  return (
    <View style={styles.station}>
      <ListRow
        title={station.name}
        subtitle={tasks.length === 0 ? t('rebalance.stations.empty') : joinFacts(facts)}
        color={color}
        leading={
          <AppText preset="header" color="textMuted">
            {stationIndex + 1}
          </AppText>
        }
        trailing={
          <>
            {tasks.length > 0 && (
              <Duration durationMs={bar.effectiveTimeMs} unit={unit} color={color} />
            )}
            <Icon name="more-vertical" size={18} color="textSecondary" />
          </>
        }
        accessibilityLabel={t('common.moreFor', { name: station.name })}
        onPress={() => onPressStation(stationIndex)}
      />
    </View>
  );
}

function TaskRow({ editor, task, onPressTask }: RowProps & { task: number }): ReactNode {
  const { t, unit } = useLineFormat();
  const { tasks, constraints } = editor.workspace;
  const { name, durationMs, isFixed, isMachine } = tasks[task];
  const isLocked = constraints.isLockedByTask[task];
  const move = editor.view.changes.moves.find((candidate) => candidate.task === task);
  const hasOwnOrder = !isEqual(constraints.predecessorsByTask[task], getDefaultPredecessors(task));
  return (
    <ListRow
      title={isFixed ? t('rebalance.stations.knownCycle') : name}
      subtitle={joinFacts([
        move && t('rebalance.stations.movedFrom', { name: move.from.name }),
        isMachine && t('rebalance.stations.machine'),
        isLocked && !isFixed && t('rebalance.stations.locked'),
        hasOwnOrder && t('rebalance.stations.ownOrder'),
      ])}
      trailing={
        <>
          <Duration durationMs={durationMs} unit={unit} color="textSecondary" />
          <Icon name={isLocked ? 'lock' : 'chevron-right'} size={18} color="textMuted" />
        </>
      }
      onPress={() => onPressTask(task)}
    />
  );
}

/** Unlike a `ListRow`, it never truncates: the end of `text` names the target station. */
function ChangeRow({
  icon,
  text,
  children,
}: PropsWithChildren<{ icon: IconName; text: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.change}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText style={styles.changeText}>{text}</AppText>
      {children}
    </View>
  );
}

export function PlanRowContent({
  content,
  ...rowProps
}: RowProps & { content: CardContent }): ReactNode {
  const { t, unit } = useLineFormat();
  switch (content.type) {
    case 'station':
      return <StationRow {...rowProps} {...content} />;
    case 'task':
      return <TaskRow {...rowProps} {...content} />;
    case 'addedStation':
      return <ChangeRow icon="plus" text={t('rebalance.changes.added', { name: content.name })} />;
    case 'removedStation':
      return (
        <ChangeRow icon="minus" text={t('rebalance.changes.removed', { name: content.name })} />
      );
    case 'move': {
      const { task, from, to } = content.move;
      const { name, durationMs } = rowProps.editor.workspace.tasks[task];
      const text = t('rebalance.changes.move', { step: name, from: from.name, to: to.name });
      return (
        <ChangeRow icon="shuffle" text={text}>
          <Duration durationMs={durationMs} unit={unit} color="textSecondary" />
        </ChangeRow>
      );
    }
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  station: { backgroundColor: colors.inset },
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  changeText: { flex: 1 },
}));
