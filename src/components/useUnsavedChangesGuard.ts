import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { confirmDiscard } from './confirmation';

/**
 * Asks before a screen with unsaved changes is left. Call `allowLeaving` after saving and before
 * navigating. A sheet uses its `hasUnsavedChanges` prop instead.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
