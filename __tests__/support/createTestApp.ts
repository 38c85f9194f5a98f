import { createFakeServices } from '../../dev/createFakeServices';
import testAccounts from '../../dev/testAccounts.json';
import { createStores } from '../../src/store/createStores';
import { dropAllPackets } from './packetFaults';

export const INSPECTOR = testAccounts.find(account => !account.isAdmin);
export const ADMIN = testAccounts.find(account => account.isAdmin);

/** Long enough for any exchange with the fakes, and shorter than any timeout. */
const DEFAULT_ADVANCE_MS = 100;

afterEach(() => jest.clearAllTimers());

export function advanceTime(durationMs = DEFAULT_ADVANCE_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/**
 * Starts the stores on fakes, without rendering. `options` are those of `createFakeServices`.
 * The result holds the services, `stores`, `reportedErrors` and the 48×48 `controller`.
 */
export async function createTestApp(options = {}) {
  const reportedErrors = [];
  const services = createFakeServices({
    errorReporter: { reportError: error => reportedErrors.push(error) },
    ...options,
  });
  const stores = createStores(services);
  await advanceTime();
  return {
    ...services,
    stores,
    reportedErrors,
    controller: services.controllers[0],
  };
}

export async function signIn(app, { email, password } = INSPECTOR) {
  app.stores.session.getState().signIn({ email, password });
  await advanceTime();
}

export async function connectVehicle(app, controller = app.controller) {
  app.stores.connection.getState().connect(controller.deviceId);
  await advanceTime();
}

export async function createSignedInApp({
  account = INSPECTOR,
  ...options
} = {}) {
  const app = await createTestApp(options);
  await signIn(app, account);
  return app;
}

export async function createConnectedApp(options = {}) {
  const app = await createSignedInApp(options);
  await connectVehicle(app);
  return app;
}

/** Moves the app to the background and back to the foreground. */
export async function resumeApp(app) {
  app.device.isForeground$.next(false);
  app.device.isForeground$.next(true);
  await advanceTime();
}

/** Stops everything that `app` has running, as when the system kills its process. */
function killApp(app) {
  dropAllPackets(app);
  // clearAllTimers also resets the fake clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}

/** Kills `app` and starts another on the same storage, backend and vehicles. */
export function restartApp(app) {
  killApp(app);
  const { storage, backend, controllers } = app;
  return createTestApp({ storage, backend, controllers });
}
