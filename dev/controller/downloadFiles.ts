import { sha256 } from '@noble/hashes/sha2.js';
import * as wire from '@wegbaken/contracts/controller';
import { deflateSync } from 'fflate';
import { encodeUploadPayload } from '../../src/shared/services/controller/uploadPayload';
import { WIRE_ARROWS } from '../../src/shared/services/controller/wireEnums';
import type { Catalogue } from '../../src/shared/types/catalogue';

/** Wraps `data` in a DownloadFile, compressed where that is shorter. */
export function encodeDownloadFile(data: Uint8Array): Uint8Array {
  const deflatedData = deflateSync(data);
  const isDeflated = deflatedData.length < data.length;
  return wire.DownloadFile.encode({
    encoding: isDeflated ? wire.Encoding.DEFLATE : wire.Encoding.RAW,
    data: isDeflated ? deflatedData : data,
    hash: sha256(data),
  }).finish();
}

export function encodeCatalogue({ version, images }: Catalogue): Uint8Array {
  return wire.Catalogue.encode({
    version,
    images: images.map(image => ({
      id: image.id,
      nameEn: image.names.en,
      nameNl: image.names.nl,
      direction: WIRE_ARROWS[image.direction ?? 'none'],
      variants: image.variants.map(({ width, height, frames }) => ({
        width,
        height,
        payload: encodeUploadPayload(frames),
      })),
    })),
  }).finish();
}

/** Returns null when there is no `file`, or `offset` or `maxLength` is out of range. */
export function getPage(
  file: Uint8Array | null,
  { offset, maxLength }: wire.PageRequest,
): wire.Page | null {
  if (
    file === null ||
    offset >= file.length ||
    maxLength > wire.MAX_PAGE_LENGTH
  ) {
    return null;
  }
  return {
    totalLength: file.length,
    data: file.subarray(offset, offset + maxLength),
  };
}
