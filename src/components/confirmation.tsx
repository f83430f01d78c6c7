import uniqueId from 'lodash/uniqueId';
import type { ReactNode } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/locales/translate';
import { AppText } from './AppText';
import { Button } from './Button';
import { SheetPanel } from './SheetPanel';
import { closeSheet, putSheet } from './sheetStack';

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown under the message. */
  details?: ReactNode;
};

function ConfirmationPanel({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  details,
  onAnswer,
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetPanel
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {details}
    </SheetPanel>
  );
}

/** Opens a sheet above all others. Resolves to false if it is dismissed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const id = uniqueId('confirmation');
  return new Promise((resolve) => {
    function resolveAnswer(isConfirmed: boolean): void {
      closeSheet(id);
      resolve(isConfirmed);
    }
    putSheet({
      id,
      content: <ConfirmationPanel {...confirmation} onAnswer={resolveAnswer} />,
      onDismiss: () => resolveAnswer(false),
    });
  });
}

export function confirmDiscard(t: Translate): Promise<boolean> {
  return requestConfirmation({
    title: t('common.unsavedChanges.title'),
    message: t('common.unsavedChanges.message'),
    confirmLabel: t('common.unsavedChanges.discard'),
    cancelLabel: t('common.unsavedChanges.keepEditing'),
    isDestructive: true,
  });
}
