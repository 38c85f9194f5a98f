import { ResultCode } from '@wegbaken/contracts/controller';
import {
  BehaviorSubject,
  distinctUntilChanged,
  EMPTY,
  interval,
  map,
  Subject,
  switchMap,
} from 'rxjs';
import type { MastAction } from '../../src/shared/services/controller/wireEnums';
import type { Command } from '../../src/shared/types/command';
import type { SimpleCommand } from '../../src/shared/types/controllerClient';
import { isMastMoving } from '../../src/shared/types/status';
import {
  advanceMast,
  checkMastInterlocks,
  getMastStateAfterAction,
  MAST_STEP_INTERVAL_MS,
} from './mastRules';
import {
  type DisplayedContent,
  type FakeControllerState,
  INITIAL_STATE,
} from './vehicleState';

const LOW_BATTERY_VOLTS = 11.8;

/** The mast, display, signals and sensors, apart from any radio link. */
export interface FakeVehicle {
  state$: BehaviorSubject<FakeControllerState>;
  /** Emits when a display command starts, which supersedes every upload in progress. */
  displayCommandStarted$: Subject<void>;
  executedCommands: Command[];
  updateState(changes: Partial<FakeControllerState>): void;
  moveMast(action: MastAction): ResultCode;
  /** Runs a phone's command, and records it unless an interlock refuses it. */
  executeCommand(command: SimpleCommand): ResultCode;
  /** Shows and records a phone's verified upload. */
  executeShowContent(content: DisplayedContent): void;
}

export function createFakeVehicle(linkedPlate: string): FakeVehicle {
  const state$ = new BehaviorSubject({ ...INITIAL_STATE, linkedPlate });
  const displayCommandStarted$ = new Subject<void>();
  const executedCommands: Command[] = [];

  function updateState(changes: Partial<FakeControllerState>): void {
    const state = { ...state$.value, ...changes };
    if (changes.batteryVolts !== undefined) {
      state.isBatteryLow =
        changes.isBatteryLow ?? changes.batteryVolts < LOW_BATTERY_VOLTS;
    }
    if (state.mastState === 'rising' && state.parkingBrake === false) {
      state.mastState = getMastStateAfterAction(state, 'stop');
    }
    state$.next(state);
  }

  function moveMast(action: MastAction): ResultCode {
    const result = checkMastInterlocks(state$.value, action);
    if (result === ResultCode.OK) {
      updateState({ mastState: getMastStateAfterAction(state$.value, action) });
    }
    return result;
  }

  function applyCommand({ type, payload }: SimpleCommand): ResultCode {
    switch (type) {
      case 'mast':
        return moveMast(payload.action);
      case 'display':
        displayCommandStarted$.next();
        updateState({ content: null });
        return ResultCode.OK;
      case 'signal':
        updateState({ signals: { ...state$.value.signals, ...payload } });
        return ResultCode.OK;
      case 'incident':
      case 'plate':
        updateState(payload);
        return ResultCode.OK;
    }
  }

  state$
    .pipe(
      map(state => state.mastState),
      distinctUntilChanged(),
      switchMap(mastState =>
        isMastMoving(mastState) ? interval(MAST_STEP_INTERVAL_MS) : EMPTY,
      ),
    )
    .subscribe(() => updateState(advanceMast(state$.value)));

  return {
    state$,
    displayCommandStarted$,
    executedCommands,
    updateState,
    moveMast,
    executeCommand(command) {
      const result = applyCommand(command);
      if (result === ResultCode.OK) {
        executedCommands.push(command);
      }
      return result;
    },
    executeShowContent(content) {
      updateState({ content });
      executedCommands.push({
        type: 'display',
        payload: {
          action: 'show',
          contentId: content.id,
          contentName: content.name,
        },
      });
    },
  };
}
