import { setTimeout } from 'node:timers/promises';
import { filter, firstValueFrom } from 'rxjs';
import { createFakeServices } from '../../dev/createFakeServices';
import { createMemoryStorage } from '../../dev/platform/memoryStorage';
import { createStores } from '../../src/store/createStores';
import { observeStore } from '../../src/store/observeStore';
import { startTestBackend } from './support/testBackend';
import { ADMIN_ACCOUNT, INSPECTOR_ACCOUNT } from './support/testUsers';

const NO_RESPONSE = { result: 'unavailable', cause: 'network' };

let backend;
let startedApps;

beforeEach(async () => {
  backend = await startTestBackend();
  startedApps = [];
});

afterEach(async () => {
  startedApps.forEach(stores => stores.session.getState().clearSession());
  await backend.stop();
});

function waitForState(store, isExpected) {
  return firstValueFrom(observeStore(store, isExpected).pipe(filter(Boolean)));
}

/** Runs the app's stores against the real backend, with `clientOverrides` as its network faults. */
function startApp(storage, clientOverrides = {}) {
  const stores = createStores({
    ...createFakeServices({ storage }),
    backendClient: { ...backend.client, ...clientOverrides },
  });
  startedApps.push(stores);
  return stores;
}

/** Returns the phone's storage after it saved `statuses`. */
async function saveReports(account, statuses, putIncidentStatus) {
  const storage = createMemoryStorage();
  const { session, connection, incident, reportQueue } = startApp(storage, {
    putIncidentStatus,
  });
  await session.getState().signIn(account);
  connection.getState().connect(createFakeServices().controllers[0].deviceId);
  await waitForState(connection, state => state.client);
  for (const status of statuses) {
    await incident.getState().saveIncidentStatus(status);
  }
  await waitForState(
    reportQueue,
    state => state.failedAttemptCount > 0 || state.reports.length === 0,
  );
  return storage;
}

async function restartAndDeliver(storage) {
  const { reportQueue } = startApp(storage);
  await waitForState(reportQueue, state => state.reports.length > 0);
  await waitForState(reportQueue, state => state.reports.length === 0);
}

it('delivers reports queued offline once and in order after an app restart', async () => {
  const storage = await saveReports(
    INSPECTOR_ACCOUNT,
    ['onScene', 'working', 'cleared'],
    async () => NO_RESPONSE,
  );

  await restartAndDeliver(storage);

  expect(await backend.getChanges()).toMatchObject([
    { incidentStatus: 'onScene' },
    { incidentStatus: 'working' },
    { incidentStatus: 'cleared' },
  ]);
});

it('records a report once when the app resends it after a lost response', async () => {
  const storage = await saveReports(
    INSPECTOR_ACCOUNT,
    ['working'],
    async (...parameters) => {
      await backend.client.putIncidentStatus(...parameters);
      return NO_RESPONSE;
    },
  );

  await restartAndDeliver(storage);

  expect(await backend.getChanges()).toHaveLength(1);
});

it("records a queued report as superseded by another user's newer one", async () => {
  const storage = await saveReports(
    INSPECTOR_ACCOUNT,
    ['onScene'],
    async () => NO_RESPONSE,
  );
  // The backend dates a report up to one request's latency too late.
  await setTimeout(1000);
  await saveReports(
    ADMIN_ACCOUNT,
    ['cleared'],
    backend.client.putIncidentStatus,
  );

  await restartAndDeliver(storage);

  expect(await backend.getChanges()).toMatchObject([
    { incidentStatus: 'cleared', isSuperseded: false },
    { incidentStatus: 'onScene', isSuperseded: true },
  ]);
});
