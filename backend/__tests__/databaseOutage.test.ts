import { sql } from 'kysely';
import { startReplica } from '../../dev/server/devBackend';
import { createBackendClient } from '../../src/shared/services/backend/createBackendClient';
import { runConcurrently, waitForBlockedQuery } from './support/concurrency';
import { startDatabaseProxy } from './support/databaseProxy';
import { sendRequest } from './support/sendRequest';
import { startTestBackend } from './support/testBackend';
import { ADMIN_ACCOUNT, signInUser } from './support/testUsers';

// A response that took over 5 s would have cause 'timeout'.
const SERVER_UNAVAILABLE = { result: 'unavailable', cause: 'server' };

let backend;
let proxy;
let replica;
let admin;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());
beforeEach(async () => {
  proxy = await startDatabaseProxy(backend.databaseUrl);
  replica = await startReplica(proxy.databaseUrl, { LOG_LEVEL: 'silent' });
  admin = await signInUser(
    createBackendClient({ baseUrl: replica.url }),
    ADMIN_ACCOUNT,
  );
});
afterEach(async () => {
  await replica.stop();
  await proxy.stop();
});

it.each([
  ['GET /api/health', undefined],
  ['GET /api/changes', undefined],
  ['GET /api/controllers/WB-1', undefined],
  ['POST /api/sessions', ADMIN_ACCOUNT],
])('answers %s with 503 while the database is down', async (route, json) => {
  proxy.setMode('down');

  const response = await sendRequest(replica.url, route, {
    token: admin.idToken,
    json,
  });

  expect(response).toMatchObject({
    status: 503,
    body: { reasonCode: 'UNAVAILABLE' },
  });
});

describe.each(['down', 'hanging'])('a database that is %s', mode => {
  async function putReportsDuringOutage() {
    // These requests fill the pool, so that the outage affects open connections.
    await runConcurrently(30, index => admin.putReport(`WB-${index}`));
    proxy.setMode(mode);
    const outcomes = await runConcurrently(30, () => admin.putReport('WB-1'));
    proxy.setMode('up');
    return outcomes;
  }

  it("fails every request within the app's timeout", async () => {
    expect(await putReportsDuringOutage()).toEqual(
      Array(30).fill(SERVER_UNAVAILABLE),
    );
  });

  it('does not fail a request after the outage', async () => {
    await putReportsDuringOutage();

    expect(await admin.putReport('WB-1')).toMatchObject({ result: 'ok' });
  });
});

it('rolls back a plate change whose connection is lost', async () => {
  await admin.putPlate('WB-1', 'AB-12-CD');

  const outcome = await backend.withDatabase(database =>
    database.transaction().execute(async transaction => {
      await sql`lock table changes in exclusive mode`.execute(transaction);
      const pendingOutcome = admin.putPlate('WB-2', 'AB-12-CD');
      await waitForBlockedQuery(transaction);
      proxy.setMode('down');
      return pendingOutcome;
    }),
  );
  proxy.setMode('up');

  expect(outcome).toEqual(SERVER_UNAVAILABLE);
  expect(await admin.getController('WB-1')).toMatchObject({
    body: { linkedPlate: 'AB-12-CD' },
  });
});

it('recovers after starting during an outage', async () => {
  await replica.stop();
  proxy.setMode('down');
  replica = await startReplica(proxy.databaseUrl, { LOG_LEVEL: 'silent' });

  proxy.setMode('up');

  expect(await sendRequest(replica.url, 'GET /api/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});
