import type { ReactNode } from 'react';
import type { Study } from '@/domain/study/schema';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import { renameStudy } from '@/store/studyActions';
import { PromptSheet } from '../PromptSheet';

type RenameStudySheetProps = { study: Study; onClose: () => void };

export function RenameStudySheet({ study, onClose }: RenameStudySheetProps): ReactNode {
  const { t } = useTranslation();
  const schemas = useFieldSchemas();
  return (
    <PromptSheet
      title={t('studies.menu.renameTitle')}
      label={t('common.name')}
      initialText={study.name}
      schema={schemas.name()}
      onSubmit={(name) => renameStudy(study.id, name)}
      onClose={onClose}
    />
  );
}
