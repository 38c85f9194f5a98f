import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Request } from './generated/controller';

const REQUEST_DOMAIN_LABEL = 'wegbaken-request-v1';

export type RequestBody = NonNullable<Request['body']>;

/** Binds a signature to one connection with one controller. */
export interface SignatureScope {
  serialNumber: string;
  nonce: Uint8Array;
}

/** Returns the bytes that the phone's signature covers. */
export function getRequestSigningInput(
  { serialNumber, nonce }: SignatureScope,
  request: Uint8Array,
): Uint8Array {
  return concatBytes(
    utf8ToBytes(`${REQUEST_DOMAIN_LABEL}\0${serialNumber}\0`),
    nonce,
    request,
  );
}
