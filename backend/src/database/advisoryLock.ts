import { sql } from 'kysely';
import type { Database } from './schema';

const ADVISORY_LOCK_IDS = { plateChange: 1, feedPublication: 2 };

/** Runs `task` in a transaction that excludes all others with this `lockName`, on every replica. */
export function withAdvisoryLock<Result>(
  database: Database,
  lockName: keyof typeof ADVISORY_LOCK_IDS,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const lockId = ADVISORY_LOCK_IDS[lockName];
  return database
    .transaction()
    .setIsolationLevel('read committed')
    .execute(async transaction => {
      await sql`select pg_advisory_xact_lock(${lockId})`.execute(transaction);
      return task(transaction);
    });
}
