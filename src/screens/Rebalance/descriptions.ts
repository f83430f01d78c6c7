import type { Tone } from '@/components/Notice';
import type { LineTask } from '@/domain/balance/lineTasks';
import type { TaktObstacle } from '@/domain/balance/taktObstacle';
import type { MoveRefusal } from '@/domain/balance/violations';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import type { LineFormat } from '@/locales/lineFormat';
import type { Translate } from '@/locales/translate';
import type { OptimizationResult } from './usePlanEditor';

type ResultDescription = { tone: Tone; title: string; message: string };

const MAX_LISTED_NAME_COUNT = 8;

/** A long list keeps its two ends. */
export function joinTaskNames(lineTasks: LineTask[], tasks: number[], separator = ', '): string {
  const names = tasks.map((task) => lineTasks[task].name);
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  if (omittedCount > 1) names.splice(MAX_LISTED_NAME_COUNT / 2, omittedCount, '…');
  return names.join(separator);
}

export function describeRefusal(refusal: MoveRefusal, tasks: LineTask[], t: Translate): string {
  const { name, isFixed } = tasks[refusal.task];
  if (refusal.type === 'order') {
    return t('rebalance.refusals.order', { name, predecessor: tasks[refusal.predecessor].name });
  }
  return t(isFixed ? 'rebalance.refusals.fixedStation' : 'rebalance.refusals.locked', { name });
}

function describeObstacle(
  obstacle: TaktObstacle,
  tasks: LineTask[],
  { t, formatTime }: LineFormat,
): string {
  switch (obstacle.type) {
    case 'longTask': {
      const { name, durationMs } = tasks[obstacle.task];
      return t('rebalance.result.longTask', { name, time: formatTime(durationMs) });
    }
    case 'competingTasks':
      return t('rebalance.result.competingTasks', { names: joinTaskNames(tasks, obstacle.tasks) });
    default:
      return t(`rebalance.result.${obstacle.type}`, {
        name: obstacle.name,
        time: formatTime(obstacle.effectiveTimeMs),
      });
  }
}

function describeProof(
  { goal, status }: OptimizationResult,
  { line, analysis }: ResolvedLine,
  t: Translate,
): string {
  if (goal.type === 'minStationCount') {
    return t('rebalance.result.provenCount', { count: analysis.stationCount });
  }
  const { type, name } = line.elements[analysis.bottleneckIndex];
  if (type !== 'station') return t('rebalance.result.slowTransfer', { name });
  const proof = t('rebalance.result.provenCycle');
  return status === 'unchanged' ? `${proof} ${t('rebalance.result.loosenHint')}` : proof;
}

/** `resolved` is the plan after `result` was applied. */
export function describeResult(
  result: OptimizationResult,
  resolved: ResolvedLine,
  tasks: LineTask[],
  format: LineFormat,
): ResultDescription {
  const { t, formatTime } = format;
  switch (result.status) {
    case 'taktNotMet':
      return {
        tone: 'error',
        title: t('rebalance.result.taktNotMetTitle', { time: formatTime(result.taktMs) }),
        message: describeObstacle(result.obstacle, tasks, format),
      };
    case 'orderConflict':
      return {
        tone: 'error',
        title: t('rebalance.result.notFoundTitle'),
        message: t('rebalance.result.orderConflict', {
          reason: describeRefusal(result.violation, tasks, t),
        }),
      };
    case 'notFound':
      return {
        tone: 'error',
        title: t('rebalance.result.notFoundTitle'),
        message: t('rebalance.result.notFound'),
      };
    default: {
      const prefix = result.status === 'unchanged' ? `${t('rebalance.result.unchanged')} ` : '';
      return result.isProvenOptimal
        ? {
            tone: 'success',
            title: t('rebalance.result.provenTitle'),
            message: prefix + describeProof(result, resolved, t),
          }
        : {
            tone: 'info',
            title: t('rebalance.result.unprovenTitle'),
            message: prefix + t('rebalance.result.unproven'),
          };
    }
  }
}
