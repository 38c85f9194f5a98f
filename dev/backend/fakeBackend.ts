import {
  type ApiReasonCode,
  type Change,
  HTTP_STATUS_BY_REASON_CODE,
} from '@wegbaken/contracts/api';
import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';
import { createFakeHistory } from './fakeHistory';
import { FakeRefusal } from './fakeRefusal';
import { type FakeRequest, handleRequest } from './fakeRoutes';
import { createFakeSessions } from './fakeSessions';

export type BackendMode =
  | 'accept'
  /** Refuses sign-in and both PUT routes. Existing sessions stay valid. */
  | 'refuse'
  /** Neither applies nor answers a request. */
  | 'silent'
  | 'offline'
  | 'serverError'
  | 'rateLimit'
  | 'captivePortal'
  /** Applies a request and never answers it. */
  | 'dropResponse';

export interface FakeBackend {
  adapter: AxiosAdapter;
  setMode(mode: BackendMode): void;
  /** The change feed, oldest first. */
  getChanges(): Change[];
  revokeAllSessions(): void;
}

interface FakeResponse {
  status: number;
  data: string;
}

const CONTROLLER_PATH_PATTERN = /^\/api\/controllers\/([^/]*)/;
const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Guest Wi-Fi</title>';
const REFUSE_MODE_REASON_CODES: Partial<Record<string, ApiReasonCode>> = {
  'POST /api/sessions': 'INVALID_CREDENTIALS',
  'PUT /api/controllers/:controllerId/incident-status': 'INVALID_REQUEST',
  'PUT /api/controllers/:controllerId/plate': 'ADMIN_REQUIRED',
};

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const { method = 'get', url = '', headers, data } = config;
  const path = url.replace(
    CONTROLLER_PATH_PATTERN,
    '/api/controllers/:controllerId',
  );
  return {
    route: `${method.toUpperCase()} ${path}`,
    controllerId: CONTROLLER_PATH_PATTERN.exec(url)?.[1],
    idToken: String(headers.Authorization ?? '').replace('Bearer ', ''),
    body: data ? JSON.parse(data) : undefined,
  };
}

function toRefusalResponse({ reasonCode, message }: FakeRefusal): FakeResponse {
  return {
    status: HTTP_STATUS_BY_REASON_CODE[reasonCode],
    data: JSON.stringify({ reasonCode, message }),
  };
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

export function createFakeBackend(): FakeBackend {
  const sessions = createFakeSessions();
  const history = createFakeHistory();
  let mode: BackendMode = 'accept';

  function applyRequest(request: FakeRequest): FakeResponse {
    try {
      const body = handleRequest(request, sessions, history);
      return body
        ? { status: 200, data: JSON.stringify(body) }
        : { status: 204, data: '' };
    } catch (error) {
      if (error instanceof FakeRefusal) {
        return toRefusalResponse(error);
      }
      throw error;
    }
  }

  async function getResponse(request: FakeRequest): Promise<FakeResponse> {
    switch (mode) {
      case 'accept':
        return applyRequest(request);
      case 'refuse': {
        const reasonCode = REFUSE_MODE_REASON_CODES[request.route];
        return reasonCode
          ? toRefusalResponse(new FakeRefusal(reasonCode))
          : applyRequest(request);
      }
      case 'silent':
        return waitForever();
      case 'offline':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      case 'serverError':
        return toRefusalResponse(new FakeRefusal('UNAVAILABLE'));
      case 'rateLimit':
        return toRefusalResponse(new FakeRefusal('RATE_LIMITED'));
      case 'captivePortal':
        return { status: 200, data: CAPTIVE_PORTAL_PAGE };
      case 'dropResponse':
        applyRequest(request);
        return waitForever();
    }
  }

  return {
    async adapter(config) {
      const response = await getResponse(parseRequest(config));
      return { ...response, statusText: '', headers: {}, config };
    },
    setMode(newMode) {
      mode = newMode;
    },
    getChanges: history.getChanges,
    revokeAllSessions: sessions.revokeAllSessions,
  };
}
