import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { PromptSheet } from '@/components/PromptSheet';
import { showToast } from '@/components/toast';
import { findUnsavableStation } from '@/domain/balance/snapshot';
import { createCopyName } from '@/domain/copyName';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import { saveSnapshotLine } from '@/store/rebalanceActions';
import { describeRefusal } from './descriptions';
import type { PlanEditor } from './usePlanEditor';

type SaveSnapshotButtonProps = { editor: PlanEditor; onSaved: (lineId: string) => void };

export function SaveSnapshotButton({ editor, onSaved }: SaveSnapshotButtonProps): ReactNode {
  const { t } = useTranslation();
  const schemas = useFieldSchemas();
  const [isNaming, setIsNaming] = useState(false);
  const snapshot = editor.view.resolved.line;

  function requestName(): void {
    const [violation] = editor.view.violations;
    const unsavableStation = findUnsavableStation(snapshot);
    if (violation) {
      showToast({ tone: 'error', message: describeRefusal(violation, editor.workspace.tasks, t) });
    } else if (unsavableStation) {
      const message = t('rebalance.save.outOfRange', { name: unsavableStation.name });
      showToast({ tone: 'error', message });
    } else {
      setIsNaming(true);
    }
  }

  function saveSnapshot(name: string): void {
    onSaved(saveSnapshotLine(snapshot, name).id);
    showToast({ tone: 'success', message: t('rebalance.save.saved') });
  }

  return (
    <>
      <Button label={t('rebalance.save.action')} style={styles.button} onPress={requestName} />
      {isNaming && (
        <PromptSheet
          title={t('rebalance.save.title')}
          label={t('common.name')}
          hint={t('rebalance.save.hint')}
          initialText={createCopyName(snapshot.name, (name) => t('rebalance.save.name', { name }))}
          schema={schemas.name()}
          onSubmit={saveSnapshot}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
