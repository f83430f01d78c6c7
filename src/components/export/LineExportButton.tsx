import { useRef, useState, type ReactNode } from 'react';
import type { LineResolution, ResolvedLine } from '@/domain/line/resolveLine';
import type { SimRun } from '@/domain/simulation/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { exportLine } from '@/store/reportActions';
import { IconButton } from '../IconButton';
import { ExportSheet, type ExportOption } from './ExportSheet';
import { PrintChart, type PrintChartHandle } from './PrintChart';

type LineExportSheetProps = { resolvedLine: ResolvedLine; run?: SimRun; onClose: () => void };

function LineExportSheet({ resolvedLine, run, onClose }: LineExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const chartRef = useRef<PrintChartHandle>(null);
  const options: ExportOption[] = [
    {
      extension: 'pdf',
      description: t('reports.sheet.lineDescriptions.pdf'),
      async createFile(taskOptions) {
        if (!chartRef.current) throw new Error('PrintChart is not mounted');
        const chartImage = await chartRef.current.captureImage();
        return exportLine(resolvedLine, run, { extension: 'pdf', chartImage }, taskOptions);
      },
    },
    {
      extension: 'xlsx',
      description: t('reports.sheet.lineDescriptions.xlsx'),
      createFile: (taskOptions) =>
        exportLine(resolvedLine, run, { extension: 'xlsx' }, taskOptions),
    },
  ];
  return (
    <ExportSheet
      title={t('reports.sheet.exportLine')}
      subject={resolvedLine.line.name}
      options={options}
      onClose={onClose}
    >
      <PrintChart ref={chartRef} resolvedLine={resolvedLine} />
    </ExportSheet>
  );
}

type LineExportButtonProps = {
  resolution: LineResolution;
  /** The simulation on screen. The default is the line's latest. */
  run?: SimRun;
};

export function LineExportButton({ resolution, run }: LineExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Without its figures a line has nothing to report, and the screen says what is missing.
  if (resolution.status !== 'ready') return null;
  return (
    <>
      <IconButton
        label={t('reports.sheet.exportLine')}
        icon="share"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LineExportSheet resolvedLine={resolution} run={run} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
