import { useRef } from 'react';
import { runAction } from './runAction';

/**
 * Returns a function that runs `save` inside `runAction` and calls `onClose` unless it throws. It
 * ignores the second press of a double tap, which can arrive before the sheet has closed.
 */
export function useSaveAndClose(onClose: () => void): (save: () => unknown) => Promise<void> {
  const isLockedRef = useRef(false);
  return async (save) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    if (await runAction(save)) onClose();
    else isLockedRef.current = false;
  };
}
