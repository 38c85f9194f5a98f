import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  type ContentInfo,
  Encoding,
  ResultCode,
  type ShowContent,
} from '@wegbaken/contracts/controller';
import { decompressData } from '../../src/shared/services/controller/payloadEncoding';
import {
  decodeUploadPayload,
  getFrameLength,
  getMaxPayloadLength,
} from '../../src/shared/services/controller/uploadPayload';
import type { DisplaySize } from '../../src/shared/types/displaySize';
import type { DisplayedContent } from './vehicleState';

const MAX_CONTENT_ID_LENGTH = 64;
const MAX_CONTENT_NAME_LENGTH = 256;

export interface ValidShowContent extends ShowContent {
  content: ContentInfo;
}

type PayloadVerification =
  { content: DisplayedContent } | { content: null; result: ResultCode };

export function isValidShowContent(
  request: ShowContent,
  offeredEncodings: Encoding[],
): request is ValidShowContent {
  const { content, encoding, length } = request;
  return (
    content?.hash.length === sha256.outputLen &&
    utf8ToBytes(content.id).length <= MAX_CONTENT_ID_LENGTH &&
    utf8ToBytes(content.name).length <= MAX_CONTENT_NAME_LENGTH &&
    (encoding === Encoding.RAW || offeredEncodings.includes(encoding)) &&
    length > 0
  );
}

export function verifyPayload(
  { content: { id, name, hash }, encoding }: ValidShowContent,
  payload: Uint8Array,
  size: DisplaySize,
): PayloadVerification {
  const rawPayload = decompressData(
    payload,
    encoding,
    getMaxPayloadLength(size),
  );
  if (rawPayload === null) {
    return { content: null, result: ResultCode.INVALID_CONTENT };
  }
  const actualHash = bytesToHex(sha256(rawPayload));
  if (actualHash !== bytesToHex(hash)) {
    return { content: null, result: ResultCode.HASH_MISMATCH };
  }
  if (rawPayload.length % getFrameLength(size) !== 0) {
    return { content: null, result: ResultCode.SIZE_MISMATCH };
  }
  const frames = decodeUploadPayload(rawPayload, size);
  return frames === null
    ? { content: null, result: ResultCode.INVALID_CONTENT }
    : { content: { ...size, id, name, frames, hash: actualHash, rawPayload } };
}
