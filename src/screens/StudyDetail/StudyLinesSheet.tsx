import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { runAction } from '@/components/runAction';
import { Sheet } from '@/components/Sheet';
import { getStationNumber, sortLines } from '@/domain/line/lineEdits';
import type { Line } from '@/domain/line/schema';
import { findLinkedStationIndex } from '@/domain/line/studyLinks';
import type { Study } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { appendStudyStation } from '@/store/lineActions';
import { SPACE } from '@/theme/metrics';

type StudyLinesSheetProps = { study: Study; onCreateLine: () => void; onClose: () => void };

/** Opens a line that uses `study`, or appends `study` to another line as a station. */
export function StudyLinesSheet({ study, onCreateLine, onClose }: StudyLinesSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = useDatabase((database) => database.lines);
  const listedLines = useMemo(() => sortLines(lines), [lines]);

  function openLine(lineId: string): void {
    onClose();
    navigation.navigate('LineView', { lineId });
  }

  function appendStation(lineId: string): void {
    appendStudyStation(lineId, study);
    onClose();
    navigation.navigate('LineEditor', { lineId });
  }

  function renderLine(line: Line): ReactElement {
    const linkedIndex = findLinkedStationIndex(line, study.id);
    const isLinked = linkedIndex >= 0;
    const number = getStationNumber(line, isLinked ? linkedIndex : line.elements.length);
    return (
      <ListRow
        title={line.name}
        subtitle={t(isLinked ? 'studyDetail.lines.linked' : 'studyDetail.lines.append', { number })}
        icon={isLinked ? 'check' : 'plus'}
        hasChevron={isLinked}
        onPress={() => (isLinked ? openLine(line.id) : runAction(() => appendStation(line.id)))}
      />
    );
  }

  return (
    <Sheet
      title={t('studyDetail.lines.title')}
      layout="fixed"
      onClose={onClose}
      footer={<Button label={t('lines.newLine')} icon="plus" onPress={onCreateLine} />}
    >
      <FlatList
        data={listedLines}
        keyExtractor={(line) => line.id}
        renderItem={({ item }) => renderLine(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.empty}>
            {t('studyDetail.lines.empty')}
          </AppText>
        }
        windowSize={5}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
