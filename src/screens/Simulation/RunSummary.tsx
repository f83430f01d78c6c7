import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import type { LineResolution } from '@/domain/line/resolveLine';
import type { SimRun } from '@/domain/simulation/schema';
import { hasLineChanged, hasSetupChanged, type SimulationSetup } from '@/domain/simulation/simRun';
import { useTranslation } from '@/hooks/useTranslation';
import { describeSetup } from '@/locales/describeSimRun';
import { formatDateTime } from '@/locales/formatDate';
import { SPACE } from '@/theme/metrics';
import { ResultCard } from './ResultCard';
import { SavedRunsSheet } from './SavedRunsSheet';

type RunSummaryProps = {
  run: SimRun;
  runs: readonly SimRun[];
  resolution: LineResolution;
  /** The form's current values. */
  setup: SimulationSetup;
  onSelectRun: (run: SimRun) => void;
};

/** The shown run's date and main figures, and whether it is out of date. */
export function RunSummary({
  run,
  runs,
  resolution,
  setup,
  onSelectRun,
}: RunSummaryProps): ReactNode {
  const { t, language } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const isOutdated = hasLineChanged(run, resolution);

  return (
    <View style={styles.summary}>
      <SectionLabel
        label={formatDateTime(run.createdAt, language)}
        trailing={
          <Chip
            icon="clock"
            label={t('simulation.runs.count', { count: runs.length })}
            onPress={() => setIsListOpen(true)}
          />
        }
      />
      {isOutdated && <Notice tone="warning" message={t('simulation.result.lineChanged')} />}
      {resolution.status === 'ready' && hasSetupChanged(run, setup) && (
        <Notice
          message={t('simulation.result.setupChanged', { setup: describeSetup(run, language) })}
        />
      )}
      <ResultCard run={run} />
      {isListOpen && (
        <SavedRunsSheet
          runs={runs}
          shownRun={run}
          resolution={resolution}
          onSelect={onSelectRun}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.sm } });
