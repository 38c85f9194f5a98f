import {
  ADMIN,
  advanceTime,
  connectVehicle,
  createConnectedApp,
} from '../support/createTestApp';
import { resolveAfter } from '../support/promises';

it('records the plate at the backend', async () => {
  const app = await createConnectedApp({ account: ADMIN });

  app.stores.plate.getState().changePlate('AB-12-CD');
  await advanceTime();

  expect(app.backend.getChanges()).toMatchObject([
    { controllerId: app.controller.serialNumber, linkedPlate: 'AB-12-CD' },
  ]);
});

it.each(['refuse', 'silent', 'captivePortal'])(
  'sends nothing to the controller in backend mode %s',
  async mode => {
    const app = await createConnectedApp({ account: ADMIN });
    app.backend.setMode(mode);

    app.stores.plate.getState().changePlate('AB-12-CD');
    await advanceTime(6000);

    expect(app.controller.executedCommands).toEqual([]);
  },
);

it('does not send the plate to a vehicle that was connected during the backend call', async () => {
  const app = await createConnectedApp({ account: ADMIN });
  const { putPlate } = app.backendClient;
  jest
    .spyOn(app.backendClient, 'putPlate')
    .mockImplementation(async (...parameters) => {
      await resolveAfter(1000);
      return putPlate(...parameters);
    });

  app.stores.plate.getState().changePlate('AB-12-CD');
  await connectVehicle(app, app.controllers[1]);
  await advanceTime(2000);

  expect(app.controllers[1].executedCommands).toEqual([]);
});

it('ends the session on a 401', async () => {
  const app = await createConnectedApp({ account: ADMIN });
  app.backend.revokeAllSessions();

  app.stores.plate.getState().changePlate('AB-12-CD');
  await advanceTime();

  expect(app.stores.session.getState().session).toBeNull();
});
