import { ed25519 } from '@noble/curves/ed25519.js';
import { signAccessGrant } from '@wegbaken/contracts/controller';
import type { ControllerCredentials } from '../../src/shared/types/session';
import { DEV_GRANT_SIGNING_KEY } from './signingKeys';

interface DevCredentialsOptions {
  isAdmin?: boolean;
  issuedAtMs?: number;
  signingKey?: Uint8Array;
}

/** Returns a new phone key and its grant, for connecting without a backend. */
export function createDevCredentials({
  isAdmin = false,
  issuedAtMs = Date.now(),
  signingKey = DEV_GRANT_SIGNING_KEY,
}: DevCredentialsOptions = {}): ControllerCredentials {
  const { secretKey, publicKey } = ed25519.keygen();
  const userId = '00000000-0000-4000-8000-000000000000';
  const { signedGrant } = signAccessGrant(
    { userId, isAdmin, publicKey, issuedAtMs },
    signingKey,
  );
  return { signedGrant, privateKey: secretKey };
}
