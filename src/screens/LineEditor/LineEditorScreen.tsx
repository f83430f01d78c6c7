import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LineGate } from '@/components/LineGate';
import { LineSettingsSheet } from '@/components/LineSettingsSheet';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { runAction } from '@/components/runAction';
import { listContentStyles, Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { assertWithinLimit } from '@/domain/limits';
import { getStationNumber } from '@/domain/line/lineEdits';
import type { Line, LineElement } from '@/domain/line/schema';
import { useLineFormat } from '@/hooks/useLineFormat';
import { useLineResolution } from '@/hooks/useLineResolution';
import { joinFacts } from '@/locales/formatText';
import { describeShift } from '@/locales/lineFormat';
import type { StackScreenProps } from '@/navigation/routes';
import { moveLineElement, updateLineSettings } from '@/store/lineActions';
import { SPACE } from '@/theme/metrics';
import { ElementRow } from './ElementRow';
import { ElementSheet } from './ElementSheet';

type LineEditorScreenProps = StackScreenProps<'LineEditor'>;
type OpenSheet = LineEditorScreenProps['route']['params']['initialSheet'] | 'settings';

/** Every change is saved at once. */
function LineEditor({
  line,
  route,
  navigation,
}: LineEditorScreenProps & { line: Line }): ReactNode {
  const format = useLineFormat();
  const { t, formatTime, formatOutput } = format;
  const lineId = line.id;
  const resolution = useLineResolution(line);
  const analysis = resolution.status === 'ready' ? resolution.analysis : undefined;
  const [openSheet, setOpenSheet] = useState<OpenSheet>(route.params.initialSheet);
  const listRef = useRef<FlatList<LineElement>>(null);
  const hasAddedElementRef = useRef(false);
  const editedElement = line.elements.find(
    ({ id }) => typeof openSheet === 'object' && id === openSheet.elementId,
  );
  const closeSheet = (): void => setOpenSheet(undefined);
  const editElement = useCallback((elementId: string) => setOpenSheet({ elementId }), []);
  const moveElement = useCallback(
    (fromIndex: number, toIndex: number) => moveLineElement(lineId, fromIndex, toIndex),
    [lineId],
  );

  function scrollToAddedElement(_contentWidth: number, contentHeight: number): void {
    if (hasAddedElementRef.current) listRef.current?.scrollToOffset({ offset: contentHeight });
    hasAddedElementRef.current = false;
  }

  function startNewElement(): void {
    assertWithinLimit('elementsPerLine', line.elements.length + 1);
    setOpenSheet('newElement');
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <RowGroup>
        <ListRow
          title={line.name}
          subtitle={describeShift(line, format)}
          icon="sliders"
          hasChevron
          onPress={() => setOpenSheet('settings')}
        />
      </RowGroup>
      {line.elements.length > 0 && (
        <SectionLabel
          label={t('lines.editor.flow')}
          trailing={
            analysis &&
            joinFacts([
              formatTime(analysis.lineCycleMs),
              formatOutput(analysis.outputPerHour) + t('lines.perHour'),
            ])
          }
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('lines.editLine')}
      layout="fixed"
      actions={
        <Button
          label={t('common.done')}
          variant="plain"
          onPress={() => navigation.popTo('LineView', { lineId })}
        />
      }
      footer={
        <Button
          label={t('lines.editor.addElement')}
          icon="plus"
          onPress={() => runAction(startNewElement)}
        />
      }
    >
      <ReorderableList
        ref={listRef}
        data={line.elements}
        onContentSizeChange={scrollToAddedElement}
        keyExtractor={(element) => element.id}
        onReorder={({ from, to }) => moveElement(from, to)}
        renderItem={({ item, index }) => (
          <ElementRow
            element={item}
            elementIndex={index}
            stationNumber={getStationNumber(line, index)}
            timeBasis={line.timeBasis}
            isBottleneck={index === analysis?.bottleneckIndex}
            onEdit={editElement}
            onMove={moveElement}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            icon="git-commit"
            title={t('lines.editor.emptyTitle')}
            message={t('lines.editor.emptyMessage')}
          />
        }
        // The default window keeps a dragged row mounted; small batches fill it without a stall.
        maxToRenderPerBatch={4}
        contentContainerStyle={listContentStyles.regular}
      />
      {(openSheet === 'newElement' || editedElement) && (
        <ElementSheet
          line={line}
          element={editedElement}
          onAdd={() => (hasAddedElementRef.current = true)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'settings' && (
        <LineSettingsSheet
          title={t('lines.settings.title')}
          submitLabel={t('common.save')}
          settings={line}
          onSubmit={(settings) => updateLineSettings(lineId, settings)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function LineEditorScreen(props: LineEditorScreenProps): ReactNode {
  return (
    <LineGate lineId={props.route.params.lineId}>
      {(line) => <LineEditor line={line} {...props} />}
    </LineGate>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: SPACE.md, paddingBottom: SPACE.sm } });
