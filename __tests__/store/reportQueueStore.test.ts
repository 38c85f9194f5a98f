import { advanceClockByDays, recordCallTimes } from '../support/clock';
import {
  ADMIN,
  advanceTime,
  createConnectedApp,
  restartApp,
  signIn,
} from '../support/createTestApp';
import { saveIncidentStatus } from '../support/storeActions';
import { getLogEntries, getToast } from '../support/storeQueries';

function getRecordedStatuses(app) {
  return app.backend.getChanges().map(change => change.incidentStatus);
}

function getQueuedReports(app) {
  return app.stores.reportQueue.getState().reports;
}

async function saveInBackendMode(mode, durationMs = undefined) {
  const app = await createConnectedApp();
  app.backend.setMode(mode);
  await saveIncidentStatus(app, 'onScene', durationMs);
  return app;
}

describe('a report', () => {
  it("carries the controller's GPS position", async () => {
    const app = await createConnectedApp();
    app.controller.updateState({
      gpsPosition: { latitude: 52.25, longitude: 5.5 },
    });
    await advanceTime();

    await saveIncidentStatus(app, 'onScene');

    expect(app.backend.getChanges()).toMatchObject([
      { gpsPosition: { latitude: 52.25, longitude: 5.5 } },
    ]);
  });

  it('carries no position without a fix', async () => {
    const app = await createConnectedApp();
    app.controller.updateState({ gpsPosition: null });
    await advanceTime();

    await saveIncidentStatus(app, 'onScene');

    expect(app.backend.getChanges()).toMatchObject([{ gpsPosition: null }]);
  });

  it('reaches the controller while the backend is silent', async () => {
    const app = await saveInBackendMode('silent');

    expect(app.controller.getState().incidentStatus).toBe('onScene');
  });

  it('reaches the backend while the controller is silent', async () => {
    const app = await createConnectedApp();
    app.controller.setMode('neverAcknowledge');

    await saveIncidentStatus(app, 'onScene');

    expect(getRecordedStatuses(app)).toEqual(['onScene']);
  });

  it('reaches the backend when it cannot be stored', async () => {
    const app = await createConnectedApp();
    jest
      .spyOn(app.storage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));

    await saveIncidentStatus(app, 'onScene');

    expect(getRecordedStatuses(app)).toEqual(['onScene']);
  });
});

describe('without a final answer', () => {
  it.each(['silent', 'offline', 'serverError', 'rateLimit', 'captivePortal'])(
    'keeps the report queued in backend mode %s',
    async mode => {
      const app = await saveInBackendMode(mode, 60_000);

      expect(getQueuedReports(app)).toHaveLength(1);
    },
  );

  it('logs the backend call as timeout after 5 s', async () => {
    const app = await saveInBackendMode('silent', 5000);

    expect(getLogEntries(app)).toContainEqual(
      expect.objectContaining({ recipient: 'backend', result: 'timeout' }),
    );
  });

  it('doubles the delay between attempts, up to 60 s', async () => {
    const app = await createConnectedApp();
    app.backend.setMode('offline');
    const attemptTimesMs = recordCallTimes(
      app.backendClient,
      'putIncidentStatus',
    );

    await saveIncidentStatus(app, 'onScene', 130_000);

    expect(attemptTimesMs).toEqual([
      0, 2000, 6000, 14_000, 30_000, 62_000, 122_000,
    ]);
  });

  it('retries at once when connectivity returns', async () => {
    const app = await saveInBackendMode('offline');
    app.device.isOnline$.next(false);

    app.backend.setMode('accept');
    app.device.isOnline$.next(true);
    await advanceTime();

    expect(getRecordedStatuses(app)).toEqual(['onScene']);
  });

  it('shows a toast when a delayed report has arrived', async () => {
    const app = await saveInBackendMode('offline');

    app.backend.setMode('accept');
    await advanceTime(2000);

    expect(getToast(app).text).toBe(
      'Your report has reached the incident system',
    );
  });

  it('records a report once when its response was lost', async () => {
    const app = await saveInBackendMode('dropResponse');

    app.backend.setMode('accept');
    await advanceTime(10_000);

    expect(getQueuedReports(app)).toEqual([]);
    expect(getRecordedStatuses(app)).toEqual(['onScene']);
  });

  it('delivers in order after a restart, although the clock was set back', async () => {
    const app = await saveInBackendMode('offline');
    advanceClockByDays(-1);
    await saveIncidentStatus(app, 'working');
    await saveIncidentStatus(app, 'cleared');

    app.backend.setMode('accept');
    await restartApp(app);

    expect(getRecordedStatuses(app)).toEqual(['onScene', 'working', 'cleared']);
  });
});

describe('a refusal', () => {
  it('removes the report from the queue', async () => {
    const app = await saveInBackendMode('refuse');

    expect(getQueuedReports(app)).toEqual([]);
  });
});

describe('across sessions', () => {
  it('delivers a report that got a 401 after the next sign-in', async () => {
    const app = await createConnectedApp();
    app.backend.revokeAllSessions();
    await saveIncidentStatus(app, 'onScene');

    await signIn(app);

    expect(getRecordedStatuses(app)).toEqual(['onScene']);
  });

  it("does not send one user's report in another user's session", async () => {
    const app = await saveInBackendMode('offline');
    app.stores.session.getState().signOut();
    app.backend.setMode('accept');
    const putIncidentStatus = jest.spyOn(
      app.backendClient,
      'putIncidentStatus',
    );

    await signIn(app, ADMIN);
    await advanceTime(60_000);

    expect(putIncidentStatus).not.toHaveBeenCalled();
  });
});

it("says so when a colleague's newer report supersedes a delayed one", async () => {
  const app = await createConnectedApp();
  const colleagueApp = await createConnectedApp({
    backend: app.backend,
    account: ADMIN,
  });
  jest
    .spyOn(app.backendClient, 'putIncidentStatus')
    .mockResolvedValueOnce({ result: 'unavailable', cause: 'network' });
  await saveIncidentStatus(app, 'onScene');

  await saveIncidentStatus(colleagueApp, 'cleared', 2000);

  expect(getToast(app).text).toBe(
    'Your report has arrived, but a colleague’s newer one stands',
  );
});
