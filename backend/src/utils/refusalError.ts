import type { ApiReasonCode } from '@wegbaken/contracts/api';

interface RefusalOptions extends ErrorOptions {
  retryAfterMs?: number;
}

/** An error that the caller receives as `{reasonCode, message}`. */
export class RefusalError extends Error {
  readonly reasonCode: ApiReasonCode;
  readonly retryAfterMs: number | undefined;

  constructor(
    reasonCode: ApiReasonCode,
    message: string,
    options: RefusalOptions = {},
  ) {
    super(message, options);
    this.name = 'RefusalError';
    this.reasonCode = reasonCode;
    this.retryAfterMs = options.retryAfterMs;
  }
}
