import { bytesToHex } from '@noble/hashes/utils.js';
import {
  CHUNKS_PER_ACKNOWLEDGEMENT,
  decodeChunk,
  getUploadId,
  ResultCode,
  type ShowContent,
  type UploadChunk,
} from '@wegbaken/contracts/controller';
import { getMaxPayloadLength } from '../../src/shared/services/controller/uploadPayload';
import {
  isValidShowContent,
  type ValidShowContent,
  verifyPayload,
} from './contentValidation';
import type { FirmwareContext } from './firmwareContext';
import type { ResponseSender } from './responseSender';
import type { DisplayedContent } from './vehicleState';

interface Upload {
  requestId: number;
  request: ValidShowContent;
  payload: Uint8Array;
  receivedLength: number;
  previousChunkOffset: number;
  unacknowledgedChunkCount: number;
  isGapReported: boolean;
  /** Null while the upload is in progress. */
  result: ResultCode | null;
}

/** Receives one connection's uploads, and stores the result of the latest. */
interface UploadReceiver {
  startUpload(requestId: number, request: ShowContent): void;
  receiveChunk(packet: Uint8Array): void;
  supersedeUpload(): void;
  clearUpload(): void;
}

export function createUploadReceiver(
  { properties, displaySize, vehicle, storage }: FirmwareContext,
  sender: ResponseSender,
): UploadReceiver {
  let latestUpload: Upload | null = null;

  function refuseUpload(upload: Upload, result: ResultCode): void {
    upload.result = result;
    sender.sendAcknowledgement(upload.requestId, result);
  }

  function activateContent(upload: Upload, content: DisplayedContent): void {
    upload.result = ResultCode.OK;
    storage.cacheContent(content);
    sender.setOwnContent({ requestId: upload.requestId, content });
    sender.executeAndAcknowledge(upload.requestId, () => {
      vehicle.executeShowContent(content);
      return ResultCode.OK;
    });
  }

  function reportProgress(upload: Upload, hasGap: boolean): void {
    upload.unacknowledgedChunkCount = 0;
    upload.isGapReported = hasGap;
    sender.sendResponse(upload.requestId, ResultCode.UNSPECIFIED, {
      $case: 'uploadProgress',
      value: { receivedLength: upload.receivedLength, hasGap },
    });
  }

  function completeUpload(upload: Upload): void {
    const verification = verifyPayload(
      upload.request,
      upload.payload,
      displaySize,
    );
    if (verification.content === null) {
      refuseUpload(upload, verification.result);
    } else {
      activateContent(upload, verification.content);
    }
  }

  function appendChunk(upload: Upload, { offset, data }: UploadChunk): void {
    const newData = data.subarray(upload.receivedLength - offset);
    upload.payload.set(newData, upload.receivedLength);
    upload.receivedLength += newData.length;
    upload.unacknowledgedChunkCount += 1;
    upload.isGapReported = false;
    if (upload.receivedLength === upload.payload.length) {
      completeUpload(upload);
    } else if (upload.unacknowledgedChunkCount === CHUNKS_PER_ACKNOWLEDGEMENT) {
      reportProgress(upload, false);
    }
  }

  function handleChunk(upload: Upload, chunk: UploadChunk): void {
    // Answering only the first chunk of a retransmission keeps a window of chunks from flooding the link.
    const startsRetransmission = chunk.offset <= upload.previousChunkOffset;
    upload.previousChunkOffset = chunk.offset;
    if (upload.result !== null) {
      if (startsRetransmission) {
        sender.sendAcknowledgement(upload.requestId, upload.result);
      }
    } else if (chunk.offset > upload.receivedLength) {
      if (startsRetransmission || !upload.isGapReported) {
        reportProgress(upload, true);
      }
    } else if (chunk.offset + chunk.data.length > upload.receivedLength) {
      appendChunk(upload, chunk);
    } else if (startsRetransmission) {
      reportProgress(upload, false);
    }
  }

  function startUpload(requestId: number, request: ShowContent): void {
    if (!isValidShowContent(request, properties.encodings)) {
      sender.sendAcknowledgement(requestId, ResultCode.INVALID_REQUEST);
      return;
    }
    if (request.length > getMaxPayloadLength(displaySize)) {
      sender.sendAcknowledgement(requestId, ResultCode.SIZE_MISMATCH);
      return;
    }
    vehicle.displayCommandStarted$.next();
    latestUpload = {
      requestId,
      request,
      payload: new Uint8Array(request.length),
      receivedLength: 0,
      previousChunkOffset: -1,
      unacknowledgedChunkCount: 0,
      isGapReported: false,
      result: null,
    };
    const { id, name, hash } = request.content;
    const cachedContent = storage.findCachedContent(bytesToHex(hash));
    if (cachedContent !== undefined) {
      activateContent(latestUpload, { ...cachedContent, id, name });
    }
  }

  return {
    startUpload,
    receiveChunk(packet) {
      const chunk = decodeChunk(packet);
      if (
        latestUpload !== null &&
        chunk?.uploadId === getUploadId(latestUpload.requestId) &&
        chunk.offset + chunk.data.length <= latestUpload.payload.length
      ) {
        handleChunk(latestUpload, chunk);
      }
    },
    supersedeUpload() {
      if (latestUpload?.result === null) {
        refuseUpload(latestUpload, ResultCode.SUPERSEDED);
      }
    },
    clearUpload() {
      latestUpload = null;
    },
  };
}
