import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { RecordingView } from '@/hooks/useRecordingView';
import { useTranslation } from '@/hooks/useTranslation';
import { sendInput } from '@/store/recorder/recorderActions';
import { SIZE, SPACING } from '@/theme/metrics';
import { useRecorderLayout } from './layout';
import { MainButton } from './MainButton';

/** Estimates for deciding whether the three labels and their icons fit on one line. */
const CHARACTER_WIDTH = 8.5;
const BUTTON_FRAME_WIDTH = 56;

export function RecorderControls({ view }: { view: RecordingView }): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useRecorderLayout();
  const { progress, undoStack } = view.recording;
  const controls = [
    {
      action: 'undo',
      icon: 'rotate-ccw',
      label: t('common.undo'),
      isDisabled: undoStack.length === 0,
    },
    {
      action: 'interrupt',
      icon: 'pause',
      label: t('recorder.interrupt'),
      isDisabled: progress.phase !== 'running',
    },
    {
      action: 'stop',
      icon: 'square',
      label: t('recorder.stop'),
      isDisabled: progress.phase === 'ready',
    },
  ] as const;
  const requiredWidth = sumBy(
    controls,
    ({ label }) => label.length * CHARACTER_WIDTH * fontScale + BUTTON_FRAME_WIDTH,
  );

  return (
    <>
      <View style={styles.row}>
        {controls.map(({ action, ...buttonProps }) => {
          const showsLabel = action === 'interrupt' || requiredWidth <= contentWidth;
          const Control = showsLabel ? Button : IconButton;
          return (
            <Control
              key={action}
              {...buttonProps}
              variant="outline"
              onPress={() => sendInput({ type: 'action', action })}
              style={styles.control}
            />
          );
        })}
      </View>
      <MainButton view={view} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  control: { flexGrow: 1, minHeight: SIZE.button },
});
