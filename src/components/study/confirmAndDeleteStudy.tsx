import type { ReactNode } from 'react';
import { findLinesUsingStudy, hasTimeForLines } from '@/domain/line/studyLinks';
import type { Study } from '@/domain/study/schema';
import { shortenName } from '@/locales/formatText';
import type { Translate } from '@/locales/translate';
import { getDatabase } from '@/store/databaseStore';
import { deleteStudy } from '@/store/studyActions';
import { requestConfirmation } from '../confirmation';
import { Notice } from '../Notice';
import { runAction } from '../runAction';
import { showToast } from '../toast';

function createLineUsageNotice(study: Study, t: Translate): ReactNode {
  const database = getDatabase();
  const lines = findLinesUsingStudy(database.lines, study.id);
  if (lines.length === 0) return undefined;
  const outcome = hasTimeForLines(study, lines, database.settings) ? 'keepsTime' : 'needsTime';
  const names = lines.map(({ name }) => shortenName(name)).join(', ');
  return (
    <Notice
      tone="warning"
      title={t('lines.studyInUse.title', { count: lines.length })}
      message={t(`lines.studyInUse.${outcome}`, { names })}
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
