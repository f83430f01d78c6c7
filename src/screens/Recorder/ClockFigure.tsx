import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { getFilledColor } from '@/components/PhaseCard';
import { formatDuration } from '@/domain/numbers/formatDuration';
import { UNIT_SYMBOLS } from '@/domain/numbers/units';
import type { ClockReading } from '@/domain/recorder/recording';
import type { Progress } from '@/domain/recorder/schema';
import type { Unit } from '@/domain/study/schema';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { MISSING_VALUE } from '@/locales/formatText';
import type { ColorName } from '@/theme/colors';
import { FIGURE_WIDTH_EM, TEXT_STYLES } from '@/theme/textStyles';

export const CLOCK_INTERVAL_MS = 47;

const MILLISECONDS_SIZE_RATIO = 0.6;
const UNIT_SIZE_RATIO = 0.3;
const COMPACT_SIZE_RATIO = 0.8;

function getClockColor(progress: Progress, { isHolding }: ClockReading): ColorName {
  if (progress.phase === 'ready') return 'textMuted';
  return getFilledColor(progress) ?? (isHolding ? 'warning' : 'accentText');
}

type ClockFigureProps = { progress: Progress; reading: ClockReading; unit: Unit; align?: 'center' };

/** The large clock. It shrinks to stay on one line, and keeps its height. */
export function ClockFigure({ progress, reading, unit, align }: ClockFigureProps): ReactNode {
  const { language } = useTranslation();
  const { cardContentWidth, isCompact } = useScreenLayout();
  const text = formatDuration(reading.currentMs, unit, language);
  const [figure, suffix, suffixRatio] =
    unit === 'mmss'
      ? [text.slice(0, -4), text.slice(-4), MILLISECONDS_SIZE_RATIO]
      : [text, ` ${UNIT_SYMBOLS[unit]}`, UNIT_SIZE_RATIO];
  const hasTime = !progress.isUntimed || progress.phase === 'interrupted';

  const sizeRatio = isCompact ? COMPACT_SIZE_RATIO : 1;
  const widthRatio = FIGURE_WIDTH_EM * (figure.length + suffix.length * suffixRatio);
  const fontSize = Math.min(
    TEXT_STYLES.figureClock.fontSize * sizeRatio,
    Math.floor(cardContentWidth / widthRatio),
  );
  const lineHeight = TEXT_STYLES.figureClock.lineHeight * sizeRatio;
  const color = getClockColor(progress, reading);
  return (
    <View style={align && styles.centered}>
      <AppText
        role="timer"
        preset="figureClock"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight, height: lineHeight }}
      >
        {hasTime ? figure : MISSING_VALUE}
        {hasTime && (
          <AppText
            preset="figureClock"
            color={unit === 'mmss' ? color : (getFilledColor(progress) ?? 'textMuted')}
            allowFontScaling={false}
            style={{ fontSize: fontSize * suffixRatio, lineHeight }}
          >
            {suffix}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
