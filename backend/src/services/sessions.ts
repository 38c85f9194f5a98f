import {
  SESSION_LIFETIME_MS,
  type SessionResponse,
  type SignInRequest,
} from '@wegbaken/contracts/api';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { RefusalError } from '../utils/refusalError';
import { generateToken, hashToken } from '../utils/tokens';
import { verifyPassword } from './passwords';
import { type User, USER_COLUMNS } from './users';

// Replicas share the database's clock, not each other's.
const NOW = sql<Date>`now()`;
const NEW_EXPIRY = sql<Date>`now() + ${SESSION_LIFETIME_MS} * interval '1 ms'`;

export interface Session extends User {
  idToken: string;
}

function createCredentialsError(): RefusalError {
  return new RefusalError(
    'INVALID_CREDENTIALS',
    'email and password do not match an enabled user',
  );
}

function createTokenError(): RefusalError {
  return new RefusalError(
    'UNAUTHENTICATED',
    'The bearer idToken is unknown, expired or revoked',
  );
}

export async function createSession(
  database: Database,
  { email, password }: SignInRequest,
): Promise<SessionResponse> {
  const enabledUserQuery = database
    .selectFrom('users')
    .where('email', '=', email)
    .where('is_disabled', '=', false);
  const account = await enabledUserQuery
    .select([...USER_COLUMNS, 'password_hash as passwordHash'])
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(
    password,
    account?.passwordHash,
  );
  if (!account || !isPasswordCorrect) {
    throw createCredentialsError();
  }

  const { passwordHash, ...user } = account;
  await database
    .deleteFrom('sessions')
    .where('user_id', '=', user.userId)
    .where('expires_at', '<=', NOW)
    .execute();

  // The user is read again under a lock, so that no session outlives a password
  // reset or a disabling that commits during the verification above.
  const idToken = generateToken();
  const { expiresAt } = await database
    .insertInto('sessions')
    .columns(['user_id', 'token_hash', 'expires_at'])
    .expression(
      enabledUserQuery
        .where('password_hash', '=', passwordHash)
        .select([
          'id',
          sql.val(hashToken(idToken)).as('token_hash'),
          NEW_EXPIRY.as('expires_at'),
        ])
        .forShare(),
    )
    .returning('expires_at as expiresAt')
    .executeTakeFirstOrThrow(() => createCredentialsError());
  return { ...user, idToken, expiresAt: expiresAt.toISOString() };
}

export async function authenticateSession(
  database: Database,
  idToken: string,
): Promise<Session> {
  const user = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(USER_COLUMNS)
    .where('token_hash', '=', hashToken(idToken))
    .where('expires_at', '>', NOW)
    .where('is_disabled', '=', false)
    .executeTakeFirstOrThrow(() => createTokenError());
  return { ...user, idToken };
}

export async function refreshSession(
  database: Database,
  session: Session,
): Promise<SessionResponse> {
  const { expiresAt } = await database
    .updateTable('sessions')
    .set({ expires_at: NEW_EXPIRY })
    .where('token_hash', '=', hashToken(session.idToken))
    .returning('expires_at as expiresAt')
    .executeTakeFirstOrThrow(() => createTokenError());
  return { ...session, expiresAt: expiresAt.toISOString() };
}

export async function revokeSession(
  database: Database,
  session: Session,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('token_hash', '=', hashToken(session.idToken))
    .execute();
}
