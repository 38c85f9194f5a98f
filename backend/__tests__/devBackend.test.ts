import { dropDatabase, getDatabaseServerUrl } from '../../dev/server/databases';
import { createDevApiKey, startDevBackend } from '../../dev/server/devBackend';
import { createBackendClient } from '../../src/shared/services/backend/createBackendClient';
import { sendRequest } from './support/sendRequest';
import { generateDatabaseName } from './support/testBackend';
import { INSPECTOR_ACCOUNT, signInUser } from './support/testUsers';

const serverUrl = getDatabaseServerUrl();
const databaseName = generateDatabaseName();

afterAll(() => dropDatabase(serverUrl, databaseName));

it("keeps a test account's report across a restart", async () => {
  const firstRun = await startDevBackend(serverUrl, databaseName);
  const inspector = await signInUser(
    createBackendClient({ baseUrl: firstRun.url }),
    INSPECTOR_ACCOUNT,
  );
  await inspector.putReport('WB-1');
  await firstRun.stop();

  const secondRun = await startDevBackend(serverUrl, databaseName);
  const { body } = await sendRequest(secondRun.url, 'GET /api/changes', {
    token: await createDevApiKey(serverUrl, databaseName),
  });
  await secondRun.stop();

  expect(body.changes).toMatchObject([
    { controllerId: 'WB-1', userId: inspector.userId },
  ]);
});
