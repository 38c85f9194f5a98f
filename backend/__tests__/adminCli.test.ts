import { ed25519 } from '@noble/curves/ed25519.js';
import { readServerConfig } from '../src/config';
import { spawnEntryPoint } from './support/processes';
import { runAdminCommand } from './support/runAdminCommand';
import { sendRequest } from './support/sendRequest';
import { generateCredentials, startTestBackend } from './support/testBackend';
import { signInUser } from './support/testUsers';

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

function runCommand(commandLine, standardInput) {
  return runAdminCommand(backend.databaseUrl, commandLine, standardInput);
}

async function getSignInResult(credentials) {
  return (await backend.client.signIn(credentials)).result;
}

async function getFeedStatus(token) {
  return (await sendRequest(backend.url, 'GET /api/changes', { token })).status;
}

describe('create-user', () => {
  it('creates an admin with a normalised e-mail, as a process with an empty $USER', async () => {
    const { email, password } = generateCredentials();
    const { child, exitResult } = spawnEntryPoint(
      'admin.ts',
      ['create-user', '--email', ` ${email.toUpperCase()} `, '--admin'],
      {
        DATABASE_URL: backend.databaseUrl,
        USER: '',
      },
    );

    child.stdin.end(`${password}\n`);

    expect(await exitResult).toMatchObject({ exitCode: 0, stderr: '' });
    expect(await signInUser(backend.client, { email, password })).toMatchObject(
      { email, isAdmin: true },
    );
  });

  it.each([
    ['no line break', password => password],
    ['CRLF', password => `${password}\r\n`],
    ['a byte order mark', password => `\uFEFF${password}`],
  ])('reads a password with %s', async (_name, formatInput) => {
    const credentials = generateCredentials();

    await runCommand(
      `create-user --email ${credentials.email}`,
      formatInput(credentials.password),
    );

    expect(await signInUser(backend.client, credentials)).toMatchObject({
      isAdmin: false,
    });
  });

  it.each([
    ['11 characters', 'x'.repeat(11), '12 to 256 characters'],
    ['257 characters', 'x'.repeat(257), '12 to 256 characters'],
    ['two lines', 'first line\nsecond line', 'line break'],
  ])('refuses a password of %s', async (_name, password, expectedMessage) => {
    await expect(
      runCommand('create-user --email new@example.org', password),
    ).rejects.toThrow(expectedMessage);
  });
});

describe('an existing user', () => {
  let account;
  let user;

  beforeEach(async () => {
    account = await backend.createAccount();
    user = await signInUser(backend.client, account);
  });

  function runUserCommand(command, standardInput) {
    return runCommand(`${command} --email ${account.email}`, standardInput);
  }

  it('cannot be created again', async () => {
    await expect(
      runUserCommand('create-user', account.password),
    ).rejects.toThrow('already exists');
  });

  it('appears in list-users', async () => {
    expect(await runCommand('list-users')).toContain(
      `${user.userId}\t${account.email}\tinspector\tenabled`,
    );
  });

  it('has only the new password after reset-password', async () => {
    const { password } = generateCredentials();

    await runUserCommand('reset-password', password);

    expect(await getSignInResult(account)).toBe('refused');
    expect(await getSignInResult({ ...account, password })).toBe('ok');
  });

  it.each(['reset-password', 'disable-user'])(
    'has no session after %s',
    async command => {
      await runUserCommand(command, account.password);

      expect(await user.refreshSession()).toEqual({
        result: 'unauthenticated',
      });
    },
  );

  it('must sign in again after enable-user', async () => {
    await runUserCommand('disable-user');

    await runUserCommand('enable-user');

    expect(await user.refreshSession()).toEqual({ result: 'unauthenticated' });
    expect(await getSignInResult(account)).toBe('ok');
  });

  it('can change a plate in the same session after set-admin', async () => {
    await runUserCommand('set-admin');

    expect((await user.putPlate('WB-1', 'AB-12-CD')).result).toBe('ok');
  });

  it('cannot change a plate after set-admin --no-admin', async () => {
    await runUserCommand('set-admin');

    await runUserCommand('set-admin --no-admin');

    expect((await user.putPlate('WB-1', 'AB-12-CD')).reasonCode).toBe(
      'ADMIN_REQUIRED',
    );
  });
});

describe('keys', () => {
  it('prints a working API key as the last line', async () => {
    const lines = await runCommand('create-api-key --name incident-system');

    expect(await getFeedStatus(lines.at(-1))).toBe(200);
  });

  it('rejects an API key after revoke-api-key', async () => {
    const lines = await runCommand('create-api-key --name retired');

    await runCommand('revoke-api-key --name retired');

    expect(await getFeedStatus(lines.at(-1))).toBe(401);
  });

  it('prints GRANT_SIGNING_KEY and its public key, without a database', async () => {
    const lines = await runAdminCommand(undefined, 'create-signing-key');

    const config = readServerConfig({
      DATABASE_URL: backend.databaseUrl,
      GRANT_SIGNING_KEY: lines.at(-1),
    });
    const publicKey = Buffer.from(
      ed25519.getPublicKey(config.GRANT_SIGNING_KEY),
    );
    expect(lines[1]).toBe(
      `Public key for the controllers (hex): ${publicKey.toString('hex')}`,
    );
  });
});

it.each([
  [
    'disable-user --email nobody@example.org',
    'No user has email nobody@example.org',
  ],
  ['revoke-api-key --name unknown', 'No API key has name "unknown"'],
  ['create-api-key --name test', 'An API key with name "test" already exists'],
])('fails "%s" with its cause', async (commandLine, expectedMessage) => {
  await expect(runCommand(commandLine)).rejects.toThrow(expectedMessage);
});
