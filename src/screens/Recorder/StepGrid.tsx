import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ScalePressable } from '@/components/ScalePressable';
import type { RecordingView } from '@/hooks/useRecordingView';
import { useTranslation } from '@/hooks/useTranslation';
import { sendInput } from '@/store/recorder/recorderActions';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

type StepCellProps = { name: string; stepIndex: number; timeCount: number; isCurrent: boolean };

/** Memoised, because a key event changes at most two of up to 200 cells. */
const StepCell = memo(function StepCell({
  name,
  stepIndex,
  timeCount,
  isCurrent,
}: StepCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={t('recorder.startStep', { stepName: name })}
      aria-selected={isCurrent}
      onPress={() => sendInput({ type: 'selectStep', stepIndex })}
      style={[styles.cell, isCurrent && styles.currentCell]}
    >
      <AppText
        preset="bodyStrong"
        color={isCurrent ? 'textInverse' : 'textPrimary'}
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText preset="figureSmall" color={isCurrent ? 'textInverse' : 'textMuted'}>
        {`${timeCount}×`}
      </AppText>
    </ScalePressable>
  );
});

/** Step timer: a tap ends the running step and starts the tapped one. */
export function StepGrid({ view: { recording, steps } }: { view: RecordingView }): ReactNode {
  const styles = useStyles();
  const { phase, currentStepIndex, timeCountByStep } = recording.progress;
  return (
    <View style={styles.grid}>
      {steps.map(({ id, name }, stepIndex) => (
        <StepCell
          key={id}
          name={name}
          stepIndex={stepIndex}
          timeCount={timeCountByStep[stepIndex] ?? 0}
          isCurrent={phase !== 'ready' && stepIndex === currentStepIndex}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 56,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  currentCell: { backgroundColor: colors.textPrimary },
  name: { flex: 1 },
}));
