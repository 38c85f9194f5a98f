import {
  accessGrantResponseSchema,
  changeResponseSchema,
  controllerRecordSchema,
  sessionResponseSchema,
} from '@wegbaken/contracts/api';
import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import { z } from 'zod';
import type { BackendClient, BackendOutcome } from '../../types/backendClient';
import { type ExpectedResponse, parseResponse } from './parseResponse';

const SIGN_IN_TIMEOUT_MS = 10_000;
const REQUEST_TIMEOUT_MS = 5_000;

interface BackendClientOptions {
  /** The backend's origin, without `/api`. */
  baseUrl: string;
  adapter?: AxiosAdapter;
}

interface BackendRequest<Body> {
  method: 'get' | 'post' | 'put' | 'delete';
  url: string;
  idToken?: string;
  data?: object;
  timeoutMs?: number;
  expected: ExpectedResponse<Body>;
}

function sendRequest<Body>(
  httpClient: AxiosInstance,
  request: BackendRequest<Body>,
): Promise<BackendOutcome<Body>> {
  const {
    idToken,
    expected,
    timeoutMs = REQUEST_TIMEOUT_MS,
    ...config
  } = request;
  const abortController = new AbortController();

  return new Promise(resolve => {
    // axios leaves its own `timeout` option to the adapter, which may ignore it.
    const timer = setTimeout(() => {
      resolve({ result: 'unavailable', cause: 'timeout' });
      abortController.abort();
    }, timeoutMs);

    httpClient
      .request({
        ...config,
        headers: idToken ? { Authorization: `Bearer ${idToken}` } : {},
        signal: abortController.signal,
      })
      .finally(() => clearTimeout(timer))
      .then(
        response => resolve(parseResponse(response, expected)),
        () => resolve({ result: 'unavailable', cause: 'network' }),
      );
  });
}

function getControllerUrl(controllerId: string): string {
  return `/api/controllers/${encodeURIComponent(controllerId)}`;
}

export function createBackendClient({
  baseUrl,
  adapter,
}: BackendClientOptions): BackendClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    adapter,
    maxRedirects: 0,
    validateStatus: () => true,
  });

  return {
    signIn: data =>
      sendRequest(httpClient, {
        method: 'post',
        url: '/api/sessions',
        data,
        timeoutMs: SIGN_IN_TIMEOUT_MS,
        expected: { status: 200, bodySchema: sessionResponseSchema },
      }),
    refreshSession: idToken =>
      sendRequest(httpClient, {
        method: 'post',
        url: '/api/sessions/refresh',
        idToken,
        expected: { status: 200, bodySchema: sessionResponseSchema },
      }),
    revokeSession: idToken =>
      sendRequest(httpClient, {
        method: 'delete',
        url: '/api/sessions/current',
        idToken,
        expected: { status: 204, bodySchema: z.literal('').nullish() },
      }),
    createAccessGrant: (idToken, data) =>
      sendRequest(httpClient, {
        method: 'post',
        url: '/api/access-grants',
        idToken,
        data,
        expected: { status: 200, bodySchema: accessGrantResponseSchema },
      }),
    getController: (idToken, controllerId) =>
      sendRequest(httpClient, {
        method: 'get',
        url: getControllerUrl(controllerId),
        idToken,
        expected: { status: 200, bodySchema: controllerRecordSchema },
      }),
    putIncidentStatus: (idToken, controllerId, data) =>
      sendRequest(httpClient, {
        method: 'put',
        url: `${getControllerUrl(controllerId)}/incident-status`,
        idToken,
        data,
        expected: { status: 200, bodySchema: changeResponseSchema },
      }),
    putPlate: (idToken, controllerId, data) =>
      sendRequest(httpClient, {
        method: 'put',
        url: `${getControllerUrl(controllerId)}/plate`,
        idToken,
        data,
        expected: { status: 200, bodySchema: changeResponseSchema },
      }),
  };
}
