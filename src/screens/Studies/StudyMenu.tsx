import type { ReactNode } from 'react';
import { MenuSheet } from '@/components/MenuSheet';
import { runAction } from '@/components/runAction';
import { confirmAndDeleteStudy } from '@/components/study/confirmAndDeleteStudy';
import { showToast } from '@/components/toast';
import type { Study } from '@/domain/study/schema';
import { useIsBeingRecorded } from '@/hooks/useIsBeingRecorded';
import { useTranslation } from '@/hooks/useTranslation';
import { duplicateStudy } from '@/store/studyActions';

type StudyMenuProps = { study: Study; onRename: () => void; onClose: () => void };

export function StudyMenu({ study, onRename, onClose }: StudyMenuProps): ReactNode {
  const { t } = useTranslation();
  const isBeingRecorded = useIsBeingRecorded(study.id);
  return (
    <MenuSheet
      title={study.name}
      onClose={onClose}
      items={[
        { label: t('common.rename'), icon: 'edit-2', onPress: onRename },
        {
          label: t('common.duplicate'),
          description: t('studies.menu.duplicateDescription'),
          icon: 'copy',
          onPress: () =>
            runAction(() => {
              duplicateStudy(study.id);
              showToast({ message: t('studies.menu.duplicated') });
            }),
        },
        {
          label: t('common.delete'),
          description: isBeingRecorded ? t('common.errors.recordingActive') : undefined,
          icon: 'trash-2',
          isDestructive: true,
          isDisabled: isBeingRecorded,
          onPress: () => confirmAndDeleteStudy(study, t),
        },
      ]}
    />
  );
}
