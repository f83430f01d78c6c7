import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldMessage } from '@/components/FieldMessage';
import { FormDurationField, FormStepperField } from '@/components/FormFields';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { LINE_RANGES } from '@/domain/line/ranges';
import type { Line } from '@/domain/line/schema';
import type { Study } from '@/domain/study/schema';
import { useLineFormat } from '@/hooks/useLineFormat';
import { useDatabase } from '@/store/databaseStore';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import type { ElementFormControl } from './elementForm';
import { StudyPickerSheet } from './StudyPickerSheet';
import { StudyTimeRow } from './StudyTimeRow';

const SOURCES = ['study', 'known'] as const;

type StudyFieldProps = { control: ElementFormControl; timeBasis: Line['timeBasis'] };

function StudyField({ control, timeBasis }: StudyFieldProps): ReactNode {
  const { t } = useLineFormat();
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({ control, name: 'studyId' });
  const { value: studyId, onChange: setStudyId } = field;
  const study = useDatabase((database): Study | undefined => database.studies[studyId]);
  const openPicker = (): void => setIsPicking(true);
  return (
    <View style={styles.field}>
      <View style={[styles.frame, fieldState.invalid && styles.invalid]}>
        {study ? (
          <StudyTimeRow study={study} timeBasis={timeBasis} hasChevron onPress={openPicker} />
        ) : (
          <ListRow
            title={t('lines.element.chooseStudy')}
            icon="search"
            hasChevron
            onPress={openPicker}
          />
        )}
      </View>
      <FieldMessage error={fieldState.error?.message} />
      {isPicking && (
        <StudyPickerSheet
          timeBasis={timeBasis}
          selectedStudyId={studyId}
          onSelect={setStudyId}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

export function StationFields({
  control,
  timeBasis,
  hasPlannedSteps,
}: StudyFieldProps & { hasPlannedSteps: boolean }): ReactNode {
  const { t, unit } = useLineFormat();
  const { value: source, onChange: setSource } = useController({ control, name: 'source' }).field;
  return (
    <>
      <SegmentedControl
        label={t('lines.element.source')}
        options={SOURCES.map((value) => ({ value, label: t(`lines.element.sources.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      {source === 'study' ? (
        <StudyField control={control} timeBasis={timeBasis} />
      ) : (
        <FormDurationField
          control={control}
          name="knownCycleS"
          unit={unit}
          label={t('lines.element.cycle')}
          hint={t(hasPlannedSteps ? 'lines.element.cycleStepsHint' : 'lines.element.cycleHint')}
        />
      )}
      <FormStepperField
        control={control}
        name="parallel"
        label={t('lines.element.parallel')}
        {...LINE_RANGES.parallel}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: SPACE.sm },
  frame: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  invalid: { borderColor: colors.danger },
}));
