import type { ReactNode } from 'react';
import { requestConfirmation } from '@/components/confirmation';
import { Notice } from '@/components/Notice';
import { runAction } from '@/components/runAction';
import { showToast } from '@/components/toast';
import { findLinesUsingStudy } from '@/domain/line/studyLinks';
import type { Study } from '@/domain/study/schema';
import type { Translate } from '@/locales/translate';
import { getDatabase } from '@/store/databaseStore';
import { deleteStudy } from '@/store/studyActions';

function createLineUsageNotice(study: Study, t: Translate): ReactNode {
  const lines = findLinesUsingStudy(getDatabase().lines, study.id);
  if (lines.length === 0) return undefined;
  return (
    <Notice
      tone="warning"
      title={t('lines.studyInUse.title', { count: lines.length })}
      message={t('lines.studyInUse.message', { names: lines.map(({ name }) => name).join(', ') })}
    />
  );
}

/** Resolves to whether the study was deleted. */
export async function confirmAndDeleteStudy(study: Study, t: Translate): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: t('studies.menu.deleteTitle'),
    message: t('studies.menu.deleteMessage', { name: study.name }),
    confirmLabel: t('studies.menu.deleteConfirm'),
    isDestructive: true,
    details: createLineUsageNotice(study, t),
  });
  if (!isConfirmed) return false;
  return runAction(() => {
    deleteStudy(study.id);
    showToast({ message: t('studies.menu.deleted') });
  });
}
