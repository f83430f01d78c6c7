import type { Cycle, Step, Unit } from '@/domain/study/schema';
import type { GridLayout } from './gridLayout';
import type { ColumnScroll } from './useColumnScroll';

export type GridOptions = { isCumulative: boolean; showsDeleted: boolean; isNewestFirst: boolean };

export type GridHandlers = {
  onPressCell: (cycle: Cycle, step: Step) => void;
  onPressCycle: (cycle: Cycle) => void;
  onDeleteCycle: (cycle: Cycle) => void;
};

/** What the header and all rows share. Its identity changes only if they must render again. */
export type GridView = GridHandlers & {
  steps: readonly Step[];
  unit: Unit;
  /** Rows are laps, and the last column holds the cumulative time instead of the sum. */
  isStopwatch: boolean;
  options: GridOptions;
  outlierEntryIds: ReadonlySet<string>;
  interruptedCycleIds: ReadonlySet<string | undefined>;
  layout: GridLayout;
  scroll: ColumnScroll;
};
