import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { SPACE } from '@/theme/metrics';
import type { RecorderBodyProps } from './bodyProps';
import { CurrentStepCard } from './CurrentStepCard';
import { LastTimes } from './LastTimes';
import { StepGrid } from './StepGrid';
import { StepStrip } from './StepStrip';

/** The body of a time study or a step timer. The current step never scrolls out of view. */
export function StepRecorder({
  view,
  listedRevision,
  analysis,
  notice,
}: RecorderBodyProps): ReactNode {
  const { isCompact } = useScreenLayout();
  const { study, steps, recording } = view;
  const { currentStepIndex } = recording.progress;
  const stepAnalysis = analysis.steps.find(({ step }) => step.id === steps[currentStepIndex].id);
  return (
    <>
      <View style={styles.section}>
        {study.mode === 'time' && !isCompact && (
          <StepStrip steps={steps} currentIndex={currentStepIndex} />
        )}
        <CurrentStepCard view={view} typicalMs={stepAnalysis?.valueMs ?? null} />
      </View>
      <ScrollView contentContainerStyle={styles.section}>
        {notice}
        {study.mode === 'steptimer' && <StepGrid view={view} />}
        <LastTimes revision={listedRevision} unit={study.unit} accuracy={analysis.cycleAccuracy} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
