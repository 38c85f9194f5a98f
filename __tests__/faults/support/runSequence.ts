import { createReportedStatus } from '../../../dev/controller/statusEncoding';
import { createSystem } from './createSystem';
import { ENVIRONMENT_STEPS, setForeground } from './environmentSteps';
import { recordShownState } from './recorders';
import { USER_STEPS } from './userSteps';

const REFRESH_INTERVAL_MS = 5000;

async function runSteps(system, steps) {
  for (const step of steps) {
    if (step.type in USER_STEPS) {
      setForeground(system, true);
      USER_STEPS[step.type](system, step);
    } else {
      await ENVIRONMENT_STEPS[step.type](system, step);
    }
    recordShownState(system);
  }
}

/** Few random sequences end with the app out of date, so every sequence gets this last fault. */
async function dropStatusNotification(system) {
  system.faultInjector.clearRules();
  await runSteps(system, [
    {
      type: 'injectFault',
      fault: { type: 'drop' },
      characteristic: 'response',
      skipCount: 0,
      packetCount: Infinity,
    },
    { type: 'changeVehicleState', changes: { batteryVolts: 12.3 } },
  ]);
}

async function stopFaults(system) {
  const { faultInjector } = system;
  faultInjector.clearRules();
  await runSteps(system, [
    { type: 'setControllerMode', mode: 'acknowledge' },
    { type: 'enterForeground' },
    { type: 'wait', durationMs: faultInjector.getRemainingFaultMs() },
  ]);
}

/** The `connect` step does nothing unless the user disconnected or the app used up its attempts. */
async function waitForRefresh(system) {
  const { controller, controllers, trace } = system;
  await runSteps(system, [
    { type: 'wait', durationMs: REFRESH_INTERVAL_MS },
    { type: 'connect', vehicleIndex: controllers.indexOf(controller) },
    { type: 'wait', durationMs: 0 },
  ]);
  const state = controller.getState();
  trace.addEvent('refreshElapsed', {
    status: createReportedStatus(controller.serialNumber, 0, state),
    frames: state.content?.frames ?? null,
  });
}

/** Runs `steps`, stops the faults, waits one refresh, disconnects, and returns the trace. */
export async function runSequence({ mtu, vehicleIndex, steps }) {
  const system = await createSystem(mtu);
  await runSteps(system, [
    { type: 'connect', vehicleIndex },
    { type: 'wait', durationMs: 0 },
    ...steps,
  ]);
  await dropStatusNotification(system);
  await stopFaults(system);
  await waitForRefresh(system);
  await runSteps(system, [
    { type: 'disconnect' },
    { type: 'wait', durationMs: 0 },
  ]);
  jest.clearAllTimers();
  return system.trace;
}
