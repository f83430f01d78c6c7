import type { TaskGraph } from './taskGraph';

type LoadSearch = {
  graph: TaskGraph;
  taskTimesMs: number[];
  /** Per task, its unassigned predecessors; negative once assigned. Restored on return. */
  pendingCounts: number[];
  /** The tasks with a pending count of 0, most promising first. */
  availableTasks: number[];
  capacityMs: number;
  maxIdleMs: number;
  nodeLimit: number;
  /** Returns false to stop the search. */
  onLoad: (tasks: number[], idleMs: number) => boolean;
};

/** Scanning this many candidates takes as long as visiting a node, and counts as one. */
const CANDIDATES_PER_NODE = 100;
/** Checking and reporting a load counts as one node for this many of its tasks. */
const LOAD_TASKS_PER_NODE = 20;
/** Comparing a task with at least this many dominating tasks counts as one node. */
const DOMINANCE_CHECKS_PER_NODE = 40;

/**
 * Reports, by depth-first search, each maximal and undominated set of tasks that fits in
 * `capacityMs` with at most `maxIdleMs` left. Returns false if the search was cut short.
 *
 * This is the solver's hot loop. It uses indexed loops, which an interpreter runs several times
 * faster than iterators.
 */
export function enumerateLoads(search: LoadSearch): boolean {
  const { graph, taskTimesMs, pendingCounts, maxIdleMs, nodeLimit, onLoad } = search;
  const { successorsByTask, dominatingTasksByTask } = graph;
  const candidates = [...search.availableTasks];
  const load: number[] = [];
  let remainingNodeCount = nodeLimit;
  let isComplete = true;
  let hasReportedLoad = false;

  function isDominated(loadSize: number, idleMs: number): boolean {
    for (let loadIndex = 0; loadIndex < loadSize; loadIndex += 1) {
      const maxTimeMs = taskTimesMs[load[loadIndex]] + idleMs;
      const others = dominatingTasksByTask[load[loadIndex]];
      let index = 0;
      for (; index < others.length; index += 1) {
        if (taskTimesMs[others[index]] > maxTimeMs) break;
        if (pendingCounts[others[index]] === 0) return true;
      }
      if (index >= DOMINANCE_CHECKS_PER_NODE) remainingNodeCount -= 1;
    }
    return false;
  }

  /** Tries each of `candidates[startIndex..endIndex)` as the next task of the load. */
  function extendLoad(
    loadSize: number,
    startIndex: number,
    endIndex: number,
    idleMs: number,
    shortestOmittedMs: number,
  ): void {
    remainingNodeCount -= 1;
    for (let index = startIndex; index < endIndex; index += 1) {
      const task = candidates[index];
      const timeMs = taskTimesMs[task];
      if (timeMs > idleMs) continue;
      if (remainingNodeCount <= 0) {
        isComplete = false;
        return;
      }

      const successors = successorsByTask[task];
      const successorCount = successors.length;
      let nextEndIndex = endIndex;
      for (let edge = 0; edge < successorCount; edge += 1) {
        if (--pendingCounts[successors[edge]] === 0) candidates[nextEndIndex++] = successors[edge];
      }
      load[loadSize] = task;
      pendingCounts[task] = -1;
      extendLoad(loadSize + 1, index + 1, nextEndIndex, idleMs - timeMs, shortestOmittedMs);
      pendingCounts[task] = 0;
      for (let edge = 0; edge < successorCount; edge += 1) pendingCounts[successors[edge]] += 1;
      if (timeMs < shortestOmittedMs) shortestOmittedMs = timeMs;
    }
    if (endIndex - startIndex >= CANDIDATES_PER_NODE) {
      remainingNodeCount -= Math.floor((endIndex - startIndex) / CANDIDATES_PER_NODE);
    }
    if (idleMs > maxIdleMs || idleMs >= shortestOmittedMs) return;
    remainingNodeCount -= Math.floor(loadSize / LOAD_TASKS_PER_NODE);
    // The dominating loads may lie beyond `nodeLimit`, and a dominated load is better than none.
    const needsAnyLoad = !hasReportedLoad && remainingNodeCount < nodeLimit / 2;
    if (!needsAnyLoad && isDominated(loadSize, idleMs)) return;
    hasReportedLoad = true;
    if (!onLoad(load.slice(0, loadSize), idleMs)) remainingNodeCount = 0;
  }

  extendLoad(0, 0, candidates.length, search.capacityMs, search.capacityMs + 1);
  return isComplete;
}
