import { sql } from 'kysely';
import { withDatabase } from '../../backend/src/database/createDatabase';
import { migrateDatabase } from '../../backend/src/database/migrator';

/** The PostgreSQL server on which tests and benchmarks create their own databases. */
export function getDatabaseServerUrl(): string {
  return process.env.DATABASE_URL || 'postgres://localhost/postgres';
}

export function getDatabaseUrl(
  databaseServerUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseServerUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns the database's URL. */
export async function createDatabaseIfMissing(
  databaseServerUrl: string,
  databaseName: string,
): Promise<string> {
  await withDatabase(databaseServerUrl, async server => {
    const { rows } =
      await sql`select from pg_database where datname = ${databaseName}`.execute(
        server,
      );
    if (rows.length === 0) {
      await sql`create database ${sql.id(databaseName)}`.execute(server);
    }
  });
  return getDatabaseUrl(databaseServerUrl, databaseName);
}

/** Creates the database if it is missing, migrates it, and returns its URL. */
export async function prepareDatabase(
  databaseServerUrl: string,
  databaseName: string,
): Promise<string> {
  const databaseUrl = await createDatabaseIfMissing(
    databaseServerUrl,
    databaseName,
  );
  await withDatabase(databaseUrl, migrateDatabase);
  return databaseUrl;
}

export async function dropDatabase(
  databaseServerUrl: string,
  databaseName: string,
): Promise<void> {
  await withDatabase(databaseServerUrl, server =>
    sql`drop database if exists ${sql.id(databaseName)} with (force)`.execute(
      server,
    ),
  );
}
