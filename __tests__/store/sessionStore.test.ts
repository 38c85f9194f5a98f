import { advanceClockByDays, DAY_MS } from '../support/clock';
import { RAISE } from '../support/commands';
import {
  advanceTime,
  createConnectedApp,
  createSignedInApp,
  INSPECTOR,
  restartApp,
  resumeApp,
} from '../support/createTestApp';
import { sendCommand } from '../support/storeActions';

function getSession(app) {
  return app.stores.session.getState().session;
}

describe('start-up', () => {
  it('restores a session of 6 days old without waiting for the backend', async () => {
    const app = await createSignedInApp();
    app.backend.setMode('silent');
    advanceClockByDays(6);

    expect(getSession(await restartApp(app))).toMatchObject({
      email: INSPECTOR.email,
    });
  });

  it('does not restore a session of 7 days old', async () => {
    const app = await createSignedInApp();
    app.backend.setMode('offline');
    advanceClockByDays(7);

    expect(getSession(await restartApp(app))).toBeNull();
  });

  it('counts the age of a session from the last start with a connection', async () => {
    const app = await createSignedInApp();
    advanceClockByDays(6);
    const onlineApp = await restartApp(app);
    app.backend.setMode('offline');
    advanceClockByDays(6);

    expect(getSession(await restartApp(onlineApp))).not.toBeNull();
  });
});

describe('refresh', () => {
  it.each(['isForeground$', 'isOnline$'])(
    'extends the token when %s becomes true',
    async subjectName => {
      jest.setSystemTime(Date.parse('2027-03-01T12:00:00Z'));
      const app = await createSignedInApp();
      app.device[subjectName].next(false);
      advanceClockByDays(2);

      app.device[subjectName].next(true);
      await advanceTime();

      expect(getSession(app).expiresAt).toMatch(/^2027-03-10T12:00/);
    },
  );

  it.each(['serverError', 'rateLimit', 'captivePortal'])(
    'keeps the session when the backend mode is %s',
    async mode => {
      const app = await createSignedInApp();
      app.backend.setMode(mode);

      await resumeApp(app);

      expect(getSession(app)).not.toBeNull();
    },
  );

  it('ignores a refresh that is answered after sign-out', async () => {
    const app = await createSignedInApp();

    const resumption = resumeApp(app);
    app.stores.session.getState().signOut();
    await resumption;

    expect(getSession(app)).toBeNull();
  });
});

describe('expiry', () => {
  it('ends the session on a 401', async () => {
    const app = await createSignedInApp();
    app.backend.revokeAllSessions();

    await resumeApp(app);

    expect(getSession(app)).toBeNull();
  });

  it('ends the session when its token expires while the app is open', async () => {
    const app = await createSignedInApp();

    await advanceTime(7 * DAY_MS);

    expect(getSession(app)).toBeNull();
  });

  it('ends a session that expired offline while the app was suspended', async () => {
    const app = await createSignedInApp();
    app.backend.setMode('offline');
    advanceClockByDays(7);

    await resumeApp(app);

    expect(getSession(app)).toBeNull();
  });

  async function expireWhileMastRises() {
    const app = await createConnectedApp();
    await sendCommand(app, RAISE);
    app.backend.revokeAllSessions();
    await resumeApp(app);
    return app;
  }

  it('keeps an expired session while the mast moves', async () => {
    expect(getSession(await expireWhileMastRises())).not.toBeNull();
  });

  it('ends an expired session as soon as the mast stops', async () => {
    const app = await expireWhileMastRises();

    await advanceTime(4000);

    expect(getSession(app)).toBeNull();
  });
});

describe('sign-out', () => {
  async function signOut(app) {
    app.stores.session.getState().signOut();
    await advanceTime();
  }

  it('disconnects the vehicle', async () => {
    const app = await createConnectedApp();

    await signOut(app);

    expect(app.bleTransport.getConnectionCount()).toBe(0);
  });

  it('revokes the token', async () => {
    const app = await createSignedInApp();
    const { idToken } = getSession(app);

    await signOut(app);

    expect(await app.backendClient.refreshSession(idToken)).toEqual({
      result: 'unauthenticated',
    });
  });

  it('removes the session, the grant and the key, also offline', async () => {
    const app = await createSignedInApp();
    app.backend.setMode('offline');

    await signOut(app);

    expect([...app.storage.items.keys()]).toEqual([]);
  });
});
