import { startReplica } from '../../dev/server/devBackend';
import { disableUser } from '../src/services/users';
import {
  runConcurrently,
  runSequentially,
  waitForBlockedQuery,
} from './support/concurrency';
import { sendRequest } from './support/sendRequest';
import { generateCredentials, startTestBackend } from './support/testBackend';
import { signInUser } from './support/testUsers';

let backend;
let replicaWithoutProxy;
let account;

beforeAll(async () => {
  backend = await startTestBackend({ TRUSTED_PROXIES: '127.0.0.1' });
  replicaWithoutProxy = await startReplica(backend.databaseUrl, {
    LOG_LEVEL: 'silent',
  });
});
afterAll(async () => {
  await replicaWithoutProxy.stop();
  await backend.stop();
});
beforeEach(async () => {
  account = await backend.createAccount();
});

function signInFrom(clientAddress, credentials, replica = backend) {
  return sendRequest(replica.url, 'POST /api/sessions', {
    json: credentials,
    headers: { 'X-Forwarded-For': clientAddress },
  });
}

function failSignInFrom(clientAddress, replica) {
  return signInFrom(
    clientAddress,
    { ...generateCredentials(), email: account.email },
    replica,
  );
}

function setSessionExpiry({ userId }, expiresAtMs) {
  return backend.withDatabase(database =>
    database
      .updateTable('sessions')
      .set({ expires_at: new Date(expiresAtMs).toISOString() })
      .where('user_id', '=', userId)
      .execute(),
  );
}

describe('credentials', () => {
  it('gives one response for a wrong password, an unknown user and a disabled user', async () => {
    const { status, body } = await failSignInFrom('192.0.2.1');
    await backend.withDatabase(database =>
      disableUser(database, account.email),
    );

    expect(await signInFrom('192.0.2.1', generateCredentials())).toMatchObject({
      status,
      body,
    });
    expect(await signInFrom('192.0.2.1', account)).toMatchObject({
      status: 401,
      body,
    });
  });

  it('stores a password as an Argon2id hash', async () => {
    const user = await backend.withDatabase(database =>
      database.selectFrom('users').select('password_hash').executeTakeFirst(),
    );

    expect(user.password_hash).toMatch('$argon2id$v=19$m=19456,t=2,p=1$');
  });

  it('accepts either Unicode form of an accented password', async () => {
    const { email } = await backend.createAccount({
      password: `${account.password}e\u0301`,
    });

    const response = await signInFrom('192.0.2.1', {
      email,
      password: `${account.password}\u00e9`,
    });

    expect(response.status).toBe(200);
  });

  it('creates no session when the password changes during sign-in', async () => {
    const { response } = await backend.withDatabase(database =>
      database.transaction().execute(async transaction => {
        await transaction
          .updateTable('users')
          .set({ password_hash: 'changed' })
          .where('email', '=', account.email)
          .execute();
        const pendingRequest = { response: signInFrom('192.0.2.1', account) };
        await waitForBlockedQuery(transaction);
        return pendingRequest;
      }),
    );

    expect((await response).status).toBe(401);
  });
});

describe('session expiry', () => {
  it('does not refresh an expired session', async () => {
    const user = await signInUser(backend.client, account);

    await setSessionExpiry(user, Date.now() - 60_000);

    expect(await user.refreshSession()).toEqual({ result: 'unauthenticated' });
  });

  it('extends a session to 7 days from the refresh', async () => {
    const user = await signInUser(backend.client, account);
    await setSessionExpiry(user, Date.now() + 60_000);

    const { body } = await user.refreshSession();

    expect(Date.parse(body.expiresAt)).toBeGreaterThan(
      Date.parse(user.expiresAt),
    );
  });
});

describe('attempt limits', () => {
  it('allows 10 failures for an account from one address, across replicas', async () => {
    const responses = await runConcurrently(12, index =>
      failSignInFrom('127.0.0.1', [backend, replicaWithoutProxy][index % 2]),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([
      ...Array(10).fill(401),
      429,
      429,
    ]);
  });

  it('blocks the correct password after 10 failures', async () => {
    await runConcurrently(10, () => failSignInFrom('192.0.2.2'));

    const { body } = await signInFrom('192.0.2.2', account);

    expect(body.reasonCode).toBe('RATE_LIMITED');
  });

  it('sends a Retry-After of 15 minutes after 10 failures', async () => {
    await runConcurrently(10, () => failSignInFrom('192.0.2.9'));

    const { headers } = await signInFrom('192.0.2.9', account);

    expect(headers['retry-after'] / 60).toBeCloseTo(15, 0);
  });

  it('does not block an account after failures from another address', async () => {
    await runConcurrently(11, () => failSignInFrom('192.0.2.3'));

    expect((await signInFrom('192.0.2.4', account)).status).toBe(200);
  });

  it('resets the count on a successful sign-in', async () => {
    await runConcurrently(9, () => failSignInFrom('192.0.2.5'));

    await signInFrom('192.0.2.5', account);

    expect((await failSignInFrom('192.0.2.5')).status).toBe(401);
  });

  it('does not limit a burst of successful sign-ins', async () => {
    const responses = await runConcurrently(15, () =>
      signInFrom('192.0.2.6', account),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(15).fill(200));
  });

  it('blocks an address after 100 failures on different accounts', async () => {
    await runConcurrently(4, () =>
      runSequentially(25, () => signInFrom('192.0.2.7', generateCredentials())),
    );

    expect((await failSignInFrom('192.0.2.7')).status).toBe(429);
  });

  it('ignores X-Forwarded-For by default', async () => {
    await runConcurrently(10, index =>
      failSignInFrom(`198.51.100.${index}`, replicaWithoutProxy),
    );

    expect(
      (await failSignInFrom('198.51.100.99', replicaWithoutProxy)).status,
    ).toBe(429);
  });

  it('uses only the address that the trusted proxy appended', async () => {
    await runConcurrently(10, index =>
      failSignInFrom(`198.51.100.${index}, 192.0.2.8`),
    );

    expect((await failSignInFrom('192.0.2.8')).status).toBe(429);
  });
});
