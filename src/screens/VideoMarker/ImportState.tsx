import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { runAction } from '@/components/runAction';
import { TaskProgress } from '@/components/TaskProgress';
import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/store/services';
import { useTheme } from '@/theme/useTheme';
import type { VideoImport } from './useVideoImport';

const ICONS = {
  none: 'film',
  missing: 'video-off',
  denied: 'lock',
  unplayable: 'alert-circle',
  noSpace: 'hard-drive',
  tooShort: 'scissors',
} as const satisfies Record<string, IconName>;

type ImportStateProps = {
  videoImport: VideoImport;
  /** Why there is no video to show. Absent if there is one to return to. */
  cause?: 'none' | 'missing' | 'unplayable';
};

/** Stands in for the player while a video is chosen or copied, and when that has failed. */
export function ImportState({ videoImport, cause }: ImportStateProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isImporting, progressRatio, problem } = videoImport;

  if (isImporting) {
    return (
      <EmptyState icon="film" title={t('video.import.title')} message={t('video.import.message')}>
        {progressRatio === undefined ? (
          <ActivityIndicator color={colors.textSecondary} />
        ) : (
          <TaskProgress
            label={t('video.import.copying')}
            ratio={progressRatio}
            onCancel={videoImport.cancelImport}
          />
        )}
      </EmptyState>
    );
  }

  const state = problem ?? cause ?? 'none';
  return (
    <EmptyState
      icon={ICONS[state]}
      title={t(`video.states.${state}.title`)}
      message={t(`video.states.${state}.message`)}
    >
      {state === 'denied' && (
        <Button
          label={t('video.openSettings')}
          icon="settings"
          onPress={() => void runAction(getServices().device.openAppSettings)}
        />
      )}
      <Button
        label={t('video.chooseVideo')}
        icon="folder"
        variant={state === 'denied' ? 'outline' : 'primary'}
        onPress={videoImport.startImport}
      />
      {!cause && (
        <Button label={t('video.keepVideo')} variant="plain" onPress={videoImport.dismissProblem} />
      )}
    </EmptyState>
  );
}
