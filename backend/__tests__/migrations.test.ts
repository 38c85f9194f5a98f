import { startReplica } from '../../dev/server/devBackend';
import { runConcurrently } from './support/concurrency';
import { runAdminCommand } from './support/runAdminCommand';
import { sendRequest } from './support/sendRequest';
import { createEmptyDatabase } from './support/testBackend';

let database;

beforeEach(async () => {
  database = await createEmptyDatabase();
});
afterEach(() => database.drop());

it('applies each migration once when two replicas migrate together', async () => {
  const outputs = await runConcurrently(2, () =>
    runAdminCommand(database.url, 'migrate'),
  );

  expect(outputs.flat().toSorted()).toEqual([
    'Applied 001_accounts',
    'Applied 002_changeHistory',
    'The database is up to date',
    'The database is up to date',
  ]);
});

it('reports pending migrations in the health route', async () => {
  const replica = await startReplica(database.url, { LOG_LEVEL: 'silent' });

  const response = await sendRequest(replica.url, 'GET /api/health');
  await replica.stop();

  expect(response).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('pending migrations') },
  });
});
