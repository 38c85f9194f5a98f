import { bytesToHex } from '@noble/hashes/utils.js';
import type { ContentInfo, Status } from '@wegbaken/contracts/controller';
import type { z } from 'zod';
import { statusSnapshotSchema } from '../../types/status';
import {
  decodeEnum,
  WIRE_ARROWS,
  WIRE_INCIDENT_STATUSES,
  WIRE_MAST_STATES,
} from './wireEnums';

const SHA256_LENGTH = 32;

const decodedStatusSchema = statusSnapshotSchema.omit({ controllerId: true });
export type DecodedStatus = z.infer<typeof decodedStatusSchema>;

/** Returns null when a field is out of range or `status` refers to an unknown ShowContent request. */
export function decodeStatus(
  status: Status,
  contentByRequestId: ReadonlyMap<number, ContentInfo>,
): DecodedStatus | null {
  const { display, gpsPosition } = status;
  const content =
    display?.$case === 'contentRequestId'
      ? contentByRequestId.get(display.value)
      : display?.value;
  if (display !== undefined && content?.hash.length !== SHA256_LENGTH) {
    return null;
  }
  const { data } = decodedStatusSchema.safeParse({
    takenAt: new Date().toISOString(),
    sequenceNumber: status.sequenceNumber,
    batteryVolts: status.batteryMillivolts / 1000,
    isBatteryLow: status.isBatteryLow,
    mastState: decodeEnum(WIRE_MAST_STATES, status.mastState),
    mastPositionPercent: status.mastPositionPercent,
    parkingBrake: status.parkingBrake ?? null,
    displayOn: content !== undefined,
    displayContentId: content?.id ?? null,
    contentName: content?.name ?? null,
    contentHash: content ? bytesToHex(content.hash) : null,
    signals: {
      amber: status.amber,
      arrow: decodeEnum(WIRE_ARROWS, status.arrow),
    },
    incidentStatus: decodeEnum(WIRE_INCIDENT_STATUSES, status.incidentStatus),
    linkedPlate: status.linkedPlate,
    gpsFix: gpsPosition !== undefined,
    gpsPosition: gpsPosition
      ? {
          latitude: gpsPosition.latitudeE7 / 1e7,
          longitude: gpsPosition.longitudeE7 / 1e7,
        }
      : null,
  });
  return data ?? null;
}
