import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import type { RecordingView } from '@/hooks/useRecordingView';
import { useTranslation } from '@/hooks/useTranslation';
import { sendInput } from '@/store/recorder/recorderActions';

const MISSED_PRESS_HINT_KEYS = {
  time: 'recorder.menu.missedPressHint',
  video: 'recorder.menu.missedPressHint',
  simple: 'recorder.menu.missedLapHint',
  steptimer: 'recorder.menu.missedChoiceHint',
} as const;

export function RecorderMenu({
  view,
  onClose,
}: {
  view: RecordingView;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { study, recording } = view;
  const isRunning = recording.progress.phase === 'running';

  const skipItem: MenuItem = {
    label: t('recorder.menu.skipStep'),
    description: t('recorder.menu.skipStepHint'),
    icon: 'skip-forward',
    isDisabled: !isRunning,
    onPress: () => sendInput({ type: 'action', action: 'skipStep' }),
  };
  const items: MenuItem[] = [
    ...(study.mode === 'time' ? [skipItem] : []),
    {
      label: t('recorder.menu.missedPress'),
      description: t(MISSED_PRESS_HINT_KEYS[study.mode]),
      icon: 'slash',
      isDisabled: !isRunning,
      onPress: () => sendInput({ type: 'action', action: 'discardMeasurement' }),
    },
    {
      label: t('recorder.menu.showResults'),
      description: t('recorder.menu.showResultsHint'),
      icon: 'bar-chart-2',
      onPress: () => navigation.navigate('StudyDetail', { studyId: study.id }),
    },
  ];
  return <MenuSheet title={t('recorder.menu.title')} items={items} onClose={onClose} />;
}
