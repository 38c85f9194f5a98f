import {
  EMPTY,
  filter,
  map,
  mergeMap,
  type Observable,
  of,
  skip,
  startWith,
  switchMap,
  timer,
} from 'rxjs';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { REQUEST_TIMEOUT_MS } from '../shared/services/controller/requestPolicy';
import type { RecordStorage } from '../shared/services/storage/recordStorage';
import type { ControllerClient } from '../shared/types/controllerClient';
import type { Services } from '../shared/types/services';
import {
  type StatusSnapshot,
  statusSnapshotSchema,
} from '../shared/types/status';
import type { ConnectionStore } from './connectionStore';
import type { FeedbackStore } from './feedbackStore';
import { observeStore } from './observeStore';

const SNAPSHOT_KEY = 'lastSnapshot';
const POLL_INTERVAL_MS = 5000;
const STALE_AGE_MS = 15_000;

export interface StatusState {
  /** The last status that a controller reported. Nothing else writes it. */
  snapshot: StatusSnapshot | null;
  /** False when `snapshot` may no longer describe the vehicle. */
  isLive: boolean;
  restoreSnapshot(): Promise<void>;
  /** A refresh that the user asked for, so a failure shows a toast. */
  refreshStatus(): Promise<void>;
}

export type StatusStore = StoreApi<StatusState>;

interface Dependencies {
  records: RecordStorage;
  connection: ConnectionStore;
  feedback: FeedbackStore;
}

/** Emits true at each status, and false when the next one is overdue. The first is a replay, so it has aged. */
function observeFreshness(client: ControllerClient): Observable<boolean> {
  return client.status$.pipe(
    switchMap(({ takenAt }) =>
      timer(new Date(Date.parse(takenAt) + STALE_AGE_MS)).pipe(
        map(() => false),
        startWith(true),
      ),
    ),
  );
}

/** Emits after each poll that the controller answers. */
function pollStatus(
  client: ControllerClient,
  initialDelayMs: number,
): Observable<unknown> {
  return timer(initialDelayMs, POLL_INTERVAL_MS).pipe(
    mergeMap(() => client.refreshStatus()),
    filter(outcome => outcome.result === 'ok'),
  );
}

/** Polls in the foreground, and emits whether the status is live. */
function monitorStatus(
  client: ControllerClient,
  isForeground$: Observable<boolean>,
  isFirstStatusCurrent: boolean,
): Observable<boolean> {
  return isForeground$.pipe(
    switchMap((isForeground, changeIndex) => {
      if (!isForeground) {
        return of(false);
      }
      // After the background, a notification can be one that the system held back, so only the
      // answer to a new poll counts.
      const hasCurrentStatus = changeIndex === 0 && isFirstStatusCurrent;
      const pollResponse$ = hasCurrentStatus
        ? pollStatus(client, POLL_INTERVAL_MS).pipe(startWith(null))
        : pollStatus(client, 0);
      return pollResponse$.pipe(switchMap(() => observeFreshness(client)));
    }),
  );
}

export function createStatusStore(
  { device }: Pick<Services, 'device'>,
  { records, connection, feedback }: Dependencies,
): StatusStore {
  const { showToast, showWriteError } = feedback.getState();

  const store = createStore<StatusState>(set => ({
    snapshot: null,
    isLive: false,

    async restoreSnapshot() {
      set({
        snapshot: await records.readRecord(SNAPSHOT_KEY, statusSnapshotSchema),
      });
    },

    async refreshStatus() {
      const { client } = connection.getState();
      if (client === null) {
        showToast('error', t => t('connection.states.disconnected'));
      } else if ((await client.refreshStatus()).result !== 'ok') {
        showToast('error', t => t('commands.timeout'));
      }
    },
  }));

  let foregroundChangedAtMs = -Infinity;
  device.isForeground$.pipe(skip(1)).subscribe(() => {
    foregroundChangedAtMs = Date.now();
  });

  /** A connection's first status answers a request that is up to `REQUEST_TIMEOUT_MS` old. */
  function isHandshakeInForeground(): boolean {
    return Date.now() - foregroundChangedAtMs > REQUEST_TIMEOUT_MS;
  }

  const client$ = observeStore(connection, state => state.client);

  client$
    .pipe(switchMap(client => client?.status$ ?? EMPTY))
    .subscribe(snapshot => {
      store.setState({ snapshot });
      records.writeRecord(SNAPSHOT_KEY, snapshot).catch(showWriteError);
    });

  client$
    .pipe(
      switchMap(client =>
        client === null
          ? of(false)
          : monitorStatus(
              client,
              device.isForeground$,
              isHandshakeInForeground(),
            ),
      ),
    )
    .subscribe(isLive => store.setState({ isLive }));

  return store;
}
