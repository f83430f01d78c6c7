import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import type { Step } from '@/domain/study/schema';
import { SPACE } from '@/theme/metrics';

/** The strip holds only the steps around the current one, however many the study has. */
const PREVIOUS_STEP_COUNT = 1;
const VISIBLE_STEP_COUNT = 8;

/** The cycle's order of steps, from the one just finished. */
export function StepStrip({
  steps,
  currentIndex,
}: {
  steps: readonly Step[];
  currentIndex: number;
}): ReactNode {
  const firstIndex = Math.max(0, currentIndex - PREVIOUS_STEP_COUNT);
  return (
    <View aria-hidden style={styles.strip}>
      {steps.slice(firstIndex, firstIndex + VISIBLE_STEP_COUNT).map(({ id, name }, offset) => {
        const index = firstIndex + offset;
        const isDone = index < currentIndex;
        return (
          <View key={id} style={styles.chip}>
            <Chip
              label={isDone ? name : `${index + 1}  ${name}`}
              icon={isDone ? 'check' : undefined}
              isSelected={index === currentIndex}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACE.sm, marginRight: -SPACE.lg, overflow: 'hidden' },
  chip: { maxWidth: 170 },
});
