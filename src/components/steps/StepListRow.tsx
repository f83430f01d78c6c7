import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { CardRow } from '../CardRow';
import { DragHandle } from '../DragHandle';
import { IconButton } from '../IconButton';

export type StepRowActions = {
  renameRow: (rowIndex: number, text: string) => void;
  insertRow: (rowIndex: number) => void;
  removeRow: (rowIndex: number) => void;
  moveRow: (fromIndex: number, toIndex: number) => void;
  clearFocusRequest: () => void;
};

type StepListRowProps = {
  name: string;
  rowIndex: number;
  /** Such as the number of times that the step has. */
  note?: string;
  requestsFocus: boolean;
  actions: StepRowActions;
};

export const StepListRow = memo(function StepListRow({
  name,
  rowIndex,
  note,
  requestsFocus,
  actions,
}: StepListRowProps): ReactNode {
  const { t } = useTranslation();
  const number = rowIndex + 1;
  const label = t('common.stepEditor.step', { number });
  return (
    <CardRow isFirst={rowIndex === 0} isLast={false}>
      <View style={styles.row}>
        <AppText preset="figureSmall" color="textMuted" style={styles.number}>
          {number}
        </AppText>
        <AppTextInput
          label={label}
          placeholder={t('common.stepEditor.namePlaceholder')}
          value={name}
          autoFocus={requestsFocus}
          onFocus={actions.clearFocusRequest}
          onChangeText={(text) => actions.renameRow(rowIndex, text)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => name.trim() !== '' && actions.insertRow(rowIndex + 1)}
        />
        {note ? (
          <AppText preset="micro" color="textMuted">
            {note}
          </AppText>
        ) : null}
        <IconButton
          label={t('common.stepEditor.remove', { number })}
          icon="x"
          iconSize={16}
          color="textMuted"
          onPress={() => actions.removeRow(rowIndex)}
        />
        <DragHandle
          name={label}
          onMove={(indexDelta) => actions.moveRow(rowIndex, rowIndex + indexDelta)}
        />
      </View>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg },
  number: { minWidth: SPACE.xl, paddingRight: SPACE.xs },
});
