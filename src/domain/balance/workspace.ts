import { resolveLine, type ResolvedLine } from '../line/resolveLine';
import type { Line } from '../line/schema';
import type { Settings } from '../settings';
import type { LineTask } from './lineTasks';
import type { Plan } from './plan';
import { createSnapshotLine } from './snapshot';
import type { Constraints } from './workOrder';

/** What stays the same while a line's plan is edited. */
export type Workspace = {
  line: Line;
  settings: Settings;
  tasks: LineTask[];
  constraints: Constraints;
};

/** Analyses the line that saving `plan` would create. */
export function resolvePlan(workspace: Workspace, plan: Plan): ResolvedLine {
  const { line, settings, tasks, constraints } = workspace;
  const resolution = resolveLine(createSnapshotLine(line, tasks, constraints, plan), {}, settings);
  if (resolution.status === 'ready') return resolution;
  throw new Error(`The snapshot of line ${line.id} has status ${resolution.status}`);
}
