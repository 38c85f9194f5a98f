import { z } from 'zod';
import { plateSchema } from './plate';

export const MAX_EMAIL_LENGTH = 254;
export const MAX_PASSWORD_LENGTH = 256;
export const SESSION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export const API_REASON_CODES = [
  'INVALID_REQUEST',
  'INVALID_CURSOR',
  'PAYLOAD_TOO_LARGE',
  'INVALID_CREDENTIALS',
  'UNAUTHENTICATED',
  'ADMIN_REQUIRED',
  'USER_MISMATCH',
  'CHANGE_ID_CONFLICT',
  'NOT_FOUND',
  'RATE_LIMITED',
  'UNAVAILABLE',
  'INTERNAL_ERROR',
] as const;
export type ApiReasonCode = (typeof API_REASON_CODES)[number];

/** `reasonCode` is any string, so that an app can show a code from a newer backend. */
export const refusalSchema = z.object({
  reasonCode: z.string(),
  message: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const timestampSchema = z.iso.datetime({ offset: true });

/** The controller's serial number. */
export const controllerIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,32}$/);

export const incidentStatusSchema = z.enum([
  'none',
  'onScene',
  'working',
  'cleared',
]);
export type IncidentStatus = z.infer<typeof incidentStatusSchema>;

/** WGS 84 degrees. */
export const gpsPositionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type GpsPosition = z.infer<typeof gpsPositionSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionResponseSchema = z.object({
  userId: z.uuid(),
  email: z.string(),
  isAdmin: z.boolean(),
  idToken: z.string().min(1),
  expiresAt: timestampSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** `publicKey` is the phone's 32-byte Ed25519 public key. */
export const accessGrantRequestSchema = z.object({
  publicKey: z.base64().regex(/^[^=]{43}=$/),
});
export type AccessGrantRequest = z.infer<typeof accessGrantRequestSchema>;

/** `signedGrant` is an encoded `SignedAccessGrant` message of controller.proto. */
export const accessGrantResponseSchema = z.object({
  signedGrant: z.base64(),
  expiresAt: timestampSchema,
});
export type AccessGrantResponse = z.infer<typeof accessGrantResponseSchema>;

export const controllerRecordSchema = z.object({
  controllerId: controllerIdSchema,
  linkedPlate: z.string().nullable(),
  incidentStatus: incidentStatusSchema,
});
export type ControllerRecord = z.infer<typeof controllerRecordSchema>;

export const incidentStatusRequestSchema = z.object({
  changeId: z.uuid(),
  userId: z.uuid(),
  incidentStatus: incidentStatusSchema,
  changedAt: timestampSchema,
  sentAt: timestampSchema,
  gpsPosition: gpsPositionSchema.nullish(),
});
export type IncidentStatusRequest = z.infer<typeof incidentStatusRequestSchema>;

export const plateRequestSchema = z.object({
  changeId: z.uuid(),
  userId: z.uuid(),
  linkedPlate: plateSchema,
});
export type PlateRequest = z.infer<typeof plateRequestSchema>;

/** The response to both PUT routes: the controller as recorded after the change. */
export const changeResponseSchema = controllerRecordSchema.extend({
  changeId: z.uuid(),
  isSuperseded: z.boolean(),
});
export type ChangeResponse = z.infer<typeof changeResponseSchema>;
