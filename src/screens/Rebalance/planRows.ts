import type { PlanChanges } from '@/domain/balance/plan';
import type { PlanView } from '@/domain/balance/planView';
import type { TranslationKey } from '@/locales/translate';

export type CardContent =
  | { type: 'move'; move: PlanChanges['moves'][number] }
  | { type: 'addedStation' | 'removedStation'; name: string }
  | { type: 'station'; stationIndex: number }
  | { type: 'task'; task: number };

export type PlanRow = { key: string } & (
  { labelKey: TranslationKey } | { content: CardContent; isFirst: boolean; isLast: boolean }
);

function createCardRows(items: { key: string; content: CardContent }[]): PlanRow[] {
  return items.map((item, index) => ({
    ...item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

function listChangeRows({ moves, addedStations, removedStations }: PlanChanges): PlanRow[] {
  const rows = createCardRows([
    ...moves.map((move) => ({
      key: `move ${move.task}`,
      content: { type: 'move', move } as const,
    })),
    ...addedStations.map(({ id, name }) => ({
      key: `added ${id}`,
      content: { type: 'addedStation', name } as const,
    })),
    ...removedStations.map(({ id, name }) => ({
      key: `removed ${id}`,
      content: { type: 'removedStation', name } as const,
    })),
  ]);
  return rows.length > 0 ? [{ key: 'changes', labelKey: 'rebalance.changes.title' }, ...rows] : [];
}

/** The rows under the chart: the changes so far, then one card per station. */
export function listPlanRows({ changes, stations }: PlanView): PlanRow[] {
  return [
    ...listChangeRows(changes),
    { key: 'stations', labelKey: 'rebalance.stations.title' },
    ...stations.flatMap(({ station, tasks }, stationIndex) =>
      createCardRows([
        { key: `station ${station.id}`, content: { type: 'station', stationIndex } },
        ...tasks.map((task) => ({
          key: `task ${task}`,
          content: { type: 'task', task } as const,
        })),
      ]),
    ),
  ];
}
