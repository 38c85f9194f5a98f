import { ed25519 } from '@noble/curves/ed25519.js';
import {
  getRequestSigningInput,
  type SignatureScope,
} from '@wegbaken/contracts/controller';

export interface SigningContext extends SignatureScope {
  privateKey: Uint8Array;
}

export function signRequest(
  request: Uint8Array,
  context: SigningContext,
): Uint8Array {
  return ed25519.sign(
    getRequestSigningInput(context, request),
    context.privateKey,
  );
}

/** The first signature builds the curve's lookup table, which no command should wait for. */
export function warmUpSigning(privateKey: Uint8Array): void {
  ed25519.sign(new Uint8Array(0), privateKey);
}
