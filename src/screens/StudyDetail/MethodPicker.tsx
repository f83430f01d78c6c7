import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { OptionSheet } from '@/components/OptionSheet';
import { runAction } from '@/components/runAction';
import { SegmentedControl } from '@/components/SegmentedControl';
import { methodSchema, type Method, type Study } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { saveStudyFields } from '@/store/evaluationActions';

type MethodPickerProps = { study: Study; variant: 'segments' | 'chip' };

export function MethodPicker({ study, variant }: MethodPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('studyDetail.result.method');
  const pickerProps = {
    options: methodSchema.options.map((value) => ({ value, label: t(`common.methods.${value}`) })),
    value: study.method,
    onChange: (method: Method) => runAction(() => saveStudyFields(study.id, { method })),
  };
  if (variant === 'segments') return <SegmentedControl label={label} {...pickerProps} />;

  const methodName = t(`common.methods.${study.method}`);
  return (
    <>
      <Chip
        label={methodName}
        accessibilityLabel={`${label}: ${methodName}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={label} {...pickerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
