import type { IncidentStatus } from '@wegbaken/contracts/api';
import * as wire from '@wegbaken/contracts/controller';
import type { Command } from '../../types/command';
import type { Arrow, MastState } from '../../types/status';

export type MastAction = Extract<
  Command,
  { type: 'mast' }
>['payload']['action'];

export const WIRE_MAST_ACTIONS: Record<MastAction, wire.MastAction> = {
  stop: wire.MastAction.STOP,
  raise: wire.MastAction.RAISE,
  lower: wire.MastAction.LOWER,
};

export const WIRE_MAST_STATES: Record<MastState, wire.MastState> = {
  down: wire.MastState.DOWN,
  rising: wire.MastState.RISING,
  up: wire.MastState.UP,
  lowering: wire.MastState.LOWERING,
  fault: wire.MastState.FAULT,
};

export const WIRE_ARROWS: Record<Arrow, wire.Arrow> = {
  none: wire.Arrow.NONE,
  left: wire.Arrow.LEFT,
  right: wire.Arrow.RIGHT,
};

export const WIRE_INCIDENT_STATUSES: Record<
  IncidentStatus,
  wire.IncidentStatus
> = {
  none: wire.IncidentStatus.NONE,
  onScene: wire.IncidentStatus.ON_SCENE,
  working: wire.IncidentStatus.WORKING,
  cleared: wire.IncidentStatus.CLEARED,
};

/** Returns undefined for a `wireValue` that this protocol version does not define. */
export function decodeEnum<Name extends string>(
  wireValues: Record<Name, number>,
  wireValue: number,
): Name | undefined {
  const names = Object.keys(wireValues) as Name[];
  return names.find(name => wireValues[name] === wireValue);
}
