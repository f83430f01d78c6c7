import { useRef, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { RevisionProps } from '@/components/study/revisionProps';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { useStudyDetailLayout } from './layout';
import { ResultCard } from './ResultCard';
import { RevisionsTab } from './revisions/RevisionsTab';
import { StatisticsTab } from './statistics/StatisticsTab';
import { StudyNotices } from './StudyNotices';
import type { StudyTabProps } from './tabProps';
import { TimesTab } from './times/TimesTab';

const TABS = {
  times: TimesTab,
  statistics: StatisticsTab,
  revisions: RevisionsTab,
} satisfies Record<string, ComponentType<StudyTabProps>>;

export type TabName = keyof typeof TABS;

const TAB_NAMES = Object.keys(TABS) as TabName[];

type StudyTabsProps = RevisionProps & { tabName: TabName; onTabChange: (tabName: TabName) => void };

/** The notices, the result and the selected tab, as one scrolling list. */
export function StudyTabs({ study, revision, tabName, onTabChange }: StudyTabsProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useStudyDetailLayout();
  const [initialOffset, setInitialOffset] = useState(0);
  const resultHeightRef = useRef(0);

  /** In a short window, the tab opens with the tab bar at the top. */
  function selectTab(name: TabName): void {
    setInitialOffset(isShort ? resultHeightRef.current + SPACE.md : 0);
    onTabChange(name);
  }

  const header = (
    <View style={styles.spaced}>
      <View
        style={styles.spaced}
        onLayout={({ nativeEvent }) => (resultHeightRef.current = nativeEvent.layout.height)}
      >
        <StudyNotices study={study} revision={revision} />
        <ResultCard study={study} revision={revision} />
      </View>
      <SegmentedControl
        role="tab"
        label={t('studyDetail.tabs.label')}
        options={TAB_NAMES.map((name) => ({ value: name, label: t(`studyDetail.tabs.${name}`) }))}
        value={tabName}
        onChange={selectTab}
      />
    </View>
  );
  const Tab = TABS[tabName];
  return <Tab study={study} revision={revision} header={header} initialOffset={initialOffset} />;
}

const styles = StyleSheet.create({ spaced: { gap: SPACE.md } });
