import { Platform } from 'react-native';
import type { BleManager, ConnectionOptions } from 'react-native-ble-plx';
import {
  catchError,
  defer,
  finalize,
  first,
  firstValueFrom,
  from,
  merge,
  Observable,
  of,
  race,
  switchMap,
  throwError,
  timeout,
} from 'rxjs';
import {
  type BleConnection,
  type BleErrorCode,
  type BleTransport,
  BleTransportError,
} from '../../shared/types/bleTransport';
import { observeAvailability } from './availability';
import { openConnection } from './connection';
import { toTransportError } from './errors';
import { setUpLink } from './linkSetup';

// Without a timeout, iOS keeps trying to connect indefinitely.
const CONNECT_TIMEOUT_MS = 10_000;
const AVAILABILITY_TIMEOUT_MS = 5000;
const CANCEL_TIMEOUT_MS = 2000;

function failOnDisconnect(
  manager: BleManager,
  deviceId: string,
  code: BleErrorCode,
): Observable<never> {
  return new Observable(subscriber => {
    const subscription = manager.onDeviceDisconnected(deviceId, () =>
      subscriber.error(new BleTransportError(code)),
    );
    return () => subscription.remove();
  });
}

/** Never rejects: the library rejects a cancellation when there is no connection to close. */
function closeLink(
  manager: BleManager,
  deviceId: string,
  nativeConnect: Promise<unknown>,
): Promise<unknown> {
  const cancel$ = defer(() => manager.cancelDeviceConnection(deviceId)).pipe(
    timeout(CANCEL_TIMEOUT_MS),
  );
  // On Android a cancellation can reach the native side before the connect call does.
  const cancelAfterConnect$ = from(nativeConnect).pipe(
    switchMap(() => cancel$),
  );
  return firstValueFrom(
    cancel$.pipe(
      catchError(() => cancelAfterConnect$),
      catchError(() => of(null)),
    ),
  );
}

/** After a firmware update, Android can serve the previous services from its GATT cache. */
function isGattCacheSuspect(error: unknown): boolean {
  return (
    Platform.OS === 'android' &&
    toTransportError(error, 'connectFailed').code === 'serviceNotFound'
  );
}

export function createConnector(manager: BleManager): BleTransport['connect'] {
  const lastCloseByDeviceId = new Map<string, Promise<unknown>>();
  let connectionCount = 0;

  async function waitForLastClose(deviceId: string): Promise<void> {
    await lastCloseByDeviceId.get(deviceId);
  }

  function openLink(
    deviceId: string,
    options: ConnectionOptions,
  ): Observable<BleConnection> {
    const nativeConnect = manager.connectToDevice(deviceId, {
      ...options,
      timeout: CONNECT_TIMEOUT_MS,
    });
    // A disconnect event before nativeConnect resolves belongs to an earlier attempt.
    return from(nativeConnect).pipe(
      switchMap(() =>
        race(
          failOnDisconnect(manager, deviceId, 'connectFailed'),
          setUpLink(manager, deviceId),
        ),
      ),
      switchMap(maxWriteLength =>
        merge(
          failOnDisconnect(manager, deviceId, 'linkLost'),
          openConnection(manager, deviceId, ++connectionCount, maxWriteLength),
        ),
      ),
      finalize(() =>
        lastCloseByDeviceId.set(
          deviceId,
          closeLink(manager, deviceId, nativeConnect),
        ),
      ),
    );
  }

  function attemptConnection(
    deviceId: string,
    options: ConnectionOptions = {},
  ): Observable<BleConnection> {
    return observeAvailability(manager).pipe(
      first(isAvailable => isAvailable),
      timeout(AVAILABILITY_TIMEOUT_MS),
      switchMap(() => waitForLastClose(deviceId)),
      switchMap(() => openLink(deviceId, options)),
    );
  }

  return deviceId =>
    attemptConnection(deviceId).pipe(
      catchError(error =>
        isGattCacheSuspect(error)
          ? attemptConnection(deviceId, { refreshGatt: 'OnConnected' })
          : throwError(() => error),
      ),
      catchError(error =>
        throwError(() => toTransportError(error, 'connectFailed')),
      ),
    );
}
