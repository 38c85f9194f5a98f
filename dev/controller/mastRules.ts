import { ResultCode } from '@wegbaken/contracts/controller';
import type { MastAction } from '../../src/shared/services/controller/wireEnums';
import { isMastMoving, type MastState } from '../../src/shared/types/status';
import type { FakeControllerState } from './vehicleState';

/** A full move is 20 steps, 4 s. */
export const MAST_STEP_INTERVAL_MS = 200;
const MAST_STEP_PERCENT = 5;

type MastStatus = Pick<
  FakeControllerState,
  'mastState' | 'mastPositionPercent'
>;

/** Only Raise is interlocked: stopping and lowering make the vehicle safer. */
export function checkMastInterlocks(
  state: FakeControllerState,
  action: MastAction,
): ResultCode {
  if (action !== 'raise') {
    return ResultCode.OK;
  }
  if (state.mastState === 'fault') {
    return ResultCode.MAST_FAULT;
  }
  return state.parkingBrake === false
    ? ResultCode.PARKING_BRAKE_OFF
    : ResultCode.OK;
}

export function getMastStateAfterAction(
  { mastState, mastPositionPercent }: MastStatus,
  action: MastAction,
): MastState {
  const stoppedState = mastPositionPercent === 0 ? 'down' : 'up';
  switch (action) {
    case 'raise':
      return mastPositionPercent === 100 ? 'up' : 'rising';
    case 'lower':
      return mastPositionPercent === 0 ? 'down' : 'lowering';
    case 'stop':
      return isMastMoving(mastState) ? stoppedState : mastState;
  }
}

/** Returns a moving mast's status one step later. */
export function advanceMast({
  mastState,
  mastPositionPercent,
}: MastStatus): MastStatus {
  const isRising = mastState === 'rising';
  const movedMast = {
    mastState,
    mastPositionPercent: isRising
      ? Math.min(mastPositionPercent + MAST_STEP_PERCENT, 100)
      : Math.max(mastPositionPercent - MAST_STEP_PERCENT, 0),
  };
  return {
    ...movedMast,
    mastState: getMastStateAfterAction(movedMast, isRising ? 'raise' : 'lower'),
  };
}
