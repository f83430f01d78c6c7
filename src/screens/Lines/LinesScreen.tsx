import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { NewLineSheet } from '@/components/NewLineSheet';
import { PromptSheet } from '@/components/PromptSheet';
import { listContentStyles, Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { useSampleLine } from '@/components/useSampleLine';
import { sortLines } from '@/domain/line/lineEdits';
import type { Line } from '@/domain/line/schema';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { updateLineSettings } from '@/store/lineActions';
import { SPACE } from '@/theme/metrics';
import { LineIllustration } from './LineIllustration';
import { LineMenu } from './LineMenu';
import { LineRow } from './LineRow';

export function LinesScreen(): ReactNode {
  const { t } = useTranslation();
  const schemas = useFieldSchemas();
  const navigation = useNavigation();
  const lines = useDatabase((database) => database.lines);
  const sampleLine = useSampleLine();
  const [isCreating, setIsCreating] = useState(false);
  const [menuLineId, setMenuLineId] = useState<string>();
  const [renamedLine, setRenamedLine] = useState<Line>();
  const listRef = useRef<FlatList<Line>>(null);
  useScrollToTop(listRef);

  const listedLines = useMemo(() => sortLines(lines), [lines]);
  const hasLines = listedLines.length > 0;
  const menuLine = menuLineId === undefined ? undefined : lines[menuLineId];
  const openLine = useCallback(
    (lineId: string) => navigation.navigate('LineView', { lineId }),
    [navigation],
  );
  const editLine = ({ id }: Line): void => navigation.navigate('LineEditor', { lineId: id });

  return (
    <Screen
      title={t('common.tabs.lines')}
      backButton="none"
      layout="fixed"
      floatingAction={
        hasLines && <Fab label={t('lines.newLine')} onPress={() => setIsCreating(true)} />
      }
    >
      <FlatList
        ref={listRef}
        data={listedLines}
        keyExtractor={(line) => line.id}
        renderItem={({ item, index }) => (
          <LineRow
            line={item}
            isFirst={index === 0}
            isLast={index === listedLines.length - 1}
            onOpen={openLine}
            onOpenMenu={setMenuLineId}
          />
        )}
        ListHeaderComponent={
          hasLines ? <SectionLabel label={t('lines.count', { count: listedLines.length })} /> : null
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={
          <EmptyState
            illustration={<LineIllustration />}
            title={t('lines.empty.title')}
            message={t('lines.empty.message')}
          >
            <Button label={t('lines.newLine')} icon="plus" onPress={() => setIsCreating(true)} />
            <Button
              label={sampleLine.label}
              icon="package"
              variant="outline"
              onPress={sampleLine.openSample}
            />
          </EmptyState>
        }
        windowSize={7}
        contentContainerStyle={listContentStyles[hasLines ? 'underFab' : 'regular']}
      />
      {isCreating && <NewLineSheet onClose={() => setIsCreating(false)} />}
      {menuLine && (
        <LineMenu
          line={menuLine}
          onEdit={() => editLine(menuLine)}
          onRename={() => setRenamedLine(menuLine)}
          onClose={() => setMenuLineId(undefined)}
        />
      )}
      {renamedLine && (
        <PromptSheet
          title={t('lines.menu.renameTitle')}
          label={t('common.name')}
          initialText={renamedLine.name}
          schema={schemas.name()}
          onSubmit={(name) => updateLineSettings(renamedLine.id, { name })}
          onClose={() => setRenamedLine(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: SPACE.md } });
