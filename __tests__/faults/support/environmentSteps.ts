import { createDevCredentials } from '../../../dev/controller/devCredentials';
import { createFakeTransport } from '../../../dev/controller/fakeTransport';
import { connectController } from '../../../src/shared/services/controller/connectController';
import { prepareUpload } from '../../../src/shared/services/controller/uploadPayload';
import { advanceTime } from '../../support/createTestApp';
import { requestDisplay } from './requestDisplay';
import { recordResourceCounts } from './resourceCounts';

/** The second phone connects without faults, passes its client to `sendCommand`, and disconnects. */
async function runOnSecondPhone({ controller }, sendCommand) {
  if (controller.getMode() === 'drop') {
    return;
  }
  const subscription = connectController(
    createFakeTransport([controller]),
    controller.deviceId,
    createDevCredentials(),
  ).subscribe(sendCommand);
  await advanceTime(0);
  subscription.unsubscribe();
}

export function setForeground({ device, trace }, isForeground) {
  if (device.isForeground$.value !== isForeground) {
    trace.addEvent('foregroundChanged', { isForeground });
    device.isForeground$.next(isForeground);
  }
}

/** What happens to the phone, the link and the chosen vehicle, by step type. */
export const ENVIRONMENT_STEPS = {
  async wait(system, { durationMs }) {
    await advanceTime(durationMs);
    recordResourceCounts(system);
  },

  enterBackground: system => setForeground(system, false),

  enterForeground: system => setForeground(system, true),

  injectFault: ({ faultInjector }, rule) => faultInjector.addRule(rule),

  rebootController: ({ controller }) => controller.reboot(),

  setControllerMode: ({ controller }, { mode }) => controller.setMode(mode),

  changeVehicleState: ({ controller }, { changes }) =>
    controller.updateState(changes),

  moveMastFromCab: ({ controller }, { action }) => controller.moveMast(action),

  setDisplayFromCab: (system, { content }) =>
    system.controller.showContent(requestDisplay(system, content)),

  moveMastFromSecondPhone: (system, { action }) =>
    runOnSecondPhone(system, client =>
      client.sendCommand({ type: 'mast', payload: { action } }),
    ),

  setDisplayFromSecondPhone: (system, { content }) =>
    runOnSecondPhone(system, client =>
      client.showContent(
        prepareUpload(requestDisplay(system, content)),
        () => {},
      ),
    ),
};
