import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { PromptSheet } from '@/components/PromptSheet';
import { formatTrimmedNumber } from '@/domain/numbers/formatNumber';
import { FRAME_RATE_DECIMAL_COUNT } from '@/domain/video/frames';
import { FRAME_RATE_RANGE } from '@/domain/video/schema';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTranslation } from '@/hooks/useTranslation';
import type { RevisionAddress } from '@/store/studyUpdates';
import { saveFrameRate } from '@/store/videoActions';
import { SPACE } from '@/theme/metrics';
import type { Playback } from './playback';

const SPEEDS = [
  { speed: 0.25, shortLabel: '¼' },
  { speed: 0.5, shortLabel: '½' },
  { speed: 1, shortLabel: '1' },
  { speed: 2, shortLabel: '2' },
];
/** In less width, the chips fit on one line only with their short labels. */
const MIN_REGULAR_WIDTH = 320;

type SpeedControlsProps = { address: RevisionAddress; playback: Playback };

export function SpeedControls({ address, playback }: SpeedControlsProps): ReactNode {
  const { t, language } = useTranslation();
  const fields = useFieldSchemas();
  const currentSpeed = useStore(playback.store, (state) => state.speed);
  const frameRate = useStore(playback.store, (state) => state.frameRate);
  const reportedFrameRate = useStore(playback.store, (state) => state.reportedFrameRate);
  const { contentWidth, fontScale } = useScreenLayout();
  const isNarrow = contentWidth / fontScale < MIN_REGULAR_WIDTH;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatRate = (rate: number): string =>
    formatTrimmedNumber(rate, FRAME_RATE_DECIMAL_COUNT, language);

  return (
    <View style={styles.row}>
      {SPEEDS.map(({ speed, shortLabel }) => (
        <Chip
          key={speed}
          label={`${isNarrow ? shortLabel : formatRate(speed)}×`}
          accessibilityLabel={t('video.speed', { speed: formatRate(speed) })}
          isSelected={speed === currentSpeed}
          onPress={() => playback.setSpeed(speed)}
        />
      ))}
      <View style={styles.frameRate}>
        <Chip
          label={t('video.frameRate.value', { frameRate: formatRate(frameRate) })}
          accessibilityLabel={t('video.frameRate.button', { frameRate: formatRate(frameRate) })}
          onPress={() => {
            playback.pause();
            setIsSheetOpen(true);
          }}
        />
      </View>
      {isSheetOpen && (
        <PromptSheet
          title={t('video.frameRate.title')}
          label={t('video.frameRate.label')}
          hint={
            reportedFrameRate === undefined
              ? t('video.frameRate.hint')
              : t('video.frameRate.reportedHint', { frameRate: formatRate(reportedFrameRate) })
          }
          keypad="decimal"
          initialText={formatRate(frameRate)}
          schema={fields.number(FRAME_RATE_RANGE)}
          onSubmit={(value) => saveFrameRate(address, value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  frameRate: { flexShrink: 1, marginLeft: 'auto' },
});
