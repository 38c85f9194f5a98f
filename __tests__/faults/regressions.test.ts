import {
  advanceTime,
  connectVehicle,
  createConnectedApp,
  createSignedInApp,
} from '../support/createTestApp';

/** Applies `faults` to the next responses in order, where null delivers one, and drops all later responses. */
function setResponseFaults({ bleTransport }, faults) {
  const remainingFaults = [...faults];
  bleTransport.setFaultInjector(({ characteristic }) => {
    if (characteristic !== 'response') {
      return null;
    }
    return remainingFaults.length > 0
      ? remainingFaults.shift()
      : { type: 'drop' };
  });
}

it('marks a status stale at 15 s, although an older poll answer arrived after it', async () => {
  const app = await createConnectedApp();
  setResponseFaults(app, [{ type: 'delay', delayMs: 900 }, null]);
  await advanceTime(5000);
  app.controller.updateState({ batteryVolts: 12.1 });

  await advanceTime(15_000);

  expect(app.stores.status.getState()).toMatchObject({
    snapshot: { batteryVolts: 12.1 },
    isLive: false,
  });
});

it('does not show a first status as live when it was held back in the background', async () => {
  const app = await createSignedInApp();
  setResponseFaults(app, [null, { type: 'delay', delayMs: 300 }]);
  await connectVehicle(app);
  app.device.isForeground$.next(false);

  app.device.isForeground$.next(true);
  await advanceTime(300);

  expect(app.stores.status.getState()).toMatchObject({
    snapshot: { sequenceNumber: 1 },
    isLive: false,
  });
});
