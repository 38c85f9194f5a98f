import {
  sessionResponseSchema,
  timestampSchema,
} from '@wegbaken/contracts/api';
import type { z } from 'zod';

export const userSessionSchema = sessionResponseSchema.extend({
  lastOnlineAt: timestampSchema,
});
export type UserSession = z.infer<typeof userSessionSchema>;

/** What a phone needs to command a controller. */
export interface ControllerCredentials {
  /** An encoded `SignedAccessGrant` message. */
  signedGrant: Uint8Array;
  /** The Ed25519 private key whose public key the grant names. */
  privateKey: Uint8Array;
}
