import {
  ADMIN,
  advanceTime,
  createConnectedApp,
} from '../support/createTestApp';
import { saveIncidentStatus } from '../support/storeActions';

it("reads a colleague's report within 30 s", async () => {
  const { backend, controller, stores } = await createConnectedApp();
  await saveIncidentStatus(
    await createConnectedApp({ backend, account: ADMIN }),
    'working',
  );

  await advanceTime(30_000);

  const { recordsByControllerId } = stores.controllerRecord.getState();
  expect(
    recordsByControllerId.get(controller.serialNumber).incidentStatus,
  ).toBe('working');
});
