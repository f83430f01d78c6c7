import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { RecordedTime } from '@/components/RecordedTime';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import type { Unit } from '@/domain/study/schema';
import { findSegmentAt, type Segment } from '@/domain/video/timeline';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { getTimeName } from './describeTime';
import { RepeatButton } from './RepeatButton';
import type { MarkCommands } from './useMarkCommands';

type MarkEditorProps = {
  markMs: number;
  marksMs: readonly number[];
  segments: readonly Segment[];
  unit: Unit;
  commands: MarkCommands;
  onSelectMark: (markMs: number) => void;
};

/** Moves the selected mark by frames, above the times on both sides of it. */
export function MarkEditor({
  markMs,
  marksMs,
  segments,
  unit,
  commands,
  onSelectMark,
}: MarkEditorProps): ReactNode {
  const { t } = useTranslation();
  const markIndex = marksMs.indexOf(markMs);
  const neighbors = [markMs - 1, markMs].flatMap(
    (positionMs) => findSegmentAt(segments, positionMs) ?? [],
  );

  function moveMark(frameCount: number): boolean {
    const toMs = commands.moveMark(markMs, frameCount);
    if (toMs !== undefined) onSelectMark(toMs);
    return toMs !== undefined;
  }

  function renderNote(segment: Segment): ReactNode {
    if (!segment.isDeleted && segment.entry.measuredDurationMs === undefined) return null;
    return (
      <AppText key={segment.entry.id} preset="caption" color="textMuted">
        {t(segment.isDeleted ? 'video.editor.deleted' : 'video.editor.corrected', {
          name: getTimeName(segment, t),
        })}
      </AppText>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <IconButton
          label={t('video.editor.previousMark')}
          icon="skip-back"
          iconSize={18}
          variant="tonal"
          isDisabled={markIndex === 0}
          onPress={() => onSelectMark(marksMs[markIndex - 1])}
        />
        <RepeatButton
          accessibilityLabel={t('video.editor.moveEarlier')}
          text={t('video.editor.oneFrame')}
          leadingIcon="chevron-left"
          onTrigger={() => moveMark(-1)}
        />
        <RepeatButton
          accessibilityLabel={t('video.editor.moveLater')}
          text={t('video.editor.oneFrame')}
          trailingIcon="chevron-right"
          onTrigger={() => moveMark(1)}
        />
        <IconButton
          label={t('video.editor.nextMark')}
          icon="skip-forward"
          iconSize={18}
          variant="tonal"
          isDisabled={markIndex === marksMs.length - 1}
          onPress={() => onSelectMark(marksMs[markIndex + 1])}
        />
      </View>
      <SectionLabel
        label={t('video.editor.title', { number: markIndex + 1, markCount: marksMs.length })}
      />
      {neighbors.length > 0 && (
        <RowGroup>
          {neighbors.map((segment) => (
            <RecordedTime key={segment.entry.id} row={segment} unit={unit} />
          ))}
        </RowGroup>
      )}
      {neighbors.map(renderNote)}
      <AppText preset="caption" color="textMuted">
        {t('video.editor.hint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACE.sm } });
