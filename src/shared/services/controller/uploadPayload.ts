import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, createView } from '@noble/hashes/utils.js';
import { deflateSync } from 'fflate';
import {
  type DisplayContent,
  type Frame,
  frameDurationSchema,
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

function decodeFrame(bytes: Uint8Array, expectedIndex: number): Frame | null {
  const view = createView(bytes);
  const index = view.getUint16(0, true);
  const durationMs = frameDurationSchema.safeParse(
    view.getUint16(2, true),
  ).data;
  if (index !== expectedIndex || durationMs === undefined) {
    return null;
  }
  const pixels = encodeBase64(bytes.subarray(FRAME_HEADER_LENGTH));
  return { index, durationMs, pixels };
}

/** Returns null unless `payload` holds 1 to 60 valid frames of `size`. */
export function decodeUploadPayload(
  payload: Uint8Array,
  size: DisplaySize,
): Frame[] | null {
  const frameLength = getFrameLength(size);
  const frameCount = payload.length / frameLength;
  if (
    !isSupportedSize(size) ||
    !Number.isInteger(frameCount) ||
    frameCount < 1 ||
    frameCount > MAX_FRAME_COUNT
  ) {
    return null;
  }
  const frames = Array.from({ length: frameCount }, (_, index) =>
    decodeFrame(
      payload.subarray(index * frameLength, (index + 1) * frameLength),
      index,
    ),
  );
  return frames.every(frame => frame !== null) ? frames : null;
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
