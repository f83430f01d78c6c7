import type { Cycle, Step } from '@/domain/study/schema';
import type { Translate } from '@/locales/translate';

/** Selects the wording for a row of the grid: `times.cycle` or `times.lap`. */
export function getRowNamespace(isStopwatch: boolean): 'times.lap' | 'times.cycle' {
  return isStopwatch ? 'times.lap' : 'times.cycle';
}

export function describeCycle(cycle: Cycle, isStopwatch: boolean, t: Translate): string {
  return t(`${getRowNamespace(isStopwatch)}.name`, { number: cycle.index + 1 });
}

/** Such as "Cycle 4 · Press in". The implicit step of a stopwatch study has no name to show. */
export function describeCell(
  { cycle, step }: { cycle?: Cycle; step?: Step },
  isStopwatch: boolean,
  t: Translate,
): string {
  const parts = [cycle && describeCycle(cycle, isStopwatch, t), !isStopwatch && step?.name];
  return parts.filter(Boolean).join(' · ');
}
