import { randomUUID } from 'node:crypto';
import { createApp } from '../../backend/src/app';
import { readServerConfig } from '../../backend/src/config';
import { withDatabase } from '../../backend/src/database/createDatabase';
import type { Database } from '../../backend/src/database/schema';
import { createApiKey } from '../../backend/src/services/apiKeys';
import { createUser, listUsers } from '../../backend/src/services/users';
import { DEV_GRANT_SIGNING_KEY } from '../controller/signingKeys';
import testAccounts from '../testAccounts.json';
import { getDatabaseUrl, prepareDatabase } from './databases';

const DEV_DATABASE_NAME = 'wegbaken_dev';

interface DevBackend {
  /** The origin, without `/api`. */
  url: string;
  stop(): Promise<void>;
}

export async function seedTestAccounts(database: Database): Promise<void> {
  const users = await listUsers(database);
  for (const account of testAccounts) {
    if (!users.some(user => user.email === account.email)) {
      await createUser(database, account);
    }
  }
}

/** The settings of a backend on a free loopback port, with the dev signing key. */
export function getDevEnvironment(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    GRANT_SIGNING_KEY: Buffer.from(DEV_GRANT_SIGNING_KEY).toString('base64'),
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Starts one backend replica in this process. */
export async function startReplica(
  databaseUrl: string,
  settings: Record<string, string>,
): Promise<DevBackend> {
  const config = readServerConfig({
    ...getDevEnvironment(databaseUrl),
    ...settings,
  });
  const app = createApp(config);
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  return { url, stop: () => app.close() };
}

export async function startDevBackend(
  databaseServerUrl: string,
  databaseName = DEV_DATABASE_NAME,
): Promise<DevBackend> {
  const databaseUrl = await prepareDatabase(databaseServerUrl, databaseName);
  await withDatabase(databaseUrl, seedTestAccounts);
  return startReplica(databaseUrl, { LOG_LEVEL: 'error' });
}

/** Returns a new key for the change feed of a backend from `startDevBackend`. */
export function createDevApiKey(
  databaseServerUrl: string,
  databaseName = DEV_DATABASE_NAME,
): Promise<string> {
  return withDatabase(
    getDatabaseUrl(databaseServerUrl, databaseName),
    database => createApiKey(database, `dev-${randomUUID()}`),
  );
}
