import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StudyExportButton } from '@/components/export/StudyExportButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getCurrentRevision } from '@/domain/study/study';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/store/databaseStore';
import { SPACING } from '@/theme/metrics';
import { RecordButton } from './RecordButton';
import { ResultCard } from './ResultCard';
import { MissingStudyScreen } from './RevisionLoader';
import { RevisionsTab } from './revisions/RevisionsTab';
import { StatisticsTab } from './statistics/StatisticsTab';
import { StudyDetailMenu } from './StudyDetailMenu';
import { StudyNotices } from './StudyNotices';
import type { StudyTabProps } from './tabProps';
import { TimesTab } from './times/TimesTab';

const TABS = {
  times: TimesTab,
  statistics: StatisticsTab,
  revisions: RevisionsTab,
} satisfies Record<string, ComponentType<StudyTabProps>>;

type TabName = keyof typeof TABS;

const TAB_NAMES = Object.keys(TABS) as TabName[];

export function StudyDetailScreen({ route }: StackScreenProps<'StudyDetail'>): ReactNode {
  const { t } = useTranslation();
  const { studyId, revisionId } = route.params;
  const study = useDatabase((database) => database.studies[studyId]);
  const [tabName, setTabName] = useState(TAB_NAMES[0]);

  if (!study) return <MissingStudyScreen />;

  const revision = study.revisions.find(({ id }) => id === revisionId) ?? getCurrentRevision(study);
  const isCurrentRevision = revision.id === study.currentRevisionId;
  const Tab = TABS[tabName];
  const header = (
    <View style={styles.header}>
      <StudyNotices study={study} revision={revision} />
      <ResultCard study={study} revision={revision} />
      <SegmentedControl
        role="tab"
        label={t('studyDetail.tabs.label')}
        options={TAB_NAMES.map((name) => ({ value: name, label: t(`studyDetail.tabs.${name}`) }))}
        value={tabName}
        onChange={setTabName}
      />
    </View>
  );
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
      <Tab key={revision.id} study={study} revision={revision} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
