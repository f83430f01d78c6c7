import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { runAction } from '@/components/runAction';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/toast';
import { getStationNumber } from '@/domain/line/lineEdits';
import type { Line, LineElement } from '@/domain/line/schema';
import { useLineFormat } from '@/hooks/useLineFormat';
import { useDatabase } from '@/store/databaseStore';
import { deleteLineElement, insertLineElement, saveLineElement } from '@/store/lineActions';
import { createRecordContext } from '@/store/services';
import {
  createElementFormSchema,
  getElementFormValues,
  isDirectTransferForm,
  NEW_ELEMENT_VALUES,
  type ElementFormValues,
} from './elementForm';
import { StationFields } from './StationFields';
import { StopList } from './StopList';
import { BufferFields, ConveyorFields } from './TransferFields';

const ELEMENT_TYPES = ['station', 'buffer', 'conveyor'] as const;

type ElementSheetProps = {
  line: Line;
  /** Absent for a new element. */
  element?: LineElement;
  /** Called once a new element is stored. */
  onAdd: () => void;
  onClose: () => void;
};

export function ElementSheet({ line, element, onAdd, onClose }: ElementSheetProps): ReactNode {
  const format = useLineFormat();
  const { t } = format;
  const studies = useDatabase((database) => database.studies);
  const [id] = useState(() => element?.id ?? createRecordContext().createId());
  const elementIndex = element ? line.elements.indexOf(element) : line.elements.length;

  function getDefaultName(values: Pick<ElementFormValues, 'type' | 'source' | 'studyId'>): string {
    if (values.type !== 'station') return t(`lines.types.${values.type}`);
    const study = values.source === 'study' ? studies[values.studyId] : undefined;
    return (
      study?.name ?? t('lines.stationNumber', { number: getStationNumber(line, elementIndex) })
    );
  }

  const { control, handleSubmit, formState } = useForm<ElementFormValues, unknown, LineElement>({
    resolver: (values, ...resolverArguments) => {
      const context = { id, defaultName: getDefaultName(values), studies };
      const schema = createElementFormSchema(values, context, format);
      return zodResolver(schema)(values, ...resolverArguments);
    },
    defaultValues: element
      ? getElementFormValues(element, format)
      : { ...NEW_ELEMENT_VALUES, source: Object.keys(studies).length > 0 ? 'study' : 'known' },
  });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const [source, studyId, capacity] = useWatch({
    control,
    name: ['source', 'studyId', 'capacity'],
  });
  const isDirectTransfer = isDirectTransferForm({ type, capacity }, format);

  function saveElement(savedElement: LineElement): void {
    saveLineElement(line.id, savedElement);
    if (!element) onAdd();
    onClose();
  }

  const submitForm = handleSubmit((savedElement) => runAction(() => saveElement(savedElement)));

  function removeElement(removedElement: LineElement): void {
    onClose();
    deleteLineElement(line.id, id);
    showToast({
      message: t('lines.editor.removed', { name: removedElement.name }),
      onUndo: () => runAction(() => insertLineElement(line.id, removedElement, elementIndex)),
    });
  }

  return (
    <Sheet
      title={t(element ? `lines.element.edit.${type}` : 'lines.editor.addElement')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          label={t(element ? 'common.save' : `lines.element.add.${type}`)}
          onPress={() => submitForm()}
        />
      }
    >
      {!element && (
        <SegmentedControl
          label={t('lines.element.type')}
          options={ELEMENT_TYPES.map((value) => ({ value, label: t(`lines.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={getDefaultName({ type, source, studyId })}
      />
      {type === 'station' && (
        <StationFields
          control={control}
          timeBasis={line.timeBasis}
          hasPlannedSteps={element?.type === 'station' && Boolean(element.plannedSteps?.length)}
        />
      )}
      {type === 'buffer' && <BufferFields control={control} isDirectTransfer={isDirectTransfer} />}
      {type === 'conveyor' && <ConveyorFields control={control} />}
      <StopList control={control} elementType={type} isDisabled={isDirectTransfer} />
      {element && (
        <Button
          label={t('lines.element.remove')}
          icon="trash-2"
          variant="dangerOutline"
          onPress={() => removeElement(element)}
        />
      )}
    </Sheet>
  );
}
