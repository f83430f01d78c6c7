import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isRecordingActive, readClocks, type ClockReading } from '@/domain/recorder/recording';
import type { Recording } from '@/domain/recorder/schema';
import { getServices } from '@/store/services';

/** Re-renders its caller every `intervalMs`, so call it only from the component that shows a clock. */
export function useClockReading(recording: Recording, intervalMs: number): ClockReading {
  const { getTimestamp } = getServices().recorderInput;
  const [, setTickCount] = useState(0);
  const isTicking = useIsFocused() && isRecordingActive(recording);

  useEffect(() => {
    if (!isTicking) return undefined;
    const timer = setInterval(() => setTickCount((tickCount) => tickCount + 1), intervalMs);
    return () => clearInterval(timer);
  }, [isTicking, intervalMs]);

  return readClocks(recording, getTimestamp());
}
