import { ed25519 } from '@noble/curves/ed25519.js';
import {
  AccessGrant,
  decodeMessage,
  getGrantSigningInput,
  getKeyId,
  ResultCode,
  type SignedAccessGrant,
} from '@wegbaken/contracts/controller';

const SIGNATURE_LENGTH = 64;
const PUBLIC_KEY_LENGTH = 32;

export type SignatureVerifier = (
  signature: Uint8Array,
  message: Uint8Array,
  publicKey: Uint8Array,
) => boolean;

export type GrantVerification =
  { grant: AccessGrant } | { grant: null; result: ResultCode };

export interface GrantVerifier {
  verifyGrant(signedGrant: SignedAccessGrant): GrantVerification;
  verifySignature: SignatureVerifier;
  /** Moves the stored clock forward to `timeMs`. It never moves back. */
  advanceClock(timeMs: number): void;
}

/** RFC 8032 verification, which unlike the library's default rejects small-order public keys. */
const verifyStrictSignature: SignatureVerifier = (
  signature,
  message,
  publicKey,
) => ed25519.verify(signature, message, publicKey, { zip215: false });

export function createGrantVerifier(
  trustedPublicKeys: Uint8Array[],
  verifyEd25519: SignatureVerifier = verifyStrictSignature,
): GrantVerifier {
  let clockMs = 0;

  const verifySignature: SignatureVerifier = (signature, message, publicKey) =>
    signature.length === SIGNATURE_LENGTH &&
    publicKey.length === PUBLIC_KEY_LENGTH &&
    verifyEd25519(signature, message, publicKey);

  function advanceClock(timeMs: number): void {
    clockMs = Math.max(clockMs, timeMs);
  }

  function decodeTrustedGrant(
    signedGrant: SignedAccessGrant,
  ): AccessGrant | null {
    const grant = decodeMessage(AccessGrant, signedGrant.grant);
    const publicKey = trustedPublicKeys.find(
      key => getKeyId(key) === grant?.keyId,
    );
    const isTrusted =
      publicKey !== undefined &&
      verifySignature(
        signedGrant.signature,
        getGrantSigningInput(signedGrant.grant),
        publicKey,
      );
    return isTrusted ? grant : null;
  }

  function verifyGrant(signedGrant: SignedAccessGrant): GrantVerification {
    if (signedGrant.grant.length === 0) {
      return { grant: null, result: ResultCode.GRANT_REQUIRED };
    }
    const grant = decodeTrustedGrant(signedGrant);
    if (grant === null) {
      return { grant: null, result: ResultCode.GRANT_UNTRUSTED };
    }
    advanceClock(grant.issuedAtMs);
    return clockMs < grant.expiresAtMs
      ? { grant }
      : { grant: null, result: ResultCode.GRANT_EXPIRED };
  }

  return { verifyGrant, verifySignature, advanceClock };
}
