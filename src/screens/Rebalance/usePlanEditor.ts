import { useMemo, useState } from 'react';
import type { LineTask } from '@/domain/balance/lineTasks';
import type { Goal, Optimization } from '@/domain/balance/optimizePlan';
import { createOriginalPlan, type NewStationContext, type Plan } from '@/domain/balance/plan';
import { createPlanView, type PlanView } from '@/domain/balance/planView';
import type { WorkOrder } from '@/domain/balance/schema';
import { resolveWorkOrder, serializeWorkOrder, type Constraints } from '@/domain/balance/workOrder';
import type { Workspace } from '@/domain/balance/workspace';
import type { Line } from '@/domain/line/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { saveWorkOrder } from '@/store/rebalanceActions';
import { createRecordContext } from '@/store/services';

export type OptimizationResult = Optimization & { goal: Goal };

export type PlanEditor = {
  workspace: Workspace;
  plan: Plan;
  view: PlanView;
  workOrder: WorkOrder | undefined;
  repairedTasks: number[];
  newStationContext: NewStationContext;
  /** The last optimisation, until the plan or the constraints change. */
  result: OptimizationResult | null;
  canUndo: boolean;
  isChanged: boolean;
  applyPlan: (plan: Plan) => void;
  applyResult: (result: OptimizationResult) => void;
  undoChange: () => void;
  resetPlan: () => void;
  /** Unlike the plan, the constraints are stored with the line at once. */
  changeConstraints: (changes: Partial<Constraints>) => void;
  replaceWorkOrder: (workOrder: WorkOrder | undefined) => void;
};

export function usePlanEditor(line: Line, tasks: LineTask[]): PlanEditor {
  const { t } = useTranslation();
  const settings = useDatabase((database) => database.settings);
  const workOrder = useDatabase((database) => database.lines[line.id]?.workOrder);
  const [history, setHistory] = useState(() => [createOriginalPlan(line, tasks)]);
  const [result, setResult] = useState<OptimizationResult | null>(null);

  const constraints = useMemo(() => resolveWorkOrder(tasks, workOrder), [tasks, workOrder]);
  const workspace = useMemo(
    () => ({ line, settings, tasks, constraints }),
    [line, settings, tasks, constraints],
  );
  const plan = history[history.length - 1];
  const view = useMemo(() => createPlanView(workspace, plan), [workspace, plan]);

  function applyPlan(nextPlan: Plan): void {
    setHistory((plans) => [...plans, nextPlan]);
    setResult(null);
  }

  function replaceWorkOrder(nextWorkOrder: WorkOrder | undefined): void {
    saveWorkOrder(line.id, nextWorkOrder);
    setResult(null);
  }

  return {
    workspace,
    plan,
    view,
    workOrder,
    repairedTasks: constraints.repairedTasks,
    newStationContext: {
      createId: () => createRecordContext().createId(),
      formatName: (number) => t('rebalance.newStation', { number }),
    },
    result,
    canUndo: history.length > 1,
    isChanged: Object.values(view.changes).some((changes) => changes.length > 0),
    applyPlan,
    applyResult(nextResult) {
      if (nextResult.status === 'improved') applyPlan(nextResult.plan);
      setResult(nextResult);
    },
    undoChange() {
      setHistory((plans) => plans.slice(0, Math.max(1, plans.length - 1)));
      setResult(null);
    },
    resetPlan: () => applyPlan(history[0]),
    changeConstraints: (changes) =>
      replaceWorkOrder(serializeWorkOrder(tasks, { ...constraints, ...changes })),
    replaceWorkOrder,
  };
}
