import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../App';
import { advanceTime, createSignedInApp, restartApp } from './createTestApp';

/** The first scan result takes longer than other exchanges with the fakes. */
const SCAN_MS = 300;

export function advanceScreen(durationMs = undefined) {
  return act(() => advanceTime(durationMs));
}

/** Operates a fake or a store while the app is rendered, and lets the screen follow. */
export async function applyChange(change) {
  await act(async () => {
    change();
  });
  await advanceScreen();
}

export async function pressButton(name, role = 'button') {
  const button = screen.getByRole(role, { name });
  await applyChange(() => fireEvent.press(button));
}

export function openTab(name) {
  return pressButton(name, 'tab');
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return applyChange(() => fireEvent.changeText(input, text));
}

export function getOpenAlert(app) {
  return app.alerts.openAlert$.value;
}

export function answerAlert(app, buttonLabel) {
  return applyChange(() => getOpenAlert(app).pressButton(buttonLabel));
}

/** Picks an option of a `SelectField` through the events of the platform's native picker. */
export async function selectOption(fieldLabel, optionLabel) {
  if (Platform.OS === 'ios') {
    await pressButton(fieldLabel, 'combobox');
  }
  const picker = screen.getByLabelText(fieldLabel);
  const index = picker.props.items.findIndex(
    item => item.label === optionLabel,
  );
  const { value } = picker.props.items[index];
  if (Platform.OS === 'ios') {
    await applyChange(() =>
      fireEvent(picker, 'change', {
        nativeEvent: { newValue: value, newIndex: index },
      }),
    );
    await pressButton('Done');
  } else {
    await applyChange(() =>
      fireEvent(picker, 'select', { nativeEvent: { position: index } }),
    );
  }
}

/** Renders the whole app on the stores of a test app. */
export async function renderApp(app) {
  render(<App stores={app.stores} />);
  await advanceScreen(SCAN_MS);
  return app;
}

/** Ends on Vehicles. */
export async function renderSignedInApp(options = {}) {
  return renderApp(await createSignedInApp(options));
}

/** Ends on Control. `controllerIndex` 0 is 48×48, 1 is 64×32 and 2 is 96×48. */
export async function renderConnectedApp({
  controllerIndex = 0,
  ...options
} = {}) {
  const app = await renderSignedInApp(options);
  const controller = app.controllers[controllerIndex];
  await pressButton(new RegExp(`^${controller.name},`));
  return { ...app, controller };
}

export async function renderRestartedApp(app) {
  screen.unmount();
  return renderApp(await restartApp(app));
}

/** On Control: picks content by its name. */
export async function chooseContent(name) {
  await pressButton('Choose content');
  await typeText(/^Search/, name);
  await pressButton(new RegExp(`^${name},`));
}

/** Ends on Control, after the vehicle has reported `changes` to its state. */
export async function renderVehicleInState(changes, options = {}) {
  const app = await renderConnectedApp(options);
  await applyChange(() => app.controller.updateState(changes));
  return app;
}
