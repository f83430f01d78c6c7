import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '@test/renderApp';

async function addStation(name, cycleText, parallelText) {
  await pressControl('Add element');
  await enterText('Name', name);
  await enterText('Cycle time', cycleText);
  await enterText('Parallel machines', parallelText);
  await pressControl('Add station');
}

test('acceptance check 8: 30 s, 45 s on two machines and 40 s give 90/h and 77.1 %', async () => {
  await renderApp();
  await pressControl('Lines', 'tab');
  await pressControl('New line');
  await enterText('Name', 'Gear motor line');
  await pressControl('Create line');
  await addStation('Press', '30', '1');
  await addStation('Leak test', '45', '2');
  await addStation('Gearbox', '40', '1');
  await pressControl('Done');

  expect(screen.getByRole('button', { name: /^Bottleneck: Gearbox/ })).toBeVisible();
  expect(screen.getByLabelText('Line cycle: 40.00 s')).toBeVisible();
  expect(screen.getByLabelText('Output: 90 /h')).toBeVisible();
  expect(screen.getByLabelText('Balance: 77.1 %')).toBeVisible();
});
