import { hexToBytes } from '@noble/hashes/utils.js';
import type { Status } from '@wegbaken/contracts/controller';
import {
  WIRE_ARROWS,
  WIRE_INCIDENT_STATUSES,
  WIRE_MAST_STATES,
} from '../../src/shared/services/controller/wireEnums';
import type { StatusSnapshot } from '../../src/shared/types/status';
import type { DisplayedContent, FakeControllerState } from './vehicleState';

/** The snapshot that the app must derive from a status, without the phone's time of receipt. */
export type ReportedStatus = Omit<StatusSnapshot, 'takenAt'>;

export function createReportedStatus(
  controllerId: string,
  sequenceNumber: number,
  { content, ...readings }: FakeControllerState,
): ReportedStatus {
  return {
    ...readings,
    controllerId,
    sequenceNumber,
    displayOn: content !== null,
    displayContentId: content?.id ?? null,
    contentName: content?.name ?? null,
    contentHash: content?.hash ?? null,
    gpsFix: readings.gpsPosition !== null,
  };
}

function encodeDisplay(
  { id, name, hash }: DisplayedContent,
  contentRequestId: number | null,
): Status['display'] {
  return contentRequestId === null
    ? { $case: 'content', value: { id, name, hash: hexToBytes(hash) } }
    : { $case: 'contentRequestId', value: contentRequestId };
}

/** `contentRequestId` is null unless the receiving connection sent the displayed content. */
export function encodeStatus(
  state: FakeControllerState,
  sequenceNumber: number,
  contentRequestId: number | null,
): Status {
  const { content, gpsPosition } = state;
  return {
    sequenceNumber,
    batteryMillivolts: Math.round(state.batteryVolts * 1000),
    isBatteryLow: state.isBatteryLow,
    mastState: WIRE_MAST_STATES[state.mastState],
    mastPositionPercent: state.mastPositionPercent,
    parkingBrake: state.parkingBrake ?? undefined,
    display: content ? encodeDisplay(content, contentRequestId) : undefined,
    amber: state.signals.amber,
    arrow: WIRE_ARROWS[state.signals.arrow],
    incidentStatus: WIRE_INCIDENT_STATUSES[state.incidentStatus],
    linkedPlate: state.linkedPlate,
    gpsPosition: gpsPosition
      ? {
          latitudeE7: Math.round(gpsPosition.latitude * 1e7),
          longitudeE7: Math.round(gpsPosition.longitude * 1e7),
        }
      : undefined,
  };
}
