import { ed25519 } from '@noble/curves/ed25519.js';
import {
  AccessGrant,
  getGrantSigningInput,
  SignedAccessGrant,
} from '@wegbaken/contracts/controller';
import { DAY_MS } from '../../../__tests__/support/clock';
import { createRefusal } from '../../../__tests__/support/outcomes';
import { DEV_GRANT_SIGNING_KEY } from '../../../dev/controller/signingKeys';
import { BACKEND_IMPLEMENTATIONS } from '../support/backendImplementations';
import { generateCredentials } from '../support/testBackend';
import {
  ADMIN_ACCOUNT,
  INSPECTOR_ACCOUNT,
  signInUser,
} from '../support/testUsers';

const PHONE_PUBLIC_KEY = Buffer.alloc(32, 7);

describe.each(BACKEND_IMPLEMENTATIONS)('%s backend', (_name, startBackend) => {
  let backend;
  let client;

  beforeAll(async () => {
    backend = await startBackend();
    client = backend.client;
  });
  afterAll(() => backend.stop());

  async function requestGrant(account, publicKey = PHONE_PUBLIC_KEY) {
    const { idToken } = await signInUser(client, account);
    return client.createAccessGrant(idToken, {
      publicKey: publicKey.toString('base64'),
    });
  }

  function decodeSignedGrant({ body }) {
    return SignedAccessGrant.decode(Buffer.from(body.signedGrant, 'base64'));
  }

  it.each([INSPECTOR_ACCOUNT, ADMIN_ACCOUNT])(
    'signs in $email',
    async account => {
      expect(await client.signIn(account)).toMatchObject({
        result: 'ok',
        body: { email: account.email, isAdmin: account.isAdmin },
      });
    },
  );

  it('issues a session for 7 days', async () => {
    const { expiresAt } = await signInUser(client, INSPECTOR_ACCOUNT);

    expect((Date.parse(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(7);
  });

  it('ignores case and outer spaces in the e-mail', async () => {
    const email = ` ${INSPECTOR_ACCOUNT.email.toUpperCase()} `;

    expect(await client.signIn({ ...INSPECTOR_ACCOUNT, email })).toMatchObject({
      body: { email: INSPECTOR_ACCOUNT.email },
    });
  });

  it.each(['email', 'password'])('refuses a wrong %s', async field => {
    const credentials = {
      ...INSPECTOR_ACCOUNT,
      [field]: generateCredentials()[field],
    };

    expect(await client.signIn(credentials)).toEqual(
      createRefusal('INVALID_CREDENTIALS'),
    );
  });

  it('keeps the idToken on refresh', async () => {
    const { idToken, userId } = await signInUser(client, INSPECTOR_ACCOUNT);

    expect(await client.refreshSession(idToken)).toMatchObject({
      body: { idToken, userId },
    });
  });

  it('rejects a revoked idToken', async () => {
    const { idToken } = await signInUser(client, INSPECTOR_ACCOUNT);

    const outcome = await client.revokeSession(idToken);

    expect(outcome.result).toBe('ok');
    expect(await client.refreshSession(idToken)).toEqual({
      result: 'unauthenticated',
    });
  });

  it("keeps the user's other session on sign-out", async () => {
    const firstSession = await signInUser(client, INSPECTOR_ACCOUNT);
    const secondSession = await signInUser(client, INSPECTOR_ACCOUNT);

    await client.revokeSession(firstSession.idToken);

    expect(await secondSession.refreshSession()).toMatchObject({
      result: 'ok',
    });
  });

  it.each([
    ['refreshSession', []],
    ['revokeSession', []],
    ['createAccessGrant', [{}]],
    ['getController', ['WB-1']],
    ['putIncidentStatus', ['WB-1', {}]],
    ['putPlate', ['WB-1', {}]],
  ])('rejects an unknown idToken in %s', async (method, parameters) => {
    expect(await client[method]('unknown', ...parameters)).toEqual({
      result: 'unauthenticated',
    });
  });

  it.each([INSPECTOR_ACCOUNT, ADMIN_ACCOUNT])(
    "names $email and the phone's key in a grant",
    async account => {
      const { userId } = await signInUser(client, account);

      const { grant } = decodeSignedGrant(await requestGrant(account));

      expect(AccessGrant.decode(grant)).toMatchObject({
        userId,
        isAdmin: account.isAdmin,
        publicKey: PHONE_PUBLIC_KEY,
      });
    },
  );

  it('signs a grant with the signing key', async () => {
    const fleetPublicKey = ed25519.getPublicKey(DEV_GRANT_SIGNING_KEY);

    const { grant, signature } = decodeSignedGrant(
      await requestGrant(INSPECTOR_ACCOUNT),
    );

    expect(
      ed25519.verify(signature, getGrantSigningInput(grant), fleetPublicKey),
    ).toBe(true);
  });

  it.each([0, 31, 33])(
    'refuses a grant for a key of %i bytes',
    async byteCount => {
      expect(
        await requestGrant(INSPECTOR_ACCOUNT, Buffer.alloc(byteCount)),
      ).toEqual(createRefusal('INVALID_REQUEST'));
    },
  );
});
