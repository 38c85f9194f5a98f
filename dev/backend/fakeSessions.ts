import {
  SESSION_LIFETIME_MS,
  type SessionResponse,
  type SignInRequest,
} from '@wegbaken/contracts/api';
import { v4 as uuidV4, v5 as uuidV5 } from 'uuid';
import testAccounts from '../testAccounts.json';
import { FakeRefusal } from './fakeRefusal';

export type FakeUser = Pick<SessionResponse, 'userId' | 'email' | 'isAdmin'>;

export interface FakeSessions {
  signIn(request: SignInRequest): SessionResponse;
  authenticateUser(idToken: string): FakeUser;
  refreshSession(idToken: string): SessionResponse;
  revokeSession(idToken: string): void;
  revokeAllSessions(): void;
}

function toUser({ email, isAdmin }: (typeof testAccounts)[number]): FakeUser {
  return { userId: uuidV5(`mailto:${email}`, uuidV5.URL), email, isAdmin };
}

/**
 * A token starts with its userId, so that a new instance accepts the cached
 * session of a reloaded preview page.
 */
export function createFakeSessions(): FakeSessions {
  const users = testAccounts.map(toUser);
  const expiresAtMsByToken = new Map<string, number>();
  let unknownTokenExpiresAtMs = Infinity;

  function extendSession(user: FakeUser, idToken: string): SessionResponse {
    const expiresAtMs = Date.now() + SESSION_LIFETIME_MS;
    expiresAtMsByToken.set(idToken, expiresAtMs);
    return { ...user, idToken, expiresAt: new Date(expiresAtMs).toISOString() };
  }

  function authenticateUser(idToken: string): FakeUser {
    const user = users.find(({ userId }) => idToken.startsWith(`${userId}.`));
    const expiresAtMs =
      expiresAtMsByToken.get(idToken) ?? unknownTokenExpiresAtMs;
    if (!user || expiresAtMs <= Date.now()) {
      throw new FakeRefusal('UNAUTHENTICATED');
    }
    return user;
  }

  return {
    authenticateUser,
    signIn(request) {
      const account = testAccounts.find(
        ({ email, password }) =>
          email === request.email && password === request.password,
      );
      if (!account) {
        throw new FakeRefusal('INVALID_CREDENTIALS');
      }
      const user = toUser(account);
      return extendSession(user, `${user.userId}.${uuidV4()}`);
    },
    refreshSession: idToken =>
      extendSession(authenticateUser(idToken), idToken),
    revokeSession(idToken) {
      expiresAtMsByToken.set(idToken, 0);
    },
    revokeAllSessions() {
      expiresAtMsByToken.clear();
      unknownTokenExpiresAtMs = 0;
    },
  };
}
