import {
  sessionResponseSchema,
  signInRequestSchema,
} from '@wegbaken/contracts/api';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireSession } from '../http/authentication';
import { describeRefusals, SESSION_SECURITY } from '../http/openApi';
import {
  createSession,
  refreshSession,
  revokeSession,
} from '../services/sessions';
import type { RoutePlugin } from './routePlugin';

async function warnAboutUntrustedProxy(request: FastifyRequest): Promise<void> {
  // `ips` holds the socket's address, then those that trusted proxies forwarded.
  if (request.headers['x-forwarded-for'] && request.ips?.length === 1) {
    request.log.warn(
      `X-Forwarded-For is ignored because ${request.ip} is not in TRUSTED_PROXIES`,
    );
  }
}

export const sessionRoutes: RoutePlugin = async (
  app,
  { database, signInLimiter },
) => {
  app.post(
    '/sessions',
    {
      onRequest: warnAboutUntrustedProxy,
      schema: {
        operationId: 'signIn',
        summary: 'Sign in with e-mail and password',
        tags: ['Sessions'],
        body: signInRequestSchema,
        response: {
          200: sessionResponseSchema.describe('A session that lasts 7 days.'),
          ...describeRefusals(
            'INVALID_REQUEST',
            'PAYLOAD_TOO_LARGE',
            'INVALID_CREDENTIALS',
            'RATE_LIMITED',
          ),
        },
      },
    },
    ({ body, ip }) =>
      signInLimiter.runAttempt({ email: body.email, clientAddress: ip }, () =>
        createSession(database, body),
      ),
  );

  app.post(
    '/sessions/refresh',
    {
      onRequest: requireSession(database),
      schema: {
        operationId: 'refreshSession',
        summary: 'Extend the session to 7 days from now',
        tags: ['Sessions'],
        security: SESSION_SECURITY,
        response: {
          200: sessionResponseSchema.describe(
            'The same idToken, with its new expiry and the current isAdmin.',
          ),
          ...describeRefusals('UNAUTHENTICATED'),
        },
      },
    },
    request => refreshSession(database, request.session),
  );

  app.delete(
    '/sessions/current',
    {
      onRequest: requireSession(database),
      schema: {
        operationId: 'revokeSession',
        summary: 'Sign out',
        tags: ['Sessions'],
        security: SESSION_SECURITY,
        response: {
          204: z.null().describe('The idToken is revoked.'),
          ...describeRefusals('UNAUTHENTICATED'),
        },
      },
    },
    async (request, reply) => {
      await revokeSession(database, request.session);
      return reply.status(204).send(null);
    },
  );
};
