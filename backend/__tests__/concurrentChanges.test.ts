import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createBackendClient } from '../../src/shared/services/backend/createBackendClient';
import { recordIncidentReport } from '../src/services/incidentReports';
import { getControllerChanges } from './support/backendImplementations';
import { runConcurrently, waitForBlockedQuery } from './support/concurrency';
import { startTestBackend } from './support/testBackend';
import {
  ADMIN_ACCOUNT,
  createReport,
  generateControllerId,
  INSPECTOR_ACCOUNT,
  signInUser,
} from './support/testUsers';

let backend;
let admin;
let inspector;

beforeAll(async () => {
  backend = await startTestBackend();
  admin = await signInUser(backend.client, ADMIN_ACCOUNT);
  inspector = await signInUser(backend.client, INSPECTOR_ACCOUNT);
});
afterAll(() => backend.stop());

function getResults(outcomes) {
  return outcomes.map(outcome => outcome.result);
}

/** Commits `report` while the request of `putChange` is blocked by it. */
async function putDuringCommit(controllerId, report, putChange) {
  const { outcome } = await backend.withDatabase(database =>
    database.transaction().execute(async transaction => {
      await recordIncidentReport(transaction, controllerId, report);
      const pendingRequest = { outcome: putChange() };
      await waitForBlockedQuery(transaction);
      return pendingRequest;
    }),
  );
  return outcome;
}

it('records a report once when its response is lost', async () => {
  const controllerId = generateControllerId();
  const report = createReport(inspector.userId);
  const lossyClient = createBackendClient({
    baseUrl: backend.url,
    async adapter(config) {
      await axios.getAdapter('http')(config);
      throw new Error('Connection reset');
    },
  });

  const outcomes = [
    await lossyClient.putIncidentStatus(
      inspector.idToken,
      controllerId,
      report,
    ),
    await inspector.getController(controllerId),
    await inspector.putReport(controllerId, report),
  ];

  expect(getResults(outcomes)).toEqual(['unavailable', 'ok', 'ok']);
  expect(await getControllerChanges(backend, controllerId)).toHaveLength(1);
});

it.each([
  [
    'report',
    (controllerId, changeId) => admin.putReport(controllerId, { changeId }),
  ],
  [
    'plate change',
    (controllerId, changeId) =>
      admin.putPlate(controllerId, 'ON-11-CE', { changeId }),
  ],
])(
  'acknowledges 20 concurrent retries of a %s and records one',
  async (_type, putChange) => {
    const controllerId = generateControllerId();
    const changeId = randomUUID();

    const outcomes = await runConcurrently(20, () =>
      putChange(controllerId, changeId),
    );

    expect(getResults(outcomes)).toEqual(Array(20).fill('ok'));
    expect(await getControllerChanges(backend, controllerId)).toHaveLength(1);
  },
);

it("supersedes a late report that races with another user's commit", async () => {
  const controllerId = generateControllerId();
  await inspector.putReport(controllerId);
  const newerReport = createReport(admin.userId, { incidentStatus: 'cleared' });

  const { body } = await putDuringCommit(controllerId, newerReport, () =>
    inspector.putReport(controllerId, { sentAt: '2026-03-01T12:10:00Z' }),
  );

  expect(body).toMatchObject({ incidentStatus: 'cleared', isSuperseded: true });
});

it('refuses a changeId that another controller commits first', async () => {
  const report = createReport(inspector.userId);

  const outcome = await putDuringCommit(generateControllerId(), report, () =>
    inspector.putReport(generateControllerId(), report),
  );

  expect(outcome.reasonCode).toBe('CHANGE_ID_CONFLICT');
});

it("keeps a controller's record equal to the last applied change in the feed", async () => {
  const controllerId = generateControllerId();

  await runConcurrently(40, index =>
    [admin, inspector][index % 2].putReport(controllerId, {
      incidentStatus: ['onScene', 'working', 'cleared'][index % 3],
      sentAt: `2026-03-01T12:0${index % 5}:00Z`,
    }),
  );

  const changes = await getControllerChanges(backend, controllerId);
  const { body: controller } = await admin.getController(controllerId);
  expect(changes).toHaveLength(40);
  expect(changes.findLast(change => !change.isSuperseded)).toMatchObject(
    controller,
  );
});

it('swaps plates during reports without a deadlock', async () => {
  const controllerIds = ['WB-swap-1', 'WB-swap-2', 'WB-swap-3'];
  const plates = ['SW-11-AP', 'SW-22-AP', 'SW11AP', 'SW22AP'];

  const outcomes = await runConcurrently(24, index =>
    Promise.all([
      admin.putPlate(controllerIds[index % 3], plates[index % 4]),
      inspector.putReport(controllerIds[index % 3]),
    ]),
  );

  expect(getResults(outcomes.flat())).toEqual(Array(48).fill('ok'));
});
