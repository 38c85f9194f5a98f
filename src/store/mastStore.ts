import { combineLatest, filter, map, merge } from 'rxjs';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Command } from '../shared/types/command';
import { isStepActive } from '../shared/types/preset';
import { isMastMoving, type MastMove } from '../shared/types/status';
import type { CommandState, CommandStore } from './commandStore';
import {
  type ConnectionStore,
  selectActiveController,
} from './connectionStore';
import type { FeedbackStore } from './feedbackStore';
import { observeStore } from './observeStore';
import type { PresetRunState, PresetRunStore } from './presetRunStore';
import type { StatusStore } from './statusStore';

/** Decides when Stop is offered. The mast can be moving while its acknowledgement is late or lost. */
export interface MastStoreState {
  /** A move that a running preset has yet to send, or that awaits its acknowledgement. */
  pendingMove: MastMove | null;
  /** `pendingMove`, or a move that timed out after the last status. */
  unconfirmedMove: MastMove | null;
  mayBeMoving: boolean;
  stopMast(): void;
  /** For an `action` that ends the connection, and with it Stop. Shows a toast instead while `mayBeMoving`. */
  runUnlessMoving(action: () => void): void;
}

export type MastStore = StoreApi<MastStoreState>;

interface Dependencies {
  connection: ConnectionStore;
  status: StatusStore;
  command: CommandStore;
  presetRun: PresetRunStore;
  feedback: FeedbackStore;
}

function getMove({ type, payload }: Command): MastMove | null {
  return type === 'mast' && payload.action !== 'stop' ? payload.action : null;
}

function selectSentMove({ pendingCommands }: CommandState): MastMove | null {
  return (
    pendingCommands
      .map(getMove)
      .filter(move => move !== null)
      .at(-1) ?? null
  );
}

function selectPlannedMove({ run }: PresetRunState): MastMove | null {
  const mastStep = run?.steps
    .filter(isStepActive)
    .find(step => step.control === 'mast');
  return mastStep?.action ?? null;
}

export function createMastStore({
  connection,
  status,
  command,
  presetRun,
  feedback,
}: Dependencies): MastStore {
  const { sendCommand, timedOutCommand$ } = command.getState();

  function stopMast(): void {
    sendCommand({ type: 'mast', payload: { action: 'stop' } });
  }

  const store = createStore<MastStoreState>((_set, get) => ({
    pendingMove: null,
    unconfirmedMove: null,
    mayBeMoving: false,
    stopMast,

    runUnlessMoving(action) {
      if (get().mayBeMoving) {
        feedback.getState().showToast('warning', t => t('mast.waitForStop'));
      } else {
        action();
      }
    },
  }));

  const snapshot$ = observeStore(status, state => state.snapshot);

  combineLatest({
    controller: observeStore(connection, selectActiveController),
    snapshot: snapshot$,
    plannedMove: observeStore(presetRun, selectPlannedMove),
    sentMove: observeStore(command, selectSentMove),
    timedOutMove: merge(
      timedOutCommand$.pipe(map(getMove), filter(Boolean)),
      snapshot$.pipe(map(() => null)),
    ),
  }).subscribe(
    ({ controller, snapshot, plannedMove, sentMove, timedOutMove }) => {
      const pendingMove = plannedMove ?? sentMove;
      const unconfirmedMove = pendingMove ?? timedOutMove;
      const isReportedMoving =
        snapshot !== null && isMastMoving(snapshot.mastState);
      const mayBeMoving =
        controller !== null && (isReportedMoving || unconfirmedMove !== null);
      store.setState({ pendingMove, unconfirmedMove, mayBeMoving });
    },
  );

  observeStore(store, state => state.mayBeMoving).subscribe(mayBeMoving =>
    feedback.getState().setStopHandler(mayBeMoving ? stopMast : null),
  );

  return store;
}
