import { useState, type ReactNode } from 'react';
import type { Revision, Study } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { exportStudy } from '@/store/reportActions';
import { IconButton } from '../IconButton';
import { ExportSheet, type ExportOption } from './ExportSheet';

const FORMATS = ['pdf', 'xlsx', 'csv'] as const;

type StudyExportButtonProps = { study: Study; revision: Revision };

export function StudyExportButton({ study, revision }: StudyExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = FORMATS.map((extension): ExportOption => ({
    extension,
    description: t(`reports.sheet.studyDescriptions.${extension}`),
    createFile: (taskOptions) => exportStudy(study, revision, extension, taskOptions),
  }));
  return (
    <>
      <IconButton
        label={t('reports.sheet.exportStudy')}
        icon="share"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet
          title={t('reports.sheet.exportStudy')}
          subject={`${t('revisions.name', { number: revision.number })} · ${study.name}`}
          options={options}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
