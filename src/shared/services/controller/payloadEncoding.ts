import { concatBytes } from '@noble/hashes/utils.js';
import { Encoding } from '@wegbaken/contracts/controller';
import { Inflate } from 'fflate';

// DEFLATE expands at most 1,032 times, so one slice overshoots maxLength by about 260 kB at most.
const INFLATE_SLICE_LENGTH = 256;

function inflateWithLimit(
  data: Uint8Array,
  maxLength: number,
): Uint8Array | null {
  const outputChunks: Uint8Array[] = [];
  let outputLength = 0;
  const inflater = new Inflate(chunk => {
    outputChunks.push(chunk);
    outputLength += chunk.length;
  });
  for (let offset = 0; offset < data.length; offset += INFLATE_SLICE_LENGTH) {
    const endOffset = offset + INFLATE_SLICE_LENGTH;
    try {
      inflater.push(data.subarray(offset, endOffset), endOffset >= data.length);
    } catch {
      // Throwing is fflate's only way to report a malformed stream.
      return null;
    }
    if (outputLength > maxLength) {
      return null;
    }
  }
  return concatBytes(...outputChunks);
}

/** Returns null when `data` is malformed, `encoding` is unknown or the result exceeds `maxLength`. */
export function decompressData(
  data: Uint8Array,
  encoding: Encoding,
  maxLength: number,
): Uint8Array | null {
  switch (encoding) {
    case Encoding.RAW:
      return data.length <= maxLength ? data : null;
    case Encoding.DEFLATE:
      return inflateWithLimit(data, maxLength);
    default:
      return null;
  }
}
