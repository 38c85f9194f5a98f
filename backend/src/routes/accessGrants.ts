import {
  accessGrantRequestSchema,
  accessGrantResponseSchema,
} from '@wegbaken/contracts/api';
import { signAccessGrant } from '@wegbaken/contracts/controller';
import { requireSession } from '../http/authentication';
import { describeRefusals, SESSION_SECURITY } from '../http/openApi';
import type { RoutePlugin } from './routePlugin';

export const accessGrantRoutes: RoutePlugin = async (
  app,
  { database, grantSigningKey },
) => {
  app.post(
    '/access-grants',
    {
      onRequest: requireSession(database),
      schema: {
        operationId: 'createAccessGrant',
        summary: "Authorize a phone's key to command the fleet's controllers",
        tags: ['Sessions'],
        security: SESSION_SECURITY,
        body: accessGrantRequestSchema,
        response: {
          200: accessGrantResponseSchema.describe(
            'An encoded SignedAccessGrant that lasts 7 days.',
          ),
          ...describeRefusals(
            'INVALID_REQUEST',
            'PAYLOAD_TOO_LARGE',
            'UNAUTHENTICATED',
          ),
        },
      },
    },
    async ({ body, session }) => {
      const { signedGrant, expiresAtMs } = signAccessGrant(
        {
          userId: session.userId,
          isAdmin: session.isAdmin,
          publicKey: Buffer.from(body.publicKey, 'base64'),
          issuedAtMs: Date.now(),
        },
        grantSigningKey,
      );
      return {
        signedGrant: Buffer.from(signedGrant).toString('base64'),
        expiresAt: new Date(expiresAtMs).toISOString(),
      };
    },
  );
};
