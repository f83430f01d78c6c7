import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { RecordingView } from '@/hooks/useRecordingView';
import { useTranslation } from '@/hooks/useTranslation';
import { useCaptureStore } from '@/store/recorder/capture';
import { sendInput } from '@/store/recorder/recorderActions';
import { useRecorderLayout } from './layout';

const NEXT_LABEL_KEYS = {
  time: 'recorder.nextStep',
  video: 'recorder.nextStep',
  simple: 'recorder.lap',
  steptimer: 'recorder.repeatStep',
} as const;

function getAppearance({ recording, study }: RecordingView) {
  switch (recording.progress.phase) {
    case 'running':
      return {
        variant: 'accent',
        labelKey: NEXT_LABEL_KEYS[study.mode],
        hintKey: 'recorder.hints.next',
      } as const;
    case 'interrupted':
      return {
        variant: 'warning',
        labelKey: 'recorder.endInterruption',
        hintKey: 'recorder.hints.endInterruption',
      } as const;
    default:
      return {
        variant: 'primary',
        labelKey: 'recorder.start',
        hintKey: 'recorder.hints.start',
      } as const;
  }
}

/** Mirrors the volume keys: it counts from touch-down, and holding it opens an interruption. */
export function MainButton({ view }: { view: RecordingView }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useRecorderLayout();
  const hasKeys = useCaptureStore(({ inputStatus }) => inputStatus?.keyCapture !== 'unavailable');
  const isTouchHandled = useRef(false);
  const isReady = view.recording.progress.phase === 'ready';
  const { variant, labelKey, hintKey } = getAppearance(view);

  function handlePressIn(): void {
    isTouchHandled.current = true;
    sendInput(
      isReady
        ? { type: 'action', action: 'start' }
        : { type: 'key', key: 'volumeUp', phase: 'down' },
    );
  }

  /** A screen reader activates the button without a touch. */
  function handlePress(): void {
    if (!isTouchHandled.current) sendInput({ type: 'action', action: isReady ? 'start' : 'next' });
    isTouchHandled.current = false;
  }

  return (
    <Button
      label={t(labelKey)}
      hint={hasKeys ? t(hintKey) : undefined}
      hintIcon={isReady ? 'volume-1' : 'volume-2'}
      size="large"
      variant={variant}
      onPressIn={handlePressIn}
      onPressOut={() => sendInput({ type: 'key', key: 'volumeUp', phase: 'up' })}
      onPress={handlePress}
      style={isCompact && styles.compact}
    />
  );
}

const styles = StyleSheet.create({ compact: { minHeight: 72 } });
