import { readFileSync } from 'node:fs';
import { pickBackupFile } from '../backupFlows';

async function downloadFile({ app, page }, controlName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressControl(controlName),
  ]);
  return readFileSync(await download.path());
}

/** Returns the file's bytes. In a browser, the format 'pdf' gives the report's HTML. */
export async function exportStudy(context, format) {
  const { app, t } = context;
  await app.pressControl(t('reports.sheet.exportStudy'));
  return downloadFile(context, t(`reports.sheet.formats.${format}`));
}

/** Returns the file's bytes. In a browser, the format 'pdf' gives the report's HTML. */
export async function exportLine(context, format) {
  const { app, t } = context;
  await app.pressControl(t('reports.sheet.exportLine'));
  return downloadFile(context, t(`reports.sheet.formats.${format}`));
}

export function createBackup(context) {
  return downloadFile(context, context.t('backup.start'));
}

export async function restoreBackup(context, bytes) {
  const { app, page, t } = context;
  await pickBackupFile(context, bytes);
  await app.pressControl(t('backup.restore.confirm'));
  await page.getByText(t('backup.restore.done')).waitFor();
}
