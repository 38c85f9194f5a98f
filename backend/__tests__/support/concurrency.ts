import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';

const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

export function runConcurrently(taskCount, runTask) {
  return Promise.all(
    Array.from({ length: taskCount }, (_, taskIndex) => runTask(taskIndex)),
  );
}

export async function runSequentially(taskCount, runTask) {
  const results = [];
  for (let taskIndex = 0; taskIndex < taskCount; taskIndex++) {
    results.push(await runTask(taskIndex));
  }
  return results;
}

/** Returns the first truthy result of `getValue`. */
export async function waitUntil(getValue) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`getValue was not truthy within ${WAIT_TIMEOUT_MS} ms`);
}

/** Resolves when another connection waits for a lock that `transaction` holds. */
export function waitForBlockedQuery(transaction) {
  return waitUntil(async () => {
    const { rows } = await sql`
      select from pg_locks
      where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))
    `.execute(transaction);
    return rows.length > 0;
  });
}
