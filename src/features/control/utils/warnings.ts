import type { StatusSnapshot } from '../../../shared/types/status';
import {
  type Direction,
  hasDirectionConflict,
} from '../../../shared/utils/direction';

export type Warning =
  'directionConflict' | 'mastFault' | 'batteryLow' | 'contentWhileMastDown';

/** The vehicle could drive off with its mast out. */
export function isMastUnsecured({
  mastState,
  parkingBrake,
}: StatusSnapshot): boolean {
  return mastState !== 'down' && parkingBrake === false;
}

/** Returns the warnings that Control lists, most urgent first. */
export function listWarnings(
  snapshot: StatusSnapshot,
  contentDirection: Direction,
): Warning[] {
  const conditions: [Warning, boolean][] = [
    [
      'directionConflict',
      hasDirectionConflict(contentDirection, snapshot.signals.arrow),
    ],
    ['mastFault', snapshot.mastState === 'fault'],
    ['batteryLow', snapshot.isBatteryLow],
    [
      'contentWhileMastDown',
      snapshot.displayOn && snapshot.mastState === 'down',
    ],
  ];
  return conditions
    .filter(([, isActive]) => isActive)
    .map(([warning]) => warning);
}
