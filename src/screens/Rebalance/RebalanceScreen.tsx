import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LineGate } from '@/components/LineGate';
import { LineProblemState } from '@/components/LineProblemState';
import { Screen } from '@/components/Screen';
import { listLineTasks, MAX_TASK_COUNT, type LineTask } from '@/domain/balance/lineTasks';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import type { Line } from '@/domain/line/schema';
import { useLineResolution } from '@/hooks/useLineResolution';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { RebalanceEditor } from './RebalanceEditor';

type ContentProps = { line: Line; onSaved: (lineId: string) => void };

function UnavailableState({ lineId, taskCount }: { lineId: string; taskCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = taskCount > MAX_TASK_COUNT ? 'tooMany' : 'noSteps';
  return (
    <EmptyState
      icon="shuffle"
      title={t(`rebalance.unavailable.${reason}Title`)}
      message={t(`rebalance.unavailable.${reason}Message`, {
        limit: MAX_TASK_COUNT,
        count: taskCount,
      })}
    >
      <Button
        label={t('lines.editLine')}
        icon="edit-2"
        onPress={() => navigation.navigate('LineEditor', { lineId })}
      />
    </EmptyState>
  );
}

function RebalanceContent({ line, onSaved }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const resolution = useLineResolution(line);
  // Once editing starts the times are fixed, so that a running recording cannot shift the plan.
  const [source, setSource] = useState<{ original: ResolvedLine; tasks: LineTask[] }>();
  if (source) return <RebalanceEditor {...source} onSaved={onSaved} />;

  if (resolution.status !== 'ready') {
    return (
      <Screen title={t('rebalance.title')}>
        <LineProblemState lineId={line.id} problem={resolution} />
      </Screen>
    );
  }
  const tasks = listLineTasks(resolution);
  if (tasks.length > MAX_TASK_COUNT || tasks.every(({ isFixed }) => isFixed)) {
    return (
      <Screen title={t('rebalance.title')}>
        <UnavailableState lineId={line.id} taskCount={tasks.length} />
      </Screen>
    );
  }
  setSource({ original: resolution, tasks });
  return null;
}

export function RebalanceScreen({ navigation, route }: StackScreenProps<'Rebalance'>): ReactNode {
  return (
    <LineGate lineId={route.params.lineId}>
      {(line) => (
        <RebalanceContent
          line={line}
          onSaved={(lineId) => navigation.replace('LineView', { lineId })}
        />
      )}
    </LineGate>
  );
}
