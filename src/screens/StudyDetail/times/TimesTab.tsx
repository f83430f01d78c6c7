import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { getRowNamespace } from '@/components/times/cycleLabels';
import { useTimeCommands } from '@/components/times/useTimeCommands';
import type { Step } from '@/domain/study/schema';
import {
  getGridCell,
  getTimeGrid,
  listTimesOutsideCycles,
  type GridRow,
} from '@/domain/times/timeGrid';
import { useRevisionAnalysis } from '@/hooks/useRevisionAnalysis';
import { useTranslation } from '@/hooks/useTranslation';
import { useStudyDetailLayout } from '../layout';
import type { StudyTabProps } from '../tabProps';
import type { GridHandlers, GridOptions } from './grid/gridView';
import { TimeGridList } from './grid/TimeGridList';
import { GridLegend } from './GridLegend';
import { InterruptionsLink } from './InterruptionsLink';
import { AddCycleSheet } from './sheets/AddCycleSheet';
import { CycleSheet } from './sheets/CycleSheet';
import { RareTimesSheet } from './sheets/RareTimesSheet';
import { TimeSheet } from './sheets/TimeSheet';
import { TimesToolbar } from './TimesToolbar';

const INITIAL_OPTIONS: GridOptions = {
  isCumulative: false,
  showsDeleted: false,
  isNewestFirst: false,
};

export function TimesTab({ study, revision, header, initialOffset }: StudyTabProps): ReactNode {
  const { t } = useTranslation();
  // In a short window the link scrolls with the header, to leave the grid its rows.
  const isLinkPinned = !useStudyDetailLayout().isShort;
  const analysis = useRevisionAnalysis(study, revision);
  const commands = useTimeCommands(study, revision);
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const [openSheet, setOpenSheet] = useState<'addCycle' | 'rareTimes'>();
  const [openCycleId, setOpenCycleId] = useState<string>();
  const [openCell, setOpenCell] = useState<{ cycleId: string; step: Step }>();

  const isStopwatch = study.mode === 'simple';
  const namespace = getRowNamespace(isStopwatch);
  const grid = getTimeGrid(revision, options.showsDeleted);
  // A sheet keeps its row when the row's last time is deleted.
  const findRow = (cycleId: string | undefined): GridRow | undefined =>
    cycleId === undefined
      ? undefined
      : getTimeGrid(revision, true).rows.find(({ cycle }) => cycle.id === cycleId);
  const cycleRow = findRow(openCycleId);
  const cellRow = findRow(openCell?.cycleId);
  const cell = cellRow && openCell && getGridCell(cellRow, openCell.step, false);

  const handlers = useMemo(
    (): GridHandlers => ({
      onPressCell: ({ id }, step) => setOpenCell({ cycleId: id, step }),
      onPressCycle: ({ id }) => setOpenCycleId(id),
      onDeleteCycle: commands.deleteCycle,
    }),
    [commands],
  );
  const openAddCycle = (): void => setOpenSheet('addCycle');
  const closeSheet = (): void => setOpenSheet(undefined);
  const hasRareSteps = listTimesOutsideCycles(revision).length > 0;

  const interruptionsLink = (
    <InterruptionsLink study={study} revision={revision} isPinned={isLinkPinned} />
  );
  const emptyState = (
    <EmptyState title={t(`${namespace}.emptyTitle`)} message={t('times.emptyMessage')}>
      {grid.steps.length > 0 && (
        <Button
          label={t(`${namespace}.add`)}
          icon="plus"
          variant="outline"
          onPress={openAddCycle}
        />
      )}
    </EmptyState>
  );

  return (
    <>
      <TimeGridList
        study={study}
        grid={grid}
        analysis={analysis}
        options={options}
        handlers={handlers}
        initialOffset={initialOffset}
        header={
          <>
            {header}
            {!isLinkPinned && interruptionsLink}
            <TimesToolbar
              grid={grid}
              isStopwatch={isStopwatch}
              options={options}
              onOptionsChange={setOptions}
              onAddCycle={openAddCycle}
              onOpenRareTimes={hasRareSteps ? () => setOpenSheet('rareTimes') : undefined}
            />
          </>
        }
        footer={grid.rows.length > 0 ? <GridLegend isStopwatch={isStopwatch} /> : emptyState}
      />
      {isLinkPinned && interruptionsLink}
      {openSheet === 'addCycle' && (
        <AddCycleSheet study={study} revision={revision} onClose={closeSheet} />
      )}
      {openSheet === 'rareTimes' && (
        <RareTimesSheet
          study={study}
          revision={revision}
          outlierEntryIds={analysis.outlierEntryIds}
          onClose={closeSheet}
        />
      )}
      {cycleRow && (
        <CycleSheet
          row={cycleRow}
          steps={grid.steps}
          unit={study.unit}
          outlierEntryIds={analysis.outlierEntryIds}
          commands={commands}
          onPressStep={(step) => setOpenCell({ cycleId: cycleRow.cycle.id, step })}
          onClose={() => setOpenCycleId(undefined)}
        />
      )}
      {cell && (
        <TimeSheet
          study={study}
          revision={revision}
          cycle={cellRow.cycle}
          cell={cell}
          isOutlier={cell.entry !== undefined && analysis.outlierEntryIds.has(cell.entry.id)}
          onClose={() => setOpenCell(undefined)}
        />
      )}
    </>
  );
}
