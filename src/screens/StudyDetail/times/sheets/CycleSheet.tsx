import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Sheet } from '@/components/Sheet';
import { describeCycle } from '@/components/times/cycleLabels';
import type { TimeCommands } from '@/components/times/useTimeCommands';
import type { Step, Unit } from '@/domain/study/schema';
import { getGridCell, type GridRow } from '@/domain/times/timeGrid';
import { useTranslation } from '@/hooks/useTranslation';
import { TimeListRow } from './TimeListRow';

type CycleSheetProps = {
  row: GridRow;
  steps: readonly Step[];
  unit: Unit;
  outlierEntryIds: ReadonlySet<string>;
  commands: TimeCommands;
  onPressStep: (step: Step) => void;
  onClose: () => void;
};

/** One cycle's times from top to bottom, so that each can be swiped without scrolling the grid. */
export function CycleSheet({
  row,
  steps,
  unit,
  outlierEntryIds,
  commands,
  onPressStep,
  onClose,
}: CycleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { cycle } = row;

  async function toggleCycleDeleted(): Promise<void> {
    if (await (cycle.deleted ? commands.restoreCycle(cycle) : commands.deleteCycle(cycle)))
      onClose();
  }

  function renderStep(step: Step): ReactElement {
    const { entry } = getGridCell(row, step, true);
    return (
      <TimeListRow
        title={step.name}
        entry={entry}
        unit={unit}
        isOutlier={entry !== undefined && outlierEntryIds.has(entry.id)}
        isDeleted={entry !== undefined && (entry.deleted || cycle.deleted)}
        commands={commands}
        onPress={() => onPressStep(step)}
      />
    );
  }

  return (
    <Sheet
      title={describeCycle(cycle, false, t)}
      layout="fixed"
      onClose={onClose}
      footer={
        <Button
          label={
            cycle.deleted
              ? t('times.cycle.restore')
              : t('times.cycle.delete', { number: cycle.index + 1 })
          }
          icon={cycle.deleted ? 'rotate-ccw' : 'trash-2'}
          variant={cycle.deleted ? 'primary' : 'dangerOutline'}
          onPress={toggleCycleDeleted}
        />
      }
    >
      <FlatList
        data={steps}
        renderItem={({ item }) => renderStep(item)}
        ItemSeparatorComponent={Divider}
        windowSize={3}
      />
    </Sheet>
  );
}
