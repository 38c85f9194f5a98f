import {
  createFakeController,
  type FakeController,
  type FakeControllerOptions,
} from './fakeController';

const FLEET: FakeControllerOptions[] = [
  {
    deviceId: 'C0:00:00:00:00:14',
    serialNumber: 'WB-0014',
    name: 'Inspection 14',
    linkedPlate: 'VX-482-K',
    displaySize: { width: 48, height: 48 },
    rssi: -52,
  },
  {
    deviceId: 'C0:00:00:00:00:09',
    serialNumber: 'WB-0009',
    name: 'Inspection 09',
    linkedPlate: 'VP-117-R',
    displaySize: { width: 64, height: 32 },
    rssi: -71,
  },
  {
    deviceId: 'C0:00:00:00:00:22',
    serialNumber: 'WB-0022',
    name: 'Inspection 22',
    linkedPlate: 'V-905-TB',
    displaySize: { width: 96, height: 48 },
    rssi: -88,
  },
];

/** Returns one controller per display size: 48×48, 64×32 and 96×48. */
export function createFakeControllers(
  sharedOptions: Pick<
    FakeControllerOptions,
    'trustedPublicKeys' | 'properties' | 'verifySignature' | 'createNonce'
  > = {},
): FakeController[] {
  return FLEET.map(options =>
    createFakeController({ ...options, ...sharedOptions }),
  );
}
