import { randomBytes, randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseServerUrl,
} from '../../../dev/server/databases';
import { seedTestAccounts, startReplica } from '../../../dev/server/devBackend';
import { createBackendClient } from '../../../src/shared/services/backend/createBackendClient';
import { withDatabase } from '../../src/database/createDatabase';
import { migrateDatabase } from '../../src/database/migrator';
import { createApiKey } from '../../src/services/apiKeys';
import { createUser } from '../../src/services/users';
import { sendRequest } from './sendRequest';

export function generateDatabaseName() {
  return `wegbaken_test_${randomBytes(6).toString('hex')}`;
}

export async function createEmptyDatabase() {
  const serverUrl = getDatabaseServerUrl();
  const name = generateDatabaseName();
  return {
    url: await createDatabaseIfMissing(serverUrl, name),
    drop: () => dropDatabase(serverUrl, name),
  };
}

export function generateCredentials() {
  return { email: `${randomUUID()}@example.org`, password: randomUUID() };
}

/**
 * Starts the real backend on a new database that holds the accounts of
 * dev/testAccounts.json. `settings` are environment variables. `stop` drops the database.
 */
export async function startTestBackend(settings = {}) {
  const { url: databaseUrl, drop } = await createEmptyDatabase();
  const apiKey = await withDatabase(databaseUrl, async database => {
    await migrateDatabase(database);
    await seedTestAccounts(database);
    return createApiKey(database, 'test');
  });
  const { url, stop } = await startReplica(databaseUrl, {
    LOG_LEVEL: 'silent',
    ...settings,
  });

  function getFeedPage(query) {
    return sendRequest(url, `GET /api/changes?${query}`, { token: apiKey });
  }

  /** Follows the feed from `cursor` to its end. */
  async function readFeed(cursor = '') {
    const { body: page } = await getFeedPage(`cursor=${cursor}`);
    if (page.changes.length === 0) {
      return page;
    }
    const { changes, nextCursor } = await readFeed(page.nextCursor);
    return { changes: [...page.changes, ...changes], nextCursor };
  }

  return {
    url,
    databaseUrl,
    apiKey,
    client: createBackendClient({ baseUrl: url }),
    getFeedPage,
    readFeed,
    getChanges: async () => (await readFeed()).changes,
    withDatabase: runCommand => withDatabase(databaseUrl, runCommand),
    /** Creates an inspector, and returns the credentials. */
    async createAccount(overrides = {}) {
      const account = {
        ...generateCredentials(),
        isAdmin: false,
        ...overrides,
      };
      await withDatabase(databaseUrl, database =>
        createUser(database, account),
      );
      return account;
    },
    async stop() {
      await stop();
      await drop();
    },
  };
}
