import { useNavigation } from '@react-navigation/native';
import minBy from 'lodash/minBy';
import { useState, type ReactNode } from 'react';
import { requestConfirmation } from '@/components/confirmation';
import { IconButton } from '@/components/IconButton';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import type { Marking } from '@/domain/video/markingProgress';
import { useTranslation } from '@/hooks/useTranslation';
import type { RevisionAddress } from '@/store/studyUpdates';
import type { Playback } from './playback';
import type { MarkCommands } from './useMarkCommands';

type MarkerMenuProps = {
  address: RevisionAddress;
  marking: Marking;
  marksMs: readonly number[];
  playback: Playback;
  commands: MarkCommands;
  onSelectMark: (markMs: number) => void;
  onReplaceVideo: () => void;
};

export function MarkerMenu({
  address,
  marking,
  marksMs,
  playback,
  commands,
  onSelectMark,
  onReplaceVideo,
}: MarkerMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function selectNearestMark(): void {
    const positionMs = playback.readPositionMs();
    onSelectMark(minBy(marksMs, (markMs) => Math.abs(markMs - positionMs)) ?? 0);
  }

  async function replaceVideo(): Promise<void> {
    const isConfirmed =
      marksMs.length === 0 ||
      (await requestConfirmation({
        title: t('video.replace.title'),
        message: t('video.replace.message'),
        confirmLabel: t('video.chooseVideo'),
      }));
    if (isConfirmed) onReplaceVideo();
  }

  const items: MenuItem[] = [
    {
      label: t('video.menu.moveMark'),
      description: t('video.menu.moveMarkHint'),
      icon: 'move',
      isDisabled: marksMs.length === 0,
      onPress: selectNearestMark,
    },
    {
      label: t('recorder.menu.skipStep'),
      description: t('recorder.menu.skipStepHint'),
      icon: 'skip-forward',
      isDisabled: marking.progress.phase !== 'running' || marking.needsStepName,
      onPress: () => commands.addMark({ type: 'skipStep', atMs: playback.readPositionMs() }),
    },
    {
      label: t('studyDetail.menu.editSteps'),
      icon: 'list',
      onPress: () => navigation.navigate('EditSteps', address),
    },
    { label: t('video.menu.replaceVideo'), icon: 'film', onPress: () => void replaceVideo() },
  ];
  return (
    <>
      <IconButton
        label={t('video.menu.title')}
        icon="more-horizontal"
        onPress={() => {
          playback.pause();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <MenuSheet title={t('video.menu.title')} items={items} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
