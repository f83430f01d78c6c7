import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { runAction } from '@/components/runAction';
import { Sheet } from '@/components/Sheet';
import { getRowNamespace } from '@/components/times/cycleLabels';
import type { TimeCommands } from '@/components/times/useTimeCommands';
import type { Cycle, Step } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { restoreRemovedStep } from '@/store/revisionActions';

type RestoreSheetProps = {
  title: string;
  cycle?: Cycle;
  step: Step;
  isStopwatch: boolean;
  commands: TimeCommands;
  onClose: () => void;
};

/** For a cell of a deleted cycle or of a removed step, which is restored as a whole. */
export function RestoreSheet({
  title,
  cycle,
  step,
  isStopwatch,
  commands,
  onClose,
}: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const namespace = cycle?.deleted ? getRowNamespace(isStopwatch) : 'times.removedStep';

  async function restoreOwner(): Promise<void> {
    const isRestored = await (cycle?.deleted
      ? commands.restoreCycle(cycle)
      : runAction(() => restoreRemovedStep(commands.address, step.id)));
    if (isRestored) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t(`${namespace}.restore`)} icon="rotate-ccw" onPress={restoreOwner} />}
    >
      <AppText color="textSecondary">{t(`${namespace}.restoreHint`)}</AppText>
    </Sheet>
  );
}
