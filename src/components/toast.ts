import max from 'lodash/max';
import omit from 'lodash/omit';
import { useId, useLayoutEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import type { Tone } from './Notice';

export type ToastContent = { message: string; tone?: Tone; onUndo?: () => void };

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 7_000;

let hasUndo = false;

export function showToast(content: ToastContent): void {
  hasUndo = content.onUndo !== undefined;
  const hasLongDuration = content.onUndo || content.tone === 'error' || content.tone === 'warning';
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: hasLongDuration ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

/** Undo belongs to the screen that offered it. A toast without Undo stays. */
export function hideUndoToast(): void {
  if (hasUndo) Toast.hide();
  hasUndo = false;
}

const useClearanceStore = create<Record<string, number>>(() => ({}));

/** Keeps toasts out of the lowest `height` points of the window, where the caller has actions. */
export function useToastClearance(height: number): void {
  const id = useId();
  useLayoutEffect(() => {
    useClearanceStore.setState({ [id]: height });
    return () => useClearanceStore.setState((heights) => omit(heights, id), true);
  }, [id, height]);
}

export function useMaxToastClearance(): number {
  return useClearanceStore((heights) => max(Object.values(heights)) ?? 0);
}
