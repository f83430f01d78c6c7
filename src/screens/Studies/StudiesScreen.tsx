import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { IconButton } from '@/components/IconButton';
import { listContentStyles, Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { StopwatchIllustration } from '@/components/StopwatchIllustration';
import { RenameStudySheet } from '@/components/study/RenameStudySheet';
import type { Study } from '@/domain/study/schema';
import { findStudies } from '@/domain/study/studyList';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { SPACE } from '@/theme/metrics';
import { RecordingCard } from './RecordingCard';
import { StartStopwatchButton } from './StartStopwatchButton';
import { StorageNotices } from './StorageNotices';
import { StudyMenu } from './StudyMenu';
import { StudyRow } from './StudyRow';

/** In a shorter window the floating button would cover the empty state's buttons. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

export function StudiesScreen(): ReactNode {
  const { t } = useTranslation();
  const { scaledHeight } = useScreenLayout();
  const navigation = useNavigation();
  const studies = useDatabase((database) => database.studies);
  /** Undefined while the search is closed. */
  const [query, setQuery] = useState<string>();
  const [menuStudyId, setMenuStudyId] = useState<string>();
  const [renamedStudyId, setRenamedStudyId] = useState<string>();
  const listRef = useRef<FlatList<Study>>(null);
  useScrollToTop(listRef);

  const listedStudies = useMemo(() => findStudies(studies, query ?? ''), [studies, query]);
  const hasStudies = Object.keys(studies).length > 0;
  if (!hasStudies && query !== undefined) setQuery(undefined);
  const isSearching = query !== undefined;
  const menuStudy = menuStudyId && studies[menuStudyId];
  const renamedStudy = renamedStudyId && studies[renamedStudyId];

  const openStudy = useCallback(
    (studyId: string) => navigation.navigate('StudyDetail', { studyId }),
    [navigation],
  );
  const openNewStudy = (): void => navigation.navigate('NewStudy');

  const searchButton = (
    <IconButton
      label={t(isSearching ? 'studies.closeSearch' : 'studies.search')}
      icon={isSearching ? 'x' : 'search'}
      onPress={() => setQuery(isSearching ? undefined : '')}
    />
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <RecordingCard />
      <StorageNotices />
      {listedStudies.length > 0 && (
        <SectionLabel
          label={t('studies.count', { count: listedStudies.length })}
          trailing={!isSearching && <StartStopwatchButton isCompact />}
        />
      )}
    </View>
  );

  const emptyState = hasStudies ? (
    <EmptyState
      icon="search"
      title={t('studies.noMatch.title')}
      message={t('studies.noMatch.message')}
    >
      <Button
        label={t('studies.noMatch.showAll')}
        variant="outline"
        onPress={() => setQuery(undefined)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      illustration={scaledHeight >= MIN_HEIGHT_FOR_ILLUSTRATION && <StopwatchIllustration />}
      title={t('studies.empty.title')}
      message={t('studies.empty.message')}
    >
      <Button label={t('studies.newStudy')} icon="plus" onPress={openNewStudy} />
      <StartStopwatchButton />
    </EmptyState>
  );

  return (
    <Screen
      title={t('common.appName')}
      backButton="none"
      layout="fixed"
      hidesBanner
      actions={hasStudies && searchButton}
      floatingAction={!isSearching && <Fab label={t('studies.addStudy')} onPress={openNewStudy} />}
    >
      {isSearching && (
        <View style={styles.search}>
          <SearchField label={t('studies.search')} autoFocus onChangeQuery={setQuery} />
        </View>
      )}
      <FlatList
        ref={listRef}
        data={listedStudies}
        keyExtractor={(study) => study.id}
        renderItem={({ item, index }) => (
          <StudyRow
            study={item}
            isFirst={index === 0}
            isLast={index === listedStudies.length - 1}
            onOpen={openStudy}
            onOpenMenu={setMenuStudyId}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyles[isSearching ? 'regular' : 'underFab']}
      />
      {menuStudy ? (
        <StudyMenu
          study={menuStudy}
          onRename={() => setRenamedStudyId(menuStudy.id)}
          onClose={() => setMenuStudyId(undefined)}
        />
      ) : null}
      {renamedStudy ? (
        <RenameStudySheet study={renamedStudy} onClose={() => setRenamedStudyId(undefined)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  listHeader: { gap: SPACE.md, paddingBottom: SPACE.md },
});
