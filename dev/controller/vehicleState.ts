import type { GpsPosition, IncidentStatus } from '@wegbaken/contracts/api';
import type { DisplayContent } from '../../src/shared/types/animation';
import type { MastState, Signals } from '../../src/shared/types/status';

export interface DisplayedContent extends DisplayContent {
  /** SHA-256 of `rawPayload`, in hexadecimal. */
  hash: string;
  /** The bytes from which `frames` was decoded. */
  rawPayload: Uint8Array;
}

export interface FakeControllerState {
  mastState: MastState;
  mastPositionPercent: number;
  parkingBrake: boolean | null;
  batteryVolts: number;
  isBatteryLow: boolean;
  signals: Signals;
  incidentStatus: IncidentStatus;
  linkedPlate: string;
  gpsPosition: GpsPosition | null;
  content: DisplayedContent | null;
}

export const INITIAL_STATE: FakeControllerState = {
  mastState: 'down',
  mastPositionPercent: 0,
  parkingBrake: true,
  batteryVolts: 12.6,
  isBatteryLow: false,
  signals: { amber: false, arrow: 'none' },
  incidentStatus: 'none',
  linkedPlate: '',
  gpsPosition: { latitude: 52.0613, longitude: 5.0702 },
  content: null,
};
