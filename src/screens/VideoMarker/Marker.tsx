import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import type { RevisionProps } from '@/components/study/revisionProps';
import { getMarking } from '@/domain/video/markingProgress';
import { listMarks } from '@/domain/video/marks';
import { listSegments } from '@/domain/video/timeline';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { ImportState } from './ImportState';
import { LastMarks } from './LastMarks';
import { MarkControls, MARK_CONTROL_HEIGHT } from './MarkControls';
import { MarkEditor } from './MarkEditor';
import { MarkerFrame } from './MarkerFrame';
import { MarkerMenu } from './MarkerMenu';
import { Scrubber } from './Scrubber';
import { SpeedControls } from './SpeedControls';
import { StepCard } from './StepCard';
import { Timeline } from './Timeline';
import { TransportControls } from './TransportControls';
import { useMarkCommands } from './useMarkCommands';
import { usePlayback } from './usePlayback';
import type { VideoImport } from './useVideoImport';
import { VideoStage } from './VideoStage';

/**
 * The room that the video leaves, so that the controls need no scrolling: down to the step card, or
 * under an enlarged video down to the frame buttons.
 */
const CONTROLS_HEIGHT = { regular: 276, compact: 266, enlarged: 142 };

type MarkerProps = RevisionProps & {
  uri: string;
  /** Defaults to the last mark. */
  initialPositionMs?: number;
  videoImport: VideoImport;
};

export function Marker({
  study,
  revision,
  uri,
  initialPositionMs,
  videoImport,
}: MarkerProps): ReactNode {
  const { t } = useTranslation();
  const address = { studyId: study.id, revisionId: revision.id };
  const marking = getMarking(revision);
  const marksMs = listMarks(revision);
  const segments = useMemo(() => listSegments(revision), [revision]);

  const startMs = initialPositionMs ?? marksMs.at(-1) ?? 0;
  const { player, playback } = usePlayback(uri, startMs, revision.video?.frameRate);
  const status = useStore(playback.store, (state) => state.status);
  const commands = useMarkCommands(address, playback);
  const { isCompact } = useScreenLayout();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [selectedMarkMs, setSelectedMarkMs] = useState<number>();
  const selectMark = useCallback(
    (markMs: number) => {
      setSelectedMarkMs(markMs);
      playback.seekTo(markMs);
    },
    [playback],
  );

  if (status === 'error') {
    return (
      <MarkerFrame study={study} revision={revision}>
        <ImportState videoImport={videoImport} cause="unplayable" />
      </MarkerFrame>
    );
  }

  const isLoading = status === 'loading';
  const controlsHeight =
    CONTROLS_HEIGHT[isEnlarged ? 'enlarged' : isCompact ? 'compact' : 'regular'];
  const isEditing = selectedMarkMs !== undefined;
  return (
    <MarkerFrame
      study={study}
      revision={revision}
      layout="fixed"
      actions={
        !isEditing && (
          <MarkerMenu
            address={address}
            marking={marking}
            marksMs={marksMs}
            playback={playback}
            commands={commands}
            onSelectMark={selectMark}
            onReplaceVideo={videoImport.startImport}
          />
        )
      }
      footer={
        isEditing ? (
          <Button
            label={t('video.editor.finish')}
            icon="check"
            onPress={() => setSelectedMarkMs(undefined)}
            style={styles.finishButton}
          />
        ) : (
          <MarkControls
            marking={marking}
            canUndo={revision.video?.cursor !== undefined}
            isDisabled={isLoading}
            playback={playback}
            commands={commands}
          />
        )
      }
    >
      <VideoStage
        player={player}
        playback={playback}
        aspectRatio={revision.video?.aspectRatio}
        isEnlarged={isEnlarged}
        onToggleSize={() => setIsEnlarged(!isEnlarged)}
      />
      <ScrollView
        style={[styles.controls, { flexBasis: controlsHeight }, isLoading && styles.loading]}
        contentContainerStyle={styles.content}
      >
        <Timeline
          playback={playback}
          segments={segments}
          progress={marking.progress}
          onSelectMark={selectMark}
        />
        {isEditing ? (
          <MarkEditor
            markMs={selectedMarkMs}
            marksMs={marksMs}
            segments={segments}
            unit={study.unit}
            commands={commands}
            onSelectMark={selectMark}
          />
        ) : (
          <>
            <Scrubber playback={playback} />
            <TransportControls playback={playback} />
            <SpeedControls address={address} playback={playback} />
            <StepCard playback={playback} marking={marking} segments={segments} unit={study.unit} />
            <LastMarks revision={revision} unit={study.unit} onSelectMark={selectMark} />
          </>
        )}
      </ScrollView>
    </MarkerFrame>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, flexShrink: 0 },
  loading: { pointerEvents: 'none', opacity: 0.4 },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  finishButton: { minHeight: MARK_CONTROL_HEIGHT },
});
