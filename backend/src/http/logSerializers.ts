import type { FastifyLoggerOptions } from 'fastify';
import { describeError } from '../utils/describeError';

/** Logs only these fields: headers, query strings, bodies and pg's error properties can hold secrets. */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: request => ({
    method: request.method,
    url: request.url.split('?')[0],
    remoteAddress: request.ip,
  }),
  err: error => ({
    type: error.name,
    message: describeError(error),
    stack: error.stack ?? '',
  }),
};
