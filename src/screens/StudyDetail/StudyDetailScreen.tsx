import { useState, type ReactNode } from 'react';
import { StudyExportButton } from '@/components/export/StudyExportButton';
import { Screen } from '@/components/Screen';
import { MissingStudyScreen } from '@/components/study/RevisionGate';
import { getCurrentRevision } from '@/domain/study/study';
import type { StackScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/store/databaseStore';
import { RecordButton } from './RecordButton';
import { StudyDetailMenu } from './StudyDetailMenu';
import { StudyTabs, type TabName } from './StudyTabs';

export function StudyDetailScreen({ route }: StackScreenProps<'StudyDetail'>): ReactNode {
  const { studyId, revisionId } = route.params;
  const study = useDatabase((database) => database.studies[studyId]);
  const [tabName, setTabName] = useState<TabName>('times');

  if (!study) return <MissingStudyScreen />;

  const revision = study.revisions.find(({ id }) => id === revisionId) ?? getCurrentRevision(study);
  const isCurrentRevision = revision.id === study.currentRevisionId;
  return (
    <Screen
      title={study.name}
      isTitleUserText
      layout="fixed"
      actions={
        <>
          <StudyExportButton study={study} revision={revision} />
          <StudyDetailMenu study={study} revision={revision} />
        </>
      }
      footer={isCurrentRevision && <RecordButton study={study} revision={revision} />}
    >
      <StudyTabs
        key={revision.id}
        study={study}
        revision={revision}
        tabName={tabName}
        onTabChange={setTabName}
      />
    </Screen>
  );
}
