import { fireEvent, screen } from '@testing-library/react-native';
import { buildDatabase } from '@test/builders';
import { buildThreeStationLine } from '@test/lineBuilders';
import { enterText, pressControl, renderApp, runAndSettle } from '@test/renderApp';

async function moveElementUp(name) {
  const dragHandle = screen.getByRole('button', { name: `Reorder ${name}` });
  const event = { nativeEvent: { actionName: 'moveUp' } };
  await runAndSettle(() => fireEvent(dragHandle, 'accessibilityAction', event));
}

test('acceptance check 9: a 30 min failure ahead of a 20-place buffer loses 24 parts and saves 20', async () => {
  await renderApp({ database: buildDatabase({ lines: [buildThreeStationLine()] }) });
  await pressControl('Lines', 'tab');
  await pressControl(/^Gear motor line/);
  await pressControl('Edit line');
  await pressControl('Add element');
  await pressControl('Buffer', 'radio');
  await enterText('Capacity', '20');
  await pressControl('Add buffer');
  await moveElementUp('Buffer');
  await moveElementUp('Buffer');
  await pressControl('Done');

  await pressControl('Simulate');
  await pressControl('Shift 8 h', 'radio');
  await pressControl('Add failure');
  await enterText('Duration', '30');
  await pressControl('Add to simulation');
  await pressControl('Run simulation');

  expect(screen.getByText('Press fails')).toBeVisible();
  expect(screen.getByLabelText('694 Good parts')).toBeVisible();
  expect(screen.getByLabelText('24 lost')).toBeVisible();
  expect(screen.getByLabelText('20 saved by buffers')).toBeVisible();
});
