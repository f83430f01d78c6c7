import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { RecordingView } from '@/hooks/useRecordingView';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { sendInput } from '@/store/recorder/recorderActions';
import { SIZE, SPACE } from '@/theme/metrics';
import { MainButton } from './MainButton';

/** Estimates of a label's width, and of what a button adds to it: padding, border and gap. */
const CHARACTER_WIDTH = 8.5;
const BUTTON_FRAME_WIDTH = 26;
const ICON_WIDTH = 24;

type RecorderControlsProps = { view: RecordingView; onOpenMenu: () => void };

/** As the row gets narrower it drops the icons, then the labels of Undo and Stop. */
export function RecorderControls({ view, onOpenMenu }: RecorderControlsProps): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useScreenLayout();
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
      icon: 'stop-circle',
      label: t('recorder.stop'),
      isDisabled: progress.phase === 'ready',
    },
  ] as const;
  const labelsWidth = sumBy(
    controls,
    ({ label }) => label.length * CHARACTER_WIDTH * fontScale + BUTTON_FRAME_WIDTH,
  );
  const spareWidth = contentWidth - SIZE.touchTarget - labelsWidth;
  const showsIcons = spareWidth >= controls.length * ICON_WIDTH;

  return (
    <>
      <View style={styles.row}>
        {controls.map(({ action, icon, ...control }) => {
          const buttonProps = {
            ...control,
            variant: 'outline',
            onPress: () => sendInput({ type: 'action', action }),
            style: styles.control,
          } as const;
          return spareWidth >= 0 || action === 'interrupt' ? (
            <Button key={action} icon={showsIcons ? icon : undefined} {...buttonProps} />
          ) : (
            <IconButton key={action} icon={icon} {...buttonProps} />
          );
        })}
        <IconButton
          label={t('recorder.menu.title')}
          icon="more-horizontal"
          variant="outline"
          isDisabled={progress.phase === 'ready'}
          onPress={onOpenMenu}
        />
      </View>
      <MainButton view={view} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  control: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.button, paddingHorizontal: SPACE.sm },
});
