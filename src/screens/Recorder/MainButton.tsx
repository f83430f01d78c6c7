import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonVariant } from '@/components/Button';
import type { KeyInput } from '@/domain/recorder/journal';
import type { RecordingView } from '@/hooks/useRecordingView';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTranslation } from '@/hooks/useTranslation';
import type { TranslationKey } from '@/locales/translate';
import { useCaptureStore } from '@/store/recorder/capture';
import { sendInput } from '@/store/recorder/recorderActions';

const NEXT_LABEL_KEYS = {
  time: 'recorder.nextStep',
  video: 'recorder.nextStep',
  simple: 'recorder.lap',
  steptimer: 'recorder.repeatStep',
} as const;

function sendVolumeUp(phase: KeyInput['phase']): void {
  sendInput({ type: 'key', key: 'volumeUp', phase });
}

type Appearance = { variant: ButtonVariant; labelKey: TranslationKey; hintKey: TranslationKey };

function getAppearance({ recording, study }: RecordingView): Appearance {
  switch (recording.progress.phase) {
    case 'running':
      return {
        variant: 'accent',
        labelKey: NEXT_LABEL_KEYS[study.mode],
        hintKey: 'recorder.hints.next',
      };
    case 'interrupted':
      return {
        variant: 'warning',
        labelKey: 'recorder.endInterruption',
        hintKey: 'recorder.hints.endInterruption',
      };
    default:
      return {
        variant: 'primary',
        labelKey: 'recorder.start',
        hintKey: 'recorder.hints.start',
      };
  }
}

/**
 * Larger than any screen. A pressable ends its press when the finger leaves this margin and begins
 * another when it returns, which would cut a hold short and count one touch twice.
 */
const PRESS_RETENTION_OFFSET = 10_000;

/** Mirrors the volume keys: it counts from touch-down, and holding it opens an interruption. */
export function MainButton({ view }: { view: RecordingView }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useScreenLayout();
  const hasKeys = useCaptureStore(({ inputStatus }) => inputStatus?.keyCapture !== 'unavailable');
  const isTouchHandledRef = useRef(false);
  const isKeyDownRef = useRef(false);
  const isReady = view.recording.progress.phase === 'ready';
  const { variant, labelKey, hintKey } = getAppearance(view);

  function handlePressIn(): void {
    isTouchHandledRef.current = true;
    isKeyDownRef.current = !isReady;
    if (isReady) sendInput({ type: 'action', action: 'start' });
    else sendVolumeUp('down');
  }

  /** The touch that started the recording must not end a press of the real key. */
  function handlePressOut(): void {
    if (isKeyDownRef.current) sendVolumeUp('up');
    isKeyDownRef.current = false;
  }

  /** A screen reader activates the button without a touch. */
  function handlePress(): void {
    if (!isTouchHandledRef.current) {
      sendInput({ type: 'action', action: isReady ? 'start' : 'next' });
    }
    isTouchHandledRef.current = false;
  }

  // An unmounted button reports no release, and the clock would stand still until the next press.
  useEffect(
    () => () => {
      if (isKeyDownRef.current) sendVolumeUp('cancel');
    },
    [],
  );

  return (
    <Button
      label={t(labelKey)}
      hint={hasKeys ? t(hintKey) : undefined}
      hintIcon={isReady ? 'volume-1' : 'volume-2'}
      size="large"
      variant={variant}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onPress={handlePress}
      style={isCompact && styles.compact}
    />
  );
}

const styles = StyleSheet.create({ compact: { minHeight: 72 } });
