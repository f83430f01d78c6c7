import sortedIndex from 'lodash/sortedIndex';

export type PrecedencePair = [predecessorIndex: number, successorIndex: number];

export class CircularPrecedenceError extends Error {
  /** Each task in `taskIndexes` precedes the next, and the last precedes the first. */
  constructor(readonly taskIndexes: number[]) {
    super(`precedencePairs contains a cycle through the tasks ${taskIndexes.join(', ')}`);
  }
}

export function listSuccessors(taskCount: number, pairs: readonly PrecedencePair[]): number[][] {
  const successorsByTask = Array.from({ length: taskCount }, (): number[] => []);
  for (const [predecessor, successor] of pairs) successorsByTask[predecessor].push(successor);
  return successorsByTask;
}

export function reversePairs(pairs: readonly PrecedencePair[]): PrecedencePair[] {
  return pairs.map(([predecessor, successor]) => [successor, predecessor]);
}

export function countPredecessors(successorsByTask: readonly number[][]): number[] {
  const counts = successorsByTask.map(() => 0);
  for (const successor of successorsByTask.flat()) counts[successor] += 1;
  return counts;
}

/** Every unsorted task has an unsorted predecessor, so following them must repeat a task. */
function traceCycle(successorsByTask: readonly number[][], unsortedTasks: number[]): number[] {
  const predecessorByTask: number[] = [];
  for (const task of unsortedTasks) {
    for (const successor of successorsByTask[task]) predecessorByTask[successor] = task;
  }
  const visited = new Set<number>();
  let task = unsortedTasks[0];
  for (; !visited.has(task); task = predecessorByTask[task]) visited.add(task);
  const path = [...visited];
  return [task, ...path.slice(path.indexOf(task) + 1).reverse()];
}

/**
 * Kahn's algorithm, always taking the lowest index next, so that an order that is already
 * topological is kept. Throws CircularPrecedenceError if none exists.
 */
export function sortTopologically(successorsByTask: readonly number[][]): number[] {
  const pendingCounts = countPredecessors(successorsByTask);
  const tasks = [...successorsByTask.keys()];
  const readyTasks = tasks.filter((task) => pendingCounts[task] === 0);
  const sortedTasks: number[] = [];
  for (let task = readyTasks.shift(); task !== undefined; task = readyTasks.shift()) {
    sortedTasks.push(task);
    for (const successor of successorsByTask[task]) {
      pendingCounts[successor] -= 1;
      if (pendingCounts[successor] > 0) continue;
      readyTasks.splice(sortedIndex(readyTasks, successor), 0, successor);
    }
  }
  if (sortedTasks.length === tasks.length) return sortedTasks;
  const unsortedTasks = tasks.filter((task) => pendingCounts[task] > 0);
  throw new CircularPrecedenceError(traceCycle(successorsByTask, unsortedTasks));
}

/** The tasks of one cycle, each preceding the next, or null if the graph is acyclic. */
export function findCycle(taskCount: number, pairs: readonly PrecedencePair[]): number[] | null {
  try {
    sortTopologically(listSuccessors(taskCount, pairs));
    return null;
  } catch (error) {
    if (error instanceof CircularPrecedenceError) return error.taskIndexes;
    throw error;
  }
}
