import {
  CHARACTERISTIC_UUIDS,
  SERVICE_UUID,
} from '@wegbaken/contracts/controller';
import { Platform } from 'react-native';
import { type BleManager, ConnectionPriority } from 'react-native-ble-plx';
import {
  catchError,
  from,
  map,
  type Observable,
  of,
  switchMap,
  timeout,
} from 'rxjs';
import { BleTransportError } from '../../shared/types/bleTransport';

const DISCOVERY_TIMEOUT_MS = 10_000;
const NEGOTIATION_TIMEOUT_MS = 2000;

const MIN_MTU = 23;
// Android 14 and later request 517 whatever the app passes.
const REQUESTED_MTU = 517;
const ATT_HEADER_LENGTH = 3;
const MAX_ATTRIBUTE_LENGTH = 512;

function discoverService(
  manager: BleManager,
  deviceId: string,
): Observable<void> {
  return from(
    manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
  ).pipe(
    switchMap(() => manager.characteristicsForDevice(deviceId, SERVICE_UUID)),
    timeout(DISCOVERY_TIMEOUT_MS),
    map(characteristics => {
      const discoveredUuids = characteristics.map(({ uuid }) => uuid);
      const requiredUuids = Object.values(CHARACTERISTIC_UUIDS);
      if (!requiredUuids.every(uuid => discoveredUuids.includes(uuid))) {
        throw new BleTransportError('serviceNotFound');
      }
    }),
  );
}

/** A failure leaves the default connection interval, which is only slower. */
function requestHighPriority(
  manager: BleManager,
  deviceId: string,
): Observable<unknown> {
  if (Platform.OS !== 'android') {
    return of(null);
  }
  return from(
    manager.requestConnectionPriorityForDevice(
      deviceId,
      ConnectionPriority.High,
    ),
  ).pipe(
    timeout(NEGOTIATION_TIMEOUT_MS),
    catchError(() => of(null)),
  );
}

/** iOS negotiates by itself, and often has no result until discovery has finished. */
function negotiateMtu(
  manager: BleManager,
  deviceId: string,
): Observable<number> {
  return from(manager.requestMTUForDevice(deviceId, REQUESTED_MTU)).pipe(
    map(device => device.mtu),
    timeout(NEGOTIATION_TIMEOUT_MS),
    catchError(() => of(MIN_MTU)),
  );
}

/** Prepares a connected device, and emits its maximum write length in bytes. */
export function setUpLink(
  manager: BleManager,
  deviceId: string,
): Observable<number> {
  return discoverService(manager, deviceId).pipe(
    switchMap(() => requestHighPriority(manager, deviceId)),
    switchMap(() => negotiateMtu(manager, deviceId)),
    map(mtu => Math.min(mtu - ATT_HEADER_LENGTH, MAX_ATTRIBUTE_LENGTH)),
  );
}
