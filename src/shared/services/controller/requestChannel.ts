import {
  type ContentInfo,
  createReassembler,
  decodeMessage,
  type RequestBody,
  Response,
  ResultCode,
} from '@wegbaken/contracts/controller';
import {
  EMPTY,
  filter,
  firstValueFrom,
  map,
  merge,
  mergeMap,
  type Observable,
  of,
  ReplaySubject,
  Subject,
  timeout,
} from 'rxjs';
import type { CommandOutcome } from '../../types/command';
import type { PacketQueue } from './packetQueue';
import { createRefusal, getReasonCode } from './reasonCodes';
import { getRequestPolicy, REQUEST_TIMEOUT_MS } from './requestPolicy';
import {
  createRequestWriter,
  isRequestTooLong,
  type LinkParameters,
} from './requestWriter';
import { type DecodedStatus, decodeStatus } from './statusDecoding';

const TIMEOUT_OUTCOME: CommandOutcome = { result: 'timeout' };

export interface DecodedResponse extends Omit<Response, 'status'> {
  /** Null when the response has no status, or an invalid one. */
  status: DecodedStatus | null;
}

interface RequestResult {
  outcome: CommandOutcome;
  /** Absent when the request ended without a response of its own. */
  response?: DecodedResponse;
}

export interface RequestOptions {
  /** Ends the request with the emitted outcome. */
  abort$?: Observable<CommandOutcome>;
  /** Ends the request as CANCELLED, unless it has been written and so may have run. */
  discard$?: Observable<unknown>;
  /** Runs from the write until the request ends. Each emission is progress, and restarts the timeout. */
  transferData?(
    requestId: number,
    responses$: Observable<DecodedResponse>,
  ): Observable<unknown>;
}

/** Matches responses to requests, and tracks the status that they carry. */
export interface RequestChannel {
  status$: Observable<DecodedStatus>;
  setLinkParameters(parameters: LinkParameters): void;
  receivePacket(packet: Uint8Array): void;
  sendRequest(
    body: RequestBody,
    options?: RequestOptions,
  ): Promise<RequestResult>;
  /** Ends every pending and later request. */
  close(): void;
}

/** Returns null when `response` does not end the request with `body`. */
function getFinalResult(
  body: RequestBody,
  response: DecodedResponse,
): RequestResult | null {
  if (response.result === ResultCode.UNSPECIFIED) {
    return null;
  }
  if (response.result !== ResultCode.OK) {
    const reasonCode = getReasonCode(response.result);
    return { outcome: { result: 'refused', reasonCode }, response };
  }
  const isMalformed =
    getRequestPolicy(body).requiresStatus && response.status === null;
  return isMalformed ? null : { outcome: { result: 'ok' }, response };
}

export function createRequestChannel(queue: PacketQueue): RequestChannel {
  const writer = createRequestWriter(queue);
  const reassembler = createReassembler();
  const responses$ = new Subject<DecodedResponse>();
  const status$ = new ReplaySubject<DecodedStatus>(1);
  const closed$ = new ReplaySubject<void>(1);
  const contentByRequestId = new Map<number, ContentInfo>();
  let lastSequenceNumber = -1;

  function receivePacket(packet: Uint8Array): void {
    const message = reassembler.addPacket(packet);
    const response = message && decodeMessage(Response, message);
    if (response === null) {
      return;
    }
    const status = response.status
      ? decodeStatus(response.status, contentByRequestId)
      : null;
    if (status !== null && status.sequenceNumber > lastSequenceNumber) {
      lastSequenceNumber = status.sequenceNumber;
      status$.next(status);
    }
    responses$.next({ ...response, status });
  }

  function sendRequest(
    body: RequestBody,
    {
      abort$ = EMPTY,
      discard$ = EMPTY,
      transferData = () => EMPTY,
    }: RequestOptions = {},
  ): Promise<RequestResult> {
    if (isRequestTooLong(body)) {
      return Promise.resolve({ outcome: createRefusal('INVALID_REQUEST') });
    }
    let isWritten = false;

    function observeResult(
      requestId: number,
    ): Observable<RequestResult | 'progress'> {
      isWritten = true;
      if (body.$case === 'showContent' && body.value.content) {
        contentByRequestId.set(requestId, body.value.content);
      }
      const ownResponses$ = responses$.pipe(
        filter(response => response.requestId === requestId),
      );
      return merge(
        ownResponses$.pipe(
          map(response => getFinalResult(body, response)),
          filter(result => result !== null),
        ),
        transferData(requestId, ownResponses$).pipe(
          map(() => 'progress' as const),
        ),
      );
    }

    const earlyResult$ = merge(
      closed$.pipe(
        map(() => (isWritten ? TIMEOUT_OUTCOME : createRefusal('LINK_LOST'))),
      ),
      discard$.pipe(
        filter(() => !isWritten),
        map(() => createRefusal('CANCELLED')),
      ),
      abort$,
    ).pipe(map(outcome => ({ outcome })));
    const result$ = writer.writeRequest(body).pipe(
      mergeMap(observeResult),
      timeout({
        each: REQUEST_TIMEOUT_MS,
        with: () => of({ outcome: TIMEOUT_OUTCOME }),
      }),
      filter(result => result !== 'progress'),
    );
    // earlyResult$ is first, so that a closed channel never subscribes to result$ and writes nothing.
    return firstValueFrom(merge(earlyResult$, result$));
  }

  return {
    status$,
    setLinkParameters: writer.setLinkParameters,
    receivePacket,
    sendRequest,
    close() {
      closed$.next();
      status$.complete();
    },
  };
}
