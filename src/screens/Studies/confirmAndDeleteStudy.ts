import { requestConfirmation } from '@/components/confirmation';
import { runAction } from '@/components/runAction';
import { showToast } from '@/components/toast';
import type { Study } from '@/domain/study/schema';
import type { Translate } from '@/locales/translate';
import { deleteStudy } from '@/store/studyActions';

/** Resolves to whether the study was deleted. */
export async function confirmAndDeleteStudy(study: Study, t: Translate): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: t('studies.menu.deleteTitle'),
    message: t('studies.menu.deleteMessage', { name: study.name }),
    confirmLabel: t('studies.menu.deleteConfirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  return runAction(() => {
    deleteStudy(study.id);
    showToast({ message: t('studies.menu.deleted') });
  });
}
