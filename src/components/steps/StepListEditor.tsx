import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { CardRow } from '../CardRow';
import { FieldMessage } from '../FieldMessage';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { listContentStyles } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';
import { StepListRow } from './StepListRow';
import { useStepRowActions, type StepRow } from './useStepRowActions';

export type StepEditorMode = 'list' | 'text';

export type StepListEditorHandle = { scrollTo: (section: 'header' | 'steps') => void };

type StepListEditorProps = {
  ref?: Ref<StepListEditorHandle>;
  mode: StepEditorMode;
  /** The caller converts between `rows` and `text` here. */
  onModeChange: (mode: StepEditorMode) => void;
  rows: StepRow[];
  onRowsChange: (rows: StepRow[]) => void;
  text: string;
  onTextChange: (text: string) => void;
  getRowNote?: (row: StepRow) => string | undefined;
  error?: string;
  hint?: string;
  /** Leaves only `header`, without remounting it. */
  isHidden?: boolean;
  /** Content that scrolls with the steps, above them. */
  header?: ReactNode;
};

const NO_ROWS: StepRow[] = [];

/** A virtualised list: it is the only child of a 'fixed' screen. */
export function StepListEditor({
  ref,
  mode,
  onModeChange,
  rows,
  onRowsChange,
  text,
  onTextChange,
  getRowNote,
  error,
  hint,
  isHidden,
  header,
}: StepListEditorProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<StepRow>>(null);
  const keyboardProps = useScrollToFocusedInput((offset) =>
    listRef.current?.scrollToOffset({ offset }),
  );
  const { actions, focusRowId } = useStepRowActions(rows, onRowsChange);
  const showsRows = mode === 'list' && !isHidden;

  const stepsOffsetRef = useRef(0);
  useImperativeHandle(ref, () => ({
    scrollTo: (section) =>
      listRef.current?.scrollToOffset({ offset: section === 'steps' ? stepsOffsetRef.current : 0 }),
  }));

  const modeControl = (
    <SegmentedControl
      label={t('common.stepEditor.mode')}
      options={[
        { value: 'list', label: t('common.stepEditor.list') },
        { value: 'text', label: t('common.stepEditor.text') },
      ]}
      value={mode}
      onChange={(nextMode) => nextMode !== mode && onModeChange(nextMode)}
      style={styles.modeControl}
    />
  );

  const addRow = (
    <CardRow isFirst={rows.length === 0} isLast>
      <ListRow
        title={t('common.stepEditor.add')}
        color="textSecondary"
        leading={<Icon name="plus" size={16} color="textSecondary" />}
        onPress={() => actions.insertRow(rows.length)}
      />
    </CardRow>
  );

  const textField = (
    <TextField
      label={t('common.stepEditor.textLabel')}
      placeholder={t('common.stepEditor.textPlaceholder')}
      isLabelHidden
      multiline
      value={text}
      onChangeText={onTextChange}
    />
  );

  return (
    <ReorderableList
      ref={listRef}
      data={showsRows ? rows : NO_ROWS}
      keyExtractor={(row) => row.id}
      onReorder={({ from, to }) => actions.moveRow(from, to)}
      renderItem={({ item, index }) => (
        <StepListRow
          name={item.name}
          rowIndex={index}
          note={getRowNote?.(item)}
          requestsFocus={item.id === focusRowId}
          actions={actions}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {!isHidden && (
            <View
              style={styles.heading}
              onLayout={(event) => (stepsOffsetRef.current = event.nativeEvent.layout.y)}
            >
              <SectionLabel label={t('common.stepEditor.steps')} trailing={modeControl} />
              <FieldMessage error={error} hint={hint} />
            </View>
          )}
        </View>
      }
      ListFooterComponent={<View>{!isHidden && (showsRows ? addRow : textField)}</View>}
      contentContainerStyle={listContentStyles.regular}
      {...keyboardProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.sm },
  heading: { gap: SPACE.xs },
  modeControl: { width: 150 },
});
