import {
  CHARACTERISTIC_UUIDS,
  SERVICE_UUID,
} from '@wegbaken/contracts/controller';
import type { BleManager } from 'react-native-ble-plx';
import { firstValueFrom, from, Observable, Subject, timeout } from 'rxjs';
import {
  type BleConnection,
  BleTransportError,
  type WriteCharacteristic,
} from '../../shared/types/bleTransport';
import { decodeBase64, encodeBase64 } from '../../shared/utils/base64';

// Also the longest time for which a stalled write can delay Stop.
const WRITE_TIMEOUT_MS = 500;

/**
 * Subscribes to `response`, then emits the connection. Fails with `linkLost` when notifications
 * end. `connectionId` keeps native transaction ids unique across connections.
 */
export function openConnection(
  manager: BleManager,
  deviceId: string,
  connectionId: number,
  maxWriteLength: number,
): Observable<BleConnection> {
  return new Observable(subscriber => {
    const notifications$ = new Subject<Uint8Array>();
    let writeCount = 0;

    async function write(
      characteristic: WriteCharacteristic,
      packet: Uint8Array,
    ): Promise<void> {
      // The library addresses a write by device, so it would use a later connection.
      if (subscriber.closed) {
        throw new BleTransportError('writeFailed');
      }
      const transactionId = `write-${connectionId}-${++writeCount}`;
      const nativeWrite = manager.writeCharacteristicWithoutResponseForDevice(
        deviceId,
        SERVICE_UUID,
        CHARACTERISTIC_UUIDS[characteristic],
        encodeBase64(packet),
        transactionId,
      );
      try {
        await firstValueFrom(from(nativeWrite).pipe(timeout(WRITE_TIMEOUT_MS)));
      } catch {
        // A stalled write must not stay in the native queue and be sent late.
        manager.cancelTransaction(transactionId);
        throw new BleTransportError('writeFailed');
      }
    }

    const monitorSubscription = manager.monitorCharacteristicForDevice(
      deviceId,
      SERVICE_UUID,
      CHARACTERISTIC_UUIDS.response,
      (error, characteristic) => {
        if (error) {
          subscriber.error(new BleTransportError('linkLost'));
        } else if (characteristic?.value) {
          notifications$.next(decodeBase64(characteristic.value));
        }
      },
    );
    subscriber.next({ maxWriteLength, notifications$, write });

    return () => {
      monitorSubscription.remove();
      notifications$.complete();
    };
  });
}
