import { equalBytes } from '@noble/curves/utils.js';
import {
  type AccessGrant,
  getRequestSigningInput,
  type RequestBody,
  type RequestEnvelope,
  ResultCode,
} from '@wegbaken/contracts/controller';
import type { FirmwareContext } from './firmwareContext';
import type { GrantVerification } from './grantVerifier';

/** One connection's nonce, grant and replay protection. */
interface RequestAuthorizer {
  nonce: Uint8Array;
  getGrant(): AccessGrant | null;
  getLastRequestId(): number;
  /** Whether `envelope` repeats the last accepted request byte for byte. */
  isRepeat(envelope: RequestEnvelope): boolean;
  /** Checks grant and signature. Only OK consumes `requestId` and, for `authorize`, stores the grant. */
  authorizeRequest(
    envelope: RequestEnvelope,
    requestId: number,
    body: RequestBody,
  ): ResultCode;
}

export function createRequestAuthorizer({
  properties: { serialNumber },
  verifier,
  createNonce,
}: FirmwareContext): RequestAuthorizer {
  const nonce = createNonce();
  let grant: AccessGrant | null = null;
  let lastRequestId = 0;
  let lastEnvelope: RequestEnvelope | null = null;

  function findGrant(body: RequestBody): GrantVerification {
    if (body.$case === 'authorize') {
      return verifier.verifyGrant(body.value);
    }
    return grant === null
      ? { grant, result: ResultCode.GRANT_REQUIRED }
      : { grant };
  }

  return {
    nonce,
    getGrant: () => grant,
    getLastRequestId: () => lastRequestId,
    isRepeat: ({ request, signature }) =>
      lastEnvelope !== null &&
      equalBytes(request, lastEnvelope.request) &&
      equalBytes(signature, lastEnvelope.signature),
    authorizeRequest(envelope, requestId, body) {
      const verification = findGrant(body);
      if (verification.grant === null) {
        return verification.result;
      }
      const isSignatureValid = verifier.verifySignature(
        envelope.signature,
        getRequestSigningInput({ serialNumber, nonce }, envelope.request),
        verification.grant.publicKey,
      );
      if (!isSignatureValid) {
        return ResultCode.INVALID_SIGNATURE;
      }
      grant = verification.grant;
      lastRequestId = requestId;
      lastEnvelope = envelope;
      return ResultCode.OK;
    },
  };
}
