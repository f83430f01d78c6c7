import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatMinutesAndSeconds } from '@/domain/numbers/formatDuration';
import type { Recording } from '@/domain/recorder/schema';
import { useClockReading } from '@/hooks/useClockReading';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TICK_INTERVAL_MS = 250;

function TotalClock({ recording, color }: { recording: Recording; color: ColorName }): ReactNode {
  const { totalMs } = useClockReading(recording, TICK_INTERVAL_MS);
  return (
    <AppText preset="figure" color={color}>
      {formatMinutesAndSeconds(totalMs)}
    </AppText>
  );
}

type RecordingStatusProps = {
  recording: Recording;
  label: string;
  /** For a filled background: replaces every colour of the line. */
  color?: ColorName;
  showsTotal?: boolean;
};

/** One line with a recording's phase mark, a label and the time since Start. */
export function RecordingStatus({
  recording,
  label,
  color,
  showsTotal = true,
}: RecordingStatusProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { phase } = recording.progress;
  const dotStyle =
    phase === 'ready'
      ? { borderColor: colors.textMuted }
      : { borderColor: colors.accent, backgroundColor: colors.accent };
  return (
    <View style={styles.line}>
      {phase === 'interrupted' ? (
        <Icon name="pause" size={14} color={color ?? 'warning'} />
      ) : (
        <View style={[styles.dot, dotStyle]} />
      )}
      <AppText
        preset="label"
        color={color ?? 'textSecondary'}
        numberOfLines={fontScale > 1 ? 2 : 1}
        style={showsTotal ? styles.fill : styles.shrink}
      >
        {label}
      </AppText>
      {showsTotal && phase !== 'ready' && (
        <TotalClock recording={recording} color={color ?? 'accentText'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: 22 },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill, borderWidth: 1.5 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
