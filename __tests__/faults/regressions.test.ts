import {
  NOISE_CONTENT,
  SOLID_CONTENT,
} from '../shared/services/controller/support/fixtures';
import {
  advanceTime,
  connectVehicle,
  createConnectedApp,
  createSignedInApp,
} from '../support/createTestApp';
import { createInjector } from '../support/packetFaults';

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

/** The system pauses timers in the background, while the clock goes on. */
function suspendApp({ device }, durationMs) {
  device.isForeground$.next(false);
  jest.setSystemTime(Date.now() + durationMs);
  device.isForeground$.next(true);
}

function injectFirstPacketFault({ bleTransport }, characteristic, fault) {
  bleTransport.setFaultInjector(
    createInjector(characteristic, fault, index => index === 0),
  );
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

it('shows the preview within one refresh of a read-back that timed out', async () => {
  const app = await createConnectedApp();
  app.bleTransport.setFaultInjector(
    createInjector('request', { type: 'drop' }),
  );
  app.controller.showContent(SOLID_CONTENT);
  await advanceTime(4100);

  app.bleTransport.setFaultInjector(null);
  await advanceTime(5000);

  const { framesByContentHash } = app.stores.display.getState();
  expect([...framesByContentHash.values()]).toEqual([SOLID_CONTENT.frames]);
});

it('does not resend a lost chunk when the phone is unlocked ten minutes later', async () => {
  const app = await createConnectedApp();
  injectFirstPacketFault(app, 'upload', { type: 'drop' });
  app.stores.display.getState().sendContent(SOLID_CONTENT);
  await advanceTime();

  suspendApp(app, 600_000);
  await advanceTime(5000);

  expect(app.controller.executedCommands).toEqual([]);
});

it('does not resume an upload on progress that was held back for ten minutes', async () => {
  const app = await createConnectedApp();
  app.bleTransport.setFaultInjector(
    createInjector('response', { type: 'delay', delayMs: 200 }),
  );
  app.stores.display.getState().sendContent(NOISE_CONTENT);
  await advanceTime();

  suspendApp(app, 600_000);
  await advanceTime(5000);

  expect(app.controller.executedCommands).toEqual([]);
});

it("does not run a preset's Raise when the phone is unlocked ten minutes later", async () => {
  const app = await createConnectedApp();
  injectFirstPacketFault(app, 'response', { type: 'delay', delayMs: 200 });
  app.stores.presetRun.getState().startRun('Scene', [
    { control: 'amber', amber: 'on' },
    { control: 'mast', action: 'raise' },
  ]);
  await advanceTime();

  suspendApp(app, 600_000);
  await advanceTime(5000);

  expect(app.controller.getState().mastState).toBe('down');
});
