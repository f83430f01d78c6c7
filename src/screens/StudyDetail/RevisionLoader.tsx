import type { ComponentType, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import type { RevisionAddress } from '@/store/timeActions';
import type { RevisionProps } from './tabProps';

export function MissingStudyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <EmptyState
        icon="trash-2"
        title={t('studyDetail.missing.title')}
        message={t('studyDetail.missing.message')}
      />
    </Screen>
  );
}

type RevisionLoaderProps = RevisionAddress & { component: ComponentType<RevisionProps> };

/** Renders a screen that belongs to one revision, for as long as that revision exists. */
export function RevisionLoader({
  studyId,
  revisionId,
  component: Content,
}: RevisionLoaderProps): ReactNode {
  const study = useDatabase((database) => database.studies[studyId]);
  const revision = study?.revisions.find(({ id }) => id === revisionId);
  return revision ? <Content study={study} revision={revision} /> : <MissingStudyScreen />;
}
