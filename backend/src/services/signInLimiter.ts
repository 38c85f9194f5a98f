import { createHash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { throwDatabaseUnavailable } from '../database/createDatabase';
import { getClientNetwork } from '../utils/getClientNetwork';
import { RefusalError } from '../utils/refusalError';
import { createTaskQueue } from '../utils/taskQueue';

// No limit counts by email alone: it would let anyone lock an inspector out.
// `points` is the number of failed attempts, and `duration` is in seconds.
const ACCOUNT_AND_NETWORK_LIMIT = {
  keyPrefix: 'account',
  points: 10,
  duration: 15 * 60,
};
const NETWORK_LIMIT = { keyPrefix: 'network', points: 100, duration: 60 };

// A burst waits here, not ahead of reports in the connection pool or the thread
// pool. `concurrency` is below `points`, because a running attempt counts as failed.
const QUEUE_OPTIONS = { concurrency: 8, waitTimeoutMs: 7_000 };

interface SignInAttempt {
  email: string;
  clientAddress: string;
}

export interface SignInLimiter {
  /** Runs `signIn` unless a limit is reached. An attempt counts as failed until it resolves. */
  runAttempt<Result>(
    attempt: SignInAttempt,
    signIn: () => Promise<Result>,
  ): Promise<Result>;
}

/** Fits any input in the table's 255-character key. */
function hashKey(input: string): string {
  return createHash('sha256').update(input).digest('hex');
}

async function countAttempt(
  limiter: RateLimiterPostgres,
  key: string,
): Promise<void> {
  const { consumedPoints, msBeforeNext } = await limiter
    .penalty(key)
    .catch(throwDatabaseUnavailable);
  if (consumedPoints > limiter.points) {
    throw new RefusalError(
      'RATE_LIMITED',
      'Too many failed sign-in attempts from this address',
      {
        retryAfterMs: msBeforeNext,
      },
    );
  }
}

export function createSignInLimiter(pool: Pool): SignInLimiter {
  const storeOptions = {
    storeClient: pool,
    storeType: 'pool',
    tableName: 'sign_in_attempts',
    tableCreated: true,
  };
  const accountLimiter = new RateLimiterPostgres({
    ...storeOptions,
    ...ACCOUNT_AND_NETWORK_LIMIT,
  });
  const networkLimiter = new RateLimiterPostgres({
    ...storeOptions,
    ...NETWORK_LIMIT,
  });
  const queue = createTaskQueue(QUEUE_OPTIONS);

  return {
    runAttempt({ email, clientAddress }, signIn) {
      const networkKey = hashKey(getClientNetwork(clientAddress));
      const accountKey = hashKey(`${networkKey} ${email}`);
      return queue.runTask(async () => {
        // The account comes first, so that attempts on one blocked account do
        // not use up the limit that colleagues on the same network share.
        await countAttempt(accountLimiter, accountKey);
        await countAttempt(networkLimiter, networkKey);
        const result = await signIn();
        await Promise.all([
          accountLimiter.delete(accountKey),
          networkLimiter.reward(networkKey),
        ]).catch(throwDatabaseUnavailable);
        return result;
      });
    },
  };
}
