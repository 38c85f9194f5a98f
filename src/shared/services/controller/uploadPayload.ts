import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, createView } from '@noble/hashes/utils.js';
import { deflateSync } from 'fflate';
import {
  type DisplayContent,
  type Frame,
  frameSequenceSchema,
  MAX_FRAME_COUNT,
} from '../../types/animation';
import type { PreparedUpload } from '../../types/controllerClient';
import { type DisplaySize, isSupportedSize } from '../../types/displaySize';
import { decodeBase64, encodeBase64 } from '../../utils/base64';
import { getBitmapByteLength } from '../../utils/bitmap';

const FRAME_HEADER_LENGTH = 4;

export function getFrameLength(size: DisplaySize): number {
  return FRAME_HEADER_LENGTH + getBitmapByteLength(size);
}

export function getMaxPayloadLength(size: DisplaySize): number {
  return MAX_FRAME_COUNT * getFrameLength(size);
}

function encodeFrameHeader({ index, durationMs }: Frame): Uint8Array {
  const header = new Uint8Array(FRAME_HEADER_LENGTH);
  const view = createView(header);
  view.setUint16(0, index, true);
  view.setUint16(2, durationMs, true);
  return header;
}

export function encodeUploadPayload(frames: Frame[]): Uint8Array {
  return concatBytes(
    ...frames.flatMap(frame => [
      encodeFrameHeader(frame),
      decodeBase64(frame.pixels),
    ]),
  );
}

/** Returns null unless `payload` holds 1 to 60 valid frames of `size`. */
export function decodeUploadPayload(
  payload: Uint8Array,
  size: DisplaySize,
): Frame[] | null {
  const frameLength = getFrameLength(size);
  if (
    !isSupportedSize(size) ||
    payload.length > getMaxPayloadLength(size) ||
    payload.length % frameLength !== 0
  ) {
    return null;
  }
  const view = createView(payload);
  const frames = Array.from(
    { length: payload.length / frameLength },
    (_, index) => {
      const offset = index * frameLength;
      return {
        index: view.getUint16(offset, true),
        durationMs: view.getUint16(offset + 2, true),
        pixels: encodeBase64(
          payload.subarray(offset + FRAME_HEADER_LENGTH, offset + frameLength),
        ),
      };
    },
  );
  return (
    frameSequenceSchema.safeParse({ ...size, frames }).data?.frames ?? null
  );
}

/** Returns the `contentHash` that a controller reports while it shows `frames`. */
export function computeContentHash(frames: Frame[]): string {
  return bytesToHex(sha256(encodeUploadPayload(frames)));
}

/** Slow for long animations, so call it when the content is chosen, ahead of Send. */
export function prepareUpload(content: DisplayContent): PreparedUpload {
  const rawPayload = encodeUploadPayload(content.frames);
  return {
    width: content.width,
    height: content.height,
    contentId: content.id,
    contentName: content.name,
    contentHash: bytesToHex(sha256(rawPayload)),
    rawPayload,
    deflatedPayload: deflateSync(rawPayload),
  };
}
