import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { assertWithinLimit } from '@/domain/limits';
import { hasLineBreak, splitStepText } from '@/domain/study/stepText';
import { createRecordContext } from '@/store/services';
import { runAction } from '../runAction';
import type { StepRowActions } from './StepListRow';

/** `id` survives renaming and reordering. `name` is raw input, and may be blank. */
export type StepRow = { id: string; name: string };

export function createStepRow(name: string): StepRow {
  return { id: createRecordContext().createId(), name };
}

/** `actions` keeps its identity, so that typing in one row renders no other row. */
export function useStepRowActions(
  rows: StepRow[],
  onRowsChange: (rows: StepRow[]) => void,
): { actions: StepRowActions; focusRowId: string | undefined } {
  const [focusRowId, setFocusRowId] = useState<string>();
  const latestRef = useRef({ rows, onRowsChange });
  useLayoutEffect(() => {
    latestRef.current = { rows, onRowsChange };
  });

  const actions = useMemo((): StepRowActions => {
    function spliceRows(startIndex: number, deleteCount: number, newRows: StepRow[]): void {
      void runAction(() => {
        const nextRows = [...latestRef.current.rows];
        if (newRows.length > deleteCount) {
          assertWithinLimit('stepsPerRevision', nextRows.length + newRows.length - deleteCount);
        }
        nextRows.splice(startIndex, deleteCount, ...newRows);
        latestRef.current.onRowsChange(nextRows);
      });
    }

    return {
      renameRow(rowIndex, text) {
        const [name = '', ...pastedNames] = hasLineBreak(text) ? splitStepText(text) : [text];
        const renamedRow = { ...latestRef.current.rows[rowIndex], name };
        spliceRows(rowIndex, 1, [renamedRow, ...pastedNames.map(createStepRow)]);
      },
      insertRow(rowIndex) {
        const row = createStepRow('');
        setFocusRowId(row.id);
        spliceRows(rowIndex, 0, [row]);
      },
      removeRow: (rowIndex) => spliceRows(rowIndex, 1, []),
      moveRow(fromIndex, toIndex) {
        const latest = latestRef.current;
        if (toIndex < 0 || toIndex >= latest.rows.length) return;
        latest.onRowsChange(reorderItems(latest.rows, fromIndex, toIndex));
      },
      clearFocusRequest: () => setFocusRowId(undefined),
    };
  }, []);

  return { actions, focusRowId };
}
