import { z } from 'zod';
import { plateSchema } from './plate';

const MAX_EMAIL_LENGTH = 254;
export const MAX_PASSWORD_LENGTH = 256;
export const SESSION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_REPORT_AGE_MS = 365 * 24 * 60 * 60 * 1000;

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

export const HTTP_STATUS_BY_REASON_CODE: Record<ApiReasonCode, number> = {
  INVALID_REQUEST: 400,
  INVALID_CURSOR: 400,
  PAYLOAD_TOO_LARGE: 413,
  INVALID_CREDENTIALS: 401,
  UNAUTHENTICATED: 401,
  ADMIN_REQUIRED: 403,
  USER_MISMATCH: 403,
  CHANGE_ID_CONFLICT: 409,
  NOT_FOUND: 404,
  RATE_LIMITED: 429,
  UNAVAILABLE: 503,
  INTERNAL_ERROR: 500,
};

/** `reasonCode` is any string, so that an app can show a code from a newer backend. */
export const refusalSchema = z.object({
  reasonCode: z.string(),
  message: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const timestampSchema = z.iso.datetime({ offset: true });

const lowerCaseUuidSchema = z.uuid().toLowerCase();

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

// With the `u` flag, this range matches only surrogates that are not in a pair.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

export const passwordSchema = z
  .string()
  .min(1)
  .max(MAX_PASSWORD_LENGTH)
  .refine(
    password =>
      !password.includes('\0') && !LONE_SURROGATE_PATTERN.test(password),
    { error: 'must not contain NUL or a lone surrogate' },
  );

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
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

export const accessGrantRequestSchema = z.object({
  publicKey: z
    .base64()
    .regex(/^[^=]{43}=$/, 'must encode 32 bytes')
    .describe("The phone's 32-byte Ed25519 public key."),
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
  changeId: lowerCaseUuidSchema,
  userId: lowerCaseUuidSchema,
  incidentStatus: incidentStatusSchema,
  changedAt: timestampSchema,
  sentAt: timestampSchema,
  gpsPosition: gpsPositionSchema.nullish(),
});
export type IncidentStatusRequest = z.infer<typeof incidentStatusRequestSchema>;

/**
 * How long a report waited on the phone. The phone's clock can be reset between
 * `changedAt` and `sentAt`, so the difference is clamped: a refusal would lose the report.
 */
export function getReportAgeMs(report: IncidentStatusRequest): number {
  const ageMs = Date.parse(report.sentAt) - Date.parse(report.changedAt);
  return Math.min(Math.max(ageMs, 0), MAX_REPORT_AGE_MS);
}

export const plateRequestSchema = z.object({
  changeId: lowerCaseUuidSchema,
  userId: lowerCaseUuidSchema,
  linkedPlate: plateSchema.describe(
    'Six letters or digits, optionally separated by hyphens or spaces.',
  ),
});
export type PlateRequest = z.infer<typeof plateRequestSchema>;

/** The response to both PUT routes: the controller as recorded after the change. */
export const changeResponseSchema = controllerRecordSchema.extend({
  changeId: z.uuid(),
  isSuperseded: z.boolean(),
});
export type ChangeResponse = z.infer<typeof changeResponseSchema>;

/** One entry of the change feed. */
const changeSchema = z.object({
  changeId: z.uuid(),
  type: z.enum(['incidentStatus', 'plate']),
  controllerId: controllerIdSchema,
  userId: z.uuid(),
  incidentStatus: incidentStatusSchema.describe(
    "The reported status. In a plate change: the controller's unchanged status.",
  ),
  linkedPlate: z
    .string()
    .nullable()
    .describe("The controller's plate after this change was recorded."),
  gpsPosition: gpsPositionSchema.nullable(),
  occurredAt: timestampSchema.describe('When the user made the change.'),
  recordedAt: timestampSchema.describe('When the backend stored the change.'),
  isSuperseded: z
    .boolean()
    .describe(
      "True if another user had made a newer report, so the controller's status did not change.",
    ),
});
export type Change = z.infer<typeof changeSchema>;

export const changeFeedResponseSchema = z.object({
  changes: z.array(changeSchema),
  nextCursor: z.string().describe('The `cursor` for the next request.'),
});
export type ChangeFeedResponse = z.infer<typeof changeFeedResponseSchema>;
