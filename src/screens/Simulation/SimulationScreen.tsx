import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { LineExportButton } from '@/components/export/LineExportButton';
import { LineGate } from '@/components/LineGate';
import { LineProblemState } from '@/components/LineProblemState';
import { Screen } from '@/components/Screen';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import type { Line } from '@/domain/line/schema';
import { calculateWorkingTimeMs } from '@/domain/line/workingTime';
import { MS_PER_HOUR } from '@/domain/numbers/units';
import type { SimRun } from '@/domain/simulation/schema';
import {
  hasUnsavedFailures,
  restrictSetupToStations,
  type SimulationSetup,
} from '@/domain/simulation/simRun';
import { useLineResolution } from '@/hooks/useLineResolution';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/store/databaseStore';
import { listSimRuns } from '@/store/simulationActions';
import { FailureList } from './FailureList';
import { PeriodPicker } from './PeriodPicker';
import { ResultList } from './ResultList';
import { RunButton } from './RunButton';
import { RunSummary } from './RunSummary';

function LineSimulation({ line }: { line: Line }): ReactNode {
  const { t } = useTranslation();
  const resolution = useLineResolution(line);
  const simRuns = useDatabase((database) => database.simRuns);
  const runs = useMemo(() => listSimRuns(simRuns, line.id), [simRuns, line.id]);
  const [selectedRunId, setSelectedRunId] = useState<string>();
  const [editedSetup, setEditedSetup] = useState<SimulationSetup>();

  const run: SimRun | undefined = runs.find(({ id }) => id === selectedRunId) ?? runs[0];
  const shiftH = calculateWorkingTimeMs(line) / MS_PER_HOUR;
  const stations = line.elements.filter((element) => element.type === 'station');
  // Until it is edited, the form follows the shown run.
  const setup = restrictSetupToStations(
    editedSetup ?? run ?? { periodH: shiftH, failures: [] },
    stations,
  );
  useUnsavedChangesGuard(editedSetup !== undefined && hasUnsavedFailures(setup, runs));

  function openSavedRun(savedRun: SimRun): void {
    setEditedSetup(undefined);
    setSelectedRunId(savedRun.id);
  }

  const isReady = resolution.status === 'ready';
  return (
    <Screen
      title={t('simulation.title')}
      layout="fixed"
      actions={<LineExportButton resolution={resolution} run={run} />}
      footer={
        isReady && (
          <RunButton
            resolvedLine={resolution}
            setup={setup}
            hasRun={run !== undefined}
            onFinish={({ id }) => setSelectedRunId(id)}
          />
        )
      }
    >
      <ResultList
        run={run}
        summary={
          run && (
            <RunSummary
              run={run}
              runs={runs}
              resolution={resolution}
              setup={setup}
              onSelectRun={openSavedRun}
            />
          )
        }
        placeholder={
          isReady ? (
            <EmptyState
              icon="activity"
              title={t('simulation.intro.title')}
              message={t('simulation.intro.message')}
            />
          ) : undefined
        }
      >
        {isReady ? (
          <>
            <PeriodPicker
              periodH={setup.periodH}
              shiftH={shiftH}
              onChange={(periodH) => setEditedSetup({ ...setup, periodH })}
            />
            <FailureList
              setup={setup}
              stations={stations}
              onChange={(failures) => setEditedSetup({ ...setup, failures })}
            />
          </>
        ) : (
          <LineProblemState lineId={line.id} problem={resolution} />
        )}
      </ResultList>
    </Screen>
  );
}

export function SimulationScreen({ route }: StackScreenProps<'Simulation'>): ReactNode {
  return (
    <LineGate lineId={route.params.lineId}>{(line) => <LineSimulation line={line} />}</LineGate>
  );
}
