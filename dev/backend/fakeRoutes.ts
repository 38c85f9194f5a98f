import {
  accessGrantRequestSchema,
  type AccessGrantResponse,
  controllerIdSchema,
  incidentStatusRequestSchema,
  plateRequestSchema,
  signInRequestSchema,
} from '@wegbaken/contracts/api';
import { signAccessGrant } from '@wegbaken/contracts/controller';
import type { ZodType } from 'zod';
import { decodeBase64, encodeBase64 } from '../../src/shared/utils/base64';
import { DEV_GRANT_SIGNING_KEY } from '../controller/signingKeys';
import type { FakeHistory } from './fakeHistory';
import { FakeRefusal } from './fakeRefusal';
import type { FakeSessions, FakeUser } from './fakeSessions';

export interface FakeRequest {
  /** Method and path pattern, such as `GET /api/controllers/:controllerId`. */
  route: string;
  controllerId: string | undefined;
  idToken: string;
  body: unknown;
}

function parseInput<Input>(schema: ZodType<Input>, input: unknown): Input {
  const parsedInput = schema.safeParse(input);
  if (!parsedInput.success) {
    throw new FakeRefusal('INVALID_REQUEST');
  }
  return parsedInput.data;
}

function parseOwnChange<Body extends { userId: string }>(
  schema: ZodType<Body>,
  body: unknown,
  user: FakeUser,
): Body {
  const change = parseInput(schema, body);
  if (change.userId !== user.userId) {
    throw new FakeRefusal('USER_MISMATCH');
  }
  return change;
}

function createAccessGrant(
  { userId, isAdmin }: FakeUser,
  body: unknown,
): AccessGrantResponse {
  const { publicKey } = parseInput(accessGrantRequestSchema, body);
  const { signedGrant, expiresAtMs } = signAccessGrant(
    {
      userId,
      isAdmin,
      publicKey: decodeBase64(publicKey),
      issuedAtMs: Date.now(),
    },
    DEV_GRANT_SIGNING_KEY,
  );
  return {
    signedGrant: encodeBase64(signedGrant),
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}

/** Returns the response body, or null for a response without one. */
export function handleRequest(
  { route, controllerId, idToken, body }: FakeRequest,
  sessions: FakeSessions,
  history: FakeHistory,
): object | null {
  if (route === 'POST /api/sessions') {
    return sessions.signIn(parseInput(signInRequestSchema, body));
  }
  const user = sessions.authenticateUser(idToken);
  switch (route) {
    case 'POST /api/sessions/refresh':
      return sessions.refreshSession(idToken);
    case 'DELETE /api/sessions/current':
      sessions.revokeSession(idToken);
      return null;
    case 'POST /api/access-grants':
      return createAccessGrant(user, body);
    case 'GET /api/controllers/:controllerId':
      return history.getController(
        parseInput(controllerIdSchema, controllerId),
      );
    case 'PUT /api/controllers/:controllerId/incident-status':
      return history.recordIncidentStatus(
        parseInput(controllerIdSchema, controllerId),
        parseOwnChange(incidentStatusRequestSchema, body, user),
      );
    case 'PUT /api/controllers/:controllerId/plate':
      if (!user.isAdmin) {
        throw new FakeRefusal('ADMIN_REQUIRED');
      }
      return history.recordPlate(
        parseInput(controllerIdSchema, controllerId),
        parseOwnChange(plateRequestSchema, body, user),
      );
    default:
      throw new FakeRefusal('NOT_FOUND');
  }
}
