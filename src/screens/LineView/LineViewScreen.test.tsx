import { screen } from '@testing-library/react-native';
import { buildDatabase, buildStudy } from '@test/builders';
import {
  buildBufferedLine,
  buildConveyor,
  buildLine,
  buildStation,
  buildThreeStationLine,
} from '@test/lineBuilders';
import { enterText, getCurrentRoute, pressControl, renderApp, runAndSettle } from '@test/renderApp';
import { updateStudy } from '@/store/studyUpdates';

function renderLineView(line, databaseFields = {}) {
  const database = buildDatabase({ lines: [line], ...databaseFields });
  return renderApp({ database, route: ['LineView', { lineId: line.id }] });
}

async function renderLinkedLine(study, stationFields = {}) {
  const line = buildLine({ elements: [buildStation({ studyId: study.id, ...stationFields })] });
  await renderLineView(line, { studies: [study] });
}

describe('the calculation', () => {
  test.each([
    [/^Output/, ['3600.00 s', '40.00 s', '90']],
    [/^Balance/, ['22.50 s', '92.50 s', '3 stations × 40.00 s', '120.00 s', '77.1 %']],
    [/^Lead time/, ['115.00 s', '20 places × 40.00 s', '800.00 s', '915.00 s', '15.3 min']],
    [/^Takt/, ['28800.00 s', '640', '45.00 s']],
    [/^Minimum stations/, ['115.00 s', '45.00 s', '3']],
  ])("of %s shows this line's numbers", async (figureName, expectedTexts) => {
    await renderLineView(buildBufferedLine({ demandPerShift: 640 }));
    await pressControl(figureName);
    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeVisible());
  });

  test("of the line cycle shows a slow conveyor's transport time", async () => {
    const conveyor = buildConveyor({ places: 2, transportS: 100 });
    await renderLineView(buildLine({ elements: [buildStation(), conveyor, buildStation()] }));
    await pressControl(/^Bottleneck: Conveyor/);
    expect(screen.getByText('100.00 s')).toBeVisible();
    expect(screen.getByText('50.00 s')).toBeVisible();
  });
});

test.each([
  ['640', 'Meets the takt with 5.00 s to spare'],
  ['720', 'Just meets the takt'],
  ['800', 'Misses the takt by 4.00 s'],
])('a demand of %s says "%s"', async (demandText, expectedText) => {
  await renderLineView(buildThreeStationLine());
  await pressControl(/Enter the demand/);
  await enterText('Demand per shift', demandText);
  await pressControl('Save');
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('clearing the demand removes the takt', async () => {
  await renderLineView(buildThreeStationLine({ demandPerShift: 640 }));
  await pressControl(/Line settings/);
  await enterText('Demand per shift', '');
  await pressControl('Save');
  expect(screen.getByText('Sets the pace: one part every 40.00 s')).toBeVisible();
});

test('times follow the default unit', async () => {
  await renderLineView(buildThreeStationLine(), { settings: { defaultUnit: 'HM' } });
  expect(screen.getByLabelText('Line cycle: 66.67 HM')).toBeVisible();
});

describe('a linked station', () => {
  const study = buildStudy({
    stepNames: ['Load', 'Weld'],
    cyclesMs: [
      [10_000, 10_000],
      [10_000, 10_000],
      [10_000, 40_000],
    ],
  });

  test('lists its steps, divided by the parallel count', async () => {
    await renderLinkedLine(study, { parallel: 2 });
    await pressControl('Press, 15.00 s, bottleneck');
    expect(screen.getByText('Weld')).toBeVisible();
    expect(screen.getByText('20.00 s ÷ 2')).toBeVisible();
  });

  test('leads to its study', async () => {
    await renderLinkedLine(study);
    await pressControl('Press, 30.00 s, bottleneck');
    await pressControl('Open study');
    expect(getCurrentRoute()).toMatchObject({ name: 'StudyDetail', params: { studyId: study.id } });
  });

  test('follows a change to the study at once', async () => {
    await renderLinkedLine(study);
    await runAndSettle(() =>
      updateStudy(study.id, (current) => ({ ...current, method: 'median' })),
    );
    expect(screen.getByLabelText('Line cycle: 20.00 s')).toBeVisible();
  });

  const emptyRevision = { ...buildStudy().revisions[0], number: 2 };
  const revisedStudy = {
    ...study,
    revisions: [...study.revisions, emptyRevision],
    currentRevisionId: emptyRevision.id,
  };

  test('says when it uses an older revision', async () => {
    await renderLinkedLine(revisedStudy);
    expect(screen.getByText(/“Press” uses revision 1/)).toBeVisible();
  });

  test('shares one sentence with the others that use an older revision', async () => {
    const elements = ['Press', 'Weld'].map((name) => buildStation({ name, studyId: study.id }));
    await renderLineView(buildLine({ elements }), { studies: [revisedStudy] });
    expect(screen.getByText(/^2 stations use .*: Press \(Rev. 1\), Weld/)).toBeVisible();
  });

  test('without a complete cycle is named instead of the figures', async () => {
    await renderLinkedLine(buildStudy());
    expect(screen.getByRole('button', { name: 'Press' })).toHaveTextContent(/no complete cycle/);
    expect(screen.queryByLabelText(/^Output/)).toBeNull();
  });
});

test('the chart of 100 stations mounts the bars around its bottleneck only', async () => {
  const elements = Array.from({ length: 100 }, (_, index) =>
    buildStation({ name: `Cell ${index + 1}`, knownCycleS: index === 59 ? 40 : 30 }),
  );
  await renderLineView(buildLine({ elements }));
  expect(screen.getByLabelText('Cell 60, 40.00 s, bottleneck')).toBeVisible();
  expect(screen.queryByLabelText('Cell 100, 30.00 s')).toBeNull();
});

test('the value class legend lists only classes that occur', async () => {
  await renderLineView(buildThreeStationLine());
  await pressControl('Value classes', 'radio');
  expect(screen.getByText('Not classified')).toBeVisible();
  expect(screen.queryByText('Waste')).toBeNull();
});

test('the flow diagram names parallel machines and buffers', async () => {
  await renderLineView(buildBufferedLine());
  expect(screen.getByLabelText('Station 2 · Leak test · 2 machines')).toBeVisible();
  expect(screen.getByLabelText('Buffer · 20 places')).toBeVisible();
});

test('a line without a station leads to the form of a new one', async () => {
  await renderLineView(buildLine());
  await pressControl('Add station');
  expect(screen.getByLabelText('Cycle time')).toBeVisible();
});

test('a line that no longer exists says so', async () => {
  await renderApp({ route: ['LineView', { lineId: 'deleted' }] });
  expect(screen.getByText('This line no longer exists')).toBeVisible();
});
