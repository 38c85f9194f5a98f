import { recordCallTimes } from '../support/clock';
import {
  advanceTime,
  createConnectedApp,
  restartApp,
  resumeApp,
} from '../support/createTestApp';
import { dropAllPackets } from '../support/packetFaults';
import { getConnection } from '../support/storeQueries';

function getStatus(app) {
  return app.stores.status.getState();
}

function recordPollTimes(app) {
  return recordCallTimes(getConnection(app).client, 'refreshStatus');
}

it('polls every 5 s', async () => {
  const app = await createConnectedApp();
  const pollTimesMs = recordPollTimes(app);

  await advanceTime(15_000);

  // createConnectedApp returns 100 ms after the connection.
  expect(pollTimesMs).toEqual([4900, 9900, 14_900]);
});

it('does not poll in the background', async () => {
  const app = await createConnectedApp();
  const pollTimesMs = recordPollTimes(app);

  app.device.isForeground$.next(false);
  await advanceTime(15_000);

  expect(pollTimesMs).toEqual([]);
});

it('applies a notified change without waiting for a poll', async () => {
  const app = await createConnectedApp();

  app.controller.updateState({ batteryVolts: 12.1 });
  await advanceTime();

  expect(getStatus(app).snapshot.batteryVolts).toBe(12.1);
});

it.each([
  [14_000, true],
  [15_000, false],
])(
  'after %i ms without a status, isLive is %s',
  async (silenceMs, expectedIsLive) => {
    const app = await createConnectedApp();

    dropAllPackets(app);
    await advanceTime(silenceMs);

    expect(getStatus(app).isLive).toBe(expectedIsLive);
  },
);

it('is not live after the background while the controller has not answered', async () => {
  const app = await createConnectedApp();
  dropAllPackets(app);

  await resumeApp(app);

  expect(getStatus(app).isLive).toBe(false);
});

it('is live after the background once the controller has answered', async () => {
  const app = await createConnectedApp();

  await resumeApp(app);

  expect(getStatus(app).isLive).toBe(true);
});

it('restores the last snapshot as stale after a restart', async () => {
  const app = await restartApp(await createConnectedApp());

  expect(getStatus(app)).toMatchObject({
    isLive: false,
    snapshot: { linkedPlate: 'VX-482-K' },
  });
});
