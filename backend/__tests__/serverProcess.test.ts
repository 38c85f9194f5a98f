import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { getDevEnvironment } from '../../dev/server/devBackend';
import {
  runConcurrently,
  runSequentially,
  waitForBlockedQuery,
  waitUntil,
} from './support/concurrency';
import { startDatabaseProxy } from './support/databaseProxy';
import { spawnEntryPoint, startServerProcess } from './support/processes';
import { sendRequest } from './support/sendRequest';
import { startTestBackend } from './support/testBackend';
import {
  createReport,
  INSPECTOR_ACCOUNT,
  signInUser,
} from './support/testUsers';

let backend;
let session;

beforeAll(async () => {
  backend = await startTestBackend();
  session = await signInUser(backend.client, INSPECTOR_ACCOUNT);
});
afterAll(() => backend.stop());

function putReport(
  server,
  controllerId,
  report = createReport(session.userId),
) {
  return server.client.putIncidentStatus(session.idToken, controllerId, report);
}

/** Returns the acknowledged changeId. */
async function putWithFailover([firstServer, secondServer], controllerId) {
  const report = createReport(session.userId);
  const outcome = await putReport(firstServer, controllerId, report);
  const { body } =
    outcome.result === 'ok'
      ? outcome
      : await putReport(secondServer, controllerId, report);
  return body.changeId;
}

function countResponses(server) {
  return server.output.stdout.split('request completed').length - 1;
}

it('keeps each acknowledged change once when one of two processes is killed under load', async () => {
  const { nextCursor } = await backend.readFeed();
  const servers = await runConcurrently(2, () =>
    startServerProcess(backend.databaseUrl),
  );
  const serverOrders = [servers, servers.toReversed()];

  const pendingIds = runConcurrently(16, writerIndex =>
    runSequentially(40, () =>
      putWithFailover(serverOrders[writerIndex % 2], `WB-${writerIndex}`),
    ),
  );
  await waitUntil(() => countResponses(servers[0]) >= 40);
  servers[0].sendSignal('SIGKILL');
  const acknowledgedIds = (await pendingIds).flat();
  await servers[1].stop();

  const { changes } = await backend.readFeed(nextCursor);
  expect(countResponses(servers[1])).toBeGreaterThan(320);
  expect(changes.map(change => change.changeId).toSorted()).toEqual(
    acknowledgedIds.toSorted(),
  );
});

it('completes a request in flight on SIGTERM, and exits with 0', async () => {
  const server = await startServerProcess(backend.databaseUrl);

  const { outcome } = await backend.withDatabase(database =>
    database.transaction().execute(async transaction => {
      await sql`lock table controllers`.execute(transaction);
      const pendingRequest = { outcome: putReport(server, 'WB-1') };
      await waitForBlockedQuery(transaction);
      server.sendSignal('SIGTERM');
      await waitUntil(() => server.output.stdout.includes('shutting down'));
      return pendingRequest;
    }),
  );

  expect((await outcome).result).toBe('ok');
  expect((await server.exitResult).exitCode).toBe(0);
});

it('logs refusals and failures without a secret', async () => {
  const { password } = INSPECTOR_ACCOUNT;
  const proxy = await startDatabaseProxy(backend.databaseUrl);
  const databaseUrl = new URL(proxy.databaseUrl);
  databaseUrl.hostname = '127.0.0.1';
  databaseUrl.password ||= process.env.PGPASSWORD ?? randomUUID();
  const server = await startServerProcess(databaseUrl.href);

  const { idToken, refreshSession } = await signInUser(
    server.client,
    INSPECTOR_ACCOUNT,
  );
  await sendRequest(server.url, 'POST /api/sessions', { text: password });
  await sendRequest(server.url, `GET /api/changes?key=${backend.apiKey}`, {
    token: backend.apiKey,
  });
  await proxy.stop();
  await refreshSession();
  const { stdout, stderr } = await server.stop();

  const { GRANT_SIGNING_KEY } = getDevEnvironment(databaseUrl.href);
  const secrets = [
    password,
    idToken,
    backend.apiKey,
    databaseUrl.password,
    GRANT_SIGNING_KEY,
  ];
  const logEntries = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(logEntries.flatMap(entry => entry.reasonCode ?? [])).toEqual([
    'INVALID_REQUEST',
    'UNAVAILABLE',
  ]);
  expect(secrets.filter(secret => (stdout + stderr).includes(secret))).toEqual(
    [],
  );
});

it('warns about a proxy that is not in TRUSTED_PROXIES', async () => {
  const server = await startServerProcess(backend.databaseUrl);

  await sendRequest(server.url, 'POST /api/sessions', {
    json: INSPECTOR_ACCOUNT,
    headers: { 'X-Forwarded-For': '192.0.2.1' },
  });

  expect((await server.stop()).stdout).toContain(
    '127.0.0.1 is not in TRUSTED_PROXIES',
  );
});

it('exits with one line that names an invalid variable', async () => {
  const { exitResult } = spawnEntryPoint('server.ts', [], {
    ...getDevEnvironment(backend.databaseUrl),
    PORT: 'http',
  });

  expect(await exitResult).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'PORT is invalid: it must be an integer from 0 to 65535\n',
  });
});
