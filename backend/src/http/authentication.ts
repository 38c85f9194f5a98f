import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/schema';
import { authenticateApiKey } from '../services/apiKeys';
import { authenticateSession, type Session } from '../services/sessions';
import { RefusalError } from '../utils/refusalError';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on routes with the `requireSession` hook. */
    session: Session;
  }
}

type RequestHook = (request: FastifyRequest) => Promise<void>;

function getBearerToken(request: FastifyRequest): string {
  const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  if (!match) {
    throw new RefusalError(
      'UNAUTHENTICATED',
      'The Authorization header must be "Bearer <token>"',
    );
  }
  return match[1];
}

export function requireSession(database: Database): RequestHook {
  return async request => {
    request.session = await authenticateSession(
      database,
      getBearerToken(request),
    );
  };
}

export function requireApiKey(database: Database): RequestHook {
  return async request => authenticateApiKey(database, getBearerToken(request));
}

export async function requireAdmin(request: FastifyRequest): Promise<void> {
  if (!request.session.isAdmin) {
    throw new RefusalError(
      'ADMIN_REQUIRED',
      'This route requires a user with isAdmin',
    );
  }
}

export function assertSessionUser(session: Session, userId: string): void {
  if (userId !== session.userId) {
    throw new RefusalError(
      'USER_MISMATCH',
      `userId ${userId} is not the user of the idToken`,
    );
  }
}
