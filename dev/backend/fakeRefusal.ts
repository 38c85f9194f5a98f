import type { ApiReasonCode } from '@wegbaken/contracts/api';

/** Thrown by a fake route; the adapter turns it into the HTTP response. */
export class FakeRefusal extends Error {
  readonly reasonCode: ApiReasonCode;

  constructor(reasonCode: ApiReasonCode) {
    super(`The fake backend refused the request with ${reasonCode}`);
    this.reasonCode = reasonCode;
  }
}
