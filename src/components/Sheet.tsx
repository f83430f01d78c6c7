import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useId, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { confirmDiscard } from './confirmation';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { closeSheet, putSheet } from './sheetStack';

type SheetProps = SheetPanelProps & {
  /** While true, dismissing the sheet asks before it calls `onClose`. */
  hasUnsavedChanges?: boolean;
};

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. `SheetHost` draws it,
 * so its children keep no context but the navigation's, and stay mounted while it slides out: pass
 * them data as props.
 */
export function Sheet({ hasUnsavedChanges, onClose, ...panelProps }: SheetProps): null {
  const { t } = useTranslation();
  const id = useId();
  const navigation = use(NavigationContext);
  const isFocused = useIsFocused();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard(t))) onClose();
  }

  const content: ReactNode = (
    <NavigationContext value={navigation}>
      <SheetPanel {...panelProps} onClose={requestClose} />
    </NavigationContext>
  );

  useLayoutEffect(() => {
    if (isFocused) putSheet({ id, content, onDismiss: requestClose });
  });
  useLayoutEffect(() => () => closeSheet(id), [id, isFocused]);

  return null;
}
