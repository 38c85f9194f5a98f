type HandshakeErrorCode =
  | 'noResponse'
  | 'unsupportedVersion'
  | 'unsupportedDisplaySize'
  | 'invalidResponse'
  | 'accessRefused';

export class HandshakeError extends Error {
  readonly code: HandshakeErrorCode;
  /** The reason for `accessRefused`; null for every other code. */
  readonly reasonCode: string | null;

  constructor(code: HandshakeErrorCode, reasonCode: string | null = null) {
    super(`Handshake failed with code ${code} and reasonCode ${reasonCode}`);
    this.name = 'HandshakeError';
    this.code = code;
    this.reasonCode = reasonCode;
  }
}
