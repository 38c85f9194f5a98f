import { concatBytes } from '@noble/hashes/utils.js';

export const CHUNK_HEADER_LENGTH = 3;

/** A controller reports progress after at most this many chunks. */
export const CHUNKS_PER_ACKNOWLEDGEMENT = 4;

export interface UploadChunk {
  uploadId: number;
  offset: number;
  data: Uint8Array;
}

/** Returns the `uploadId` of the chunks that follow the ShowContent with `requestId`. */
export function getUploadId(requestId: number): number {
  return requestId & 0xff;
}

export function encodeChunk({
  uploadId,
  offset,
  data,
}: UploadChunk): Uint8Array {
  return concatBytes(Uint8Array.of(uploadId, offset & 0xff, offset >> 8), data);
}

/** Returns null when `packet` has no data after its header. */
export function decodeChunk(packet: Uint8Array): UploadChunk | null {
  if (packet.length <= CHUNK_HEADER_LENGTH) {
    return null;
  }
  return {
    uploadId: packet[0],
    offset: packet[1] | (packet[2] << 8),
    data: packet.subarray(CHUNK_HEADER_LENGTH),
  };
}
