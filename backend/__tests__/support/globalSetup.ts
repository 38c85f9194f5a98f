import { sql } from 'kysely';
import { getDatabaseServerUrl } from '../../../dev/server/databases';
import { withDatabase } from '../../src/database/createDatabase';
import { exitWithError } from '../../src/utils/exitWithError';

/** Exits with one line, where a thrown error would print a stack trace. */
export default async function checkDatabaseServer() {
  await withDatabase(getDatabaseServerUrl(), server =>
    sql`select 1`.execute(server),
  ).catch(cause =>
    exitWithError(
      new Error(
        'The backend tests need a PostgreSQL server at DATABASE_URL (default postgres://localhost/postgres)',
        { cause },
      ),
    ),
  );
}
