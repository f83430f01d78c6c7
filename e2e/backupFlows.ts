/** Opens Restore on the Settings tab and answers the file chooser with `bytes`. */
export async function pickBackupFile({ app, page, t }, bytes) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressRow(t('backup.restore.title')),
  ]);
  const buffer = Buffer.from(bytes);
  await fileChooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
