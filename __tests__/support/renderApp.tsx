import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createSignedInApp, restartApp } from './createTestApp';
import {
  advanceTimeAndRender,
  applyChange,
  pressButton,
} from './screenActions';

/** The first scan result takes longer than other exchanges with the fakes. */
const SCAN_MS = 300;

/** Renders the whole app on the stores of a test app. */
export async function renderApp(app) {
  render(<App stores={app.stores} />);
  await advanceTimeAndRender(SCAN_MS);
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

/** Ends on Control, after the vehicle has reported `changes` to its state. */
export async function renderVehicleInState(changes, options = {}) {
  const app = await renderConnectedApp(options);
  await applyChange(() => app.controller.updateState(changes));
  return app;
}
