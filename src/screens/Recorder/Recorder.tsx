import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { analyzeRevision, getAnalysisOptions } from '@/domain/study/analyzeRevision';
import type { RecordingView } from '@/hooks/useRecordingView';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { InputNotice } from './InputNotice';
import { RecorderControls } from './RecorderControls';
import { RecorderMenu } from './RecorderMenu';
import { StepRecorder } from './StepRecorder';
import { Stopwatch } from './Stopwatch';
import { TouchLock } from './TouchLock';

type RecorderProps = { view: RecordingView; onRetryCapture: () => void };

export function Recorder({ view, onRetryCapture }: RecorderProps): ReactNode {
  const { t } = useTranslation();
  const settings = useDatabase((database) => database.settings);
  const [isLocked, setIsLocked] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // A press shows the next step first; the statistics and lists follow in a later render.
  const listedRevision = useDeferredValue(view.revision);
  const analysis = analyzeRevision(listedRevision, getAnalysisOptions(view.study, settings));
  const Body = view.study.mode === 'simple' ? Stopwatch : StepRecorder;

  return (
    <Screen
      title={view.study.name}
      isTitleUserText
      layout="fixed"
      hidesBanner
      backButton={isLocked ? 'none' : 'minimize'}
      actions={
        !isLocked && (
          <IconButton
            label={t('recorder.lock.lock')}
            icon="unlock"
            onPress={() => setIsLocked(true)}
          />
        )
      }
      footer={
        isLocked ? (
          <TouchLock onUnlock={() => setIsLocked(false)} />
        ) : (
          <RecorderControls view={view} onOpenMenu={() => setIsMenuOpen(true)} />
        )
      }
    >
      <View style={[styles.body, isLocked && styles.locked]}>
        <Body
          view={view}
          listedRevision={listedRevision}
          analysis={analysis}
          notice={<InputNotice onRetryCapture={onRetryCapture} />}
        />
      </View>
      {isMenuOpen && <RecorderMenu view={view} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 }, locked: { pointerEvents: 'none' } });
