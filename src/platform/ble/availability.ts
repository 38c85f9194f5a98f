import { Platform } from 'react-native';
import { type BleManager, State } from 'react-native-ble-plx';
import {
  defer,
  distinctUntilChanged,
  map,
  Observable,
  of,
  switchMap,
} from 'rxjs';
import {
  BleTransportError,
  type BluetoothUnavailableReason,
} from '../../shared/types/bleTransport';
import { hasAndroidPermissions } from './androidPermissions';

const REASON_BY_STATE: Partial<Record<State, BluetoothUnavailableReason>> = {
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
};

function observeState(manager: BleManager): Observable<State> {
  const state$ = new Observable<State>(subscriber => {
    const emitCurrentState = true;
    const subscription = manager.onStateChange(
      state => subscriber.next(state),
      emitCurrentState,
    );
    return () => subscription.remove();
  });
  if (Platform.OS !== 'android') {
    return state$;
  }
  // Android itself never reports Unauthorized.
  return defer(hasAndroidPermissions).pipe(
    switchMap(isGranted => (isGranted ? state$ : of(State.Unauthorized))),
  );
}

/**
 * Emits true while the radio is on, and false while it resets or the iOS permission prompt is
 * open. Fails with a `BluetoothUnavailableReason` in every other state.
 */
export function observeAvailability(manager: BleManager): Observable<boolean> {
  return observeState(manager).pipe(
    map(state => {
      const reason = REASON_BY_STATE[state];
      if (reason) {
        throw new BleTransportError(reason);
      }
      return state === State.PoweredOn;
    }),
    distinctUntilChanged(),
  );
}
