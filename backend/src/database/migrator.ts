import { type Migration, Migrator, sql } from 'kysely';
import { DatabaseError } from 'pg';
import * as accounts from '../migrations/001_accounts';
import * as changeHistory from '../migrations/002_changeHistory';
import { RefusalError } from '../utils/refusalError';
import type { Database } from './schema';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_changeHistory': changeHistory,
};

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
  return results.map(result => result.migrationName);
}

/** Cheap enough for every health check, unlike `Migrator.getMigrations`, which reads the whole catalogue. */
async function isDatabaseMigrated(database: Database): Promise<boolean> {
  try {
    const { rows } = await sql<{
      name: string;
    }>`select name from kysely_migration`.execute(database);
    return Object.keys(MIGRATIONS).every(name =>
      rows.some(row => row.name === name),
    );
  } catch (error) {
    if (
      error instanceof DatabaseError &&
      error.code === UNDEFINED_TABLE_SQLSTATE
    ) {
      return false;
    }
    throw error;
  }
}

export async function assertDatabaseMigrated(
  database: Database,
): Promise<void> {
  if (!(await isDatabaseMigrated(database))) {
    throw new RefusalError(
      'UNAVAILABLE',
      'The database has pending migrations; run "npm run migrate -w backend"',
    );
  }
}
