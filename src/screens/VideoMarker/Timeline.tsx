import clamp from 'lodash/clamp';
import { memo, type ReactNode } from 'react';
import { Pressable, View, type DimensionValue } from 'react-native';
import { useStore } from 'zustand';
import type { Progress } from '@/domain/recorder/schema';
import { getTimelineWindow, type Segment, type TimelineWindow } from '@/domain/video/timeline';
import { useTranslation } from '@/hooks/useTranslation';
import { applyAlpha, getSeriesColor } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';
import { describeMarkSelection } from './describeTime';
import type { Playback } from './playback';

const HEIGHT = 44;
const BAR_HEIGHT = 18;
const PLAYHEAD_WIDTH = 3;

function getSpanStyle(
  fromMs: number,
  toMs: number,
  { startMs, lengthMs }: TimelineWindow,
): { left: DimensionValue; width: DimensionValue } {
  const getPercent = (positionMs: number): number =>
    clamp((100 * (positionMs - startMs)) / (lengthMs || 1), 0, 100);
  const leftPercent = getPercent(fromMs);
  return { left: `${leftPercent}%`, width: `${Math.max(0, getPercent(toMs) - leftPercent)}%` };
}

type SegmentsProps = { segments: readonly Segment[]; onSelectMark: (markMs: number) => void };

/** Renders again only when a mark changes or the window pages. */
const SegmentBars = memo(function SegmentBars({
  segments,
  onSelectMark,
  ...timelineWindow
}: SegmentsProps & TimelineWindow): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { startMs, lengthMs } = timelineWindow;

  function getColor({ entry, stepIndex, isDeleted }: Segment): string {
    if (isDeleted) return colors.controlBorder;
    return entry.kind === 'special' ? colors.warningFill : getSeriesColor(colors, stepIndex);
  }

  return segments
    .filter(({ entry }) => entry.endMs > startMs && entry.startMs < startMs + lengthMs)
    .map((segment) => {
      const { entry } = segment;
      return (
        <Pressable
          key={entry.id}
          role="button"
          aria-label={describeMarkSelection(segment, t)}
          onPress={() => onSelectMark(entry.endMs)}
          style={({ pressed }) => [
            styles.span,
            getSpanStyle(entry.startMs, entry.endMs, timelineWindow),
            pressed && styles.pressed,
          ]}
        >
          <View style={[styles.bar, styles.segment, { backgroundColor: getColor(segment) }]} />
        </Pressable>
      );
    });
});

type TimelineProps = SegmentsProps & { playback: Playback; progress: Progress };

/** The marked times around the playhead. Pressing one selects the mark that ends it. */
export function Timeline({ playback, progress, ...segmentsProps }: TimelineProps): ReactNode {
  const styles = useStyles();
  const { positionMs, durationMs } = useStore(playback.store);
  const timelineWindow = getTimelineWindow(positionMs, durationMs);
  const { phase, stepStartedAtMs, segmentStartedAtMs } = progress;

  function renderOpenSpan(fromMs: number, barStyle: object): ReactNode {
    const spanStyle = getSpanStyle(
      fromMs,
      Math.max(positionMs, segmentStartedAtMs),
      timelineWindow,
    );
    return (
      <View style={[styles.span, styles.inert, spanStyle]}>
        <View style={[styles.bar, barStyle]} />
      </View>
    );
  }

  return (
    <View style={styles.timeline}>
      <View style={[styles.bar, styles.track]} />
      {phase !== 'ready' && renderOpenSpan(stepStartedAtMs, styles.running)}
      {phase === 'interrupted' && renderOpenSpan(segmentStartedAtMs, styles.interrupted)}
      <SegmentBars {...segmentsProps} {...timelineWindow} />
      <View
        style={[
          styles.playhead,
          { left: getSpanStyle(positionMs, positionMs, timelineWindow).left },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  timeline: { height: HEIGHT, justifyContent: 'center', marginTop: SPACE.xs },
  span: { position: 'absolute', height: HEIGHT, justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.6 },
  bar: { height: BAR_HEIGHT, borderRadius: SPACE.xs },
  segment: { minWidth: 1, marginRight: 1.5 },
  track: { backgroundColor: colors.fill },
  running: { backgroundColor: applyAlpha(colors.accent, 0.35) },
  interrupted: { backgroundColor: colors.warningFill },
  playhead: {
    position: 'absolute',
    width: PLAYHEAD_WIDTH,
    height: HEIGHT - SPACE.md,
    marginLeft: -PLAYHEAD_WIDTH / 2,
    borderRadius: PLAYHEAD_WIDTH,
    backgroundColor: colors.chartAccent,
    pointerEvents: 'none',
  },
}));
