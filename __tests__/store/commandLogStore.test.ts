import { v7 as createUuid } from 'uuid';
import { AMBER_ON, RAISE } from '../support/commands';
import {
  ADMIN,
  createConnectedApp,
  restartApp,
  signIn,
} from '../support/createTestApp';
import { sendCommand } from '../support/storeActions';
import { getLogEntries, getToast } from '../support/storeQueries';

function addEntries({ stores }, entryCount) {
  const controller = stores.connection.getState().lastUsedController;
  for (let index = 0; index < entryCount; index++) {
    stores.commandLog.getState().addEntry({
      id: createUuid(),
      recipient: 'controller',
      controller,
      command: AMBER_ON,
    });
  }
}

it('lists the entries newest first after a restart', async () => {
  const app = await createConnectedApp();
  await sendCommand(app, AMBER_ON);
  await sendCommand(app, RAISE);

  expect(getLogEntries(await restartApp(app))).toMatchObject([RAISE, AMBER_ON]);
});

it('marks an entry that a killed app left pending as timeout', async () => {
  const app = await createConnectedApp();
  app.controller.setMode('neverAcknowledge');
  await sendCommand(app, AMBER_ON);

  expect(getLogEntries(await restartApp(app))).toMatchObject([
    { result: 'timeout' },
  ]);
});

it('stores at most 500 entries', async () => {
  const app = await createConnectedApp();
  addEntries(app, 500);

  await sendCommand(app, RAISE);

  expect(
    [...app.storage.items.keys()].filter(key => key.startsWith('commandLog/')),
  ).toHaveLength(500);
});

it('deletes the oldest entry first', async () => {
  const app = await createConnectedApp();
  await sendCommand(app, RAISE);

  addEntries(app, 500);

  expect(getLogEntries(app).at(-1)).toMatchObject(AMBER_ON);
});

it("does not show one user's entries to another", async () => {
  const app = await createConnectedApp();
  await sendCommand(app, AMBER_ON);

  app.stores.session.getState().signOut();
  await signIn(app, ADMIN);

  expect(getLogEntries(app)).toEqual([]);
});

it('shows an error when an entry cannot be written', async () => {
  const app = await createConnectedApp();
  jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await sendCommand(app, AMBER_ON);

  expect(getToast(app).text).toBe(
    'Could not save on this phone. Free up some storage.',
  );
});
