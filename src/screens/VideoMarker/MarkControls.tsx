import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { Marking } from '@/domain/video/markingProgress';
import { useTranslation } from '@/hooks/useTranslation';
import { RADIUS, SPACE } from '@/theme/metrics';
import type { Playback } from './playback';
import { StepNameSheet } from './StepNameSheet';
import type { MarkCommands } from './useMarkCommands';

export const MARK_CONTROL_HEIGHT = 64;

const MAIN_LABEL_KEYS = {
  ready: 'video.setStart',
  running: 'video.markStep',
  interrupted: 'video.endInterruption',
  stopped: 'video.setStart',
} as const;

type MarkControlsProps = {
  marking: Marking;
  canUndo: boolean;
  isDisabled: boolean;
  playback: Playback;
  commands: MarkCommands;
};

export function MarkControls({
  marking: { steps, progress, needsStepName },
  canUndo,
  isDisabled,
  playback,
  commands,
}: MarkControlsProps): ReactNode {
  const { t } = useTranslation();
  const [namedMarkMs, setNamedMarkMs] = useState<number>();

  function markFrame(): void {
    if (needsStepName) playback.pause();
    const command = { type: 'next', atMs: playback.readPositionMs() } as const;
    if (!needsStepName) commands.addMark(command);
    else if (commands.checkMark(command)) setNamedMarkMs(command.atMs);
  }

  return (
    <View style={styles.row}>
      <IconButton
        label={t('video.undoMark')}
        icon="rotate-ccw"
        variant="outline"
        isDisabled={isDisabled || !canUndo}
        onPress={() => void commands.undoMark()}
        style={styles.sideButton}
      />
      <IconButton
        label={t('recorder.interrupt')}
        icon="pause-circle"
        variant="outline"
        color="warning"
        isDisabled={isDisabled || progress.phase !== 'running'}
        onPress={() => commands.addMark({ type: 'interrupt', atMs: playback.readPositionMs() })}
        style={styles.sideButton}
      />
      <Button
        label={t(MAIN_LABEL_KEYS[progress.phase])}
        variant={progress.phase === 'interrupted' ? 'warning' : 'accent'}
        size="large"
        isDisabled={isDisabled}
        onPress={markFrame}
        style={styles.mainButton}
      />
      {namedMarkMs !== undefined && (
        <StepNameSheet
          steps={steps}
          onSubmit={(newStepName) =>
            commands.addMark({ type: 'next', atMs: namedMarkMs, newStepName })
          }
          onClose={() => setNamedMarkMs(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  sideButton: { width: '17%', maxWidth: 80, borderRadius: RADIUS.card },
  mainButton: { flex: 1, minHeight: MARK_CONTROL_HEIGHT },
});
