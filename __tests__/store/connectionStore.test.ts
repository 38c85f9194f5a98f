import { recordCallTimes } from '../support/clock';
import {
  advanceTime,
  connectVehicle,
  createConnectedApp,
  createSignedInApp,
  restartApp,
} from '../support/createTestApp';
import { getConnection } from '../support/storeQueries';

it('reads the display size, firmware and plate at connect', async () => {
  const app = await createSignedInApp();

  await connectVehicle(app, app.controllers[1]);

  expect(getConnection(app).lastUsedController).toMatchObject({
    displayWidth: 64,
    displayHeight: 32,
    firmware: '1.4.2',
    linkedPlate: 'VP-117-R',
  });
});

it('restores the last used controller after a restart', async () => {
  const app = await restartApp(await createConnectedApp());

  expect(getConnection(app).lastUsedController.name).toBe('Inspection 14');
});

it('connects once on a double tap', async () => {
  const app = await createSignedInApp();
  const attemptTimesMs = recordCallTimes(app.bleTransport, 'connect');

  await Promise.all([connectVehicle(app), connectVehicle(app)]);

  expect(attemptTimesMs).toHaveLength(1);
});

it('closes the first connection when another vehicle is chosen', async () => {
  const app = await createConnectedApp();

  await connectVehicle(app, app.controllers[1]);

  expect(app.bleTransport.getConnectionCount()).toBe(1);
});

it('fails a first attempt without retrying', async () => {
  const app = await createSignedInApp();
  app.controller.setMode('drop');

  await connectVehicle(app);

  expect(getConnection(app)).toMatchObject({
    connectionState: 'disconnected',
    failure: { code: 'connectFailed' },
  });
});

describe('a lost link', () => {
  it('is retried 3 times, 2 s apart', async () => {
    const app = await createConnectedApp();
    const attemptTimesMs = recordCallTimes(app.bleTransport, 'connect');

    app.controller.setMode('drop');
    await advanceTime(60_000);

    expect(attemptTimesMs).toEqual([2000, 4000, 6000]);
  });

  it('is restored when the controller returns before the last retry', async () => {
    const app = await createConnectedApp();
    app.controller.setMode('drop');
    await advanceTime(5000);

    app.controller.setMode('acknowledge');
    await advanceTime(1100);

    expect(getConnection(app).connectionState).toBe('connected');
  });

  it('gets 3 new retries after an earlier reconnect', async () => {
    const app = await createConnectedApp();
    app.bleTransport.disconnectAll();
    await advanceTime(2100);
    const attemptTimesMs = recordCallTimes(app.bleTransport, 'connect');

    app.controller.setMode('drop');
    await advanceTime(60_000);

    expect(attemptTimesMs).toHaveLength(3);
  });

  it('is retried only once the app is in the foreground', async () => {
    const app = await createConnectedApp();
    const attemptTimesMs = recordCallTimes(app.bleTransport, 'connect');
    app.device.isForeground$.next(false);
    app.bleTransport.disconnectAll();
    await advanceTime(60_000);

    app.device.isForeground$.next(true);
    await advanceTime(10_000);

    expect(attemptTimesMs).toEqual([62_000]);
  });
});
