import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import type { RevisionAddress } from '@/store/studyUpdates';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import type { RevisionProps } from './revisionProps';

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

type RevisionGateProps = RevisionAddress & { component: ComponentType<RevisionProps> };

/** Renders a screen that belongs to one revision, for as long as that revision exists. */
export function RevisionGate({
  studyId,
  revisionId,
  component: Content,
}: RevisionGateProps): ReactNode {
  const study = useDatabase((database) => database.studies[studyId]);
  const revision = study?.revisions.find(({ id }) => id === revisionId);
  return revision ? <Content study={study} revision={revision} /> : <MissingStudyScreen />;
}
