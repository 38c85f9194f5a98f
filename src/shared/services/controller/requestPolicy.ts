import { MastAction, type RequestBody } from '@wegbaken/contracts/controller';
import type { Priority } from './packetQueue';

/** Counts from the call, so it includes the time in the queue. */
export const REQUEST_TIMEOUT_MS = 5000;

interface RequestPolicy {
  priority: Priority;
  isSigned: boolean;
  /** An OK response without a valid status is malformed, and is ignored. */
  requiresStatus: boolean;
  /** The same bytes are written at this interval until the response arrives. Null writes them once. */
  repeatIntervalMs: number | null;
}

const COMMAND_POLICY: RequestPolicy = {
  priority: 'command',
  isSigned: true,
  requiresStatus: true,
  repeatIntervalMs: null,
};

const HANDSHAKE_POLICY: RequestPolicy = {
  priority: 'command',
  isSigned: false,
  requiresStatus: false,
  repeatIntervalMs: 500,
};

const DOWNLOAD_POLICY: RequestPolicy = {
  priority: 'download',
  isSigned: false,
  requiresStatus: false,
  repeatIntervalMs: 1000,
};

export function getRequestPolicy(body: RequestBody): RequestPolicy {
  switch (body.$case) {
    case 'handshake':
      return HANDSHAKE_POLICY;
    case 'authorize':
      return { ...HANDSHAKE_POLICY, isSigned: true };
    case 'getStatus':
      return { ...DOWNLOAD_POLICY, priority: 'status', requiresStatus: true };
    case 'getContent':
    case 'getCatalogue':
      return DOWNLOAD_POLICY;
    case 'moveMast':
      return body.value === MastAction.STOP
        ? { ...COMMAND_POLICY, priority: 'stop', repeatIntervalMs: 250 }
        : COMMAND_POLICY;
    default:
      return COMMAND_POLICY;
  }
}
