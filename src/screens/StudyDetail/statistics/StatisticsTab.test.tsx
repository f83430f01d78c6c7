import { screen, within } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildStudy } from '@test/builders';
import { pressControl } from '@test/renderApp';
import { openStudyDetail } from '@test/studyDetailHelpers';

const CYCLES_MS = [
  [1_000, 10_000, 1_000],
  [2_000, 'skipped', 1_000],
  [6_000, 10_000, null],
];

async function openStatistics(fields) {
  await openStudyDetail(buildStudy(fields));
  await pressControl('Statistics', 'tab');
}

function getFigureLabels(testId) {
  const figures = within(screen.getByTestId(testId)).getAllByLabelText(/^\w+: [\d.–]+$/);
  return figures.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

test('a study without times says how to get some', async () => {
  await openStatistics();
  expect(screen.getByText('No statistics yet')).toBeVisible();
});

test('a step shows sum, mean, median, min, max and spread', async () => {
  await openStatistics({ cyclesMs: CYCLES_MS });
  expect(getFigureLabels('step-card-0')).toEqual([
    'Sum: 9.00',
    'Mean: 3.00',
    'Median: 2.00',
    'Min: 1.00',
    'Max: 6.00',
    'Spread: 2.65',
  ]);
});

test('a step with one time shows a dash for its spread', async () => {
  await openStatistics({ cyclesMs: [CYCLES_MS[0]] });
  expect(getFigureLabels('step-card-0')).toContain('Spread: –');
});

test('a step that was not always performed shows what it adds', async () => {
  await openStatistics({ cyclesMs: CYCLES_MS });
  expect(screen.getByText('Performed 2 of 3 times · adds 6.67 s to the cycle')).toBeVisible();
});

test('a dot plot has a text summary', async () => {
  await openStatistics({ cyclesMs: CYCLES_MS });
  expect(screen.getByLabelText(/^Dot plot from 1.00 s to 6.00 s/)).toBeVisible();
});

test('the figures per cycle use the complete cycles and say how many', async () => {
  await openStatistics({ cyclesMs: CYCLES_MS });
  await pressControl('Per cycle');
  expect(screen.getByText('2 complete cycles')).toBeVisible();
  expect(getFigureLabels('cycle-statistics')).toContain('Mean: 7.50');
});

test('a single cycle expands to the figures over its steps', async () => {
  await openStatistics({ cyclesMs: CYCLES_MS });
  await pressControl('Per cycle');
  await pressControl(/^Cycle 1/);
  expect(screen.getByLabelText('Mean: 4.00')).toBeVisible();
});

test('without a complete cycle, the view says what one needs', async () => {
  await openStatistics({ cyclesMs: [CYCLES_MS[2]] });
  await pressControl('Per cycle');
  expect(screen.getByText(/^No cycle is complete yet/)).toBeVisible();
});

test('500 cycles mount only their first rows', async () => {
  await openStatistics({ cyclesMs: times(500, () => CYCLES_MS[0]) });
  await pressControl('Per cycle');
  expect(screen.getAllByRole('button', { name: /^Cycle \d/ }).length).toBeLessThan(20);
});

test.each([
  ['Mean: 14.20', /^All times added up/],
  ['Median: 10.00', /^The time in the middle/],
  ['Spread: 8.84', /^The standard deviation/],
  ['1 removed', /more than 1.5 of these spans/],
  [/^5 times/, /Your target is ±5 %/],
])('pressing %s explains it', async (label, expectedText) => {
  const cyclesMs = [10, 10, 11, 10, 30].map((valueS) => [valueS * 1_000]);
  await openStatistics({ stepNames: ['A'], method: 'iqr', cyclesMs });
  await pressControl(label);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a stopwatch study shows its laps in order and no standard time', async () => {
  await openStatistics({ mode: 'simple', stepNames: ['Lap'], cyclesMs: [[1_000], [3_000]] });
  expect(screen.getByLabelText(/^Chart of 2 times in order/)).toBeVisible();
  expect(screen.queryByText('Standard time')).toBeNull();
});
