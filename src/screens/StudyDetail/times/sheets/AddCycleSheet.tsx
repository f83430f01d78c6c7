import { zodResolver } from '@hookform/resolvers/zod';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormDurationField } from '@/components/FormFields';
import { runAction } from '@/components/runAction';
import { Sheet } from '@/components/Sheet';
import { getRowNamespace } from '@/components/times/cycleLabels';
import { showToast } from '@/components/toast';
import { useSaveAndClose } from '@/components/useSaveAndClose';
import { getNextCycleIndex } from '@/domain/study/appendTime';
import type { Revision, Study } from '@/domain/study/schema';
import { getTimeGrid } from '@/domain/times/timeGrid';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import { saveTypedCycle } from '@/store/timeActions';
import { SPACE } from '@/theme/metrics';

/** About as many fields as a phone shows at once. */
const INITIAL_FIELD_COUNT = 8;

/** Mounts the fields after the first few in a background render: a study has up to 200 steps. */
function DeferredFields({ children: fields }: { children: ReactNode[] }): ReactNode {
  return fields.slice(0, useDeferredValue(fields.length, INITIAL_FIELD_COUNT));
}

type AddCycleSheetProps = { study: Study; revision: Revision; onClose: () => void };

export function AddCycleSheet({ study, revision, onClose }: AddCycleSheetProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const { steps } = getTimeGrid(revision, false);
  const isStopwatch = study.mode === 'simple';
  const namespace = getRowNamespace(isStopwatch);
  const number = useMemo(() => getNextCycleIndex(revision) + 1, [revision]);

  const durationsSchema = z
    .array(fields.optional(fields.duration(study.unit, { isPositive: true })))
    .refine((durationsMs) => durationsMs.some((durationMs) => durationMs !== undefined), {
      path: [0],
      message: t('times.add.noTimes'),
    });
  const { control, handleSubmit, formState, reset, setFocus } = useForm({
    resolver: zodResolver(z.object({ durationsMs: durationsSchema })),
    defaultValues: { durationsMs: steps.map(() => '') },
  });

  const saveAndClose = useSaveAndClose(onClose);

  function saveCycle(durationsMs: (number | undefined)[]): void {
    const times = steps.flatMap(({ id: stepId }, index) => {
      const durationMs = durationsMs[index];
      return durationMs === undefined ? [] : [{ stepId, durationMs }];
    });
    saveTypedCycle({ studyId: study.id, revisionId: revision.id }, times);
    showToast({ message: t(`${namespace}.added`, { number }) });
  }

  const submitAndClose = handleSubmit(({ durationsMs }) =>
    saveAndClose(() => saveCycle(durationsMs)),
  );
  const submitAndContinue = handleSubmit(async ({ durationsMs }) => {
    if (!(await runAction(() => saveCycle(durationsMs)))) return;
    setFocus('durationsMs.0');
    reset(undefined, { keepFieldsRef: true });
  });

  return (
    <Sheet
      title={t(`${namespace}.name`, { number })}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('times.add.saveAndNext')}
            variant="outline"
            onPress={() => submitAndContinue()}
            style={styles.button}
          />
          <Button label={t('common.save')} onPress={() => submitAndClose()} style={styles.button} />
        </View>
      }
    >
      {steps.length > 1 && (
        <AppText preset="caption" color="textMuted">
          {t('times.add.hint')}
        </AppText>
      )}
      <DeferredFields>
        {steps.map((step, index) => (
          <FormDurationField
            key={step.id}
            control={control}
            name={`durationsMs.${index}`}
            label={isStopwatch ? t('times.lap.time') : step.name}
            unit={study.unit}
            autoFocus={index === 0}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() =>
              index < steps.length - 1 ? setFocus(`durationsMs.${index + 1}`) : submitAndContinue()
            }
          />
        ))}
      </DeferredFields>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
