import {
  fragmentMessage,
  MAX_MESSAGE_LENGTH,
  MIN_PACKET_LENGTH,
  Request,
  type RequestBody,
  RequestEnvelope,
} from '@wegbaken/contracts/controller';
import {
  concat,
  concatMap,
  EMPTY,
  ignoreElements,
  map,
  type Observable,
  repeat,
  timer,
} from 'rxjs';
import type { PacketQueue } from './packetQueue';
import { getRequestPolicy, REQUEST_TIMEOUT_MS } from './requestPolicy';
import { type SigningContext, signRequest } from './requestSigning';

/** The request id, the signature and their protobuf tags. */
const MAX_ENVELOPE_OVERHEAD = 75;

/** What the handshake establishes for the rest of the connection. */
export interface LinkParameters {
  maxPacketLength: number;
  lastSignedRequestId: number;
  signingContext: SigningContext;
}

interface RequestWriter {
  setLinkParameters(parameters: LinkParameters): void;
  /** Emits the request id once the request is written, then writes its repeats until unsubscribed. */
  writeRequest(body: RequestBody): Observable<number>;
}

export function isRequestTooLong(body: RequestBody): boolean {
  const { length } = Request.encode({ requestId: 0, body }).finish();
  return length + MAX_ENVELOPE_OVERHEAD > MAX_MESSAGE_LENGTH;
}

export function createRequestWriter(queue: PacketQueue): RequestWriter {
  let linkParameters: LinkParameters | null = null;
  let lastRequestId = 0;
  let lastSignedRequestId = 0;

  function encodeNextRequest(
    body: RequestBody,
    isSigned: boolean,
  ): Uint8Array[] {
    lastRequestId += 1;
    const request = Request.encode({ requestId: lastRequestId, body }).finish();
    let signature: Uint8Array = new Uint8Array(0);
    if (isSigned && linkParameters !== null) {
      signature = signRequest(request, linkParameters.signingContext);
      lastSignedRequestId = lastRequestId;
    }
    return fragmentMessage(
      RequestEnvelope.encode({ request, signature }).finish(),
      linkParameters?.maxPacketLength ?? MIN_PACKET_LENGTH,
    );
  }

  function writeRequest(body: RequestBody): Observable<number> {
    const { priority, isSigned, repeatIntervalMs } = getRequestPolicy(body);
    const job = {
      priority,
      characteristic: 'request',
      // A late Stop is still safe; any other late request is not.
      expiresAtMs:
        priority === 'stop' ? undefined : Date.now() + REQUEST_TIMEOUT_MS,
    } as const;
    let requestId = 0;
    let packets: Uint8Array[] = [];

    function createPackets(): Uint8Array[] {
      packets = encodeNextRequest(body, isSigned);
      requestId = lastRequestId;
      return packets;
    }

    function writeRepeat(): Observable<void> {
      // The controller ignores a signed request once it has accepted a newer one.
      const isObsolete = isSigned && requestId < lastSignedRequestId;
      return isObsolete
        ? EMPTY
        : queue.enqueueJob({ ...job, createPackets: () => packets });
    }

    return concat(
      queue.enqueueJob({ ...job, createPackets }).pipe(map(() => requestId)),
      repeatIntervalMs === null
        ? EMPTY
        : timer(repeatIntervalMs).pipe(
            concatMap(writeRepeat),
            repeat(),
            ignoreElements(),
          ),
    );
  }

  return {
    writeRequest,
    setLinkParameters(parameters) {
      linkParameters = parameters;
      // The phone's OS can keep a link open across a reconnect, and the controller then keeps its used ids.
      lastRequestId = Math.max(lastRequestId, parameters.lastSignedRequestId);
    },
  };
}
