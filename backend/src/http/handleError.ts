import {
  HTTP_STATUS_BY_REASON_CODE,
  type Refusal,
} from '@wegbaken/contracts/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RefusalError } from '../utils/refusalError';
import { MAX_BODY_BYTES } from './jsonBody';

function toRefusalError(error: FastifyError | RefusalError): RefusalError {
  if (error instanceof RefusalError) {
    return error;
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new RefusalError(
      'PAYLOAD_TOO_LARGE',
      `The body exceeds ${MAX_BODY_BYTES} bytes`,
    );
  }
  return statusCode < 500
    ? new RefusalError('INVALID_REQUEST', error.message)
    : new RefusalError('INTERNAL_ERROR', 'Internal server error');
}

export function handleError(
  error: FastifyError | RefusalError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { reasonCode, message, retryAfterMs } = toRefusalError(error);
  const status = HTTP_STATUS_BY_REASON_CODE[reasonCode];
  if (status >= 500) {
    request.log.error({ err: error, reasonCode }, 'request failed');
  } else {
    request.log.info({ reasonCode }, 'request refused');
  }
  if (status === 401) {
    reply.header('WWW-Authenticate', 'Bearer');
  }
  if (retryAfterMs !== undefined) {
    reply.header('Retry-After', Math.ceil(retryAfterMs / 1000));
  }
  reply.status(status).send({ reasonCode, message } satisfies Refusal);
}
