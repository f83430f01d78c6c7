import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/FormFields';
import { LIMITS } from '@/domain/limits';
import type { Study } from '@/domain/study/schema';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import { saveStudyFields } from '@/store/evaluationActions';
import { FormSheet } from '@/components/FormSheet';

const FIELD_NAMES = ['workplace', 'part', 'operation', 'observer', 'note'] as const;

type StudyDetailsSheetProps = { study: Study; onClose: () => void };

export function StudyDetailsSheet({ study, onClose }: StudyDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const fieldSchemas = useFieldSchemas();
  const detailSchema = fieldSchemas.optionalText(LIMITS.nameLength);
  const { workplace = '', part = '', operation = '', observer = '', note = '' } = study;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        workplace: detailSchema,
        part: detailSchema,
        operation: detailSchema,
        observer: detailSchema,
        note: fieldSchemas.optionalText(),
      }),
    ),
    defaultValues: { workplace, part, operation, observer, note },
  });
  return (
    <FormSheet
      title={t('studyDetail.menu.details')}
      form={form}
      onSubmit={(details) => saveStudyFields(study.id, details)}
      onClose={onClose}
    >
      <AppText preset="caption" color="textMuted">
        {t('studyDetail.details.hint')}
      </AppText>
      {FIELD_NAMES.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`studyDetail.details.${name}`)}
          multiline={name === 'note'}
        />
      ))}
    </FormSheet>
  );
}
