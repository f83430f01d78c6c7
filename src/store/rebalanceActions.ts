import type { WorkOrder } from '@/domain/balance/schema';
import { copyLine } from '@/domain/line/lineEdits';
import type { Line } from '@/domain/line/schema';
import { saveLine, updateLine } from './lineActions';
import { createRecordContext } from './services';

/** `undefined` restores the default order and locks. */
export function saveWorkOrder(lineId: string, workOrder: WorkOrder | undefined): void {
  updateLine(lineId, (line) => ({ ...line, workOrder }));
}

export function saveSnapshotLine(snapshot: Line, name: string): Line {
  return saveLine(copyLine(snapshot, name, createRecordContext()));
}
