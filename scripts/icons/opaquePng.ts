import { crc32, deflateSync } from 'node:zlib';
import type { RenderedImage } from '@resvg/resvg-js';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** The App Store rejects an icon with an alpha channel, and resvg always writes one. */
export function encodeOpaquePng({
  width,
  height,
  pixels,
}: RenderedImage): Buffer {
  // Each scanline starts with its filter type, 0 for none.
  const scanlineLength = 1 + width * 3;
  const scanlines = Buffer.alloc(height * scanlineLength);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const rgbaOffset = (y * width + x) * 4;
      pixels.copy(
        scanlines,
        y * scanlineLength + 1 + x * 3,
        rgbaOffset,
        rgbaOffset + 3,
      );
    }
  }
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.from([BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0]),
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(scanlines)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
