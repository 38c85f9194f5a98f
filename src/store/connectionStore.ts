import {
  defer,
  map,
  NEVER,
  type Observable,
  retry,
  type Subscription,
  switchMap,
  throwError,
  timer,
} from 'rxjs';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { connectController } from '../shared/services/controller/connectController';
import { HandshakeError } from '../shared/services/controller/handshakeError';
import type { RecordStorage } from '../shared/services/storage/recordStorage';
import {
  type BleErrorCode,
  BleTransportError,
} from '../shared/types/bleTransport';
import {
  type ConnectionState,
  type Controller,
  controllerSchema,
} from '../shared/types/controller';
import type { ControllerClient } from '../shared/types/controllerClient';
import type { Services } from '../shared/types/services';
import type { StatusSnapshot } from '../shared/types/status';
import type { CredentialsProvider } from './credentialsProvider';
import type { FeedbackStore } from './feedbackStore';

const LAST_USED_KEY = 'lastUsedController';
const RECONNECT_ATTEMPT_COUNT = 3;
const RECONNECT_DELAY_MS = 2000;

export interface ConnectionFailure {
  code:
    | BleErrorCode
    | HandshakeError['code']
    | 'credentialsMissing'
    | 'reconnectFailed';
  /** Why the controller refused access. */
  reasonCode?: string | null;
}

export interface ConnectionStoreState {
  /** Scanning is the scan store's concern: it can run beside a connection. */
  connectionState: Exclude<ConnectionState, 'scanning'>;
  /** The device of the current connection or connection attempt. */
  deviceId: string | null;
  /** Null unless `connectionState` is `connected`. Each reconnect creates a new client. */
  client: ControllerClient | null;
  /** The controller of the current or most recent connection. */
  lastUsedController: Controller | null;
  failure: ConnectionFailure | null;
  restoreLastUsedController(): Promise<void>;
  connect(deviceId: string): void;
  disconnect(): void;
}

export type ConnectionStore = StoreApi<ConnectionStoreState>;

interface Dependencies {
  records: RecordStorage;
  credentialsProvider: CredentialsProvider;
  feedback: FeedbackStore;
}

class MissingCredentialsError extends Error {}

/** The controller that the app is connected or reconnecting to. */
export function selectActiveController({
  connectionState,
  lastUsedController,
}: ConnectionStoreState): Controller | null {
  return connectionState === 'connected' || connectionState === 'lost'
    ? lastUsedController
    : null;
}

function createController(
  deviceId: string,
  { info }: ControllerClient,
  status: StatusSnapshot,
): Controller {
  return {
    id: deviceId,
    serialNumber: info.serialNumber,
    name: info.name,
    linkedPlate: status.linkedPlate,
    displayWidth: info.displaySize.width,
    displayHeight: info.displaySize.height,
    firmware: info.firmware,
    lastSeenAt: status.takenAt,
    lastUsed: true,
  };
}

export function createConnectionStore(
  { bleTransport, device }: Pick<Services, 'bleTransport' | 'device'>,
  { records, credentialsProvider, feedback }: Dependencies,
): ConnectionStore {
  const { announceFailure, reportError, showToast, showWriteError } =
    feedback.getState();
  let subscription: Subscription | undefined;

  return createStore<ConnectionStoreState>((set, get) => {
    function openConnection(deviceId: string): Observable<ControllerClient> {
      return defer(credentialsProvider.getCredentials).pipe(
        switchMap(credentials =>
          credentials === null
            ? throwError(() => new MissingCredentialsError())
            : connectController(bleTransport, deviceId, credentials),
        ),
      );
    }

    /** A first attempt fails at once. Only a link that was established is retried. */
    function waitForReconnect(error: unknown): Observable<unknown> {
      if (get().connectionState === 'connecting') {
        return throwError(() => error);
      }
      if (get().connectionState === 'connected') {
        set({ connectionState: 'lost', client: null });
        announceFailure(t => t('connection.states.lost'));
      }
      return device.isForeground$.pipe(
        switchMap(isForeground =>
          isForeground ? timer(RECONNECT_DELAY_MS) : NEVER,
        ),
      );
    }

    function handleStatus(
      deviceId: string,
      client: ControllerClient,
      status: StatusSnapshot,
    ): void {
      if (
        get().client !== client ||
        get().lastUsedController?.linkedPlate !== status.linkedPlate
      ) {
        const lastUsedController = createController(deviceId, client, status);
        set({ connectionState: 'connected', client, lastUsedController });
        records
          .writeRecord(LAST_USED_KEY, lastUsedController)
          .catch(showWriteError);
      }
    }

    function classifyError(error: unknown): ConnectionFailure {
      if (error instanceof MissingCredentialsError) {
        return { code: 'credentialsMissing' };
      }
      if (error instanceof HandshakeError) {
        return { code: error.code, reasonCode: error.reasonCode };
      }
      if (error instanceof BleTransportError) {
        return {
          code:
            get().connectionState === 'lost' ? 'reconnectFailed' : error.code,
        };
      }
      reportError(error);
      return { code: 'connectFailed' };
    }

    function handleFailure(error: unknown): void {
      const failure = classifyError(error);
      if (get().connectionState === 'lost') {
        showToast('error', t => t('connection.disconnectedToast'));
      }
      if (failure.code === 'accessRefused') {
        // After a key rotation, a new grant makes the next attempt succeed.
        credentialsProvider.renewCredentials();
      }
      set({
        connectionState: 'disconnected',
        deviceId: null,
        client: null,
        failure,
      });
    }

    return {
      connectionState: 'disconnected',
      deviceId: null,
      client: null,
      lastUsedController: null,
      failure: null,

      async restoreLastUsedController() {
        set({
          lastUsedController: await records.readRecord(
            LAST_USED_KEY,
            controllerSchema,
          ),
        });
      },

      connect(deviceId) {
        // On Android a second connect call drops the first connection.
        if (get().deviceId === deviceId) {
          return;
        }
        subscription?.unsubscribe();
        set({
          connectionState: 'connecting',
          deviceId,
          client: null,
          failure: null,
        });
        subscription = openConnection(deviceId)
          .pipe(
            retry({
              count: RECONNECT_ATTEMPT_COUNT,
              delay: waitForReconnect,
              resetOnSuccess: true,
            }),
            switchMap(client =>
              client.status$.pipe(map(status => ({ client, status }))),
            ),
          )
          .subscribe({
            next: ({ client, status }) =>
              handleStatus(deviceId, client, status),
            error: handleFailure,
          });
      },

      disconnect() {
        subscription?.unsubscribe();
        set({
          connectionState: 'disconnected',
          deviceId: null,
          client: null,
          failure: null,
        });
      },
    };
  });
}
