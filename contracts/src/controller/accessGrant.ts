import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { AccessGrant, SignedAccessGrant } from './generated/controller';

const GRANT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const GRANT_DOMAIN_LABEL = 'wegbaken-grant-v1';
const KEY_ID_LENGTH = 8;

interface AccessGrantClaims {
  userId: string;
  isAdmin: boolean;
  /** The phone's Ed25519 public key. */
  publicKey: Uint8Array;
  /** The backend's time, never a phone's: controllers advance their clocks to it. */
  issuedAtMs: number;
}

/** Identifies a backend signing key by its public key. */
export function getKeyId(publicKey: Uint8Array): string {
  return bytesToHex(sha256(publicKey).subarray(0, KEY_ID_LENGTH));
}

/** Returns the bytes that the backend's signature covers. */
export function getGrantSigningInput(grant: Uint8Array): Uint8Array {
  return concatBytes(utf8ToBytes(`${GRANT_DOMAIN_LABEL}\0`), grant);
}

/** `signingKey` is the backend's 32-byte Ed25519 private key. */
export function signAccessGrant(
  claims: AccessGrantClaims,
  signingKey: Uint8Array,
): { signedGrant: Uint8Array; expiresAtMs: number } {
  const expiresAtMs = claims.issuedAtMs + GRANT_LIFETIME_MS;
  const keyId = getKeyId(ed25519.getPublicKey(signingKey));
  const grant = AccessGrant.encode({ ...claims, keyId, expiresAtMs }).finish();
  const signature = ed25519.sign(getGrantSigningInput(grant), signingKey);
  return {
    signedGrant: SignedAccessGrant.encode({ grant, signature }).finish(),
    expiresAtMs,
  };
}
