import { ResultCode } from '@wegbaken/contracts/controller';
import type { CommandOutcome } from '../../types/command';

const CONTROLLER_REASON_CODES = [
  'INVALID_REQUEST',
  'BUSY',
  'PARKING_BRAKE_OFF',
  'MAST_FAULT',
  'MAST_INTERLOCKED',
  'SIZE_MISMATCH',
  'HASH_MISMATCH',
  'INVALID_CONTENT',
  'SUPERSEDED',
  'GRANT_REQUIRED',
  'GRANT_EXPIRED',
  'GRANT_UNTRUSTED',
  'INVALID_SIGNATURE',
  'ADMIN_REQUIRED',
] as const;

/** The controller's codes, then those that only the client returns. */
export const REASON_CODES = [
  ...CONTROLLER_REASON_CODES,
  'CANCELLED',
  'LINK_LOST',
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];

/** A code N from newer firmware becomes `CODE_N`. */
export function getReasonCode(resultCode: ResultCode): string {
  return (
    CONTROLLER_REASON_CODES.find(code => ResultCode[code] === resultCode) ??
    `CODE_${resultCode}`
  );
}

export function createRefusal(reasonCode: ReasonCode): CommandOutcome {
  return { result: 'refused', reasonCode };
}
