import type { ReactNode } from 'react';
import { requestConfirmation } from '@/components/confirmation';
import { MenuSheet } from '@/components/MenuSheet';
import { runAction } from '@/components/runAction';
import { showToast } from '@/components/toast';
import { createCopyName } from '@/domain/copyName';
import type { Line } from '@/domain/line/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { deleteLine, duplicateLine } from '@/store/lineActions';

type LineMenuProps = { line: Line; onEdit: () => void; onRename: () => void; onClose: () => void };

export function LineMenu({ line, onEdit, onRename, onClose }: LineMenuProps): ReactNode {
  const { t } = useTranslation();

  function saveCopy(): void {
    duplicateLine(
      line.id,
      createCopyName(line.name, (name) => t('common.copyName', { name })),
    );
    showToast({ message: t('lines.menu.duplicated') });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('lines.menu.deleteTitle'),
      message: t('lines.menu.deleteMessage', { name: line.name }),
      confirmLabel: t('lines.menu.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteLine(line.id);
    showToast({ message: t('lines.menu.deleted') });
  }

  return (
    <MenuSheet
      title={line.name}
      onClose={onClose}
      items={[
        { label: t('lines.editLine'), icon: 'list', onPress: onEdit },
        { label: t('common.rename'), icon: 'edit-2', onPress: onRename },
        {
          label: t('common.duplicate'),
          description: t('lines.menu.duplicateDescription'),
          icon: 'copy',
          onPress: () => runAction(saveCopy),
        },
        {
          label: t('common.delete'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => runAction(confirmAndDelete),
        },
      ]}
    />
  );
}
