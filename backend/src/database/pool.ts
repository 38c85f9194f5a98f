import { userInfo } from 'node:os';
import { Pool, type PoolConfig } from 'pg';

/** Like psql, defaults to the operating system's user. pg reads only $USER, which can be empty. */
function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user') || process.env.PGUSER) {
    return databaseUrl;
  }
  url.searchParams.set('user', userInfo().username);
  return url.href;
}

export function createPool(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
  poolConfig: PoolConfig = {},
): Pool {
  const pool = new Pool({
    connectionString: addDefaultUser(databaseUrl),
    application_name: 'wegbaken',
    ...poolConfig,
  });
  // An 'error' event without a listener ends the process. The pool listens to
  // a connection only while it is idle.
  pool.on('error', onConnectionError);
  pool.on('acquire', client => client.on('error', onConnectionError));
  pool.on('release', (_error, client) =>
    client.off('error', onConnectionError),
  );
  return pool;
}
