import { SERVICE_UUID } from '@wegbaken/contracts/controller';
import {
  type BleManager,
  type Device,
  ScanMode,
  type ScanOptions,
} from 'react-native-ble-plx';
import {
  defer,
  EMPTY,
  filter,
  merge,
  Observable,
  share,
  switchMap,
} from 'rxjs';
import type { BleAdvertisement } from '../../shared/types/bleTransport';
import { decodeBase64 } from '../../shared/utils/base64';
import { isForeground$ } from '../foreground';
import { observeAvailability } from './availability';
import { toTransportError } from './errors';
import { createScanStartLimiter } from './scanStartLimiter';

const SCAN_OPTIONS: ScanOptions = {
  // Without duplicates, iOS reports each device once and its RSSI never updates.
  allowDuplicates: true,
  scanMode: ScanMode.LowLatency,
};

const RSSI_UNAVAILABLE = 127;

function toAdvertisement({
  id,
  localName,
  manufacturerData,
  rssi,
}: Device): BleAdvertisement {
  return {
    deviceId: id,
    // Not `name`, which the system caches across a rename.
    localName,
    manufacturerData: manufacturerData ? decodeBase64(manufacturerData) : null,
    rssi: rssi === RSSI_UNAVAILABLE ? null : rssi,
  };
}

function observeNativeScan(manager: BleManager): Observable<BleAdvertisement> {
  return new Observable(subscriber => {
    function failScan(error: unknown): void {
      subscriber.error(toTransportError(error, 'scanFailed'));
    }

    manager
      .startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
        if (device) {
          subscriber.next(toAdvertisement(device));
        } else {
          failScan(error);
        }
      })
      .catch(failScan);
    return () => manager.stopDeviceScan();
  });
}

/** Subscribers share one native scan, because a second start leaks the first one's listener. */
export function createScan(manager: BleManager): Observable<BleAdvertisement> {
  const limiter = createScanStartLimiter();
  const background$ = isForeground$.pipe(filter(isForeground => !isForeground));

  const sharedScan$ = defer(limiter.waitUntilStartAllowed).pipe(
    switchMap(() => {
      limiter.recordStart();
      return observeNativeScan(manager);
    }),
    share({
      // A scan that could not be restarted yet stays on, so that the next subscriber need not wait.
      resetOnRefCountZero: () =>
        merge(limiter.waitUntilStartAllowed(), background$),
    }),
  );

  return observeAvailability(manager).pipe(
    switchMap(isAvailable => (isAvailable ? sharedScan$ : EMPTY)),
  );
}
