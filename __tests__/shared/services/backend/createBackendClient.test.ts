import { createFakeBackend } from '../../../../dev/backend/fakeBackend';
import testAccounts from '../../../../dev/testAccounts.json';
import { createBackendClient } from '../../../../src/shared/services/backend/createBackendClient';
import { DAY_MS } from '../../../support/clock';
import { createPendingPromise } from '../../../support/promises';

const [account] = testAccounts;
const SERVER_UNAVAILABLE = { result: 'unavailable', cause: 'server' };

function createClient(adapter) {
  return createBackendClient({ baseUrl: 'https://backend.invalid', adapter });
}

function createClientWithResponse(status, data) {
  return createClient(async config => ({ status, data, headers: {}, config }));
}

function encodeRefusal(reasonCode) {
  return JSON.stringify({ reasonCode, message: 'Refused' });
}

async function signInToFakeBackend() {
  const backend = createFakeBackend();
  const client = createClient(backend.adapter);
  const { body: session } = await client.signIn(account);
  const sendReport = () =>
    client.putIncidentStatus(session.idToken, 'WB-1', {
      changeId: '7d0c2a0e-5b0f-4a57-9d51-0c8f6f0f4c11',
      userId: session.userId,
      incidentStatus: 'working',
      changedAt: '2027-01-08T10:00:00Z',
      sentAt: '2027-01-08T10:00:00Z',
    });
  return { backend, client, session, sendReport };
}

describe('response classification', () => {
  describe.each([
    'signIn',
    'revokeSession',
    'getController',
    'putIncidentStatus',
  ])('%s', method => {
    it.each([200, 204, 302, 400, 401, 403, 404, 502, 511])(
      'is unavailable for an HTML page with status %i',
      async status => {
        const client = createClientWithResponse(status, '<html>Log in</html>');

        expect(await client[method]('token', 'WB-1', {})).toEqual(
          SERVER_UNAVAILABLE,
        );
      },
    );
  });

  it.each([
    ["a gateway's JSON error", 401, '{"message":"Unauthorized"}'],
    ['JSON of another schema', 200, '{"status":"ok"}'],
    ['a refusal body on a 5xx', 500, encodeRefusal('INTERNAL_ERROR')],
    ['a refusal body on a redirect', 307, encodeRefusal('UNAUTHENTICATED')],
    ['a missing route', 404, encodeRefusal('NOT_FOUND')],
  ])('keeps a report retryable after %s', async (_name, status, data) => {
    const client = createClientWithResponse(status, data);

    expect(await client.putIncidentStatus('token', 'WB-1', {})).toEqual(
      SERVER_UNAVAILABLE,
    );
  });

  it('returns a reason code that only a newer backend knows', async () => {
    const client = createClientWithResponse(
      422,
      encodeRefusal('VEHICLE_RETIRED'),
    );

    expect(await client.putPlate('token', 'WB-1', {})).toEqual({
      result: 'refused',
      reasonCode: 'VEHICLE_RETIRED',
    });
  });
});

describe('timeouts', () => {
  it.each([
    ['signIn', 10_000],
    ['refreshSession', 5_000],
    ['putIncidentStatus', 5_000],
  ])('%s times out after %i ms', async (method, timeoutMs) => {
    const client = createClient(createPendingPromise);
    const startedAtMs = Date.now();

    const outcome = client[method]('token', 'WB-1', {});
    await jest.runAllTimersAsync();

    expect(await outcome).toEqual({ result: 'unavailable', cause: 'timeout' });
    expect(Date.now() - startedAtMs).toBe(timeoutMs);
  });

  it('aborts the request on timeout', async () => {
    const adapter = jest.fn(createPendingPromise);

    createClient(adapter).refreshSession('token');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(adapter.mock.calls[0][0].signal.aborted).toBe(true);
  });

  it('leaves no timer after a response', async () => {
    await signInToFakeBackend();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('with the fake backend', () => {
  it.each([
    ['refuse', { result: 'refused', reasonCode: 'INVALID_REQUEST' }, 0],
    ['silent', { result: 'unavailable', cause: 'timeout' }, 0],
    ['offline', { result: 'unavailable', cause: 'network' }, 0],
    ['serverError', SERVER_UNAVAILABLE, 0],
    ['rateLimit', { result: 'unavailable', cause: 'rateLimit' }, 0],
    ['captivePortal', SERVER_UNAVAILABLE, 0],
    ['dropResponse', { result: 'unavailable', cause: 'timeout' }, 1],
  ])(
    'mode %s gives %j and records %i changes',
    async (mode, expectedOutcome, changeCount) => {
      const { backend, sendReport } = await signInToFakeBackend();
      backend.setMode(mode);

      const outcome = sendReport();
      await jest.advanceTimersByTimeAsync(5_000);

      expect(await outcome).toEqual(expectedOutcome);
      expect(backend.getChanges()).toHaveLength(changeCount);
    },
  );

  it('keeps a session valid in refuse mode', async () => {
    const { backend, client, session } = await signInToFakeBackend();

    backend.setMode('refuse');

    expect(await client.refreshSession(session.idToken)).toMatchObject({
      result: 'ok',
    });
  });

  it('keeps a session valid in a new instance', async () => {
    const { session } = await signInToFakeBackend();
    const client = createClient(createFakeBackend().adapter);

    expect(await client.refreshSession(session.idToken)).toMatchObject({
      body: { userId: session.userId },
    });
  });

  it("includes an earlier instance's session in revokeAllSessions", async () => {
    const { session } = await signInToFakeBackend();
    const { backend, client } = await signInToFakeBackend();

    backend.revokeAllSessions();

    expect(await client.refreshSession(session.idToken)).toEqual({
      result: 'unauthenticated',
    });
  });

  it('expires a session after 7 days', async () => {
    const { sendReport } = await signInToFakeBackend();

    jest.advanceTimersByTime(7 * DAY_MS);

    expect(await sendReport()).toEqual({ result: 'unauthenticated' });
  });
});
