import times from 'lodash/times';
import { buildRevisedStudy } from '@test/revisedStudy';

export const STEP_NAMES = ['Pick bearing', 'Press in', 'Check depth'];
export const LONG_NAME =
  'Getriebegehäusevormontage mit Dichtheitsprüfung und Kennzeichnung, Linie 4';

/** Deterministic, bell-shaped noise around `meanMs`. */
function createDurationMs(meanMs, seed) {
  const noise = Math.sin(seed * 12.9) + Math.sin(seed * 4.7 + 1) + Math.sin(seed * 7.3 + 2);
  return Math.round(meanMs * (1 + noise * 0.02));
}

export function createCyclesMs(cycleCount, meansMs) {
  return times(cycleCount, (cycleIndex) =>
    meansMs.map((meanMs, stepIndex) => createDurationMs(meanMs, cycleIndex * 3 + stepIndex)),
  );
}

export function buildPressStudy() {
  const cyclesMs = createCyclesMs(12, [5_150, 14_200, 10_650]);
  cyclesMs[3][1] = 23_800;
  const oldCyclesMs = createCyclesMs(8, [6_400, 15_900, 10_900]);
  return buildRevisedStudy([oldCyclesMs, cyclesMs], { stepNames: STEP_NAMES, method: 'iqr' });
}
