import type { FastifyInstance } from 'fastify';
import { RefusalError } from '../utils/refusalError';

export const MAX_BODY_BYTES = 16 * 1024;

const UTF8_DECODER = new TextDecoder('utf-8', { fatal: true });

async function parseJsonBody(
  _request: unknown,
  body: Buffer,
): Promise<unknown> {
  try {
    return body.length === 0
      ? undefined
      : JSON.parse(UTF8_DECODER.decode(body));
  } catch (cause) {
    // The cause quotes the body, which can hold a password, so it is neither sent nor logged.
    throw new RefusalError(
      'INVALID_REQUEST',
      'The body must be valid JSON in UTF-8',
      { cause },
    );
  }
}

/**
 * Reads every body as JSON. HTTP clients attach a default Content-Type to a
 * request without a body, which Fastify's own parsers refuse.
 */
export function registerJsonBodyParser(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MAX_BODY_BYTES },
    parseJsonBody,
  );
}
