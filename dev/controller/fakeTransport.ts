import {
  BehaviorSubject,
  defer,
  filter,
  finalize,
  interval,
  map,
  merge,
  mergeMap,
  type Observable,
  pairwise,
  startWith,
  Subject,
  throwError,
} from 'rxjs';
import {
  type BleAdvertisement,
  type BleConnection,
  type BleErrorCode,
  type BleTransport,
  BleTransportError,
  type BluetoothUnavailableReason,
} from '../../src/shared/types/bleTransport';
import { createFakeConnection } from './fakeConnection';
import type { FakeController } from './fakeController';
import type { FaultInjector } from './packetFaults';

const ADVERTISING_INTERVAL_MS = 1000;
const ATT_HEADER_LENGTH = 3;
const MAX_ATTRIBUTE_LENGTH = 512;

export interface FakeTransport extends BleTransport {
  /** A reason fails scans and connects with it, and drops the open links. Null restores the radio. */
  setUnavailableReason(reason: BluetoothUnavailableReason | null): void;
  /** Null removes the injector. */
  setFaultInjector(injector: FaultInjector | null): void;
  disconnectAll(): void;
  getConnectionCount(): number;
}

function failWithCode(code: BleErrorCode): Observable<never> {
  return throwError(() => new BleTransportError(code));
}

/** One phone's radio. A second transport over the same controllers is a second phone. */
export function createFakeTransport(
  controllers: FakeController[],
  { mtu = 185 }: { mtu?: number } = {},
): FakeTransport {
  const maxWriteLength = Math.min(
    mtu - ATT_HEADER_LENGTH,
    MAX_ATTRIBUTE_LENGTH,
  );
  const unavailableReason$ =
    new BehaviorSubject<BluetoothUnavailableReason | null>(null);
  const linksDropped$ = new Subject<void>();
  let faultInjector: FaultInjector | null = null;
  let connectionCount = 0;

  function getReachableControllers(): FakeController[] {
    return controllers.filter(controller => controller.getMode() !== 'drop');
  }

  function scan(): Observable<BleAdvertisement> {
    const failure$ = unavailableReason$.pipe(
      filter(reason => reason !== null),
      mergeMap(failWithCode),
    );
    const advertisements$ = interval(ADVERTISING_INTERVAL_MS).pipe(
      startWith(null),
      mergeMap(getReachableControllers),
      map(controller => controller.getAdvertisement()),
    );
    return merge(failure$, advertisements$);
  }

  function openConnection(deviceId: string): Observable<BleConnection> {
    const controller = getReachableControllers().find(
      candidate => candidate.deviceId === deviceId,
    );
    if (unavailableReason$.value !== null || controller === undefined) {
      return failWithCode(unavailableReason$.value ?? 'connectFailed');
    }
    connectionCount += 1;
    return createFakeConnection(controller, {
      maxWriteLength,
      injectFault: packet => faultInjector?.(packet) ?? null,
      disconnect$: linksDropped$,
    }).pipe(
      finalize(() => {
        connectionCount -= 1;
      }),
    );
  }

  return {
    requestPermission: () => Promise.resolve(),
    poweredOn$: unavailableReason$.pipe(
      pairwise(),
      filter(
        ([previous, current]) =>
          previous === 'poweredOff' && current !== 'poweredOff',
      ),
      map(() => undefined),
    ),
    scan,
    connect: deviceId => defer(() => openConnection(deviceId)),
    setUnavailableReason(reason) {
      unavailableReason$.next(reason);
      if (reason !== null) {
        linksDropped$.next();
      }
    },
    setFaultInjector(injector) {
      faultInjector = injector;
    },
    disconnectAll: () => linksDropped$.next(),
    getConnectionCount: () => connectionCount,
  };
}
