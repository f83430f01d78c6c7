import { buildDatabase, buildStudy } from '@test/builders';
import { buildBufferedLine, buildLine } from '@test/lineBuilders';
import { pressControl, renderApp, runAndSettle } from '@test/renderApp';
import { waitForSharedFile } from '@test/sharedFiles';
import { buildSimRun } from '@test/simulationBuilders';
import { screen, waitFor } from '@testing-library/react-native';

async function openStudySheet() {
  const study = buildStudy({ cyclesMs: [[1_000, 2_000, 3_000]] });
  const route = ['StudyDetail', { studyId: study.id }];
  const { services } = await renderApp({ database: buildDatabase({ studies: [study] }), route });
  await pressControl('Export study');
  return services;
}

function openSimulation(line, simRuns = []) {
  return renderApp({
    database: buildDatabase({ lines: [line], simRuns }),
    route: ['Simulation', { lineId: line.id }],
  });
}

/** Keeps a PDF export at the printer until the returned function is called. */
async function startPendingExport({ printing }) {
  let finishPrinting;
  const { printToPdf } = printing;
  printing.printToPdf = (html, path) =>
    new Promise((resolve) => (finishPrinting = () => resolve(printToPdf(html, path))));
  await pressControl('PDF report');
  await waitFor(() => expect(finishPrinting).toBeDefined());
  return () => runAndSettle(finishPrinting);
}

test.each([
  ['PDF report', 'pdf'],
  ['Excel workbook', 'xlsx'],
  ['CSV table', 'csv'],
])('%s shares a file named after the study', async (label, extension) => {
  const services = await openStudySheet();
  await pressControl(label);
  const { fileName } = await waitForSharedFile(services);
  expect(fileName).toMatch(new RegExp(`^Press bearing - Revision 1 - [\\d-]{10}\\.${extension}$`));
});

test('the sheet closes once the file is shared', async () => {
  const services = await openStudySheet();
  await pressControl('CSV table');
  await waitForSharedFile(services);
  expect(screen.queryByText('CSV table')).toBeNull();
});

test('a running export shows its progress', async () => {
  await startPendingExport(await openStudySheet());
  expect(screen.getByText('Preparing the file…')).toBeVisible();
});

test.each(['Cancel', 'Close'])('after %s nothing is shared', async (label) => {
  const services = await openStudySheet();
  const finishPrinting = await startPendingExport(services);
  await pressControl(label);
  await finishPrinting();
  await waitFor(() => expect(services.device.keepAwakeCount).toBe(0));
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('an export that is cancelled at the printer leaves no file', async () => {
  const services = await openStudySheet();
  const finishPrinting = await startPendingExport(services);
  await pressControl('Cancel');
  await finishPrinting();
  await waitFor(async () => expect(await services.files.listFiles('exports')).toEqual([]));
});

test('the screen stays on for as long as an export runs', async () => {
  const services = await openStudySheet();
  const finishPrinting = await startPendingExport(services);
  expect(services.device.keepAwakeCount).toBe(1);
  await finishPrinting();
  await waitForSharedFile(services);
  expect(services.device.keepAwakeCount).toBe(0);
});

test('without a share sheet the file stays and a toast says so', async () => {
  const services = await openStudySheet();
  services.sharing.isEnabled = false;
  await pressControl('CSV table');
  expect(await screen.findByText(/The file stays in the app’s storage/)).toBeVisible();
  expect(await services.files.listFiles('exports')).toHaveLength(1);
});

test('a full disk is reported, and the export can be repeated', async () => {
  const services = await openStudySheet();
  services.files.freeSpaceBytes = 0;
  await pressControl('CSV table');
  expect(await screen.findByText(/There is not enough storage/)).toBeVisible();
  services.files.freeSpaceBytes = 1e9;
  await pressControl('CSV table');
  expect((await waitForSharedFile(services)).mimeType).toBe('text/csv');
});

test('a failure of the printer is reported with its cause', async () => {
  const services = await openStudySheet();
  services.printing.printToPdf = () => Promise.reject(new Error('No web view'));
  await pressControl('PDF report');
  expect(await screen.findByText(/No web view/)).toBeVisible();
});

test('the line report from the Simulation screen holds the run', async () => {
  const { services } = await openSimulation(buildBufferedLine());
  await pressControl('Run simulation');
  await screen.findByRole('button', { name: 'Run again' });
  await pressControl('Export line');
  await pressControl('PDF report');
  expect((await waitForSharedFile(services)).text).toMatch(/Good parts<\/label><div[^>]*>718</);
});

test('the line report holds an older run while that one is on screen', async () => {
  const line = buildBufferedLine();
  const simRuns = [
    await buildSimRun(line, { periodH: 8, createdAt: '2027-01-02T09:00:00.000Z' }),
    await buildSimRun(line, { periodH: 24, createdAt: '2027-01-03T09:00:00.000Z' }),
  ];
  const { services } = await openSimulation(line, simRuns);
  await pressControl('2 saved runs');
  await pressControl(/^718 good parts/);
  await pressControl('Export line');
  await pressControl('PDF report');
  expect((await waitForSharedFile(services)).text).toContain('A period of 8 h');
});

test('a line without figures offers no export', async () => {
  await openSimulation(buildLine());
  expect(screen.queryByRole('button', { name: 'Export line' })).toBeNull();
});
