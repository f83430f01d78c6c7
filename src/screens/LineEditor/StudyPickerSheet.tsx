import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import type { Line } from '@/domain/line/schema';
import { findStudies } from '@/domain/study/studyList';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { SPACE } from '@/theme/metrics';
import { StudyTimeRow } from './StudyTimeRow';

/** A constant height keeps the search field in position while the results change. */
const LIST_HEIGHT_RATIO = 0.6;

type StudyPickerSheetProps = {
  timeBasis: Line['timeBasis'];
  selectedStudyId: string;
  onSelect: (studyId: string) => void;
  onClose: () => void;
};

export function StudyPickerSheet({
  timeBasis,
  selectedStudyId,
  onSelect,
  onClose,
}: StudyPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * LIST_HEIGHT_RATIO;
  const studies = useDatabase((database) => database.studies);
  const [query, setQuery] = useState('');
  const listedStudies = useMemo(() => findStudies(studies, query), [studies, query]);
  const hasStudies = Object.keys(studies).length > 0;

  return (
    <Sheet title={t('lines.element.chooseStudy')} layout="fixed" onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={t('studies.search')} onChangeQuery={setQuery} />
      </View>
      <FlatList
        data={listedStudies}
        keyExtractor={(study) => study.id}
        renderItem={({ item }) => (
          <StudyTimeRow
            study={item}
            timeBasis={timeBasis}
            isSelected={item.id === selectedStudyId}
            onPress={() => {
              onClose();
              onSelect(item.id);
            }}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.empty}>
            {t(hasStudies ? 'lines.picker.noMatch' : 'lines.picker.noStudies')}
          </AppText>
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={{ height }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  empty: { padding: SPACE.xl },
});
