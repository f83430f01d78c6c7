import type { Translate } from '@/locales/translate';
import { shareExportFile, type ExportFile } from '@/store/exportFiles';
import { runAction } from '../runAction';
import { showToast } from '../toast';

/** Opens the share sheet. A toast reports a failure, or that sharing is unavailable. */
export function shareExport(file: ExportFile, t: Translate): Promise<boolean> {
  return runAction(async () => {
    if (await shareExportFile(file)) return;
    showToast({ message: t('reports.sheet.sharingUnavailable'), tone: 'warning' });
  });
}
