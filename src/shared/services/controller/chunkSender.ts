import {
  CHUNK_HEADER_LENGTH,
  CHUNKS_PER_ACKNOWLEDGEMENT,
  encodeChunk,
  type UploadProgress,
} from '@wegbaken/contracts/controller';
import { Observable, Subject, switchMap, timer } from 'rxjs';
import type { UploadParameters } from './handshake';
import type { PacketQueue } from './packetQueue';
import { REQUEST_TIMEOUT_MS } from './requestPolicy';

/** Written chunks wait in the phone's Bluetooth stack, where Stop cannot overtake them. */
const MAX_WINDOW_CHUNK_COUNT = 12;

const INITIAL_RETRANSMISSION_TIMEOUT_MS = 400;
const MIN_RETRANSMISSION_TIMEOUT_MS = 100;
const MAX_RETRANSMISSION_TIMEOUT_MS = 1000;

interface ChunkTransfer {
  uploadId: number;
  payload: Uint8Array;
  progress$: Observable<UploadProgress>;
}

/** Connection intervals differ several times between phones, so no constant suits them all. */
function getRetransmissionTimeoutMs(roundTripMs: number | null): number {
  if (roundTripMs === null) {
    return INITIAL_RETRANSMISSION_TIMEOUT_MS;
  }
  return Math.min(
    Math.max(2 * roundTripMs, MIN_RETRANSMISSION_TIMEOUT_MS),
    MAX_RETRANSMISSION_TIMEOUT_MS,
  );
}

/**
 * Writes `payload` with go-back-N retransmission until unsubscribed.
 * Emits the acknowledged length each time it grows.
 */
export function sendChunks(
  queue: PacketQueue,
  parameters: UploadParameters,
  { uploadId, payload, progress$ }: ChunkTransfer,
): Observable<number> {
  const chunkLength = parameters.maxPacketLength - CHUNK_HEADER_LENGTH;
  const fullWindowLength =
    Math.min(parameters.windowChunkCount, MAX_WINDOW_CHUNK_COUNT) * chunkLength;

  return new Observable(subscriber => {
    const activity$ = new Subject<void>();
    const startTimeMs = Date.now();
    let expiresAtMs = startTimeMs + REQUEST_TIMEOUT_MS;
    let firstRoundTripMs: number | null = null;
    let windowLength = fullWindowLength;
    let acknowledgedLength = 0;
    let writtenLength = 0;
    let nextOffset = 0;
    let isChunkQueued = false;

    function takeChunk(): Uint8Array[] {
      const offset = nextOffset;
      const data = payload.subarray(offset, offset + chunkLength);
      nextOffset += data.length;
      writtenLength = Math.max(writtenLength, nextOffset);
      return [encodeChunk({ uploadId, offset, data })];
    }

    function fillWindow(): void {
      const windowEnd = Math.min(
        acknowledgedLength + windowLength,
        payload.length,
      );
      if (isChunkQueued || nextOffset >= windowEnd) {
        return;
      }
      isChunkQueued = true;
      const written$ = queue.enqueueJob({
        priority: 'chunk',
        characteristic: 'upload',
        // Progress can extend the deadline while the chunk is queued.
        get expiresAtMs() {
          return expiresAtMs;
        },
        createPackets: takeChunk,
      });
      subscriber.add(
        written$.subscribe(() => {
          isChunkQueued = false;
          activity$.next();
          fillWindow();
        }),
      );
    }

    function handleProgress({ receivedLength, hasGap }: UploadProgress): void {
      // Only the final response acknowledges the whole payload.
      const maxReceivedLength = Math.min(writtenLength, payload.length - 1);
      if (
        Date.now() >= expiresAtMs ||
        receivedLength < acknowledgedLength ||
        receivedLength > maxReceivedLength
      ) {
        return;
      }
      firstRoundTripMs ??= Date.now() - startTimeMs;
      const hasAdvanced = receivedLength > acknowledgedLength;
      if (hasAdvanced) {
        expiresAtMs = Date.now() + REQUEST_TIMEOUT_MS;
      }
      acknowledgedLength = receivedLength;
      nextOffset = hasGap
        ? receivedLength
        : Math.max(nextOffset, receivedLength);
      windowLength = fullWindowLength;
      activity$.next();
      fillWindow();
      if (hasAdvanced) {
        subscriber.next(receivedLength);
      }
    }

    function retransmitChunks(): void {
      // The smallest window that the controller answers keeps chunks from accumulating on a silent link.
      windowLength = CHUNKS_PER_ACKNOWLEDGEMENT * chunkLength;
      nextOffset = acknowledgedLength;
      fillWindow();
    }

    subscriber.add(progress$.subscribe(handleProgress));
    subscriber.add(
      activity$
        .pipe(
          switchMap(() => timer(getRetransmissionTimeoutMs(firstRoundTripMs))),
        )
        .subscribe(retransmitChunks),
    );
    fillWindow();
  });
}
