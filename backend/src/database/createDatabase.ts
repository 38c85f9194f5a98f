import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { DatabaseError, type Pool, type QueryResult } from 'pg';
import { describeError } from '../utils/describeError';
import { RefusalError } from '../utils/refusalError';
import { createPool } from './pool';
import type { Database } from './schema';

const COMMAND_CONNECTION_TIMEOUT_MS = 10_000;

// Connection exception, read-only standby, idle transaction timeout, deadlock,
// insufficient resources, lock timeout, and shutdown or statement timeout.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|25P03|40|53|55P03|57)/;

export function throwDatabaseUnavailable(cause: unknown): never {
  throw new RefusalError('UNAVAILABLE', 'The database is unavailable', {
    cause,
  });
}

function isStatementError(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    !TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '')
  );
}

/**
 * Returns a connection that reports an outage as UNAVAILABLE and is then
 * discarded. pg would reuse a connection whose query has timed out.
 */
async function acquireConnection(pool: Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch(throwDatabaseUnavailable);
  let outageError: unknown;

  async function runQuery(
    text: string,
    values: unknown[],
  ): Promise<QueryResult> {
    if (outageError) {
      // Otherwise the ROLLBACK after a timeout would wait for a second timeout.
      throwDatabaseUnavailable(outageError);
    }
    try {
      return await client.query(text, values);
    } catch (error) {
      if (isStatementError(error)) {
        throw error;
      }
      outageError = error;
      throwDatabaseUnavailable(error);
    }
  }

  return {
    // The other overload of `query` is for streaming, which is not configured.
    query: runQuery as PostgresPoolClient['query'] & typeof runQuery,
    release: () => client.release(outageError !== undefined),
  };
}

/** The caller owns `pool` and ends it. */
export function createDatabase(pool: Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireConnection(pool), end: () => pool.end() },
    }),
  });
}

/** For one-off commands such as a migration: statements have no timeout. */
export async function withDatabase<Result>(
  databaseUrl: string,
  runCommand: (database: Database) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(
    databaseUrl,
    error => console.error(describeError(error)),
    {
      connectionTimeoutMillis: COMMAND_CONNECTION_TIMEOUT_MS,
    },
  );
  try {
    return await runCommand(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
