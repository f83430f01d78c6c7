import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { isRecordingActive } from '@/domain/recorder/recording';
import { useDatabase } from '@/store/databaseStore';

type TabScrollProps<Item> = {
  ref: RefObject<FlatList<Item> | null>;
  onContentSizeChange: () => void;
};

/**
 * Returns the props that open a tab's list at `initialOffset`. When a recording of the study
 * stops, the list returns to the top, where the offer to keep or resume appears.
 */
export function useTabScroll<Item>(studyId: string, initialOffset: number): TabScrollProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const isPendingRef = useRef(initialOffset > 0);
  const stoppedRecording = useDatabase(({ recorder: { recording } }) =>
    recording?.studyId === studyId && !isRecordingActive(recording) ? recording : undefined,
  );

  useEffect(() => {
    if (!stoppedRecording || isPendingRef.current) return;
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [stoppedRecording]);

  function onContentSizeChange(): void {
    if (!isPendingRef.current) return;
    isPendingRef.current = false;
    ref.current?.scrollToOffset({ offset: initialOffset, animated: false });
  }

  return { ref, onContentSizeChange };
}
