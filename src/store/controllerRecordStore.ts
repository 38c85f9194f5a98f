import type { ControllerRecord } from '@wegbaken/contracts/api';
import { combineLatest, EMPTY, map, switchMap, timer } from 'rxjs';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../shared/types/services';
import type { ConnectionStore } from './connectionStore';
import type { DeviceStore } from './deviceStore';
import { observeStore } from './observeStore';
import type { SessionStore } from './sessionStore';

/** A colleague can change the record from another phone. */
const REFRESH_INTERVAL_MS = 30_000;

/** What the backend has confirmed about each controller. */
export interface ControllerRecordState {
  recordsByControllerId: ReadonlyMap<string, ControllerRecord>;
  setRecord(record: ControllerRecord): void;
}

export type ControllerRecordStore = StoreApi<ControllerRecordState>;

interface Dependencies {
  session: SessionStore;
  connection: ConnectionStore;
  device: DeviceStore;
}

export function createControllerRecordStore(
  { backendClient }: Pick<Services, 'backendClient'>,
  { session, connection, device }: Dependencies,
): ControllerRecordStore {
  const store = createStore<ControllerRecordState>((set, get) => ({
    recordsByControllerId: new Map(),
    setRecord(record) {
      set({
        recordsByControllerId: new Map(get().recordsByControllerId).set(
          record.controllerId,
          record,
        ),
      });
    },
  }));

  async function refreshRecord(controllerId: string): Promise<void> {
    const idToken = session.getState().session?.idToken;
    if (idToken === undefined) {
      return;
    }
    const { recordsByControllerId, setRecord } = store.getState();
    const outcome = await backendClient.getController(idToken, controllerId);
    // A change that was confirmed in the meantime is newer than this response.
    if (
      store.getState().recordsByControllerId.get(controllerId) !==
      recordsByControllerId.get(controllerId)
    ) {
      return;
    }
    if (outcome.result === 'ok') {
      setRecord(outcome.body);
    } else if (
      outcome.result === 'refused' &&
      outcome.reasonCode === 'NOT_FOUND'
    ) {
      setRecord({ controllerId, linkedPlate: null, incidentStatus: 'none' });
    } else if (outcome.result === 'unauthenticated') {
      session.getState().expireToken(idToken);
    }
  }

  combineLatest({
    client: observeStore(connection, state => state.client),
    isForeground: observeStore(device, state => state.isForeground),
    // A change in connectivity only restarts the timer.
    isOnline: observeStore(device, state => state.isOnline),
  })
    .pipe(
      switchMap(({ client, isForeground }) =>
        client !== null && isForeground
          ? timer(0, REFRESH_INTERVAL_MS).pipe(
              map(() => client.info.serialNumber),
            )
          : EMPTY,
      ),
    )
    .subscribe(refreshRecord);

  return store;
}
