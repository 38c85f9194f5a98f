import {
  controllerIdSchema,
  gpsPositionSchema,
  incidentStatusSchema,
  timestampSchema,
} from '@wegbaken/contracts/api';
import { z } from 'zod';

const mastStateSchema = z.enum(['down', 'rising', 'up', 'lowering', 'fault']);
export type MastState = z.infer<typeof mastStateSchema>;

export type MastMove = 'raise' | 'lower';

export const arrowSchema = z.enum(['none', 'left', 'right']);
export type Arrow = z.infer<typeof arrowSchema>;

export const signalsSchema = z.object({
  amber: z.boolean(),
  arrow: arrowSchema,
});
export type Signals = z.infer<typeof signalsSchema>;

export const statusSnapshotSchema = z.object({
  controllerId: controllerIdSchema,
  /** The phone's time of receipt. */
  takenAt: timestampSchema,
  sequenceNumber: z.int(),
  batteryVolts: z.number(),
  isBatteryLow: z.boolean(),
  mastState: mastStateSchema,
  mastPositionPercent: z.int().min(0).max(100),
  /** Null when the vehicle does not report its parking brake. */
  parkingBrake: z.boolean().nullable(),
  displayOn: z.boolean(),
  displayContentId: z.string().nullable(),
  contentName: z.string().nullable(),
  /** SHA-256 of the raw upload payload, in hexadecimal. */
  contentHash: z.string().nullable(),
  signals: signalsSchema,
  incidentStatus: incidentStatusSchema,
  linkedPlate: z.string(),
  gpsFix: z.boolean(),
  gpsPosition: gpsPositionSchema.nullable(),
});
export type StatusSnapshot = z.infer<typeof statusSnapshotSchema>;

export function isMastMoving(mastState: MastState): boolean {
  return mastState === 'rising' || mastState === 'lowering';
}

/** Returns the reason code that forbids raising the mast, or null when it may be raised. */
export function getRaiseRefusalCode({
  mastState,
  parkingBrake,
}: Pick<StatusSnapshot, 'mastState' | 'parkingBrake'>):
  'MAST_FAULT' | 'PARKING_BRAKE_OFF' | null {
  if (mastState === 'fault') {
    return 'MAST_FAULT';
  }
  return parkingBrake === false ? 'PARKING_BRAKE_OFF' : null;
}
