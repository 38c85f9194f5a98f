import type { Database } from '../database/schema';
import { RefusalError } from '../utils/refusalError';
import { generateToken, hashToken } from '../utils/tokens';

/** Returns the key. Only its hash is stored. */
export async function createApiKey(
  database: Database,
  name: string,
): Promise<string> {
  const apiKey = generateToken();
  await database
    .insertInto('api_keys')
    .values({ name, key_hash: hashToken(apiKey) })
    .onConflict(conflict => conflict.column('name').doNothing())
    .returning('name')
    .executeTakeFirstOrThrow(
      () => new Error(`An API key with name "${name}" already exists`),
    );
  return apiKey;
}

export async function listApiKeyNames(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('api_keys')
    .select('name')
    .orderBy('name')
    .execute();
  return rows.map(row => row.name);
}

export async function revokeApiKey(
  database: Database,
  name: string,
): Promise<void> {
  await database
    .deleteFrom('api_keys')
    .where('name', '=', name)
    .returning('name')
    .executeTakeFirstOrThrow(() => new Error(`No API key has name "${name}"`));
}

export async function authenticateApiKey(
  database: Database,
  apiKey: string,
): Promise<void> {
  await database
    .selectFrom('api_keys')
    .select('name')
    .where('key_hash', '=', hashToken(apiKey))
    .executeTakeFirstOrThrow(
      () =>
        new RefusalError(
          'UNAUTHENTICATED',
          'The bearer API key is unknown or revoked',
        ),
    );
}
