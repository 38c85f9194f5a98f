import { refusalSchema } from '@wegbaken/contracts/api';
import type { AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import type { BackendOutcome } from '../../types/backendClient';

export interface ExpectedResponse<Body> {
  status: number;
  bodySchema: ZodType<Body>;
}

function isRefusalStatus({ status, config }: AxiosResponse): boolean {
  // Only a read can miss a record. A 404 for a write means that the route is
  // missing, which an operator can repair, so it must not discard a report.
  return status === 404
    ? config.method === 'get'
    : status >= 400 && status < 500;
}

/**
 * A proxy or a captive portal can answer with any status, so a response is
 * final only if its body also matches the backend's schema.
 */
export function parseResponse<Body>(
  response: AxiosResponse<unknown>,
  expected: ExpectedResponse<Body>,
): BackendOutcome<Body> {
  if (response.status === expected.status) {
    const body = expected.bodySchema.safeParse(response.data);
    return body.success
      ? { result: 'ok', body: body.data }
      : { result: 'unavailable', cause: 'server' };
  }
  if (response.status === 429) {
    return { result: 'unavailable', cause: 'rateLimit' };
  }
  const refusal = refusalSchema.safeParse(response.data);
  if (!refusal.success || !isRefusalStatus(response)) {
    return { result: 'unavailable', cause: 'server' };
  }
  const { reasonCode } = refusal.data;
  return reasonCode === 'UNAUTHENTICATED'
    ? { result: 'unauthenticated' }
    : { result: 'refused', reasonCode };
}
