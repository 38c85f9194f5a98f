import { tap } from 'rxjs';
import { createFakeControllers } from '../../../dev/controller/fakeFleet';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createStores } from '../../../src/store/createStores';
import { advanceTime, signIn } from '../../support/createTestApp';
import { createFaultInjector } from './faultInjector';
import { recordController, recordStores } from './recorders';
import { countResources } from './resourceCounts';
import { createTrace } from './trace';
import { verifySignature } from './verifySignature';

/** Returns the system under test: a signed-in app and a fleet, both recorded in `trace`. */
export async function createSystem(mtu) {
  const trace = createTrace();
  const links = [];
  const connections = [];
  const faultInjector = createFaultInjector();
  const controllers = createFakeControllers({ verifySignature });
  const { bleTransport, ...services } = createFakeServices({
    mtu,
    controllers: controllers.map(controller =>
      recordController(controller, { trace, links }),
    ),
  });

  bleTransport.setFaultInjector(packet => {
    const fault = faultInjector.injectFault(packet);
    if (fault !== null) {
      trace.addEvent('faultInjected', {
        characteristic: packet.characteristic,
        faultType: fault.type,
      });
    }
    return fault;
  });
  const stores = createStores({
    ...services,
    bleTransport: {
      ...bleTransport,
      connect: deviceId =>
        bleTransport
          .connect(deviceId)
          .pipe(tap(connection => connections.push(connection))),
    },
  });

  const system = {
    stores,
    device: services.device,
    controllers,
    /** The vehicle that the user chose last. */
    controller: controllers[0],
    connections,
    links,
    faultInjector,
    trace,
    idleCounts: null,
  };
  await advanceTime();
  await signIn(system);
  system.idleCounts = countResources(system);
  recordStores(system);
  return system;
}
