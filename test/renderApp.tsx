import { BackHandler } from 'react-native';
import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeServices } from './fakes/services';
import { seedStorage } from './seedStorage';

/** Runs `action` and renders everything that its promises lead to. */
export async function runAndSettle(action = () => {}) {
  await act(async () => {
    await action();
    await new Promise(setImmediate);
  });
}

/**
 * Launches the real App on fakes. `database` seeds the storage, and `route` is a screen to open,
 * as `[name, params]`. `relaunch` restarts the app on the same storage and journal.
 */
export async function renderApp({ database, services = createFakeServices(), route } = {}) {
  if (database) await seedStorage(services.storage, database);
  render(<App services={services} />);
  await runAndSettle();
  if (route) await navigateTo(...route);
  return {
    services,
    async relaunch({ beforeLaunch = () => {} } = {}) {
      screen.unmount();
      beforeLaunch();
      await renderApp({ services });
    },
  };
}

export async function navigateTo(name, params) {
  await runAndSettle(() => navigationRef.navigate(name, params));
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Presses the control with this accessibility label or text. */
export async function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  // The handler's promise is not awaited: it may wait for the answer to a confirmation.
  await runAndSettle(() => void fireEvent.press(control));
}

/** Replaces the text of the input with this label. */
export async function enterText(label, text) {
  const inputs = screen.getAllByLabelText(label).filter(({ type }) => type === 'TextInput');
  if (inputs.length !== 1) throw new Error(`${inputs.length} inputs have the label ${label}`);
  await runAndSettle(() => fireEvent.changeText(inputs[0], text));
}

export async function pressHardwareBack() {
  await runAndSettle(() => BackHandler.mockPressBack());
}

/** Switches the step editor to text and replaces it. */
export async function enterStepText(text) {
  await pressControl('Text', 'radio');
  await enterText('Steps, one per line', text);
}

export async function chooseRowMenuItem(rowName, itemLabel) {
  await pressControl(`More for ${rowName}`);
  await pressControl(itemLabel);
}
