import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { NewLineSheet } from '@/components/NewLineSheet';
import { confirmAndDeleteStudy } from '@/components/study/confirmAndDeleteStudy';
import { RenameStudySheet } from '@/components/study/RenameStudySheet';
import type { RevisionProps } from '@/components/study/revisionProps';
import { useIsBeingRecorded } from '@/hooks/useIsBeingRecorded';
import { useTranslation } from '@/hooks/useTranslation';
import { NewRevisionSheet } from './NewRevisionSheet';
import { StudyDetailsSheet } from './StudyDetailsSheet';
import { StudyLinesSheet } from './StudyLinesSheet';

type SheetName = 'menu' | 'newRevision' | 'lines' | 'newLine' | 'details' | 'rename';

export function StudyDetailMenu({ study, revision }: RevisionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<SheetName>();
  const closeSheet = (): void => setSheetName(undefined);
  const recordingLock = useIsBeingRecorded(study.id)
    ? { isDisabled: true, description: t('common.errors.recordingActive') }
    : {};

  const editStepsItem: MenuItem = {
    label: t('studyDetail.menu.editSteps'),
    icon: 'list',
    onPress: () => navigation.navigate('EditSteps', { studyId: study.id, revisionId: revision.id }),
    ...recordingLock,
  };
  const items: MenuItem[] = [
    ...(study.mode === 'simple' ? [] : [editStepsItem]),
    {
      label: t('studyDetail.menu.newRevision'),
      icon: 'git-branch',
      onPress: () => setSheetName('newRevision'),
      ...recordingLock,
    },
    {
      label: t('studyDetail.lines.title'),
      icon: 'git-commit',
      onPress: () => setSheetName('lines'),
    },
    {
      label: t('studyDetail.menu.details'),
      icon: 'file-text',
      onPress: () => setSheetName('details'),
    },
    { label: t('common.rename'), icon: 'edit-2', onPress: () => setSheetName('rename') },
    {
      label: t('common.delete'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: async () => {
        if (await confirmAndDeleteStudy(study, t)) navigation.goBack();
      },
      ...recordingLock,
    },
  ];

  return (
    <>
      <IconButton
        label={t('studyDetail.menu.open')}
        icon="more-horizontal"
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && <MenuSheet title={study.name} items={items} onClose={closeSheet} />}
      {sheetName === 'newRevision' && <NewRevisionSheet study={study} onClose={closeSheet} />}
      {sheetName === 'lines' && (
        <StudyLinesSheet
          study={study}
          onCreateLine={() => setSheetName('newLine')}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'newLine' && <NewLineSheet study={study} onClose={closeSheet} />}
      {sheetName === 'details' && <StudyDetailsSheet study={study} onClose={closeSheet} />}
      {sheetName === 'rename' && <RenameStudySheet study={study} onClose={closeSheet} />}
    </>
  );
}
